import { t } from '@/i18n';

import { OverlayCard } from './OverlayCard';
import { OverlayCardButton } from './OverlayCardButton';

export function ImageErrorCard({ onRetry }: { onRetry(): void }) {
  return (
    <OverlayCard title={t('preview.imageError.title')} message={t('preview.imageError.message')}>
      <OverlayCardButton label={t('common.retry')} onPress={onRetry} />
    </OverlayCard>
  );
}
