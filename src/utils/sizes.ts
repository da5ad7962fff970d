import { t } from '@/i18n';

export type UnitSystem = 'imperial' | 'metric';

export interface Size {
  widthCm: number;
  lengthCm: number;
}

export const CM_PER_INCH = 2.54;
export const CM_PER_FOOT = 30.48;
const INCHES_PER_FOOT = 12;
// The rug trade counts 30 cm to the foot, so 240 × 300 is sold as 8′ × 10′.
const TRADE_CM_PER_HALF_FOOT = 15;

function formatInches(totalInches: number): string {
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  const inches = totalInches % INCHES_PER_FOOT;
  if (inches === 0) return `${feet}′`;
  return feet === 0 ? `${inches}″` : `${feet}′${inches}″`;
}

/** Formats a measured distance with the exact conversion: "9′10″" or "300 cm". */
export function formatLength(lengthCm: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') {
    return t('common.units.centimeters', { value: Math.round(lengthCm) });
  }
  return formatInches(Math.round(lengthCm / CM_PER_INCH));
}

/** Formats one side of a rug as the trade names it: "10′" or "300 cm". */
export function formatTradeLength(lengthCm: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'imperial' && lengthCm % TRADE_CM_PER_HALF_FOOT === 0) {
    return formatInches((lengthCm / TRADE_CM_PER_HALF_FOOT) * (INCHES_PER_FOOT / 2));
  }
  return formatLength(lengthCm, unitSystem);
}

/** Formats a rug size: "8′ × 10′", "240 × 300 cm" or "6′ round". */
export function formatSize(size: Size, unitSystem: UnitSystem, shape?: string): string {
  const length = formatTradeLength(size.lengthCm, unitSystem);
  if (shape === 'round') return t('common.units.round', { diameter: length });
  const width =
    unitSystem === 'metric'
      ? Math.round(size.widthCm)
      : formatTradeLength(size.widthCm, unitSystem);
  return `${width} × ${length}`;
}
