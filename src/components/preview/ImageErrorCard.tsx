import { Button } from '@/components/common/Button';
import { t } from '@/i18n';

import { OverlayCard } from './OverlayCard';

export function ImageErrorCard({ onRetry }: { onRetry(): void }) {
  return (
    <OverlayCard title={t('preview.imageError.title')} message={t('preview.imageError.message')}>
      <Button label={t('common.retry')} variant="secondary" compact onPress={onRetry} />
    </OverlayCard>
  );
}
