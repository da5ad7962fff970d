import { t } from '@/i18n';
import type { RugDetail } from '@/services/api/generatedApi';

import { ImageViewer } from './ImageViewer';
import { useImageCaption } from './useImageCaption';

interface GalleryViewerProps {
  visible: boolean;
  rug: RugDetail;
  imageIndex: number;
  onIndexChange: (imageIndex: number) => void;
  onClose: () => void;
}

export function GalleryViewer({ rug, ...viewerProps }: GalleryViewerProps) {
  const image = rug.gallery[viewerProps.imageIndex];
  const caption = useImageCaption(rug, image);
  return (
    <ImageViewer
      {...viewerProps}
      label={t('product.gallery.title', { name: rug.name })}
      title={rug.name}
      url={image.url}
      alt={caption ?? rug.name}
      caption={caption}
      isInset={image.kind === 'top_down'}
      imageCount={rug.gallery.length}
    />
  );
}
