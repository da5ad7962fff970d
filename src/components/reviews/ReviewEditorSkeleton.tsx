import { StyleSheet } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { StackHeader } from '@/components/common/StackHeader';
import { t } from '@/i18n';
import { radii, sizes, spacing } from '@/theme';

export function ReviewEditorSkeleton() {
  return (
    <Screen header={<StackHeader title={t('reviews.form.title')} />}>
      <SkeletonGroup style={styles.group}>
        <Skeleton height={80} radius={radii.md} />
        <Skeleton width={220} height={sizes.touchTarget} radius={radii.md} />
        <Skeleton height={132} radius={radii.md} />
        <Skeleton height={sizes.touchTarget} radius={radii.md} />
      </SkeletonGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xxl } });
