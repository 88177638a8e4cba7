import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {Profiler} from 'react';
import {Modal} from 'react-native';

import {App} from '../App';
import type {Platform} from '../platform/platform';
import {USER_ID_KEY} from '../services/storage/storageKeys';
import {TEST_UPC} from './factories';
import {createFakePlatform, type FakePlatform} from './fakePlatform';
import {
  buildTokens,
  type FakeServer,
  installFakeServer,
  type ServerData,
} from './fakeServer';

const TEST_CONFIG = {
  apiUrl: 'https://api.test',
  privacyPolicyUrl: 'https://aisleworth.test/privacy',
};
/** Longer than a bottom sheet's transition, and shorter than any debounce or retry. */
const SETTLE_DURATION_MS = 300;

export interface RenderOptions extends Partial<ServerData> {
  platform?: FakePlatform;
  /** Replaces the server that the other options describe. */
  server?: FakeServer;
  isSignedIn?: boolean;
  /** Runs after each commit, for a test of a state that lasts one render. */
  onRender?: () => void;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Renders the whole app on a fake platform and server, signed in by default. */
export async function renderApp({
  platform = createFakePlatform(),
  server: givenServer,
  isSignedIn = true,
  onRender = () => {},
  ...serverData
}: RenderOptions = {}) {
  const server = givenServer ?? installFakeServer(serverData);
  if (isSignedIn) {
    await storeSession(platform, server.data.account.id);
  }

  async function launchApp(): Promise<void> {
    render(
      <Profiler id="app" onRender={onRender}>
        <App platform={platform} config={TEST_CONFIG} />
      </Profiler>,
    );
    await advanceTime();
  }

  async function restartApp(): Promise<void> {
    screen.unmount();
    await launchApp();
  }

  await launchApp();
  return {platform, server, restartApp};
}

async function storeSession(
  {keychain, storage}: Platform,
  userId: string,
): Promise<void> {
  await keychain.setSecret(JSON.stringify(buildTokens(userId)));
  await storage.setMany({[USER_ID_KEY]: userId});
}

/**
 * Runs pending promises and `durationMs` of timers. It takes several steps,
 * because `act` renders only when it ends and a render can start more work.
 */
export async function advanceTime(
  durationMs = SETTLE_DURATION_MS,
): Promise<void> {
  for (const stepMs of [0, 1, 1, durationMs, 1, 1]) {
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
}

/** Presses the last match, which is the one in the topmost screen or bottom sheet. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(getLast(screen.getAllByRole(role, {name})));
  await advanceTime();
}

export function openTab(name: string): Promise<void> {
  return pressControl(name, 'tab');
}

export function getField(label: string) {
  return getLast(screen.getAllByLabelText(label));
}

/** Returns queries that see only the open bottom sheet, and not the screen behind it. */
export function getBottomSheet() {
  return within(screen.UNSAFE_getByType(Modal));
}

/** Replaces a field's text and stays in the field. No time passes. */
export async function typeText(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(getField(label), text));
}

/** Replaces a field's text and then leaves the field. */
export async function fillField(label: string, text: string): Promise<void> {
  await typeText(label, text);
  await act(async () => fireEvent(getField(label), 'blur'));
  await advanceTime();
}

/** Types `code` and Enter on the Scan tab. */
export async function enterBarcode(code = TEST_UPC): Promise<void> {
  fireEvent.changeText(getField('Barcode'), code);
  fireEvent(getField('Barcode'), 'submitEditing', {nativeEvent: {text: code}});
  await advanceTime();
}

function getLast<Element>(elements: Element[]): Element {
  return elements.reduce((_previous, element) => element);
}
