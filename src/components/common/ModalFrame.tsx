import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenInsetsContext } from '@/hooks/common/useScreenInsets';

import { FeedbackLayer } from './FeedbackLayer';

interface ModalFrameProps extends PropsWithChildren {
  visible: boolean;
  /** Read by screen readers. */
  label: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

/** A transparent edge-to-edge window above the app, with its own gesture root, insets and toasts. */
export function ModalFrame({ visible, label, onClose, children }: ModalFrameProps) {
  const safeAreaInsets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The window would otherwise cover a screen opened by a push, a link or an expired session.
  const isShown = useIsFocused() && visible;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isShown}
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <ScreenInsetsContext value={safeAreaInsets}>
          <FeedbackLayer isEnabled={isShown}>{children}</FeedbackLayer>
        </ScreenInsetsContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
