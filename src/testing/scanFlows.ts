import {screen, within} from '@testing-library/react-native';

import {buildList} from './factories';
import {
  pressControl,
  renderApp,
  type RenderedApp,
  type RenderOptions,
  typeText,
} from './renderApp';

/** Renders the app with the default list, and turns continuous scan on. */
export async function renderContinuousScan(options?: RenderOptions) {
  const app = await renderApp({lists: [buildList()], ...options});
  await pressControl('Rapid scan', 'switch');
  return app;
}

/** Starts a trip to Northgate Mart, at 50% off with 8.25% sales tax. */
export async function startTrip(textsByLabel: Record<string, string> = {}) {
  await pressControl('Start a trip');
  await pressControl('50%', 'radio');
  const texts = {Store: 'Northgate Mart', 'Sales tax': '8.25', ...textsByLabel};
  for (const [label, text] of Object.entries(texts)) {
    await typeText(label, text);
  }
  await pressControl('Start trip');
}

export const BATCH_ROUTE = 'POST /products/batch';

/** Returns queries that see only the rapid scan card. */
export function getCard() {
  return within(screen.getByTestId('scan-card'));
}

export function listSounds({platform}: RenderedApp) {
  return jest.mocked(platform.playSound).mock.calls.flat();
}
