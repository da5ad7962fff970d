import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CarouselSection } from '@/components/catalog/CarouselSection';
import { RugCarousel } from '@/components/catalog/RugCarousel';
import { useOpenTab } from '@/hooks/common/useOpenTab';
import { t } from '@/i18n';
import type { Home } from '@/services/api/generatedApi';
import { spacing } from '@/theme';

import { CategoryTiles } from './CategoryTiles';
import { DiscountBanner } from './DiscountBanner';
import { HomeActions } from './HomeActions';
import { RecentlyViewed } from './RecentlyViewed';
import { SellerStory } from './SellerStory';
import { ShopRating } from './ShopRating';

/** Everything below the hero. Memoized, because the page renders again as its header changes. */
export const HomeSections = memo(function HomeSections({ home }: { home: Home }) {
  const openTab = useOpenTab();
  return (
    <>
      <View style={styles.introduction}>
        <HomeActions />
        <ShopRating ratingAvg={home.ratingAvg} ratingCount={home.ratingCount} />
      </View>
      <View style={styles.sections}>
        <CarouselSection
          title={t('home.categoriesTitle')}
          actionLabel={t('common.seeAll')}
          onActionPress={() => openTab('Search', { query: '' })}
        >
          <CategoryTiles categories={home.categories} />
        </CarouselSection>
        <CarouselSection title={t('home.newRugsTitle')}>
          <RugCarousel rugs={home.newRugs} />
        </CarouselSection>
        <DiscountBanner />
        {home.topRatedRugs.length > 0 && (
          <CarouselSection title={t('home.topRatedTitle')}>
            <RugCarousel rugs={home.topRatedRugs} />
          </CarouselSection>
        )}
        <RecentlyViewed />
        <SellerStory rugCount={home.rugCount} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.page,
  },
  sections: { gap: spacing.xl },
});
