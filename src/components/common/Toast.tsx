import { useEffect } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announce } from '@/hooks/common/useAnnouncement';
import { useFeedback, type ToastOptions } from '@/hooks/common/useFeedback';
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
      style={[styles.toast, { bottom: (bottomBarHeight ?? tabBarHeight) + spacing.md }]}
    >
      <ThemeProvider scheme={scheme === 'dark' ? 'light' : 'dark'}>
        <Text style={styles.message}>{message}</Text>
        {actionLabel && (
          <LinkButton
            color="primary"
            label={actionLabel}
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.foreground,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
