import type {TextStyle} from 'react-native';

/** Negative letter spacing also follows the last glyph, which would be clipped without the padding. */
const TIGHT_SPACING = {letterSpacing: -1, paddingRight: 1};

export const typography = {
  display: {fontSize: 34, lineHeight: 40, fontWeight: '900', ...TIGHT_SPACING},
  verdict: {fontSize: 30, lineHeight: 36, fontWeight: '900', ...TIGHT_SPACING},
  headline: {
    fontSize: 26,
    lineHeight: 32,
    fontWeight: '800',
    letterSpacing: -0.6,
  },
  title: {fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.4},
  value: {fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.3},
  section: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '800',
    letterSpacing: -0.2,
  },
  control: {fontSize: 16, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 20, fontWeight: '500'},
  bodyStrong: {
    fontSize: 15,
    lineHeight: 20,
    fontWeight: '700',
    letterSpacing: -0.1,
  },
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
  footnote: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  footnoteStrong: {fontSize: 12, lineHeight: 16, fontWeight: '700'},
  label: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.5;
