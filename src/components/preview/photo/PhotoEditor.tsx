import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Scaling from 'lucide-react-native/icons/scaling';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useImageFailure } from '@/hooks/common/useImageFailure';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { useKnownLengthMarks } from '@/hooks/preview/useKnownLengthMarks';
import { usePhotoLayout } from '@/hooks/preview/usePhotoLayout';
import { usePhotoScene } from '@/hooks/preview/usePhotoScene';
import { useViewCapture } from '@/hooks/preview/useViewCapture';
import { t } from '@/i18n';
import type { Photo } from '@/services/photos';
import { formatSize } from '@/utils/sizes';

import { ImageErrorCard } from '../ImageErrorCard';
import { layoutStyles, MAX_OVERLAY_FONT_SCALE } from '../layout';
import { PreviewOverlay } from '../PreviewOverlay';
import { TapSurface } from '../TapSurface';
import type { PreviewModeProps } from '../types';
import { FloorGrid } from './FloorGrid';
import { KnownLengthSheet } from './KnownLengthSheet';
import { PerspectiveRug } from './PerspectiveRug';
import { PhotoGestureSurface } from './PhotoGestureSurface';
import { PhotoToolbar } from './PhotoToolbar';
import type { PhotoTool } from './photoTools';
import { SegmentMarkers } from './SegmentMarkers';

const BACKDROP_BLUR_RADIUS = 40;

interface PhotoEditorProps extends PreviewModeProps {
  photo: Photo;
  /** While false, nothing is rendered and the shopper's adjustments are kept. */
  isVisible: boolean;
  onReplacePhoto(): void;
}

export function PhotoEditor(props: PhotoEditorProps) {
  const { photo, isVisible, rug, variant, captureRef, onReplacePhoto } = props;
  const unitSystem = useUnitSystem();
  const [activeTool, setActiveTool] = useState<PhotoTool | null>(null);
  const [isLengthSheetVisible, setIsLengthSheetVisible] = useState(false);
  const { imageSize, ...layout } = usePhotoLayout(photo);
  const scene = usePhotoScene(imageSize, variant);
  const { marks, addMark, clearMarks } = useKnownLengthMarks(scene.camera);
  const texture = useImageFailure(rug.textureUrl);

  const isCalibrating = activeTool === 'calibrate';
  const isSegmentMarked = marks.length === 2;
  const isRugVisible = !isCalibrating && !texture.hasFailed;
  const pictureRef = useViewCapture(captureRef, isVisible && isRugVisible);
  const size = formatSize(variant, unitSystem, rug.shape);

  function changeTool(tool: PhotoTool | null) {
    clearMarks();
    setActiveTool(tool);
  }

  function toggleZoom() {
    // Marks are in image points, which the zoom changes.
    clearMarks();
    layout.toggleZoom(scene.pose.get().center.x);
  }

  function applyKnownLength(lengthCm: number) {
    const [start, end] = marks;
    setIsLengthSheetVisible(false);
    if (start && end && scene.calibrateScale({ start, end, lengthCm })) changeTool(null);
  }

  if (!isVisible) return null;
  return (
    <View style={layoutStyles.fill}>
      <View style={styles.viewport} onLayout={layout.measureBounds}>
        <Image
          source={photo.uri}
          blurRadius={BACKDROP_BLUR_RADIUS}
          accessibilityLabel=""
          style={styles.backdrop}
        />
        <View style={[imageSize, layout.offset]}>
          <View
            ref={pictureRef}
            collapsable={false}
            accessible
            role="img"
            aria-label={t('preview.photo.description', { name: rug.name })}
            style={styles.picture}
          >
            <Image source={photo.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            {isRugVisible && (
              <PerspectiveRug
                camera={scene.camera}
                pose={scene.pose}
                brightness={scene.brightness}
                size={variant}
                textureUrl={rug.textureUrl}
                isRound={rug.shape === 'round'}
                onTextureError={texture.reportFailure}
              />
            )}
          </View>
          {activeTool === 'perspective' && <FloorGrid camera={scene.camera} />}
          {isCalibrating ? (
            <>
              <SegmentMarkers points={marks} imageSize={imageSize} />
              <TapSurface onTap={addMark} />
            </>
          ) : (
            <PhotoGestureSurface scene={scene} activeTool={activeTool} />
          )}
        </View>
        <PreviewOverlay
          badge={
            scene.isCalibrated
              ? { icon: Ruler, label: t('preview.photo.calibratedSize', { size }) }
              : { icon: Scaling, label: t('preview.photo.estimatedSize', { size }) }
          }
          hint={t(
            `preview.photo.hints.${isSegmentMarked ? 'enterLength' : (activeTool ?? 'initial')}`,
          )}
          action={
            <IconButton
              icon={ImagePlus}
              label={t('preview.photo.replace')}
              variant="glass"
              onPress={onReplacePhoto}
            />
          }
        >
          {texture.hasFailed && <ImageErrorCard onRetry={texture.clearFailure} />}
          {layout.canZoom && (
            <IconButton
              variant="glass"
              style={styles.zoomButton}
              icon={layout.isZoomed ? ZoomOut : ZoomIn}
              label={t(layout.isZoomed ? 'preview.photo.zoomOut' : 'preview.photo.zoomIn')}
              onPress={toggleZoom}
            />
          )}
        </PreviewOverlay>
      </View>
      <PhotoToolbar scene={scene} activeTool={activeTool} onToolChange={changeTool}>
        {isCalibrating && (
          <Button
            label={t('preview.photo.knownLength.enter')}
            maxFontScale={MAX_OVERLAY_FONT_SCALE}
            variant="secondary"
            compact
            disabled={!isSegmentMarked}
            onPress={() => setIsLengthSheetVisible(true)}
          />
        )}
      </PhotoToolbar>
      <KnownLengthSheet
        visible={isLengthSheetVisible}
        onSubmit={applyKnownLength}
        onClose={() => setIsLengthSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.35 },
  zoomButton: { alignSelf: 'flex-end' },
  picture: { flex: 1, overflow: 'hidden' },
});
