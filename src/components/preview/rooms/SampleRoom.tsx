import { Image } from 'expo-image';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useImageFailure } from '@/hooks/common/useImageFailure';
import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { useViewCapture } from '@/hooks/preview/useViewCapture';
import { t } from '@/i18n';
import type { VariantScene } from '@/services/api/generatedApi';
import { createStyles, durationsMs, radii, sizes, spacing, useTheme } from '@/theme';
import { formatSize } from '@/utils/sizes';

import { ChipRow } from '../ChipRow';
import { ImageErrorCard } from '../ImageErrorCard';
import { layoutStyles } from '../layout';
import { PreviewOverlay } from '../PreviewOverlay';
import type { PreviewModeProps } from '../types';

interface SampleRoomProps extends PreviewModeProps {
  scene: VariantScene;
  scenes: VariantScene[];
  /** True while `scene` still shows the previous variant. */
  isStale: boolean;
  onSceneChange(sceneId: string): void;
}

export function SampleRoom(props: SampleRoomProps) {
  const { rug, variant, captureRef, scene, scenes, isStale, onSceneChange } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const unitSystem = useUnitSystem();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const image = useImageFailure(scene.imageUrl);
  const isLoaded = !isStale && !image.hasFailed && loadedUrl === scene.imageUrl;
  const pictureRef = useViewCapture(captureRef, isLoaded);
  const hint = t(scene.isFitting ? 'preview.rooms.visualization' : 'preview.rooms.unsuitedSize');

  return (
    <View style={layoutStyles.fill}>
      <View ref={pictureRef} collapsable={false} style={layoutStyles.fullBleed}>
        {!image.hasFailed && (
          <Image
            source={scene.imageUrl}
            transition={durationsMs.normal}
            accessible
            accessibilityLabel={t('preview.rooms.description', {
              name: rug.name,
              room: scene.name,
            })}
            style={layoutStyles.fill}
            onLoad={() => setLoadedUrl(scene.imageUrl)}
            onError={image.reportFailure}
          />
        )}
      </View>
      <PreviewOverlay
        badge={{
          icon: Lock,
          label: t('preview.trueSize', { size: formatSize(variant, unitSystem, rug.shape) }),
        }}
        hint={image.hasFailed ? null : hint}
        action={
          !isLoaded &&
          !image.hasFailed && (
            <ActivityIndicator
              accessibilityLabel={t('common.loading')}
              color={colors.foreground}
              style={[styles.glass, styles.spinner]}
            />
          )
        }
      >
        {image.hasFailed && <ImageErrorCard onRetry={image.clearFailure} />}
        <View style={styles.glass}>
          <ChipRow
            label={t('preview.rooms.label')}
            options={scenes}
            selectedId={scene.id}
            getLabel={({ name }) => name}
            inset={spacing.xs}
            onSelect={({ id }) => onSceneChange(id)}
          />
        </View>
      </PreviewOverlay>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  glass: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.glass },
  spinner: { height: sizes.touchTarget },
}));
