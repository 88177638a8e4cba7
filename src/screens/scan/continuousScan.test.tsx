import {screen, within} from '@testing-library/react-native';

import {getCamera, reportFrames, setOnline} from '../../testing/deviceEvents';
import {
  buildAmbiguousMatches,
  buildParameters,
  buildProductDetail,
  buildRestriction,
  buildSecondProduct,
  SECOND_UPC,
  TEST_UPC,
  UNKNOWN_UPC,
} from '../../testing/factories';
import {createFakePlatform} from '../../testing/fakePlatform';
import {
  advanceTime,
  enterBarcode,
  openTab,
  pressControl,
  renderApp,
  type RenderOptions,
} from '../../testing/renderApp';

async function renderContinuousScan(options?: RenderOptions) {
  const app = await renderApp(options);
  await pressControl('Rapid scan', 'switch');
  return app;
}

it('keeps the camera on after a read', async () => {
  await renderContinuousScan();

  await reportFrames(TEST_UPC, 2);

  expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
  expect(getCamera()).toHaveProp('isActive', true);
});

it('shows the rank, sales, price, restriction and "Pay up to" on the card', async () => {
  await renderContinuousScan();

  await enterBarcode();

  const card = within(screen.getByRole('button', {name: 'Magnetic Tiles'}));
  expect(card.getByText('#18,420')).toBeOnTheScreen();
  expect(card.getByText('360')).toBeOnTheScreen();
  expect(card.getByText('$25.00')).toBeOnTheScreen();
  expect(card.getByText('Allowed')).toBeOnTheScreen();
  expect(card.getByText('$13.07')).toBeOnTheScreen();
});

it.each<[string, string, string, RenderOptions]>([
  ['a listing within the targets', 'Worth a look', 'success', {}],
  [
    'a listing that needs approval',
    'Worth a look',
    'success',
    {restriction: buildRestriction({status: 'approval_available'})},
  ],
  [
    'a rank over the maximum',
    'Skip',
    'warning',
    {products: [buildProductDetail({currentRank: 100_001})]},
  ],
  [
    'a listing with no rank',
    'Skip',
    'warning',
    {products: [buildProductDetail({currentRank: null})]},
  ],
  [
    'a "Pay up to" of zero',
    'Skip',
    'warning',
    {parameters: buildParameters({minProfit: '17.00'})},
  ],
  [
    'a restricted listing',
    'Restricted',
    'error',
    {restriction: buildRestriction({status: 'restricted'})},
  ],
])(
  'marks %s "%s" with the %s haptic',
  async (_listing, expectedVerdict, expectedHaptic, options) => {
    const {platform} = await renderContinuousScan(options);

    await enterBarcode();

    expect(
      screen.getByRole('button', {name: 'Magnetic Tiles'}),
    ).toHaveTextContent(`${expectedVerdict}Pay up to`, {exact: false});
    expect(platform.triggerHaptic).toHaveBeenLastCalledWith(expectedHaptic);
  },
);

it('adds a result for each item with no tap between them', async () => {
  await renderContinuousScan({
    products: [buildProductDetail(), buildSecondProduct()],
  });

  await reportFrames(TEST_UPC, 2);
  await reportFrames(SECOND_UPC, 2);

  expect(screen.getByRole('button', {name: 'Worth a look'})).toHaveTextContent(
    /Coffee Creamer/,
  );
  expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
});

it('sends the codes that arrive during a lookup as the next batch', async () => {
  const {server} = await renderContinuousScan();
  const resumeRoute = server.suspendRoute('POST /products/batch');
  await enterBarcode(TEST_UPC);
  await enterBarcode(SECOND_UPC);
  await enterBarcode(UNKNOWN_UPC);

  resumeRoute();
  await advanceTime();

  expect(
    server.listRequests('POST /products/batch').map(({body}) => body.codes),
  ).toEqual([['00036000291452'], ['00050000463916', '00012345678905']]);
});

it('makes no single-product request', async () => {
  const {server} = await renderContinuousScan();

  await enterBarcode();

  expect(server.listRequests('GET /products/by-upc/*')).toEqual([]);
  expect(server.listRequests('GET /products/*')).toEqual([]);
});

it('opens Product Detail, with its offers, from the card', async () => {
  await renderContinuousScan();
  await enterBarcode();

  await pressControl('Magnetic Tiles');

  expect(screen.getByText('9 offers · 5 FBA')).toBeOnTheScreen();
});

it('says that several listings match and picks none', async () => {
  await renderContinuousScan({products: buildAmbiguousMatches()});

  await enterBarcode();

  expect(screen.getByText('2 listings match')).toBeOnTheScreen();
  expect(screen.queryByText('Magnetic Tiles')).toBeNull();
});

it('opens Product Results from a card with several matches', async () => {
  await renderContinuousScan({products: buildAmbiguousMatches()});
  await enterBarcode();

  await pressControl('2 listings match');

  expect(screen.getByText('Tiles Value Bundle')).toBeOnTheScreen();
});

it('replaces the previous verdict when a code has no listing', async () => {
  await renderContinuousScan();
  await enterBarcode();

  await enterBarcode(UNKNOWN_UPC);

  expect(screen.getByText('No listing for 012345678905')).toBeOnTheScreen();
  expect(screen.queryByText('Worth a look')).toBeNull();
});

it('shows "Pay up to" as the shelf price of one taxed unit of a pack', async () => {
  await renderContinuousScan({
    products: [buildProductDetail({packSize: 3})],
    parameters: buildParameters({salesTaxPercent: '8.25'}),
  });

  await enterBarcode();

  expect(screen.getByText('$4.02')).toBeOnTheScreen();
});

it('works with a hardware scanner while the camera is denied', async () => {
  await renderContinuousScan({
    platform: createFakePlatform({permission: 'denied'}),
  });

  await enterBarcode();

  expect(screen.getByText('Worth a look')).toBeOnTheScreen();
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

it('withdraws the last verdict when the next code has to wait offline', async () => {
  const app = await renderContinuousScan();
  await enterBarcode();
  await setOnline(app, false);

  await enterBarcode(UNKNOWN_UPC);

  expect(screen.queryByText('Worth a look')).toBeNull();
});

it('says when only a missing weight makes a product a "Skip"', async () => {
  await renderContinuousScan({
    products: [buildProductDetail({weightLb: null})],
  });

  await enterBarcode();

  expect(
    screen.getByText('Amazon lists no weight. Tap to enter it.'),
  ).toBeOnTheScreen();
});
