import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { useScrollThreshold } from '@/hooks/common/useScrollThreshold';
import type { Home, HomeHero as HomeHeroData } from '@/services/api/generatedApi';
import { spacing } from '@/theme';

import { HomeHeader } from './HomeHeader';
import { HomeHero } from './HomeHero';
import { HomeSections } from './HomeSections';

/** The header turns solid once the hero's top gradient has scrolled from under it. */
const SOLID_HEADER_OFFSET = 48;

interface HomePageProps {
  home: Home;
  hero: HomeHeroData;
  onRefresh: () => unknown;
}

export function HomePage({ home, hero, onRefresh }: HomePageProps) {
  const insets = useScreenInsets();
  const { isPastThreshold, scrollProps } = useScrollThreshold(SOLID_HEADER_OFFSET);
  const refreshProps = usePullToRefresh(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <>
      <HomeHeader overHero={!isPastThreshold} />
      <ScrollView
        ref={scrollViewRef}
        {...scrollProps}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xxl }}
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={insets.top} />}
      >
        <HomeHero hero={hero} />
        <HomeSections home={home} />
      </ScrollView>
    </>
  );
}
