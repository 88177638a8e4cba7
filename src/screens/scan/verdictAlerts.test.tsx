import {screen} from '@testing-library/react-native';

import {setOnline} from '../../testing/deviceEvents';
import {
  buildProductDetail,
  buildRestriction,
  buildSecondProduct,
  SECOND_UPC,
  TEST_UPC,
  UNKNOWN_UPC,
} from '../../testing/factories';
import {
  advanceTime,
  enterBarcode,
  fillField,
  pressControl,
  type RenderedApp,
  type RenderOptions,
} from '../../testing/renderApp';
import {
  BATCH_ROUTE,
  getCard,
  listSounds,
  renderContinuousScan,
  startTrip,
} from '../../testing/scanFlows';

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
