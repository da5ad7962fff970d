import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { FocusedStatusBar } from '@/components/common/FocusedStatusBar';
import { createStyles, ThemeProvider } from '@/theme';

function Background({ children }: PropsWithChildren) {
  return <View style={useStyles().background}>{children}</View>;
}

/** The root of a camera screen, which is dark in both themes. */
export function PreviewSurface({ children }: PropsWithChildren) {
  return (
    <ThemeProvider scheme="dark">
      <FocusedStatusBar style="light" />
      <Background>{children}</Background>
    </ThemeProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
