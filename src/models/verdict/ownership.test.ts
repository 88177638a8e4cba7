import {buildProductDetail} from '../../testing/factories';
import {
  buildVerdict,
  type VerdictOptions,
} from '../../testing/verdictFactories';

// The default estimate of 360 has a low end of 180, or 30 for each of 6 FBA sellers.
describe('suggestedQuantity', () => {
  it.each<[number | null, string, VerdictOptions]>([
    [30, 'the market share, with nothing owned', {}],
    [
      10,
      'the market share at the 30-day average rank',
      {
        detail: {
          history: {...buildProductDetail().history, recentSalesEstimate: 120},
        },
      },
    ],
    [
      21,
      'the market share less stock, inbound and unshipped units',
      {ownership: {inStockCount: 2, inboundCount: 3, unshippedCount: 4}},
    ],
    [
      6,
      "the user's own sales, with stock and sales",
      {ownership: {inStockCount: 4, soldCount: 10}},
    ],
    [
      30,
      'the market share, when sold out after fewer sales',
      {ownership: {soldCount: 10}},
    ],
    [
      43,
      "the user's own sales, when sold out after more",
      {ownership: {soldCount: 43}},
    ],
    [0, 'more units than the demand', {ownership: {unshippedCount: 36}}],
    [
      null,
      'a shared rank',
      {detail: {isRankShared: true}, ownership: {soldCount: 43}},
    ],
    [null, 'no estimate', {detail: {salesEstimate: null}}],
    [null, 'unknown offers', {listing: {offers: {status: 'failed'}}}],
  ])('is %s for %s', (expectedQuantity, _description, options) => {
    expect(buildVerdict(options).suggestedQuantity).toBe(expectedQuantity);
  });
});
