import {useWindowDimensions} from 'react-native';

import {MAX_FONT_SCALE} from '../theme/typography';

const MAX_REGULAR_FONT_SCALE = 1.15;

/** Returns the factor by which the user's text size setting scales body text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Returns whether the user's text size is large enough to need another layout. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}

/** Returns whether `text`, at the user's font scale, is wider than `maxLength` unscaled characters. */
export function useIsTextLong(text: string, maxLength: number): boolean {
  return text.length * useFontScale() > maxLength;
}
