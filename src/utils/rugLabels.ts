import { t } from '@/i18n';
import type { Material } from '@/services/api/generatedApi';

import { formatCents } from './money';
import { formatCount } from './numbers';

/** "Wool", "Wool and silk" or "Wool, silk and jute". */
export function formatMaterials(materials: readonly Material[]): string {
  const names = materials.map((material, index) => {
    const name = t(`catalog.material.${material}`);
    return index === 0 ? name : name.toLowerCase();
  });
  if (names.length < 2) return names.join('');
  const leading = names.slice(0, -1).join(', ');
  return t('catalog.materialBlend', { leading, last: names[names.length - 1] });
}

export function formatFromPrice({ fromPriceCents }: { fromPriceCents: number }): string {
  return t('catalog.fromPrice', { price: formatCents(fromPriceCents) });
}

export function formatRugCount(count: number): string {
  return t('catalog.rugCount', { count, formattedCount: formatCount(count) });
}

export function formatReviewCount(count: number): string {
  return t('catalog.reviewCount', { count, formattedCount: formatCount(count) });
}
