import { CarouselSection } from '@/components/catalog/CarouselSection';
import { RugCarousel } from '@/components/catalog/RugCarousel';
import { useClearRecentRugs, useRecentRugs } from '@/hooks/catalog/useRecentRugs';
import { t } from '@/i18n';

export function RecentlyViewed() {
  const rugs = useRecentRugs();
  const clearRecentRugs = useClearRecentRugs();
  if (rugs.length === 0) return null;
  return (
    <CarouselSection
      title={t('home.recentTitle')}
      actionLabel={t('home.clearRecent')}
      onActionPress={clearRecentRugs}
    >
      <RugCarousel rugs={rugs} />
    </CarouselSection>
  );
}
