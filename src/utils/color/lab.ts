/** CIELAB under the D65 illuminant. */
export interface Lab {
  l: number;
  a: number;
  b: number;
}

/** sRGB channels from 0 to 255. */
export type Rgb = [red: number, green: number, blue: number];

const WHITE_POINT_X = 0.95047;
const WHITE_POINT_Z = 1.08883;
const CIE_EPSILON = 216 / 24389;
const CIE_KAPPA = 24389 / 27;

const LINEAR_CHANNELS = Array.from({ length: 256 }, (_, channel) => {
  const ratio = channel / 255;
  return ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4;
});

function compressRatio(ratio: number): number {
  return ratio > CIE_EPSILON ? Math.cbrt(ratio) : (CIE_KAPPA * ratio + 16) / 116;
}

/** The channels must be integers. */
export function convertRgbToLab(red: number, green: number, blue: number): Lab {
  const r = LINEAR_CHANNELS[red];
  const g = LINEAR_CHANNELS[green];
  const b = LINEAR_CHANNELS[blue];
  const x = compressRatio((0.4124564 * r + 0.3575761 * g + 0.1804375 * b) / WHITE_POINT_X);
  const y = compressRatio(0.2126729 * r + 0.7151522 * g + 0.072175 * b);
  const z = compressRatio((0.0193339 * r + 0.119192 * g + 0.9503041 * b) / WHITE_POINT_Z);
  return { l: 116 * y - 16, a: 500 * (x - y), b: 200 * (y - z) };
}

/** `hex` is #rrggbb. */
export function convertHexToLab(hex: string): Lab {
  const value = parseInt(hex.slice(1), 16);
  return convertRgbToLab(value >> 16, (value >> 8) & 0xff, value & 0xff);
}

export function formatHex(rgb: Rgb): string {
  return `#${rgb.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

export function computeSquaredDistance(first: Lab, second: Lab): number {
  const deltaL = first.l - second.l;
  const deltaA = first.a - second.a;
  const deltaB = first.b - second.b;
  return deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
}
