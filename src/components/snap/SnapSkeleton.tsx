import { StyleSheet } from 'react-native';

import { RugGridSkeleton } from '@/components/catalog/RugGridSkeleton';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { StackHeader } from '@/components/common/StackHeader';
import { t } from '@/i18n';
import { radii, spacing } from '@/theme';

export function SnapSkeleton() {
  return (
    <Screen scrollable={false} header={<StackHeader title={t('snap.title')} />}>
      <SkeletonGroup style={styles.header}>
        <Skeleton radius={radii.lg} style={styles.photo} />
        <Skeleton width="70%" height={14} />
        <Skeleton width="55%" height={24} />
      </SkeletonGroup>
      <RugGridSkeleton cardCount={2} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.page, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  photo: { aspectRatio: 1.05 },
});
