import Big from 'big.js';

import {buildProductDetail, buildRestriction} from '../../testing/factories';
import {
  buildKnownData,
  buildVerdict,
  type VerdictOptions,
} from '../../testing/verdictFactories';

const APPROVAL_NEEDED = buildKnownData(
  buildRestriction({status: 'approval_available'}),
);
const AMAZON_OFFERS = {
  offerCount: 1,
  fbaOfferCount: 1,
  isSoldByAmazon: true,
  offers: [],
};

function buildHistory(averagePrice: string, priceDayCount = 7) {
  return {...buildProductDetail().history, averagePrice, priceDayCount};
}

it.each<[string, VerdictOptions]>([
  ['noOffers', {detail: {price: null}}],
  ['noFeeEstimate', {detail: {feeEstimate: null}}],
  ['noWeight', {detail: {weightLb: null}}],
  ['noPostage', {inputs: {fulfillmentChannel: 'merchant'}}],
  [
    'noPackageSize',
    {detail: {storageRates: null}, parameters: {storageMonths: 1}},
  ],
  ['unlinked', {sellerLinkStatus: 'unlinked'}],
  ['linkExpired', {sellerLinkStatus: 'expired'}],
  ['approvalNeeded', {listing: {restriction: APPROVAL_NEEDED}}],
  ['unconfirmedPack', {detail: {packSize: 2}}],
  ['soldByAmazon', {detail: {offerSummary: AMAZON_OFFERS}}],
  ['priceSpike', {detail: {history: buildHistory('19.99')}}],
  ['sharedRank', {detail: {isRankShared: true}}],
  [
    'overstocked',
    {ownership: {inStockCount: 15, inboundCount: 5, soldCount: 10}},
  ],
])('is Check for %s', (expectedCode, options) => {
  expect(buildVerdict(options)).toMatchObject({
    status: 'check',
    reasons: [{code: expectedCode}],
  });
});

it.each<[string, VerdictOptions]>([
  [
    'a typed price with no offers',
    {detail: {price: null}, inputs: {sellPrice: '25.00'}},
  ],
  ['a typed weight', {detail: {weightLb: null}, inputs: {weightLb: '1'}}],
  [
    'a package size that no cost needs',
    {detail: {storageRates: null, placementFee: null}},
  ],
  ['a confirmed pack', {detail: {packSize: 2}, inputs: {unitsPerListing: 2}}],
  [
    'a price exactly 25% above its average',
    {detail: {history: buildHistory('20.00')}},
  ],
  ['an average over 6 days', {detail: {history: buildHistory('10.00', 6)}}],
  [
    'a used price above the New average',
    {
      detail: {history: buildHistory('10.00')},
      inputs: {condition: 'used_good'},
    },
  ],
  [
    'a sell price typed at the average',
    {
      detail: {price: '40.00', history: buildHistory('25.00')},
      inputs: {sellPrice: '25.00'},
    },
  ],
  ['stock for 57 days', {ownership: {inStockCount: 19, soldCount: 10}}],
  ['stock with no sales', {ownership: {inStockCount: 100}}],
])('is Buy for %s', (_description, options) => {
  expect(buildVerdict(options).status).toBe('buy');
});

it('gives the profit at the average price of a price spike', () => {
  const {reasons} = buildVerdict({
    detail: {price: '40.00', history: buildHistory('25.00')},
    inputs: {shelfPrice: '20.00'},
  });

  expect(reasons).toMatchObject([
    {
      increasePercent: new Big(60),
      averageEvaluation: {profit: {profitPerUnit: new Big('-3.00')}},
    },
  ]);
});

it("lists every reason, with the product's before the account's", () => {
  const {reasons} = buildVerdict({
    detail: {packSize: 2, isRankShared: true, offerSummary: AMAZON_OFFERS},
    sellerLinkStatus: 'unlinked',
  });

  expect(reasons.map(reason => reason.code)).toEqual([
    'unconfirmedPack',
    'soldByAmazon',
    'sharedRank',
    'unlinked',
  ]);
});
