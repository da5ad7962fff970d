import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

/** Appends an alpha channel to a #RRGGBB color. */
export function withAlpha(hexColor: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return `${hexColor}${alphaByte.toString(16).padStart(2, '0')}`;
}

const darkColors = {
  background: '#1A130F',
  surface: '#261D17',
  surfaceRaised: '#342920',
  imageBackground: '#2E241D',
  border: withAlpha('#F6EFE6', 0.12),
  foreground: '#F6EFE6',
  foregroundMuted: '#BBAC9C',
  primary: '#E8895F',
  primarySoft: withAlpha('#E8895F', 0.14),
  onPrimary: '#24130A',
  link: '#93B7D1',
  success: '#8DBB96',
  warning: '#E5B85F',
  error: '#F2948A',
  /** Fill of a control that floats over a picture. */
  glass: withAlpha('#1A130F', 0.72),
  /** Backdrop of a sheet or dialog. */
  scrim: withAlpha('#0C0806', 0.66),
};

export type ColorToken = keyof typeof darkColors;

const lightColors: Record<ColorToken, string> = {
  background: '#FAF6F0',
  surface: '#FFFFFF',
  surfaceRaised: '#EFE6D9',
  imageBackground: '#EFE6D9',
  border: withAlpha('#2E1F15', 0.13),
  foreground: '#2E1F15',
  foregroundMuted: '#6B5949',
  primary: '#A8461F',
  primarySoft: withAlpha('#A8461F', 0.1),
  onPrimary: '#FFFFFF',
  link: '#33607F',
  success: '#3B6E4C',
  warning: '#87590A',
  error: '#B0302A',
  glass: withAlpha('#FAF6F0', 0.88),
  scrim: withAlpha('#2E1F15', 0.45),
};

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorToken, string>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'rug' | 'floating', string>;
}

export const themes: Record<ColorScheme, Theme> = {
  dark: {
    scheme: 'dark',
    colors: darkColors,
    shadows: {
      rug: '0 6px 14px 2px rgba(8, 4, 2, 0.55)',
      floating: '0 8px 24px rgba(8, 4, 2, 0.5)',
    },
  },
  light: {
    scheme: 'light',
    colors: lightColors,
    shadows: {
      rug: '0 6px 14px 3px rgba(74, 46, 24, 0.4)',
      floating: '0 8px 24px rgba(74, 46, 24, 0.2)',
    },
  },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;
export const radii = { sm: 8, md: 12, lg: 16, sheet: 24, pill: 999 } as const;
export const sizes = {
  touchTarget: 44,
  button: 52,
  chip: 36,
  icon: 20,
  header: 52,
  tabBar: 56,
} as const;
export const durationsMs = { fast: 150, normal: 250 } as const;

/** Limits the system text size in a header row or a badge, where space cannot grow. */
export const MAX_HEADER_FONT_SCALE = 1.3;

export const fontFamilies = {
  serif: 'PlayfairDisplay_600SemiBold',
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
} as const;

const serif: TextStyle = { fontFamily: fontFamilies.serif, fontVariant: ['lining-nums'] };

export const typography = {
  display: { ...serif, fontSize: 32, lineHeight: 37 },
  title: { ...serif, fontSize: 22, lineHeight: 28 },
  heading: { ...serif, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  button: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  price: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
