import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { StackHeader } from '@/components/common/StackHeader';
import { radii, sizes, spacing } from '@/theme';

interface PageSkeletonProps extends PropsWithChildren {
  title: string;
  hasBottomBar?: boolean;
}

export function PageSkeleton({ title, hasBottomBar = false, children }: PageSkeletonProps) {
  return (
    <Screen
      header={<StackHeader title={title} />}
      bottomBar={hasBottomBar && <Skeleton height={sizes.button} radius={radii.md} />}
    >
      <SkeletonGroup style={styles.content}>{children}</SkeletonGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
