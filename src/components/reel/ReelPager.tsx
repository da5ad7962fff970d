import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { t } from '@/i18n';
import type { ReelItem } from '@/services/api/generatedApi';
import { clamp } from '@/utils/numbers';

// One page on each side makes three video players; more exhaust Android's decoders.
const PRELOADED_PAGE_COUNT = 1;
const SCROLL_EVENT_INTERVAL_MS = 32;

export interface ReelPagerHandle {
  scrollToIndex: (index: number) => void;
}

interface ReelPagerProps {
  ref: Ref<ReelPagerHandle>;
  items: ReelItem[];
  activeIndex: number;
  onActiveIndexChange: (index: number) => void;
  onPress: () => void;
  renderItem: (item: ReelItem, index: number) => ReactNode;
}

export function ReelPager({
  ref,
  items,
  activeIndex,
  onActiveIndexChange,
  onPress,
  renderItem,
}: ReelPagerProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [pageHeight, setPageHeight] = useState(useWindowDimensions().height);

  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) =>
      scrollViewRef.current?.scrollTo({ y: index * pageHeight, animated: !isMotionReduced }),
  }));

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.y / pageHeight);
    onActiveIndexChange(clamp(nearestIndex, 0, items.length - 1));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="group"
      aria-label={t('reel.pagerLabel')}
      pagingEnabled
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={handleScroll}
      // The height is 0 while another screen covers this one.
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height || pageHeight)}
    >
      {items.map((item, index) => (
        <Pressable
          key={item.id}
          accessible={false}
          tabIndex={-1}
          onPress={onPress}
          style={[styles.page, { height: pageHeight }]}
        >
          {Math.abs(index - activeIndex) <= PRELOADED_PAGE_COUNT && renderItem(item, index)}
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { overflow: 'hidden' } });
