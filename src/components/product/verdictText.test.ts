import {buildProductDetail} from '../../testing/factories';
import {
  buildVerdict,
  type VerdictOptions,
} from '../../testing/verdictFactories';
import {
  describeMaxPriceBasis,
  describeOverrides,
  describeReasons,
  describeSuggestedQuantity,
  getMaxPriceLabel,
} from './verdictText';

describe('describeReasons', () => {
  it('calls the numbers good when being unlinked is the only reason', () => {
    const verdict = buildVerdict({sellerLinkStatus: 'unlinked'});

    expect(describeReasons(verdict)).toMatchObject([
      {text: 'Good numbers. Link Amazon to confirm', action: 'link'},
    ]);
  });

  it('names every failed part in one line', () => {
    const failure = {status: 'failed'} as const;
    const verdict = buildVerdict({
      listing: {price: failure, offers: failure, restriction: failure},
    });

    expect(describeReasons(verdict)).toMatchObject([
      {text: "Couldn't check price, offers and restrictions", action: 'retry'},
    ]);
  });

  it.each([
    ['25.00', '20.00', "At that average you'd lose $3.00 each"],
    ['25.00', '10.00', "At that average you'd make $7.00 each"],
    ['20.00', '10.00', "At that average you'd make about $2.75 each"],
    ['25.00', null, 'At that average, pay up to $13.07'],
    ['5.00', null, 'At that average no cost meets your targets'],
  ])(
    'explains an average price of %s with a cost of %s',
    (averagePrice, shelfPrice, explanation) => {
      const history = {
        ...buildProductDetail().history,
        averagePrice,
        priceDayCount: 90,
      };
      const verdict = buildVerdict({
        detail: {price: '40.00', history},
        inputs: {shelfPrice},
      });

      expect(describeReasons(verdict)).toMatchObject([{explanation}]);
    },
  );
});

it.each<[string | null, VerdictOptions]>([
  ['Room for about 30 more this month', {}],
  ['You already have enough for this month', {ownership: {unshippedCount: 30}}],
  ['Expect under 1 sale a month', {detail: {salesEstimate: 2}}],
  [null, {detail: {packSize: 2}}],
])('describeSuggestedQuantity gives %j', (expectedText, options) => {
  expect(describeSuggestedQuantity(buildVerdict(options))).toBe(expectedText);
});

it.each<[string | null, VerdictOptions]>([
  [null, {inputs: {unitsPerListing: 1}}],
  ['Whole 2-pack', {detail: {packSize: 2}, inputs: {unitsPerListing: 1}}],
  ['3-pack · 1.5 lb', {inputs: {unitsPerListing: 3, weightLb: '1.500'}}],
  [
    'Sell at $9.00 · I ship',
    {inputs: {sellPrice: '9.00', fulfillmentChannel: 'merchant'}},
  ],
])('describeOverrides gives %j', (expectedText, options) => {
  expect(describeOverrides(buildVerdict(options))).toBe(expectedText);
});

it.each<[string, VerdictOptions]>([
  ['Pay up to', {}],
  ['Pay up to, on the tag', {inputs: {discountPercent: '50'}}],
  ['Pay up to, each of 2', {detail: {packSize: 2}}],
  [
    'Pay up to, whole pack',
    {detail: {packSize: 2}, inputs: {unitsPerListing: 1}},
  ],
])('getMaxPriceLabel gives %j', (expectedLabel, options) => {
  expect(getMaxPriceLabel(buildVerdict(options))).toBe(expectedLabel);
});

it.each<[string | null, VerdictOptions]>([
  [null, {}],
  [null, {inputs: {salesTaxPercent: '8.25'}}],
  ['on the tag', {inputs: {discountPercent: '50'}}],
  ['each of 2', {detail: {packSize: 2}}],
])('describeMaxPriceBasis gives %j', (expectedText, options) => {
  expect(describeMaxPriceBasis(buildVerdict(options))).toBe(expectedText);
});
