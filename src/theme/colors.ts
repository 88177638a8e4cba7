export type ColorScheme = 'light' | 'dark';

/** Colors that are the same in both schemes. */
export const fixedColors = {
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  destructive: '#E11D48',
  logoHighlight: '#34D399',
  imageBackground: '#FFFFFF',
  scrim: 'rgba(2, 6, 23, 0.62)',
  cameraBackground: '#0B0B0F',
  cameraControl: 'rgba(0, 0, 0, 0.6)',
  cameraScanLine: '#818CF8',
};

const darkColors = {
  ...fixedColors,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceRaised: '#334155',
  surfaceFloating: '#334155',
  border: '#27375A',
  controlBorder: '#3B4B6B',
  text: '#F1F5F9',
  textMuted: '#A3B1C6',
  neutral: '#A3B1C6',
  neutralTint: '#334155',
  neutralOutline: '#475569',
  accent: '#A5B4FC',
  accentTint: '#2B3163',
  accentOutline: '#6366F1',
  success: '#34D399',
  successTint: '#0B3B34',
  successOutline: '#10B981',
  warning: '#FBBF24',
  warningTint: '#3D2C0C',
  warningOutline: '#F59E0B',
  danger: '#FB7185',
  dangerTint: '#45182A',
  dangerOutline: '#F43F5E',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...darkColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceRaised: '#F1F5F9',
  surfaceFloating: '#FFFFFF',
  border: '#DBEAFE',
  controlBorder: '#CFDDF5',
  text: '#0F172A',
  textMuted: '#5B6B82',
  neutral: '#5B6B82',
  neutralTint: '#F1F5F9',
  neutralOutline: '#CBD5E1',
  accent: '#4F46E5',
  accentTint: '#E8ECFF',
  success: '#047857',
  successTint: '#DCFCE7',
  warning: '#B45309',
  warningTint: '#FEF6D5',
  danger: '#BE123C',
  dangerTint: '#FFE4E6',
};

export const colorsByScheme: Record<ColorScheme, Colors> = {
  dark: darkColors,
  light: lightColors,
};

/** A tone names a foreground color, its `…Tint` and its `…Outline`. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';
