// react-native-keyboard-controller reports no keyboard in a browser.
import {DeviceEventEmitter} from 'react-native';
import {
  KeyboardController,
  KeyboardEvents,
} from 'react-native-keyboard-controller';

const KEYBOARD_STATE = {...KeyboardController.state(), height: 300};

KeyboardController.state = () => KEYBOARD_STATE;
KeyboardEvents.addListener = (eventName, listener) =>
  DeviceEventEmitter.addListener(eventName, listener);

/** Puts the app in its layout for an open keyboard, or back. It draws no keyboard. */
export function setKeyboardVisible(isVisible: boolean) {
  KeyboardController.isVisible = () => isVisible;
  DeviceEventEmitter.emit(
    isVisible ? 'keyboardWillShow' : 'keyboardDidHide',
    KEYBOARD_STATE,
  );
}
