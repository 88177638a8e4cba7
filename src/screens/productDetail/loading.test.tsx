import {screen} from '@testing-library/react-native';

import {buildProductDetail} from '../../testing/factories';
import {
  advanceTime,
  enterBarcode,
  fillField,
  getField,
  pressControl,
  renderApp,
  type RenderedApp,
  typeText,
} from '../../testing/renderApp';
import {renderProductDetail} from '../../testing/userFlows';

const DETAIL_ROUTE = 'GET /products/*';

describe('while the offers load', () => {
  let resumeRoute: () => void;

  beforeEach(async () => {
    const {server} = await renderApp();
    resumeRoute = server.suspendRoute(DETAIL_ROUTE);
    await enterBarcode();
  });

  it('already shows the rank and the restriction', () => {
    expect(screen.getByText('#18,420')).toBeOnTheScreen();
    expect(screen.getByText('Allowed')).toBeOnTheScreen();
    expect(screen.getByText('Checking price and fees…')).toBeOnTheScreen();
  });

  it('accepts a cost, and uses it when they arrive', async () => {
    await typeText('Buy cost', '10');

    resumeRoute();
    await advanceTime();

    expect(screen.getByText('$7.00')).toBeOnTheScreen();
  });

  it('keeps a list price that is typed in the Add sheet', async () => {
    await pressControl('Add to buy list');
    await fillField('List price', '27');

    resumeRoute();
    await advanceTime();

    expect(getField('List price')).toHaveDisplayValue('$27.00');
  });
});

describe('a failed request', () => {
  async function renderWithFailure(pattern: string) {
    const {server} = await renderApp();
    const restoreRoute = server.failRoute(pattern);
    await enterBarcode();
    restoreRoute();
  }

  it.each([
    [DETAIL_ROUTE, '#18,420'],
    ['GET /products/*/restriction', '$13.07'],
    ['GET /products/*/eligibility', '$13.07'],
    ['GET /products/*/rank-history', '$13.07'],
  ])('to %s leaves "%s" on the screen', async (pattern, expectedText) => {
    await renderWithFailure(pattern);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [DETAIL_ROUTE, '$13.07'],
    ['GET /products/*/restriction', 'Allowed'],
  ])('to %s loads "%s" on Retry', async (pattern, expectedText) => {
    await renderWithFailure(pattern);

    await pressControl(/Retry$/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('for the FBA eligibility is not read as acceptance', async () => {
    await renderWithFailure('GET /products/*/eligibility');

    expect(
      screen.getByText("Couldn't check that FBA accepts it."),
    ).toBeOnTheScreen();
  });
});

describe('a product that was opened at 9:41', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderProductDetail();
    await pressControl('Scan next');
    app.server.data.products = [buildProductDetail({currentRank: 555})];
  });

  async function scanAgainAt(hour: number, minute: number) {
    jest.setSystemTime(new Date(2027, 0, 8, hour, minute));
    await enterBarcode();
  }

  it('is reused within the hour', async () => {
    await scanAgainAt(10, 40);

    expect(screen.getByText('#18,420')).toBeOnTheScreen();
  });

  it('is fetched again after the hour', async () => {
    await scanAgainAt(10, 42);

    expect(screen.getByText('#555')).toBeOnTheScreen();
  });

  it('is shown as an offline copy when requests get no answer', async () => {
    app.server.setReachable(false);

    await scanAgainAt(14, 0);

    expect(screen.getByText(/offline, from 9:41 AM/)).toBeOnTheScreen();
  });

  it('has a working profit card after a restart with no network', async () => {
    app.server.setReachable(false);
    await app.restartApp();
    await scanAgainAt(14, 0);

    await typeText('Buy cost', '10');
    await typeText('Sell price', '30');

    expect(screen.getByText('$11.25')).toBeOnTheScreen();
  });

  it('gives the age of its figures when Amazon fails to update them', async () => {
    app.server.failRoute(DETAIL_ROUTE);

    await scanAgainAt(14, 0);

    expect(
      screen.getByText(/These figures are from 9:41 AM/),
    ).toBeOnTheScreen();
  });
});

it('does not show a price from another marketplace', async () => {
  const {server} = await renderApp();
  server.setHandler('GET /products/*', () =>
    buildProductDetail({
      marketplaceId: 'A2EUQ1WTGCTBG2',
      currency: 'CAD',
      price: '34.00',
    }),
  );

  await enterBarcode();

  expect(getField('Sell price')).toHaveDisplayValue('');
});
