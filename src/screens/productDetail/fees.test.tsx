import {screen} from '@testing-library/react-native';

import {buildFeeEstimate, buildProductDetail} from '../../testing/factories';
import {type FakeServer} from '../../testing/fakeServer';
import {
  advanceTime,
  fillField,
  pressControl,
  typeText,
} from '../../testing/renderApp';
import {renderProductDetail} from '../../testing/userFlows';

const FEES_ROUTE = 'GET /products/*/fees';

it("lists each of Amazon's fee lines and the user's costs in the breakdown", async () => {
  const feeEstimate = buildFeeEstimate({
    total: '8.10',
    lines: [
      {type: 'ReferralFee', amount: '3.75'},
      {type: 'FBAFees', amount: '2.25'},
      {type: 'VariableClosingFee', amount: '1.80'},
      {type: 'FuelSurcharge', amount: '0.30'},
    ],
  });
  await renderProductDetail({products: [buildProductDetail({feeEstimate})]});
  await typeText('Buy cost', '10');

  await pressControl('Fees $8.10');

  const expectedLines = [
    ['Sell price', '$25.00'],
    ['Referral fee', '-$3.75'],
    ['FBA fulfillment fee', '-$2.25'],
    ['Closing fee', '-$1.80'],
    ['Fuel Surcharge', '-$0.30'],
    ['Inbound shipping (2 lb)', '-$1.00'],
    ['Storage (0 months)', '$0.00'],
    ['Placement', '$0.00'],
    ['Prep', '-$1.00'],
    ['Other costs', '$0.00'],
    ['Buy cost', '-$10.00'],
    ['Profit each', '$4.90'],
    ['Break-even price', '≈$19.23'],
  ];
  expect(screen.getByTestId('profit-card')).toHaveTextContent(
    expectedLines.flat().join(''),
    {exact: false},
  );
});

it('shows no profit when fees are unavailable', async () => {
  await renderProductDetail({
    products: [buildProductDetail({feeEstimate: null})],
  });

  await fillField('Buy cost', '10');

  expect(screen.getByText('fees unavailable')).toBeOnTheScreen();
  expect(screen.getByLabelText('ROI —')).toBeOnTheScreen();
});

describe('a sell price inside the fee range', () => {
  it('changes the referral fee on the keystroke', async () => {
    await renderProductDetail();

    await typeText('Sell price', '30');

    expect(screen.getByText('Fees $6.75')).toBeOnTheScreen();
  });

  it('makes no request', async () => {
    const {server} = await renderProductDetail();

    await typeText('Sell price', '30');
    await advanceTime(1000);

    expect(server.listRequests(FEES_ROUTE)).toEqual([]);
  });
});

describe('a sell price outside the fee range', () => {
  let server: FakeServer;

  beforeEach(async () => {
    ({server} = await renderProductDetail());
    server.setHandler(FEES_ROUTE, () => ({
      feeEstimate: buildFeeEstimate({
        price: '60.00',
        total: '12.50',
        lines: [
          {type: 'ReferralFee', amount: '9.00'},
          {type: 'FBAFees', amount: '3.50'},
        ],
        minPrice: '50.01',
        maxPrice: '99999.99',
      }),
    }));
  });

  async function typePriceAndWait(text: string) {
    await typeText('Sell price', text);
    await advanceTime(1000);
  }

  it('has approximate fees until Amazon answers', async () => {
    await typeText('Sell price', '60');

    expect(screen.getByText('Fees ≈$11.25')).toBeOnTheScreen();
  });

  it('has an approximate "Pay up to" until Amazon answers', async () => {
    await typeText('Sell price', '60');

    expect(screen.getByLabelText('Pay up to ≈$35.96')).toBeOnTheScreen();
  });

  it("has Amazon's fees once it answers", async () => {
    await typePriceAndWait('60');

    expect(screen.getByText('Fees $12.50')).toBeOnTheScreen();
  });

  it('makes one request for consecutive keystrokes', async () => {
    await typeText('Sell price', '6');
    await advanceTime(100);

    await typePriceAndWait('60');

    expect(server.listRequests(FEES_ROUTE)).toMatchObject([
      {params: {price: '60.00'}},
    ]);
  });

  it('reuses the fetched estimate for another price in its range', async () => {
    await typePriceAndWait('60');

    await typePriceAndWait('70');

    expect(screen.getByText('Fees $14.00')).toBeOnTheScreen();
    expect(server.listRequests(FEES_ROUTE)).toHaveLength(1);
  });

  it('has exact fees on Retry after a failed request', async () => {
    const restoreRoute = server.failRoute(FEES_ROUTE);
    await typePriceAndWait('60');
    restoreRoute();

    await pressControl('Retry');

    expect(screen.getByText('Fees $12.50')).toBeOnTheScreen();
  });
});
