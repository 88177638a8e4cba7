import {fireEvent, screen, within} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';

import {
  getCamera,
  reportFrames,
  setAppState,
  setOnline,
  showKeyboard,
} from '../../testing/deviceEvents';
import {
  buildAccount,
  buildAmbiguousMatches,
  buildProductDetail,
  buildRestriction,
  buildSecondProduct,
  buildSellerLink,
  SECOND_UPC,
  TEST_UPC,
  UNKNOWN_UPC,
} from '../../testing/factories';
import {RATE_LIMITED} from '../../testing/fakeApi';
import {createFakePlatform} from '../../testing/fakePlatform';
import {
  advanceTime,
  enterBarcode,
  fillField,
  getField,
  openTab,
  pressControl,
  type RenderedApp,
  type RenderOptions,
} from '../../testing/renderApp';
import {renderContinuousScan, startTrip} from '../../testing/scanFlows';

const BATCH_ROUTE = 'POST /products/batch';
const DAY_MS = 24 * 3_600_000;

function getCard() {
  return within(screen.getByTestId('scan-card'));
}

function listSounds({platform}: RenderedApp) {
  return jest.mocked(platform.playSound).mock.calls.flat();
}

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

describe('the card', () => {
  it('shows the verdict, "Pay up to", rank, sales and price', async () => {
    await renderContinuousScan();

    await enterBarcode();

    for (const text of ['Buy', '$13.07', '#18,420', '360', '$25.00']) {
      expect(getCard().getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the profit and ROI of a typed cost', async () => {
    await renderContinuousScan();
    await enterBarcode();

    await fillField('Buy cost', '10');

    expect(getCard().getByText('$7.00')).toBeOnTheScreen();
    expect(getCard().getByText('Pay up to $13.07 · 70% ROI')).toBeOnTheScreen();
  });

  it('shows a cost that was typed on Product Detail', async () => {
    await renderContinuousScan();
    await enterBarcode();
    await pressControl('Magnetic Tiles');
    await fillField('Buy cost', '9');

    await pressControl('Scan next');

    expect(getField('Buy cost')).toHaveDisplayValue('$9.00');
  });

  it('opens Product Results when several listings match', async () => {
    const {platform} = await renderContinuousScan({
      products: buildAmbiguousMatches(),
    });
    await enterBarcode();

    await pressControl('Choose');

    expect(platform.crashReporter.recordNavigation).toHaveBeenLastCalledWith(
      'ProductResults',
    );
  });

  it.each([
    ['no listing', UNKNOWN_UPC],
    ["a paperback's shared UPC", '078073003501'],
  ])('drops the last verdict for a code with %s', async (_kind, code) => {
    await renderContinuousScan();
    await enterBarcode();

    await enterBarcode(code);

    expect(screen.queryByTestId('verdict')).toBeNull();
  });

  it('is not replaced by a store label', async () => {
    await renderContinuousScan();
    await enterBarcode();

    await enterBarcode('212345678909');

    expect(getCard().getByText('Magnetic Tiles')).toBeOnTheScreen();
  });

  it('is scrolled into view for a new code', async () => {
    await renderContinuousScan();
    const {scrollTo} = screen.UNSAFE_getByType(ScrollView).instance;
    scrollTo.mockClear();

    await enterBarcode();

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({y: 0}));
  });

  it('is gone on the next day', async () => {
    await renderContinuousScan();
    await enterBarcode();
    await setAppState('background');
    jest.setSystemTime(Date.now() + DAY_MS);

    await setAppState('active');

    expect(screen.queryByTestId('scan-card')).toBeNull();
  });

  it('shows a pending code again on a rescan', async () => {
    await setOnline(await renderContinuousScan(), false);
    await enterBarcode();
    await enterBarcode(SECOND_UPC);

    await enterBarcode();

    expect(getCard().getByText('036000291452')).toBeOnTheScreen();
  });

  it('shows saved figures and their age while offline', async () => {
    const app = await renderContinuousScan();
    await enterBarcode();
    await setOnline(app, false);
    jest.setSystemTime(Date.now() + 2 * DAY_MS);

    await enterBarcode();

    expect(getCard().getByText('$25.00')).toBeOnTheScreen();
    expect(getCard().getByText(/offline, from Jan/)).toBeOnTheScreen();
  });
});

describe('sound and haptic', () => {
  it.each<[string, string, RenderOptions]>([
    ['buy', 'success', {}],
    [
      'check',
      'heavy',
      {restriction: buildRestriction({status: 'approval_available'})},
    ],
    ['skip', 'warning', {products: [buildProductDetail({currentRank: null})]}],
    [
      'unsellable',
      'error',
      {restriction: buildRestriction({status: 'restricted'})},
    ],
    ['unlisted', 'warning', {products: []}],
  ])(
    'plays "%s" with the %s haptic',
    async (expectedSound, expectedHaptic, options) => {
      const app = await renderContinuousScan(options);

      await enterBarcode();

      expect(listSounds(app)).toEqual([expectedSound]);
      expect(app.platform.triggerHaptic).toHaveBeenLastCalledWith(
        expectedHaptic,
      );
    },
  );

  it('plays nothing while the verdict is Checking', async () => {
    const app = await renderContinuousScan();
    app.server.suspendRoute('GET /products/*/eligibility');

    await enterBarcode();

    expect(getCard().getByText('Checking')).toBeOnTheScreen();
    expect(listSounds(app)).toEqual([]);
  });

  it('does not play again when a typed cost changes the verdict', async () => {
    const app = await renderContinuousScan();
    await enterBarcode();

    await fillField('Buy cost', '20');
    await advanceTime(1000);

    expect(listSounds(app)).toEqual(['buy']);
  });

  it('plays only the haptic when muted', async () => {
    const app = await renderContinuousScan();
    await pressControl('Sound', 'switch');

    await enterBarcode();

    expect(listSounds(app)).toEqual([]);
    expect(app.platform.triggerHaptic).toHaveBeenLastCalledWith('success');
  });

  it('plays nothing for a scan that resolves a minute later', async () => {
    const app = await renderContinuousScan();
    await setOnline(app, false);
    await enterBarcode();
    await advanceTime(60_000);

    await setOnline(app, true);

    expect(getCard().getByText('Buy')).toBeOnTheScreen();
    expect(listSounds(app)).toEqual([]);
  });
});

describe('a Buy that returns in one batch with a later code', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderContinuousScan({
      products: [buildProductDetail(), buildSecondProduct({currentRank: null})],
    });
    const resumeRoute = app.server.suspendRoute(BATCH_ROUTE);
    await enterBarcode(UNKNOWN_UPC);
    await enterBarcode(TEST_UPC);
    await enterBarcode(SECOND_UPC);
    resumeRoute();
    await advanceTime();
    await advanceTime(5000);
  });

  it('plays its sound', () => {
    expect(listSounds(app)).toContain('buy');
  });

  it('stays in a bar that brings its card back', async () => {
    await pressControl('Worth buying: Magnetic Tiles');

    expect(getCard().getByText('Magnetic Tiles')).toBeOnTheScreen();
  });

  it('leaves the bar once the card has shown it for a second', async () => {
    await pressControl('Worth buying: Magnetic Tiles');
    await advanceTime(1000);

    await enterBarcode(SECOND_UPC);

    expect(screen.queryByText(/^Worth buying/)).toBeNull();
  });
});

