import { StyleSheet, View } from 'react-native';

import { RugImage, type RugImageSource } from '@/components/catalog/RugImage';
import { useTheme } from '@/theme';

import { useGalleryLayout } from './useGalleryLayout';

/** With the tile's own margin, this keeps a round or square rug clear of the floating buttons. */
const SIDE_INSET = 44;

/** The gallery's first page: the cached card image at once, then `detailUrl` over it. */
export function GalleryRugImage({ rug, detailUrl }: { rug: RugImageSource; detailUrl?: string }) {
  const { colors } = useTheme();
  const { width, height, topInset } = useGalleryLayout();
  return (
    <View style={{ width, height, paddingTop: topInset, backgroundColor: colors.imageBackground }}>
      <RugImage
        rug={rug}
        detailUrl={detailUrl}
        tileAspectRatio={(width - 2 * SIDE_INSET) / (height - topInset)}
        style={styles.tile}
      />
    </View>
  );
}

// The rug's shadow may reach beyond the narrowed tile.
const styles = StyleSheet.create({ tile: { marginHorizontal: SIDE_INSET, overflow: 'visible' } });
