import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactNode } from 'react';

import { useCameraAccess } from '@/hooks/common/useCameraAccess';
import type { ArSupport } from '@/hooks/preview/useArSupport';
import type { ArViewProps } from '@/services/ar';

import { CameraDenied } from '../CameraDenied';
import { PreviewSkeleton } from '../PreviewSkeleton';

interface ArGateProps {
  support: ArSupport;
  /** Shown instead of the camera, and before the system's permission prompt. */
  introduction?: ReactNode;
  /** Offered beside the Settings link when the camera is denied. */
  alternatives: ReactNode;
  settingsVariant?: 'primary' | 'tonal';
  children(ArView: ComponentType<ArViewProps>): ReactNode;
}

/** Asks for the camera, and renders `children` only while an AR view may be mounted. */
export function ArGate({
  support,
  introduction,
  alternatives,
  settingsVariant,
  children,
}: ArGateProps) {
  const { status, requestPermission, openSettings } = useCameraAccess();
  const isFocused = useIsFocused();
  const shouldRequest =
    status === 'undetermined' && support.status === 'supported' && !introduction;

  useEffect(() => {
    if (shouldRequest) requestPermission();
  }, [requestPermission, shouldRequest]);

  if (status === 'denied') {
    return (
      <CameraDenied settingsVariant={settingsVariant} onOpenSettings={openSettings}>
        {alternatives}
      </CameraDenied>
    );
  }
  if (status === null || support.status !== 'supported') return <PreviewSkeleton />;
  if (introduction) return introduction;
  // Android destroys the scene of a covered screen, and a later call to it crashes.
  if (status !== 'granted' || !isFocused) return <PreviewSkeleton />;
  return children(support.ArView);
}
