import {useKeyboardState} from 'react-native-keyboard-controller';

/** With a Bluetooth scanner, the system can report a toolbar as the keyboard. */
const MAX_TOOLBAR_HEIGHT = 140;

/** Returns whether the full on-screen keyboard is open. */
export function useIsKeyboardVisible(): boolean {
  return useKeyboardState(
    ({isVisible, height}) => isVisible && height > MAX_TOOLBAR_HEIGHT,
  );
}
