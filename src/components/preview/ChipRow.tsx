import { useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';

import { Chip } from '@/components/common/Chip';
import { spacing } from '@/theme';

/** Leaves part of the previous chip in view, which shows that the row scrolls. */
const SELECTED_CHIP_OFFSET = 120;

interface ChipRowProps<Option> {
  /** Read by screen readers. */
  label: string;
  options: Option[];
  selectedId: string;
  /** Padding before the first chip and after the last. */
  inset: number;
  getLabel(option: Option): string;
  onSelect(option: Option): void;
}

/** A single choice in one scrolling row, which opens with the selected chip in view. */
export function ChipRow<Option extends { id: string }>(props: ChipRowProps<Option>) {
  const { label, options, selectedId, inset, getLabel, onSelect } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollXRef = useRef(0);
  const visibleWidth = useWindowDimensions().width - 2 * spacing.page;

  function scrollChipIntoView({ x, width }: LayoutRectangle) {
    const isVisible = x >= scrollXRef.current && x + width <= scrollXRef.current + visibleWidth;
    if (isVisible) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x - SELECTED_CHIP_OFFSET), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onScroll={({ nativeEvent }) => {
        scrollXRef.current = nativeEvent.contentOffset.x;
      }}
      scrollEventThrottle={16}
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={[styles.row, { paddingHorizontal: inset }]}>
        {options.map((option) => (
          <View
            key={option.id}
            onLayout={({ nativeEvent }) => {
              if (option.id === selectedId) scrollChipIntoView(nativeEvent.layout);
            }}
          >
            <Chip
              role="radio"
              label={getLabel(option)}
              selected={option.id === selectedId}
              onPress={() => onSelect(option)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: spacing.sm },
});
