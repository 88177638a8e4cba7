import {focusManager, onlineManager} from '@tanstack/react-query';

import {FakeWebSocket} from './fakeWebSocket';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.assign(globalThis, {WebSocket: FakeWebSocket});

// React captures a stack for every element, which is slow at Jest's 100 frames.
Error.stackTraceLimit = 10;

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 0, 8, 9, 41)});
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

afterEach(() => {
  jest.clearAllTimers();
});
