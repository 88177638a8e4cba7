import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme/layout';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

/** Returns the padding that keeps a bar clear of the home bar or the keyboard. */
export function useBottomPadding(): number {
  const {bottom} = useSafeAreaInsets();
  return useIsKeyboardVisible() ? spacing.gap : Math.max(bottom, spacing.gap);
}
