import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { radii, sizes } from '@/theme';

import { LineSkeleton } from './LineSkeleton';

interface FieldSkeletonProps {
  inputHeight?: number;
  hasHint?: boolean;
}

export function FieldSkeleton({ inputHeight = sizes.button, hasHint }: FieldSkeletonProps) {
  return (
    <View style={styles.field}>
      <LineSkeleton variant="caption" width={88} />
      <Skeleton height={inputHeight} radius={radii.md} />
      {hasHint && <LineSkeleton variant="caption" width="70%" />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
