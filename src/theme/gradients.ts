import {type Colors, colorsByScheme} from './colors';

interface Gradient {
  startColor: string;
  endColor: string;
  /** The palette of the content that is drawn on the gradient. */
  contentColors: Colors;
}

/** Hexadecimal alpha suffixes: 16% and 50% opacity. */
const FILL_ALPHA = '29';
const OUTLINE_ALPHA = '80';

function createGradient(
  startColor: string,
  endColor: string,
  textColor = '#FFFFFF',
): Gradient {
  const fillColor = `${textColor}${FILL_ALPHA}`;
  return {
    startColor,
    endColor,
    contentColors: {
      ...colorsByScheme.dark,
      background: endColor,
      surfaceRaised: fillColor,
      border: fillColor,
      controlBorder: fillColor,
      selectedSegment: textColor,
      onSelectedSegment: endColor,
      text: textColor,
      textMuted: textColor,
      neutralOutline: `${textColor}${OUTLINE_ALPHA}`,
      accent: textColor,
      accentTint: fillColor,
      success: '#6EE7B7',
      danger: '#FDA4AF',
    },
  };
}

/** The gradients are the same in both color schemes. */
export const gradients = {
  brand: createGradient('#5B52F0', '#3730A3'),
  success: createGradient('#04855F', '#065F46'),
  warning: createGradient('#FCD34D', '#F59E0B', '#2A1A02'),
  neutral: createGradient('#556379', '#334155'),
  danger: createGradient('#D81B46', '#9F1239'),
};

export type GradientName = keyof typeof gradients;
