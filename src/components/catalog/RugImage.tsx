import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStyles, durationsMs, radii } from '@/theme';
import { toImagePlaceholder } from '@/utils/imagePlaceholder';

export const TILE_ASPECT_RATIO = 4 / 5;
/** The share of the tile's width or height that the rug may take. */
const RUG_EXTENT = 0.88;

export interface RugImageSource {
  imageUrl: string;
  imagePlaceholder: string;
  imageAspectRatio: number;
  shape?: string;
}

interface RugImageProps extends PropsWithChildren, Pick<ViewProps, 'style'> {
  rug: RugImageSource;
  tileAspectRatio?: number;
  /** A larger rendition, drawn over the card image once it has loaded. */
  detailUrl?: string;
}

function fitRugInTile(imageAspectRatio: number, tileAspectRatio: number) {
  const relativeRatio = imageAspectRatio / tileAspectRatio;
  return {
    width: `${100 * RUG_EXTENT * Math.min(relativeRatio, 1)}%`,
    height: `${100 * RUG_EXTENT * Math.min(1 / relativeRatio, 1)}%`,
  } as const;
}

/** A whole rug on a tile, never cropped or stretched. */
export function RugImage({
  rug,
  tileAspectRatio = TILE_ASPECT_RATIO,
  detailUrl,
  style,
  children,
}: RugImageProps) {
  const styles = useStyles();
  const isRound = rug.shape === 'round';
  return (
    <View style={[styles.tile, { aspectRatio: tileAspectRatio }, style]}>
      <View aria-hidden style={fitRugInTile(rug.imageAspectRatio, tileAspectRatio)}>
        <View style={[styles.shadow, isRound && styles.round]} />
        <Image
          accessibilityLabel=""
          source={rug.imageUrl}
          placeholder={toImagePlaceholder(rug.imagePlaceholder)}
          placeholderContentFit="fill"
          contentFit="contain"
          cachePolicy="memory-disk"
          recyclingKey={rug.imageUrl}
          transition={durationsMs.fast}
          style={StyleSheet.absoluteFill}
        />
        {detailUrl && (
          <Image
            accessibilityLabel=""
            source={detailUrl}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.imageBackground,
  },
  // Inset so that it stays under the rug's body and does not show through the fringe.
  shadow: {
    position: 'absolute',
    top: '4%',
    bottom: '4%',
    left: '3%',
    right: '3%',
    boxShadow: shadows.rug,
  },
  round: { borderRadius: radii.pill },
}));
