import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenInsetsContext, useScreenInsets } from '@/hooks/common/useScreenInsets';
import { createStyles, spacing } from '@/theme';

import { BottomBar } from './BottomBar';
import { FormScrollView } from './FormScrollView';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  bottomBar?: ReactNode;
  /** Set to false when the content scrolls itself; it must then apply `useScreenInsets().bottom`. */
  scrollable?: boolean;
  /** Gives scrollable content the page padding and a gap between its children. */
  padded?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  bottomBar,
  scrollable = true,
  padded = true,
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const safeAreaInsets = useSafeAreaInsets();
  const contentBottomInset = bottomBar ? 0 : insets.bottom;
  const remainingInsets = useMemo(
    () => ({ top: 0, bottom: scrollable ? 0 : contentBottomInset }),
    [scrollable, contentBottomInset],
  );

  const content = scrollable ? (
    <FormScrollView
      contentContainerStyle={[
        styles.scrollContent,
        padded && styles.paddedContent,
        { paddingBottom: contentBottomInset + spacing.xl },
        contentStyle,
      ]}
    >
      {children}
    </FormScrollView>
  ) : (
    <View style={[styles.fixedContent, contentStyle]}>{children}</View>
  );

  return (
    <KeyboardAvoidingView
      // Android draws edge to edge, so its window does not resize for the keyboard either.
      behavior="padding"
      // The keyboard covers the home bar, whose inset the bottom bar already includes.
      keyboardVerticalOffset={bottomBar ? -safeAreaInsets.bottom : 0}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      <ScreenInsetsContext value={remainingInsets}>{content}</ScreenInsetsContext>
      {bottomBar ? <BottomBar>{bottomBar}</BottomBar> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fixedContent: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  paddedContent: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
}));
