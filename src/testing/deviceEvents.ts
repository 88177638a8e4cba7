// Events that reach the app from the phone or the server, and not from a tap.
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import type {Symbology} from '../platform/platform';
import {setKeyboardVisible} from './fakeKeyboard';
import {FakeWebSocket} from './fakeWebSocket';
import {advanceTime, type RenderedApp} from './renderApp';

const FRAME_INTERVAL_MS = 33;

export function getCamera() {
  return screen.getByTestId('camera', {includeHiddenElements: true});
}

/** Reports `value` in `frameCount` consecutive frames, at 30 frames a second. */
export async function reportFrames(
  value: string,
  frameCount: number,
  symbology: Symbology = 'upc-a',
): Promise<void> {
  for (let index = 0; index < frameCount; index += 1) {
    fireEvent(getCamera(), 'barcodesRead', [{value, symbology}]);
    await act(() => jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS));
  }
  await advanceTime();
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(status)));
  await advanceTime();
}

/** Sets both the phone's network state and the server's reachability. */
export async function setOnline(
  {platform, server}: RenderedApp,
  isOnline: boolean,
): Promise<void> {
  server.setReachable(isOnline);
  act(() => platform.reportNetworkState(isOnline));
  await advanceTime();
}

export async function sendLiveUpdate(topic: string): Promise<void> {
  FakeWebSocket.latestInstance?.receiveTopic(topic);
  await advanceTime();
}

export async function showKeyboard(height?: number): Promise<void> {
  await act(async () => setKeyboardVisible(true, height));
}

export async function hideKeyboard(): Promise<void> {
  act(() => setKeyboardVisible(false));
  await advanceTime();
}

/** Makes a storage `method` reject until the returned function is called. */
export function failStorage(
  {platform: {storage}}: RenderedApp,
  method: 'getMany' | 'setMany',
): () => void {
  const originalMethod = storage[method];
  storage[method] = (): Promise<never> =>
    Promise.reject(new Error(`Storage failed: method=${method}`));
  return () => Object.assign(storage, {[method]: originalMethod});
}
