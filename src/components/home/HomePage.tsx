import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { useScrollThreshold } from '@/hooks/common/useScrollThreshold';
import type { Home, HomeHero as HomeHeroData } from '@/services/api/generatedApi';
import { spacing, useTheme } from '@/theme';

import { HomeHeader } from './HomeHeader';
import { HomeHero } from './HomeHero';
import { HomeSections } from './HomeSections';

/** The header turns solid once the hero's top gradient has scrolled from under it. */
const SOLID_HEADER_OFFSET = 48;

interface HomePageProps {
  home: Home;
  hero: HomeHeroData;
  onRefresh: () => PromiseLike<unknown>;
}

export function HomePage({ home, hero, onRefresh }: HomePageProps) {
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const { isPastThreshold, scrollProps } = useScrollThreshold(SOLID_HEADER_OFFSET);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  async function refreshPage() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <>
      <HomeHeader overHero={!isPastThreshold} />
      <ScrollView
        ref={scrollViewRef}
        {...scrollProps}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xxl }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshPage}
            progressViewOffset={insets.top}
            tintColor={colors.foregroundMuted}
          />
        }
      >
        <HomeHero hero={hero} />
        <HomeSections home={home} />
      </ScrollView>
    </>
  );
}
