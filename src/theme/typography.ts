import type {TextStyle} from 'react-native';

export const typography = {
  display: {
    fontSize: 34,
    lineHeight: 40,
    fontWeight: '900',
    letterSpacing: -1,
  },
  headline: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '800',
    letterSpacing: -0.5,
  },
  title: {fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.4},
  value: {fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.3},
  header: {
    fontSize: 16,
    lineHeight: 22,
    fontWeight: '700',
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  control: {fontSize: 16, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 20, fontWeight: '500'},
  bodyStrong: {fontSize: 15, lineHeight: 20, fontWeight: '700'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
  footnote: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  footnoteStrong: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.5;
