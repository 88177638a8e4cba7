// react-native-keyboard-controller reports no keyboard in a browser.
import {
  KeyboardController,
  type KeyboardEventData,
  KeyboardEvents,
} from 'react-native-keyboard-controller';

const listeners = new Set<(event: KeyboardEventData) => void>();

KeyboardEvents.addListener = (_eventName, listener) => {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
};

/** Puts the app in its layout for an open keyboard, or back. It draws no keyboard. */
export function setKeyboardVisible(isVisible: boolean) {
  KeyboardController.isVisible = () => isVisible;
  listeners.forEach(listener => listener(KeyboardController.state()));
}
