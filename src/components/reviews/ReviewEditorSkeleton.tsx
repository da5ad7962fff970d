import { StyleSheet, View } from 'react-native';

import { FieldSkeleton } from '@/components/account/skeletons/FieldSkeleton';
import { LineSkeleton } from '@/components/account/skeletons/LineSkeleton';
import { PageSkeleton } from '@/components/account/skeletons/PageSkeleton';
import { ButtonPairSkeleton } from '@/components/common/ButtonPairSkeleton';
import { Skeleton } from '@/components/common/Skeleton';
import { t } from '@/i18n';
import { radii, spacing } from '@/theme';

export function ReviewEditorSkeleton() {
  return (
    <PageSkeleton hasBottomBar title={t('reviews.form.title')}>
      <View style={styles.rug}>
        <Skeleton width={64} height={80} radius={radii.md} />
        <View>
          <LineSkeleton variant="title" width={160} />
          <LineSkeleton width={80} />
        </View>
      </View>
      <View style={styles.stars}>
        <FieldSkeleton inputHeight={40} />
      </View>
      <FieldSkeleton hasHint inputHeight={132} />
      <View style={styles.photos}>
        <LineSkeleton variant="caption" width="60%" />
        <ButtonPairSkeleton />
      </View>
    </PageSkeleton>
  );
}

const styles = StyleSheet.create({
  rug: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stars: { width: 208 },
  photos: { gap: spacing.sm },
});
