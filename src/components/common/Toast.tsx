import { useEffect } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announce } from '@/hooks/common/useAnnouncement';
import { useFeedback, type ToastOptions } from '@/hooks/common/useFeedback';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { createStyles, durationsMs, radii, sizes, spacing, ThemeProvider, useTheme } from '@/theme';

import { LinkButton } from './LinkButton';
import { Text } from './Text';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

interface ToastProps {
  toast: ToastOptions;
  /** Without it, the toast leaves room for the tab bar. */
  bottomBarHeight?: number;
}

export function Toast({ toast, bottomBarHeight }: ToastProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const tabBarHeight = sizes.tabBar + useSafeAreaInsets().bottom;
  const { setToast } = useFeedback();
  const isStacked = useIsLargeText();
  const { message, actionLabel, onActionPress } = toast;

  useEffect(() => {
    announce(toast.message);
    const durationMs = toast.actionLabel ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  return (
    <Animated.View
      role="status"
      testID="toast"
      entering={FadeInDown.duration(durationsMs.fast)}
      style={[
        styles.toast,
        !isStacked && styles.row,
        { bottom: (bottomBarHeight ?? tabBarHeight) + spacing.md },
      ]}
    >
      <ThemeProvider scheme={scheme === 'dark' ? 'light' : 'dark'}>
        <Text style={[styles.message, !isStacked && styles.rowMessage]}>{message}</Text>
        {actionLabel && (
          <LinkButton
            color="primary"
            label={actionLabel}
            style={isStacked && styles.stackedAction}
            onPress={() => {
              setToast(null);
              onActionPress?.();
            }}
          />
        )}
      </ThemeProvider>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.foreground,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  message: { paddingVertical: spacing.md },
  rowMessage: { flex: 1 },
  stackedAction: { alignSelf: 'flex-end', marginTop: -spacing.sm, marginBottom: spacing.sm },
}));
