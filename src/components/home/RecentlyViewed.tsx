import { CarouselSection } from '@/components/catalog/CarouselSection';
import { RugCarousel } from '@/components/catalog/RugCarousel';
import { useClearRecentlyViewed, useRecentlyViewed } from '@/hooks/useRecentlyViewed';
import { t } from '@/i18n';

export function RecentlyViewed() {
  const rugs = useRecentlyViewed();
  const clearRecentlyViewed = useClearRecentlyViewed();
  if (rugs.length === 0) return null;
  return (
    <CarouselSection
      title={t('home.recentTitle')}
      actionLabel={t('home.clearRecent')}
      onActionPress={clearRecentlyViewed}
    >
      <RugCarousel rugs={rugs} />
    </CarouselSection>
  );
}
