import type { DimensionValue } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { typography, type TextVariant } from '@/theme';

interface LineSkeletonProps {
  variant?: TextVariant;
  width?: DimensionValue;
}

/** Takes the height of one line of `Text`. */
export function LineSkeleton({ variant = 'body', width }: LineSkeletonProps) {
  const { fontSize, lineHeight } = typography[variant];
  const marginVertical = (lineHeight - fontSize) / 2;
  return <Skeleton width={width} height={fontSize} style={{ marginVertical }} />;
}
