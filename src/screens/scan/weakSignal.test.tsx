import {act, screen} from '@testing-library/react-native';

import {UNKNOWN_UPC} from '../../testing/factories';
import {
  advanceTime,
  enterBarcode,
  pressControl,
  renderApp,
} from '../../testing/renderApp';

describe('a lookup that Amazon failed', () => {
  beforeEach(async () => {
    const {server} = await renderApp();
    server.failRoute('GET /products/by-upc/*');
    server.failRoute('POST /products/batch');
    await enterBarcode();
  });

  it('can be saved for later', async () => {
    await pressControl('Save this scan for later');

    expect(screen.getByText('Record purchase')).toBeOnTheScreen();
  });

  it('is queued when the next code is scanned', async () => {
    await enterBarcode(UNKNOWN_UPC);

    expect(screen.getByLabelText('Remove 036000291452')).toBeOnTheScreen();
  });
});

it('does not open a product under the purchase form when a slow lookup ends', async () => {
  const {server, platform} = await renderApp();
  const resumeLookup = server.suspendRoute('GET /products/by-upc/*');
  act(() => platform.reportNetworkState(false));
  await enterBarcode();
  await pressControl('Record purchase');

  resumeLookup();
  await advanceTime();

  expect(platform.crashReporter.recordNavigation).toHaveBeenLastCalledWith(
    'Scan',
  );
});

it('offers "Record purchase" when a continuous scan gets no answer for 8 s', async () => {
  const {server} = await renderApp();
  await pressControl('Rapid scan', 'switch');
  server.suspendRoute('POST /products/batch');
  await enterBarcode();

  await advanceTime(8000);

  expect(screen.getByText('Record purchase')).toBeOnTheScreen();
});
