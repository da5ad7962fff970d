/** A floor's sides as people type and read them. */

import { object, string } from 'yup';

import { t } from '@/i18n';

import { CM_PER_FOOT, CM_PER_INCH, formatLength, type Size, type UnitSystem } from './sizes';

const MIN_FLOOR_SIDE_CM = 50;
const MAX_FLOOR_SIDE_CM = 3000;
const CM_PER_METER = 100;
const INCHES_PER_FOOT = 12;

const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const FEET = String.raw`(?:'|ft\.?|foot|feet)`;
const INCHES = String.raw`(?:"|in\.?|inch|inches)`;
const METERS = '(?:m|meters?|metres?)';
const CENTIMETERS = '(?:cm|centimeters?|centimetres?)';
const compilePattern = (source: string) => new RegExp(`^${source}$`);

const BARE_NUMBER_PATTERN = compilePattern(NUMBER);
const FEET_PATTERN = compilePattern(`${NUMBER} ?${FEET}(?:[ -]?${NUMBER} ?${INCHES}?)?`);
const UNMARKED_FEET_PATTERN = compilePattern(String.raw`(\d+)[ -]${NUMBER} ?${INCHES}?`);
const INCHES_PATTERN = compilePattern(`${NUMBER} ?${INCHES}`);
const METERS_PATTERN = compilePattern(
  String.raw`${NUMBER} ?${METERS}(?: ?(\d\d) ?${CENTIMETERS}?)?`,
);
const CENTIMETERS_PATTERN = compilePattern(`${NUMBER} ?${CENTIMETERS}`);

/** iOS types curly quotes, and many locales a decimal comma. */
function normalizeText(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/,/g, '.')
    .replace(/\s+/g, ' ');
}

function convertBareNumber(value: number, unitSystem: UnitSystem): number {
  if (unitSystem === 'imperial') return value * CM_PER_FOOT;
  // No floor is a few centimeters wide, so a small number means meters.
  return value * CM_PER_METER <= MAX_FLOOR_SIDE_CM ? value * CM_PER_METER : value;
}

function parseLengthCm(text: string, unitSystem: UnitSystem): number | null {
  if (BARE_NUMBER_PATTERN.test(text)) return convertBareNumber(Number(text), unitSystem);
  if (CENTIMETERS_PATTERN.test(text)) return parseFloat(text);
  if (INCHES_PATTERN.test(text)) return parseFloat(text) * CM_PER_INCH;

  const meters = METERS_PATTERN.exec(text);
  if (meters) return Number(meters[1]) * CM_PER_METER + Number(meters[2] ?? 0);

  const feet =
    FEET_PATTERN.exec(text) ?? (unitSystem === 'imperial' && UNMARKED_FEET_PATTERN.exec(text));
  if (!feet) return null;
  const inches = Number(feet[2] ?? 0);
  return inches < INCHES_PER_FOOT ? Number(feet[1]) * CM_PER_FOOT + inches * CM_PER_INCH : null;
}

/**
 * Returns whole centimeters, or null for text that is not a plausible side of a floor. A unit in
 * `text` overrides `unitSystem`.
 */
export function parseFloorSide(text: string, unitSystem: UnitSystem): number | null {
  const lengthCm = Math.round(parseLengthCm(normalizeText(text), unitSystem) ?? 0);
  return lengthCm >= MIN_FLOOR_SIDE_CM && lengthCm <= MAX_FLOOR_SIDE_CM ? lengthCm : null;
}

export function createFloorSchema(unitSystem: UnitSystem) {
  const invalidMessage = t('studio.floor.invalid', {
    minimum: formatLength(MIN_FLOOR_SIDE_CM, unitSystem),
    maximum: formatLength(MAX_FLOOR_SIDE_CM, unitSystem),
  });
  const sideSchema = string().test(
    'floorSide',
    invalidMessage,
    (text = '') => parseFloorSide(text, unitSystem) !== null,
  );
  return object({ width: sideSchema, length: sideSchema });
}

/** Unlike a rug's size, a floor is converted exactly: "9′10″ × 13′1″" or "300 × 400 cm". */
export function formatFloorSize({ widthCm, lengthCm }: Size, unitSystem: UnitSystem): string {
  const width = unitSystem === 'metric' ? widthCm : formatLength(widthCm, unitSystem);
  return `${width} × ${formatLength(lengthCm, unitSystem)}`;
}

/** Rounds up to whole inches, so that a floor of the size shown is large enough. */
export function formatMinimumFloorSize(size: Size, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') return formatFloorSize(size, unitSystem);
  const roundUp = (lengthCm: number) => Math.ceil(lengthCm / CM_PER_INCH) * CM_PER_INCH;
  const roundedSize = { widthCm: roundUp(size.widthCm), lengthCm: roundUp(size.lengthCm) };
  return formatFloorSize(roundedSize, unitSystem);
}

/** Spells the unit out, because a lone prime is easy to miss in a sentence: "12 inches". */
export function formatClearance(clearanceCm: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') return formatLength(clearanceCm, unitSystem);
  return t('studio.floor.inches', { value: Math.round(clearanceCm / CM_PER_INCH) });
}
