import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

const HALF_GAP = spacing.md / 2;
const CAROUSEL_CARD_WIDTH = 160;

/** Shared by the lists and their skeletons, so that content replaces a skeleton without a jump. */
export const cardLayout = StyleSheet.create({
  list: { paddingHorizontal: spacing.page - HALF_GAP },
  grid: { paddingTop: spacing.sm },
  gridCell: { paddingHorizontal: HALF_GAP, paddingBottom: spacing.page },
  gridInset: { paddingHorizontal: HALF_GAP },
  carouselCell: { width: CAROUSEL_CARD_WIDTH + spacing.md, paddingHorizontal: HALF_GAP },
});
