import CameraOff from 'lucide-react-native/icons/camera-off';
import type { PropsWithChildren } from 'react';

import { Button } from '@/components/common/Button';
import { t } from '@/i18n';

import { PreviewMessage } from './PreviewMessage';

interface CameraDeniedProps extends PropsWithChildren {
  /** `primary` on a screen that has no other filled button. */
  settingsVariant?: 'primary' | 'tonal';
  onOpenSettings(): void;
}

/** `children` are the alternatives that need no camera. */
export function CameraDenied({
  settingsVariant = 'tonal',
  onOpenSettings,
  children,
}: CameraDeniedProps) {
  return (
    <PreviewMessage
      icon={CameraOff}
      title={t('preview.cameraDenied.title')}
      message={t('preview.cameraDenied.message')}
    >
      <Button
        label={t('preview.cameraDenied.openSettings')}
        variant={settingsVariant}
        onPress={onOpenSettings}
      />
      {children}
    </PreviewMessage>
  );
}
