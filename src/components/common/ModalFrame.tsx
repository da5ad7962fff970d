import type { PropsWithChildren } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenInsetsContext } from '@/hooks/useScreenInsets';

interface ModalFrameProps extends PropsWithChildren {
  visible: boolean;
  /** Read by screen readers. */
  label: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

/** A transparent edge-to-edge window above the app, with its own gesture root and insets. */
export function ModalFrame({ visible, label, onClose, children }: ModalFrameProps) {
  const safeAreaInsets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <ScreenInsetsContext value={safeAreaInsets}>{children}</ScreenInsetsContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
