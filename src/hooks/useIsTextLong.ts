import {useWindowDimensions} from 'react-native';

/** True if `text`, at the user's text size, needs more room than `maxLength` characters. */
export function useIsTextLong(text: string, maxLength: number): boolean {
  return text.length * useWindowDimensions().fontScale > maxLength;
}
