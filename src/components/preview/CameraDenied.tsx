import CameraOff from 'lucide-react-native/icons/camera-off';
import type { PropsWithChildren } from 'react';

import { Button } from '@/components/common/Button';
import { t } from '@/i18n';

import { PreviewMessage } from './PreviewMessage';

/** `children` are the alternatives that need no camera. */
export function CameraDenied({
  onOpenSettings,
  children,
}: PropsWithChildren<{ onOpenSettings(): void }>) {
  return (
    <PreviewMessage
      icon={CameraOff}
      title={t('preview.cameraDenied.title')}
      message={t('preview.cameraDenied.message')}
    >
      <Button
        label={t('preview.cameraDenied.openSettings')}
        variant="tonal"
        onPress={onOpenSettings}
      />
      {children}
    </PreviewMessage>
  );
}
