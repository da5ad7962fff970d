import Pipette from 'lucide-react-native/icons/pipette';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import type { RoomPalette } from '@/hooks/snap/useRoomPalette';
import { t } from '@/i18n';
import type { RoomPhoto } from '@/services/roomPhotos';
import { radii, sizes, spacing } from '@/theme';

import { RoomPhotoView } from './RoomPhotoView';
import { SwatchBar } from './SwatchBar';

interface PaletteCardProps extends PropsWithChildren {
  photo: RoomPhoto;
  palette: RoomPalette;
}

function getHint(swatchCount: number): string {
  if (swatchCount === 0) return t('snap.photo.reading');
  return t(swatchCount === 1 ? 'snap.photo.oneColorHint' : 'snap.photo.hint');
}

/** The photo above its swatches. `children` render behind the photo. */
export function PaletteCard({ photo, palette, children }: PaletteCardProps) {
  const swatchCount = palette.swatches.length;
  return (
    <View>
      <View style={styles.card}>
        <RoomPhotoView photo={photo} onTap={palette.pickAccent}>
          {children}
        </RoomPhotoView>
        <SwatchBar palette={palette} />
      </View>
      <View style={styles.hintRow}>
        <Text variant="caption" color="foregroundMuted" style={styles.hint}>
          {getHint(swatchCount)}
        </Text>
        {swatchCount > 1 && (
          <IconButton
            compact
            variant="raised"
            icon={Pipette}
            label={t('snap.photo.addAccent')}
            onPress={palette.suggestAccent}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.lg },
  hintRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  hint: { flex: 1 },
});
