import {focusManager, onlineManager} from '@tanstack/react-query';

import {FakeWebSocket} from './fakeWebSocket';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.assign(globalThis, {WebSocket: FakeWebSocket});

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 0, 8, 9, 41)});
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

afterEach(() => {
  jest.clearAllTimers();
});
