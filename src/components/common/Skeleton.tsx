import { View, type DimensionValue, type ViewProps } from 'react-native';

import { radii, useTheme } from '@/theme';

interface SkeletonProps extends Pick<ViewProps, 'style'> {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

/** One block of a loading layout. Put blocks inside a `SkeletonGroup`. */
export function Skeleton({ width, height, radius = radii.sm, style }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surfaceRaised },
        style,
      ]}
    />
  );
}