it('offers no card for a Buy that was scanned before the current trip', async () => {
  const app = await renderContinuousScan();
  await setOnline(app, false);
  await enterBarcode();
  await startTrip();

  await setOnline(app, true);
  await advanceTime(5000);

  expect(screen.getByText('1 of 1 saved scan worth buying')).toBeOnTheScreen();
  expect(screen.queryByText(/^Worth buying/)).toBeNull();
});

describe('Add', () => {
  async function addPurchase(): Promise<void> {
    await enterBarcode();
    await fillField('Buy cost', '10');
    await fillField('Quantity', '3');
    await pressControl('Add');
  }

  it('saves an item with its profit', async () => {
    const {server} = await renderContinuousScan();

    await addPurchase();

    expect(server.data.items).toMatchObject([
      {listId: 'list-1', quantity: 3, buyCost: '10.00', profitPerUnit: '7.00'},
    ]);
  });

  it('focuses the cost field when it is empty', async () => {
    const {server} = await renderContinuousScan();
    await enterBarcode();
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();

    await pressControl('Add');

    expect(focus.mock.contexts.map(input => input.props['aria-label'])).toEqual(
      ['Buy cost'],
    );
    expect(server.data.items).toEqual([]);
  });

  it('refuses a cost that is no amount', async () => {
    await renderContinuousScan();
    await enterBarcode();
    await fillField('Buy cost', '1.2.3');

    await pressControl('Add');

    expect(screen.getByText('Enter an amount like 12.50')).toBeOnTheScreen();
  });

  it.each([true, false])(
    'raises the running total when isOnline is %s',
    async isOnline => {
      await setOnline(await renderContinuousScan(), isOnline);

      await addPurchase();

      expect(screen.getByText('1 item · $30.00')).toBeOnTheScreen();
    },
  );

  it.each([true, false])(
    'is reversed by Undo when isOnline is %s',
    async isOnline => {
      await setOnline(await renderContinuousScan(), isOnline);
      await addPurchase();

      await pressControl('Undo');

      expect(screen.getByText('0 items · $0.00')).toBeOnTheScreen();
    },
  );

  it('keeps its confirmation after a double tap', async () => {
    await renderContinuousScan();
    await enterBarcode();
    await fillField('Buy cost', '10');
    fireEvent.press(getCard().getByRole('button', {name: 'Add'}));
    await advanceTime(100);

    await pressControl('Add more');

    expect(getCard().getByText('Added 1 × $10.00')).toBeOnTheScreen();
  });

  it('can be repeated after "Add more"', async () => {
    await renderContinuousScan();
    await addPurchase();
    await pressControl('Add more');

    await pressControl('Add');

    expect(screen.getByText('2 items · $60.00')).toBeOnTheScreen();
  });

  it('can be undone after the next scan', async () => {
    await renderContinuousScan();
    await addPurchase();
    await enterBarcode(UNKNOWN_UPC);

    await pressControl('Undo');

    expect(screen.getByText('0 items · $0.00')).toBeOnTheScreen();
  });

  it('warns of a product that is already in the list, and still takes one tap', async () => {
    const {server} = await renderContinuousScan();
    await addPurchase();
    await enterBarcode();
    expect(getCard().getByText(/3 units in this list/)).toBeOnTheScreen();

    await pressControl('Add');

    expect(server.data.items).toHaveLength(2);
  });

  it('asks for the pack size before a multipack becomes an item', async () => {
    const {server} = await renderContinuousScan({
      products: [buildProductDetail({packSize: 3})],
    });

    await addPurchase();

    expect(screen.getByText('Listed as a multipack')).toBeOnTheScreen();
    expect(server.data.items).toEqual([]);
  });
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
