import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { RugPose } from '@/hooks/preview/usePhotoScene';
import { computeFloorPlane, FLOOR_TILT_DEGREES, toPlanePoint } from '@/utils/geometry/floorPlane';
import { computeFloorTopY, type PhotoCamera } from '@/utils/geometry/photoCamera';
import type { Size } from '@/utils/sizes';

/** The rug is laid out at this density and then scaled, so its texture is decoded once. */
const LAYOUT_POINTS_PER_CM = 2;
/** A contact shadow and a wider soft one, in layout points. */
const RUG_SHADOW = '0 0 3px 1px rgba(20, 10, 4, 0.55), 0 0 16px 3px rgba(20, 10, 4, 0.3)';

interface PerspectiveRugProps {
  camera: PhotoCamera;
  pose: SharedValue<RugPose>;
  size: Size;
  textureUrl: string;
  isRound: boolean;
  /** From 0 (black) to 1 (as photographed in the studio). */
  brightness?: number;
  onTextureError?(): void;
}

/** Draws the rug on the floor that `camera` sees. utils/geometry/floorPlane explains the nesting. */
export function PerspectiveRug(props: PerspectiveRugProps) {
  const { camera, pose, size, textureUrl, isRound, brightness = 1, onTextureError } = props;
  const { imageSize } = camera;
  const plane = computeFloorPlane(camera);
  const floorTopY = computeFloorTopY(camera);
  const width = size.widthCm * LAYOUT_POINTS_PER_CM;
  const height = size.lengthCm * LAYOUT_POINTS_PER_CM;

  const poseStyle = useAnimatedStyle(() => {
    const { center, yawDegrees, scale } = pose.get();
    const planePoint = toPlanePoint(plane, {
      x: center.x * imageSize.width,
      // A change of pitch can move the horizon below the rug.
      y: Math.max(center.y * imageSize.height, floorTopY),
    });
    return {
      transform: [
        { translateX: planePoint.x },
        { translateY: planePoint.y },
        { rotate: `${yawDegrees}deg` },
        { scale: (scale * plane.unitsPerCm) / LAYOUT_POINTS_PER_CM },
      ],
    };
  });

  const pivotTransform = [{ translateY: plane.pivot.y - imageSize.height / 2 }];
  const tiltTransform = [
    { perspective: plane.perspective },
    { rotateX: `${FLOOR_TILT_DEGREES}deg` },
  ];
  const borderRadius = isRound ? '50%' : 0;
  const bodyStyle = {
    left: (imageSize.width - width) / 2,
    top: (imageSize.height - height) / 2,
    width,
    height,
    borderRadius,
  };

  // On iOS, the outer view also stops the tilted layer from intersecting the photo's layer.
  return (
    <View collapsable={false} style={[styles.layer, { transform: pivotTransform }]}>
      <View collapsable={false} style={[styles.layer, { transform: tiltTransform }]}>
        <Animated.View testID="perspective-rug" style={[styles.body, bodyStyle, poseStyle]}>
          <Image
            source={textureUrl}
            contentFit="fill"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
            onError={onTextureError}
          />
          <View style={[styles.shade, { borderRadius, opacity: 1 - brightness }]} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: 'black' },
  body: { position: 'absolute', boxShadow: RUG_SHADOW },
});
