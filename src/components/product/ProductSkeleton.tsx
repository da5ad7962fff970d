import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { ButtonPairSkeleton } from '@/components/common/ButtonPairSkeleton';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { Text } from '@/components/common/Text';
import { useTappedRug } from '@/hooks/catalog/useOpenRug';
import { radii, sizes, spacing } from '@/theme';

import { GalleryRugImage } from './GalleryRugImage';
import { ProductHeader } from './ProductHeader';
import { useGalleryLayout } from './useGalleryLayout';

/** The loading page. A rug opened from a card already has its picture and name in place. */
export function ProductSkeleton({ rugId }: { rugId: string }) {
  const tappedRug = useTappedRug(rugId);
  const { height } = useGalleryLayout();
  return (
    <>
      <ProductHeader />
      {tappedRug ? <GalleryRugImage rug={tappedRug} /> : <Skeleton height={height} radius={0} />}
      <View style={styles.content}>
        <Skeleton width={130} height={12} style={styles.overline} />
        {tappedRug ? (
          <Text variant="display">{tappedRug.name}</Text>
        ) : (
          <Skeleton width="65%" height={37} />
        )}
        <SkeletonGroup style={styles.controls}>
          <ButtonPairSkeleton />
          <Skeleton width={140} height={20} />
          <View style={styles.row}>
            {[0, 1, 2, 3].map((index) => (
              <Skeleton key={index} height={58} radius={radii.md} style={styles.fill} />
            ))}
          </View>
        </SkeletonGroup>
      </View>
      <BottomBar style={styles.bar}>
        <Skeleton width={90} height={26} />
        <Skeleton width="44%" height={sizes.button} radius={radii.md} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.page },
  overline: { marginTop: spacing.page, marginBottom: spacing.sm },
  controls: { gap: spacing.lg, marginTop: spacing.lg },
  row: { flexDirection: 'row', gap: 10 },
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
