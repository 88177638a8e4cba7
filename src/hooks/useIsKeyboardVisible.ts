import {useKeyboardState} from 'react-native-keyboard-controller';

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState(state => state.isVisible);
}
