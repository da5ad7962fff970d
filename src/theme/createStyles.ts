import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import { themes, type Theme } from './tokens';

/** Builds one style sheet per color scheme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(themes.dark)),
    light: StyleSheet.create(buildStyles(themes.light)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
