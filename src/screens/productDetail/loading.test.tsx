import {screen} from '@testing-library/react-native';

import {
  buildAccount,
  buildProductDetail,
  UNLINKED_SELLER,
} from '../../testing/factories';
import {RATE_LIMITED} from '../../testing/fakeApi';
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
import {BATCH_ROUTE} from '../../testing/scanFlows';
import {renderProductDetail} from '../../testing/userFlows';

const DETAIL_ROUTE = 'GET /products/*';
const RESTRICTION_ROUTE = 'GET /products/*/restriction';

describe('while the price and fees load', () => {
  let resumeRoute: () => void;

  beforeEach(async () => {
    const {server} = await renderApp();
    resumeRoute = server.suspendRoute(DETAIL_ROUTE);
    await enterBarcode();
  });

  it('already shows the rank and the restriction', () => {
    expect(screen.getByText('#18,420')).toBeOnTheScreen();
    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  it('is Checking, and not Skip', () => {
    expect(screen.getByTestId('verdict')).toHaveTextContent('Checking');
  });

  it('accepts a cost, and uses it when they arrive', async () => {
    await typeText('Buy cost', '10');

    resumeRoute();
    await advanceTime();

    expect(screen.getByText('$7.00')).toBeOnTheScreen();
  });

  it('keeps a list price that is typed in the purchase form', async () => {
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

  describe.each([
    [DETAIL_ROUTE, "Couldn't check price and offers"],
    [RESTRICTION_ROUTE, "Couldn't check restrictions"],
    ['GET /products/*/eligibility', "Couldn't check FBA eligibility"],
  ])('to %s', (pattern, expectedReason) => {
    beforeEach(() => renderWithFailure(pattern));

    it('is Check, and names what failed', () => {
      expect(screen.getByTestId('verdict')).toHaveTextContent('Check');
      expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    });

    it('becomes Buy on Retry', async () => {
      await pressControl('Retry');

      expect(screen.getByTestId('verdict')).toHaveTextContent('Buy');
    });
  });

  it('for the chart leaves the verdict Buy', async () => {
    await renderWithFailure('GET /products/*/rank-history');

    expect(screen.getByTestId('verdict')).toHaveTextContent('Buy');
  });
});

it('is not Buy while the restriction check hangs', async () => {
  const {server} = await renderApp();
  server.suspendRoute(RESTRICTION_ROUTE);

  await enterBarcode();

  expect(screen.getByTestId('verdict')).toHaveTextContent('Checking');
});

it('tells a busy unlinked user that linking helps', async () => {
  const {server} = await renderApp({
    account: buildAccount({sellerLink: UNLINKED_SELLER}),
  });
  server.failRoute(DETAIL_ROUTE, RATE_LIMITED);

  await enterBarcode();
  await advanceTime(2000);

  expect(screen.getByText('Busy, try again')).toBeOnTheScreen();
  expect(screen.getByText(/Link yours for faster lookups/)).toBeOnTheScreen();
});

describe('a product that was opened at 9:41', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderProductDetail();
    await pressControl('Scan next');
  });

  async function scanAgainAt(hour: number, minute: number) {
    jest.setSystemTime(new Date(2027, 0, 8, hour, minute));
    app.server.data.products = [buildProductDetail({currentRank: 555})];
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

  it('does not show its old "Allowed" when the new check fails', async () => {
    app.server.failRoute(BATCH_ROUTE);
    app.server.failRoute(RESTRICTION_ROUTE);

    await scanAgainAt(14, 0);

    expect(screen.queryByText('Allowed')).toBeNull();
    expect(screen.getByText('Unknown – Retry')).toBeOnTheScreen();
  });

  it('gives the age of its figures when Amazon fails to update them', async () => {
    app.server.failRoute(BATCH_ROUTE);
    app.server.failRoute(DETAIL_ROUTE);

    await scanAgainAt(14, 0);

    expect(
      screen.getByText(/These figures are from 9:41 AM/),
    ).toBeOnTheScreen();
  });
});

it('does not show a price from another marketplace', async () => {
  const {server} = await renderApp();
  server.setHandler(DETAIL_ROUTE, () =>
    buildProductDetail({
      marketplaceId: 'A2EUQ1WTGCTBG2',
      currency: 'CAD',
      price: '34.00',
    }),
  );

  await enterBarcode();

  expect(getField('Sell price')).toHaveDisplayValue('');
});
