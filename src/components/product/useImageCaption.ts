import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { t } from '@/i18n';
import type { GalleryImage, RugDetail } from '@/services/api/generatedApi';
import { formatSize } from '@/utils/sizes';
import { preventLineBreaks } from '@/utils/text';

/** Says that a composited picture is one, and what it shows. A photograph has no caption. */
export function useImageCaption(rug: RugDetail, image: GalleryImage): string | undefined {
  const unitSystem = useUnitSystem();
  if (!image.isVisualization) return undefined;

  const variant = rug.variants.find(({ id }) => id === image.variantId);
  const details =
    image.kind === 'close_up'
      ? [t('product.gallery.closeUp')]
      : [
          image.roomType && t(`catalog.room.${image.roomType}`),
          variant && preventLineBreaks(formatSize(variant, unitSystem, rug.shape)),
        ];
  return [t('product.gallery.visualization'), ...details].filter(Boolean).join(' · ');
}
