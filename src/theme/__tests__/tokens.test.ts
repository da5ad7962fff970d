import { themes } from '../tokens';

const TEXT_TOKENS = [
  'foreground',
  'foregroundMuted',
  'primary',
  'link',
  'success',
  'warning',
  'error',
] as const;
const SURFACE_TOKENS = ['background', 'surface', 'surfaceRaised'] as const;

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('$scheme theme', ({ colors }) => {
  it.each(TEXT_TOKENS)('gives %s a contrast of 4.5 on every surface', (token) => {
    const contrasts = SURFACE_TOKENS.map((surface) =>
      computeContrast(colors[token], colors[surface]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
