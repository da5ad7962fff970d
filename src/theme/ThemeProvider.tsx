import { createContext, useContext, type PropsWithChildren } from 'react';

import { themes, type ColorScheme, type Theme } from './tokens';

const ThemeContext = createContext(themes.dark);

/** Nest a provider with `scheme="dark"` around controls that lie over a photograph. */
export function ThemeProvider({ scheme, children }: PropsWithChildren<{ scheme: ColorScheme }>) {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
