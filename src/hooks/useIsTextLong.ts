import {useWindowDimensions} from 'react-native';

/**
 * Returns whether `text`, at the user's font scale, is wider than `maxLength`
 * characters. For a `TextInput` only, which has no `adjustsFontSizeToFit`.
 */
export function useIsTextLong(text: string, maxLength: number): boolean {
  return text.length * useWindowDimensions().fontScale > maxLength;
}
