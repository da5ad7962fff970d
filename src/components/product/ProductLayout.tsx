import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScrollThreshold } from '@/hooks/common/useScrollThreshold';
import type { RugDetail } from '@/services/api/generatedApi';
import { sizes, spacing } from '@/theme';

import { ProductGallery } from './ProductGallery';
import { ProductHeader } from './ProductHeader';
import { SimilarRugs } from './SimilarRugs';

/** How far the page scrolls before the gallery's buttons would slide under the header's. */
const SOLID_HEADER_OFFSET = sizes.touchTarget;

interface ProductLayoutProps extends PropsWithChildren {
  rug: RugDetail;
  galleryActions?: ReactNode;
  headerAction?: ReactNode;
  bottomBar: ReactNode;
}

/** The frame of a rug's page: gallery, `children`, then similar rugs, under a floating header. */
export function ProductLayout({
  rug,
  galleryActions,
  headerAction,
  bottomBar,
  children,
}: ProductLayoutProps) {
  const { isPastThreshold, scrollProps } = useScrollThreshold(SOLID_HEADER_OFFSET);
  return (
    <>
      <ProductHeader solid={isPastThreshold} title={rug.name} action={headerAction} />
      <ScrollView {...scrollProps} contentContainerStyle={styles.page}>
        <ProductGallery rug={rug} />
        {!isPastThreshold && galleryActions}
        <View style={styles.sections}>{children}</View>
        <SimilarRugs rugId={rug.id} />
      </ScrollView>
      {bottomBar}
    </>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: spacing.xxl },
  sections: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.page,
  },
});
