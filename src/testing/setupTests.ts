import {focusManager, onlineManager} from '@tanstack/react-query';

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

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 0, 8, 9, 41)});
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  setKeyboardVisible(false);
});

afterEach(() => {
  jest.clearAllTimers();
});
