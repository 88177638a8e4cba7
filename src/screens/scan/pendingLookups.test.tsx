import {screen} from '@testing-library/react-native';

import {setOnline} from '../../testing/deviceEvents';
import {SECOND_UPC, UNKNOWN_UPC} from '../../testing/factories';
import {
  advanceTime,
  enterBarcode,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import {renderPendingLookup} from '../../testing/userFlows';

const OFFLINE_BANNER = /^You're offline/;

describe('network state', () => {
  it('shows a banner while offline', async () => {
    const app = await renderApp();

    await setOnline(app, false);

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  it('clears the banner when the server answers although the phone reports no network', async () => {
    const app = await renderApp();
    await setOnline(app, false);
    app.server.setReachable(true);

    await enterBarcode(UNKNOWN_UPC);

    expect(screen.getByText('No listing for 012345678905')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  it('queues a scan that gets no answer although the phone reports a network', async () => {
    const {server} = await renderApp();
    server.setReachable(false);

    await enterBarcode();

    expect(screen.getByText('Pending lookups · 1')).toBeOnTheScreen();
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });
});

describe('a pending lookup', () => {
  it('is one entry for the 12-digit and 13-digit forms of a label', async () => {
    await renderPendingLookup();

    await enterBarcode('0036000291452');

    expect(screen.getByText('Pending lookups · 1')).toBeOnTheScreen();
  });

  it('is confirmed again on a rescan', async () => {
    await renderPendingLookup();
    await enterBarcode(SECOND_UPC);

    await enterBarcode();

    expect(
      screen.getByText('036000291452 is saved for later'),
    ).toBeOnTheScreen();
  });

  it('opens no product under the purchase form when it ends', async () => {
    const {server, platform} = await renderApp();
    const resumeLookup = server.suspendRoute('GET /products/by-upc/*');
    await enterBarcode();
    await pressControl('Record purchase');

    resumeLookup();
    await advanceTime();

    expect(platform.crashReporter.recordNavigation).toHaveBeenLastCalledWith(
      'Scan',
    );
  });

  it('survives a restart', async () => {
    const {restartApp} = await renderPendingLookup();

    await restartApp();

    expect(screen.getByText('036000291452')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await renderPendingLookup();

    await pressControl('Remove 036000291452');

    expect(screen.queryByText('036000291452')).toBeNull();
  });

  it('never appears under Recent scans while it is being removed', async () => {
    const onRender = jest.fn();
    await renderPendingLookup({onRender});
    onRender.mockImplementation(
      () => screen.queryAllByText('Recent scans').length,
    );

    await pressControl('Remove 036000291452');

    expect(onRender).not.toHaveReturnedWith(1);
  });

  it('moves to Recent scans on reconnect', async () => {
    const app = await renderPendingLookup();

    await setOnline(app, true);

    expect(screen.getByText('Recent scans')).toBeOnTheScreen();
    expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
    expect(screen.queryByText(/^Pending lookups/)).toBeNull();
  });

  it('runs when the server returns without a network event', async () => {
    const {server} = await renderPendingLookup();
    server.setReachable(true);

    await advanceTime(10_000);

    expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
  });

  it('is sent in one batch with the others', async () => {
    const app = await renderPendingLookup();
    await enterBarcode(SECOND_UPC);

    await setOnline(app, true);

    expect(
      app.server.listRequests('POST /products/batch').at(-1)?.body.codes,
    ).toEqual(['00050000463916', '00036000291452']);
  });

  it('runs on Retry after its batch failed', async () => {
    const app = await renderPendingLookup();
    const restoreRoute = app.server.failRoute('POST /products/batch');
    await setOnline(app, true);
    restoreRoute();

    await pressControl('Retry');

    expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
  });
});

describe('the notice of resolved offline scans', () => {
  const NOTICE_TITLE = '1 of 2 saved scans worth buying';

  beforeEach(async () => {
    const app = await renderPendingLookup();
    await enterBarcode(UNKNOWN_UPC);
    await app.restartApp();
    await setOnline(app, true);
  });

  it('counts those worth buying, even after a restart', () => {
    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  it('opens the history at those worth buying', async () => {
    await pressControl(NOTICE_TITLE);

    expect(screen.getByRole('radio', {name: 'Buy 1'})).toBeChecked();
  });

  it('is gone once it has opened the history', async () => {
    await pressControl(NOTICE_TITLE);

    await pressControl('Back');

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});
