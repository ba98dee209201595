export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 18, xl: 24, xxl: 32 } as const;

export const radii = { thumbnail: 14, field: 16, card: 22, sheet: 30, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 54,
  tile: 46,
  thumbnail: 68,
  iconSmall: 18,
  icon: 24,
  iconLarge: 36,
} as const;

/** In milliseconds. Reanimated skips animations when the system reduces motion. */
export const durations = { press: 120, indicator: 220, pulse: 900 } as const;

/** Limits of the system's font scale for text that must fit a fixed area. */
export const maxFontScales = { tab: 1.05, header: 1.25, control: 1.6 } as const;

// Each weight is its own family: with fontWeight, Android falls back to the system font.
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  mono: 'JetBrainsMono-Regular',
  monoMedium: 'JetBrainsMono-Medium',
} as const;

/** `maxScale` keeps a long German word on one line of a phone that is 320 points wide. */
export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.6,
    maxScale: 1.4,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 33,
    letterSpacing: -0.5,
    maxScale: 1.4,
  },
  compactTitle: {
    fontFamily: fonts.bold,
    fontSize: 24,
    lineHeight: 29,
    letterSpacing: -0.5,
    maxScale: 1.5,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 27,
    letterSpacing: -0.3,
    maxScale: 1.6,
  },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, maxScale: 1.9 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22, maxScale: 2 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24, maxScale: 2 },
  secondary: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21, maxScale: 2 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20, maxScale: 2 },
  badge: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18, maxScale: 2 },
  metadata: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18, maxScale: 2 },
  number: { fontFamily: fonts.monoMedium, fontSize: 17, lineHeight: 24, maxScale: 1.6 },
  tab: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16, maxScale: maxFontScales.tab },
} as const;

export type TextVariant = keyof typeof typography;
