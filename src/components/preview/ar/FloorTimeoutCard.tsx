import { t } from '@/i18n';

import { OverlayCard } from '../OverlayCard';
import { OverlayCardButton } from '../OverlayCardButton';

interface FloorTimeoutCardProps {
  /** Names the alternative that needs no floor detection. */
  actionLabel: string;
  onActionPress(): void;
}

export function FloorTimeoutCard({ actionLabel, onActionPress }: FloorTimeoutCardProps) {
  return (
    <OverlayCard title={t('preview.ar.timeoutTitle')} message={t('preview.ar.timeoutMessage')}>
      <OverlayCardButton label={actionLabel} onPress={onActionPress} />
    </OverlayCard>
  );
}
