import {screen} from '@testing-library/react-native';

import {
  getCamera,
  reportFrames,
  showKeyboard,
} from '../../testing/deviceEvents';
import {buildAccount, buildSellerLink, TEST_UPC} from '../../testing/factories';
import {RATE_LIMITED} from '../../testing/fakeApi';
import {createFakePlatform} from '../../testing/fakePlatform';
import {
  advanceTime,
  enterBarcode,
  openTab,
  pressControl,
} from '../../testing/renderApp';
import {
  BATCH_ROUTE,
  getCard,
  renderContinuousScan,
} from '../../testing/scanFlows';

describe('the switch', () => {
  it('keeps the camera on after a read', async () => {
    await renderContinuousScan();

    await reportFrames(TEST_UPC, 2);

    expect(getCard().getByText('Magnetic Tiles')).toBeOnTheScreen();
    expect(getCamera()).toHaveProp('isActive', true);
  });

  it('works with a hardware scanner while the camera is denied', async () => {
    await renderContinuousScan({
      platform: createFakePlatform({permission: 'denied'}),
    });

    await enterBarcode();

    expect(getCard().getByText('Buy')).toBeOnTheScreen();
  });

  it.each([
    ["a hardware scanner's toolbar", 1, 69],
    ['the on-screen keyboard', 0, 300],
  ])('with %s shows %i times', async (_description, expectedCount, height) => {
    await renderContinuousScan();

    await showKeyboard(height);

    expect(screen.queryAllByRole('switch', {name: 'Rapid scan'})).toHaveLength(
      expectedCount,
    );
  });

  it('stays on after a restart', async () => {
    const {restartApp} = await renderContinuousScan();

    await restartApp();

    expect(screen.getByRole('switch', {name: 'Rapid scan'})).toBeChecked();
  });

  it.each([
    ['Scan', 1],
    ['Search', 0],
  ])(
    'on the %s tab holds %i screen wake lock',
    async (tabName, expectedCount) => {
      await renderContinuousScan();

      await openTab(tabName);

      expect(
        screen.queryAllByTestId('keep-awake', {includeHiddenElements: true}),
      ).toHaveLength(expectedCount);
    },
  );
});

describe('the seller link', () => {
  it('can be renewed from the Scan tab once it has expired', async () => {
    await renderContinuousScan({
      account: buildAccount({sellerLink: buildSellerLink({status: 'expired'})}),
    });

    await pressControl('Relink Amazon');

    expect(screen.getByText('Link your seller account')).toBeOnTheScreen();
  });

  it('is suggested to an unlinked user after "Busy"', async () => {
    const {server} = await renderContinuousScan({
      account: buildAccount({
        sellerLink: buildSellerLink({status: 'unlinked'}),
      }),
    });
    server.failRoute(BATCH_ROUTE, RATE_LIMITED);

    await enterBarcode();
    await advanceTime(3000);

    expect(screen.getByText(/Link yours for faster lookups/)).toBeOnTheScreen();
  });
});
