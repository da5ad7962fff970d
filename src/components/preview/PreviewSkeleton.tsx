import { View } from 'react-native';

import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';

import { layoutStyles } from './layout';
import { PreviewOverlay } from './PreviewOverlay';

export function PreviewSkeleton() {
  return (
    <View style={layoutStyles.fill}>
      <SkeletonGroup style={layoutStyles.fullBleed}>
        <Skeleton radius={0} style={layoutStyles.fill} />
      </SkeletonGroup>
      <PreviewOverlay />
    </View>
  );
}
