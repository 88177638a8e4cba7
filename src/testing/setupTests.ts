import {focusManager, onlineManager} from '@tanstack/react-query';
import {Dimensions} from 'react-native';

import {setKeyboardVisible} from './fakeKeyboard';
import {FakeWebSocket} from './fakeWebSocket';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  useKeyboardState: jest.requireActual('./fakeKeyboard').useKeyboardState,
}));

Object.assign(globalThis, {WebSocket: FakeWebSocket});

// The preset's `fontScale` is 2, which would render the layouts for large text.
Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1}});

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 0, 8, 9, 41)});
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  setKeyboardVisible(false);
});

afterEach(() => {
  jest.clearAllTimers();
});
