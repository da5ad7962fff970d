/** Stands in for the AR view with a fixed camera in the demo living room. */

import { PerspectiveRug } from '@/components/preview/photo/PerspectiveRug';
import { SegmentMarkers } from '@/components/preview/photo/SegmentMarkers';
import type { ArRug, ArViewProps } from '@/services/ar';
import {
  computeFloorTopY,
  createPhotoCamera,
  projectToImage,
  unprojectToFloor,
  type PhotoCamera,
} from '@/utils/geometry/photoCamera';
import type { Dimensions, Point } from '@/utils/geometry/primitives';
import { CM_PER_METER, type WorldPoint } from '@/utils/geometry/worldSpace';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import { getPreviewOverrides } from '../previewOverrides';
import { screenshots } from './screenshots';

const ROOM_PHOTO = require('../../server/dev/rooms/scenes/living_room/photo.jpg');
/** These approximate the camera that rendered the photo. */
const CAMERA_PITCH_DEGREES = 34;
const CAMERA_HEIGHT_CM = 225;
const CAMERA_POSITION: WorldPoint = [0, CAMERA_HEIGHT_CM / CM_PER_METER, 0];

function findPlaneHits(camera: PhotoCamera, viewPoint: Point): WorldPoint[] {
  if (getPreviewOverrides().ar === 'noFloor' || viewPoint.y < computeFloorTopY(camera)) return [];
  const { x, y } = unprojectToFloor(camera, viewPoint);
  return [[x / CM_PER_METER, 0, -y / CM_PER_METER]];
}

function toViewPoint(camera: PhotoCamera, [x, , z]: WorldPoint): Point {
  return projectToImage(camera, { x: x * CM_PER_METER, y: -z * CM_PER_METER });
}

type DraggableRugProps = Pick<ArViewProps, 'onRugDragEnd' | 'onTextureError'> & {
  camera: PhotoCamera;
  rug: ArRug;
};

function DraggableRug({ camera, rug, onRugDragEnd, onTextureError }: DraggableRugProps) {
  const { x, y } = toViewPoint(camera, rug.position);
  const center = { x: x / camera.imageSize.width, y: y / camera.imageSize.height };
  const pose = useDerivedValue(() => ({ center, yawDegrees: -rug.yawDegrees, scale: 1 }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      const [position] = findPlaneHits(camera, { x: x + changeX, y: y + changeY });
      if (position) onRugDragEnd?.(position);
    });

  return (
    <GestureDetector gesture={pan}>
      <View style={StyleSheet.absoluteFill}>
        <PerspectiveRug
          camera={camera}
          pose={pose}
          size={{
            widthCm: rug.widthMeters * CM_PER_METER,
            lengthCm: rug.lengthMeters * CM_PER_METER,
          }}
          textureUrl={rug.textureUrl}
          isRound={rug.widthMeters === rug.lengthMeters}
          onTextureError={onTextureError}
        />
      </View>
    </GestureDetector>
  );
}

export function StillRoomArView({ ref, rug, measurementPoints, ...handlers }: ArViewProps) {
  const viewRef = useRef<View>(null);
  const [viewSize, setViewSize] = useState<Dimensions>(useWindowDimensions());
  const camera = createPhotoCamera(viewSize, CAMERA_PITCH_DEGREES, CAMERA_HEIGHT_CM);

  useImperativeHandle(ref, () => ({
    findPlaneHits: async (viewPoint) => findPlaneHits(camera, viewPoint),
    captureImage: () => screenshots.captureView(viewRef),
  }));

  const reportFrame = useEffectEvent(() => {
    const planeHits = findPlaneHits(camera, { x: viewSize.width / 2, y: viewSize.height / 2 });
    handlers.onTrackingChange('normal');
    handlers.onCenterHitTest({ planeHits, cameraPosition: CAMERA_POSITION });
  });
  useEffect(() => reportFrame(), [viewSize]);

  return (
    <View
      ref={viewRef}
      style={styles.view}
      onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
    >
      <Image
        source={ROOM_PHOTO}
        contentPosition="bottom"
        accessibilityLabel=""
        style={styles.photo}
      />
      {rug && <DraggableRug camera={camera} rug={rug} {...handlers} />}
      <SegmentMarkers
        points={measurementPoints.map((point) => toViewPoint(camera, point))}
        imageSize={viewSize}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  // Cropped at the top, so that the view's center is on open floor.
  photo: { ...StyleSheet.absoluteFill, top: '-22%' },
});
