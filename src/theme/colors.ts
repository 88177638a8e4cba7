export type ColorScheme = 'light' | 'dark';

/** Colors that are the same in both schemes. */
export const fixedColors = {
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  destructive: '#E11D48',
  logoHighlight: '#34D399',
  imageBackground: '#FFFFFF',
  scrim: 'rgba(2, 6, 23, 0.62)',
  cameraBackground: '#272B36',
  cameraControl: 'rgba(0, 0, 0, 0.6)',
  accentOutline: '#6366F1',
  successOutline: '#10B981',
  warningOutline: '#F59E0B',
  dangerOutline: '#F43F5E',
};

const darkColors = {
  ...fixedColors,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceRaised: '#334155',
  input: '#0F172A',
  border: '#2C3A52',
  controlBorder: '#334155',
  selectedSegment: '#556379',
  onSelectedSegment: '#FFFFFF',
  text: '#F1F5F9',
  textMuted: '#A3B1C6',
  neutral: '#A3B1C6',
  neutralTint: '#334155',
  neutralOutline: '#556379',
  accent: '#A5B4FC',
  accentTint: '#2B3163',
  success: '#34D399',
  successTint: '#0B3B34',
  warning: '#FBBF24',
  warningTint: '#3D2C0C',
  danger: '#FB7185',
  dangerTint: '#45182A',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...fixedColors,
  background: '#EEF1F7',
  surface: '#FFFFFF',
  surfaceRaised: '#E4E9F2',
  input: '#F3F5FA',
  border: '#E4E9F2',
  controlBorder: '#DDE3EE',
  selectedSegment: '#FFFFFF',
  onSelectedSegment: '#0F172A',
  text: '#0F172A',
  textMuted: '#55647B',
  neutral: '#55647B',
  neutralTint: '#E4E9F2',
  neutralOutline: '#B6C0D0',
  accent: '#4F46E5',
  accentTint: '#E4E7FF',
  success: '#047857',
  successTint: '#DCFCE7',
  warning: '#A84A08',
  warningTint: '#FEF3C7',
  danger: '#BE123C',
  dangerTint: '#FFE4E6',
};

export const colorsByScheme: Record<ColorScheme, Colors> = {
  dark: darkColors,
  light: lightColors,
};

/** A foreground color that also has a `…Tint` fill and an `…Outline` color. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';
