import { View } from 'react-native';

import { RugImage, type RugImageSource } from '@/components/catalog/RugImage';
import { useTheme } from '@/theme';

import { useGalleryLayout } from './useGalleryLayout';

/** The gallery's first page: the cached card image at once, then `detailUrl` over it. */
export function GalleryRugImage({ rug, detailUrl }: { rug: RugImageSource; detailUrl?: string }) {
  const { colors } = useTheme();
  const { width, height, topInset } = useGalleryLayout();
  return (
    <View style={{ width, height, paddingTop: topInset, backgroundColor: colors.imageBackground }}>
      <RugImage rug={rug} detailUrl={detailUrl} tileAspectRatio={width / (height - topInset)} />
    </View>
  );
}
