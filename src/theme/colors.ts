const sharedColors = {
  danger: '#c62f2f',
  onDanger: '#ffffff',
  onDangerContainer: 'rgba(255, 255, 255, 0.16)',
  /** Text and icons on a picture, above a scrim. */
  onImage: '#ffffff',
  imageScrim: 'rgba(6, 20, 15, 0.66)',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  poi: '#b26a00',
  userLocation: '#2168e0',
  userLocationAccuracy: 'rgba(33, 104, 224, 0.2)',
};

export const lightColors = {
  ...sharedColors,
  background: '#eef2f0',
  surface: '#ffffff',
  surfaceVariant: '#e6ece9',
  text: '#18211d',
  textSecondary: '#59635e',
  divider: '#e3e9e6',
  outline: '#87918c',
  primary: '#0a8058',
  onPrimary: '#ffffff',
  primaryContainer: '#e0f1e8',
  primaryText: '#0a6f4d',
  dangerContainer: '#fdeaea',
  dangerText: '#b02525',
  warningContainer: '#fdf0d5',
  warningText: '#7a4b00',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#14171a',
  surface: '#1b2023',
  surfaceVariant: '#2b3236',
  text: '#eef1f0',
  textSecondary: '#a8b0ad',
  divider: '#2c3338',
  outline: '#6f7975',
  primary: '#44c391',
  onPrimary: '#062419',
  primaryContainer: '#163528',
  primaryText: '#44c391',
  dangerContainer: '#3d1d1d',
  dangerText: '#ff9b94',
  warningContainer: '#3a2d12',
  warningText: '#f2c165',
};

/** Pairs of a background and a foreground with a contrast of at least 4.5. */
export const tones = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primaryText' },
  neutral: { background: 'surfaceVariant', foreground: 'textSecondary' },
  surface: { background: 'surface', foreground: 'text' },
  warning: { background: 'warningContainer', foreground: 'warningText' },
  danger: { background: 'dangerContainer', foreground: 'dangerText' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
