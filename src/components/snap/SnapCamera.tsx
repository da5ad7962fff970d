import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusedStatusBar } from '@/components/common/FocusedStatusBar';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { ShutterButton } from '@/components/preview/ShutterButton';
import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useIsScreenVisible } from '@/hooks/common/useIsScreenVisible';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { useServices } from '@/hooks/common/useServices';
import { t } from '@/i18n';
import type { RoomCameraHandle, RoomPhoto } from '@/services/roomPhotos';
import { radii, spacing, ThemeProvider } from '@/theme';

import { PrivacyBadge } from './PrivacyBadge';

interface SnapCameraProps {
  onCapture(pendingPhoto: Promise<RoomPhoto>): Promise<void>;
  onError(): void;
  onClose(): void;
}

function Viewfinder({ onCapture, onError, onClose }: SnapCameraProps) {
  const { Camera } = useServices().roomPhotos;
  const { bottom } = useScreenInsets();
  const cameraRef = useRef<RoomCameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [takePhoto, isCapturing] = useExclusiveAction(async () => {
    if (cameraRef.current) await onCapture(cameraRef.current.takePhoto());
  });
  useAndroidBack(onClose);

  return (
    <>
      <View style={styles.viewfinder}>
        <Camera ref={cameraRef} onReady={() => setIsReady(true)} onError={onError} />
        <View style={styles.topBar}>
          <IconButton icon={X} label={t('common.close')} variant="glass" onPress={onClose} />
          <PrivacyBadge label={t('snap.privacy')} style={styles.badge} />
        </View>
      </View>
      <View style={[styles.controls, { paddingBottom: bottom + spacing.lg }]}>
        <Text color="foregroundMuted" align="center">
          {t('snap.camera.hint')}
        </Text>
        <ShutterButton
          label={t('snap.camera.shutter')}
          onPress={isReady && !isCapturing ? takePhoto : null}
        />
      </View>
    </>
  );
}

/** The camera stops while the screen is hidden, so the app switcher never shows the room. */
export function SnapCamera(props: SnapCameraProps) {
  const isVisible = useIsScreenVisible();
  return (
    <ThemeProvider scheme="dark">
      <FocusedStatusBar style="light" />
      <Screen scrollable={false}>{isVisible && <Viewfinder {...props} />}</Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', borderRadius: radii.sheet },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  badge: { flexShrink: 1 },
  controls: { alignItems: 'center', gap: spacing.lg, padding: spacing.page },
});
