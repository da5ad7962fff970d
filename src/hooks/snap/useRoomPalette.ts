import { useMemo, useState } from 'react';

import { announce } from '@/hooks/common/useAnnouncement';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { formatColorName } from '@/utils/color/colorNames';
import { extractPalette, findAccentColor } from '@/utils/color/palette';
import { sampleColor, type Pixels } from '@/utils/color/pixels';

export type RoomPalette = ReturnType<typeof useRoomPalette>;

/** A photo's swatches and the shopper's changes to them. `colors` is what rugs are matched to. */
export function useRoomPalette(pixels: Pixels | null) {
  const showToast = useToast();
  const [excludedColors, setExcludedColors] = useState<string[]>([]);
  const [accentColor, setAccentColor] = useState<string | null>(null);
  const swatches = useMemo(() => (pixels ? extractPalette(pixels) : []), [pixels]);
  const colors = useMemo(() => {
    const includedColors = swatches
      .map(({ hex }) => hex)
      .filter((hex) => !excludedColors.includes(hex));
    return accentColor ? [...includedColors, accentColor] : includedColors;
  }, [swatches, excludedColors, accentColor]);

  function removeUnlessLast(removeColor: () => void) {
    if (colors.length > 1) removeColor();
    else showToast({ message: t('snap.photo.lastColor') });
  }

  function toggleSwatch(hex: string) {
    if (excludedColors.includes(hex)) {
      setExcludedColors(excludedColors.filter((excludedHex) => excludedHex !== hex));
    } else {
      removeUnlessLast(() => setExcludedColors([...excludedColors, hex]));
    }
  }

  function addAccent(findColor: (photoPixels: Pixels) => string) {
    if (!pixels) return;
    const hex = findColor(pixels);
    setAccentColor(hex);
    announce(t('snap.photo.accentAdded', { color: formatColorName(hex) }));
  }

  return {
    swatches,
    excludedColors,
    accentColor,
    colors,
    toggleSwatch,
    /** The point is given as fractions of the photo's width and height. */
    pickAccent: (xRatio: number, yRatio: number) =>
      addAccent((photoPixels) => sampleColor(photoPixels, xRatio, yRatio)),
    suggestAccent: () => addAccent((photoPixels) => findAccentColor(photoPixels, colors)),
    removeAccent: () => removeUnlessLast(() => setAccentColor(null)),
  };
}
