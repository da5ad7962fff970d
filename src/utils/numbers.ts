import { FORMAT_LOCALE } from '@/i18n';

const countFormatter = new Intl.NumberFormat(FORMAT_LOCALE, { maximumFractionDigits: 0 });

export function formatCount(count: number): string {
  return countFormatter.format(count);
}

export function formatRating(rating: number): string {
  return rating.toFixed(1);
}

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}
