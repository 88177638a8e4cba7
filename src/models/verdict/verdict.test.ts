import {buildRestriction} from '../../testing/factories';
import {
  buildKnownData,
  buildVerdict,
  type VerdictOptions,
} from '../../testing/verdictFactories';
import {
  combineVerdicts,
  compareVerdicts,
  getRecommendedMaxPrice,
  isUnsellable,
  isWorthBuying,
  shouldRequestChecks,
} from './verdict';

const RESTRICTED = {
  listing: {
    restriction: buildKnownData(buildRestriction({status: 'restricted'})),
  },
};
const FBA_REFUSED = {
  listing: {eligibility: buildKnownData({isEligible: false, reasons: []})},
};
const SKIP = {detail: {currentRank: null}};
const CHECKING: VerdictOptions = {listing: {price: {status: 'loading'}}};
const CHECK = {detail: {isRankShared: true}};
const UNLINKED: VerdictOptions = {sellerLinkStatus: 'unlinked'};

function combineOptions(options: VerdictOptions[]) {
  return combineVerdicts(options.map(buildVerdict));
}

describe('evaluateVerdict', () => {
  it('is a final Buy when no reason applies', () => {
    expect(buildVerdict()).toMatchObject({
      status: 'buy',
      reasons: [],
      isFinal: true,
    });
  });

  it.each([
    [
      'a restriction over a missed target',
      {...RESTRICTED, ...SKIP},
      'restricted',
    ],
    ['a missed target over a loading part', {...SKIP, ...CHECKING}, 'noRank'],
    ['a loading part over a Check reason', {...CHECKING, ...CHECK}, 'loading'],
  ])('prefers %s', (_description, options, expectedCode) => {
    expect(buildVerdict(options).reasons).toMatchObject([{code: expectedCode}]);
  });

  it('is final for a missed rank while the price is still loading', () => {
    expect(buildVerdict({...SKIP, ...CHECKING}).isFinal).toBe(true);
  });

  it('is not final while the restriction behind a Skip is refreshing', () => {
    const restriction = buildKnownData(
      buildRestriction({status: 'restricted'}),
      {
        refreshStatus: 'loading',
      },
    );

    expect(buildVerdict({listing: {restriction}}).isFinal).toBe(false);
  });
});

describe('combineVerdicts', () => {
  it.each([
    ['one Buy', [{}], 'buy'],
    ['a Buy and a Skip', [SKIP, {}], 'check'],
    ['a Buy and a loading listing', [CHECKING, {}], 'check'],
    ['a Skip and a loading listing', [SKIP, CHECKING], 'checking'],
    ['only Skips', [SKIP, RESTRICTED], 'skip'],
  ])('judges %s', (_description, options, expectedStatus) => {
    expect(combineOptions(options)?.status).toBe(expectedStatus);
  });

  it('gives the listing count as the first reason', () => {
    expect(combineOptions([CHECK, SKIP])?.reasons).toEqual([
      {code: 'multipleListings', listingCount: 2},
      {code: 'sharedRank'},
    ]);
  });

  it('is a red Skip only if no listing can be sold', () => {
    expect(combineOptions([RESTRICTED, SKIP])?.reasons).toEqual([
      {code: 'noRank'},
    ]);
  });

  it('returns null for a code with no listing', () => {
    expect(combineVerdicts([])).toBeNull();
  });
});

it.each([
  [true, 'a restricted product', RESTRICTED],
  [false, 'a missed target', SKIP],
])('isUnsellable is %s for %s', (expectedResult, _description, options) => {
  expect(isUnsellable(buildVerdict(options))).toBe(expectedResult);
});

it.each([
  [true, 'a Buy', {}],
  [true, 'an unlinked account alone', UNLINKED],
  [false, 'an unlinked account and another reason', {...UNLINKED, ...CHECK}],
  [false, 'an expired link', {sellerLinkStatus: 'expired' as const}],
  [false, 'a loading price', CHECKING],
  [false, 'a Skip', SKIP],
])('isWorthBuying is %s for %s', (expectedResult, _description, options) => {
  expect(isWorthBuying(buildVerdict(options))).toBe(expectedResult);
});

it.each<[boolean, string, VerdictOptions]>([
  [true, 'good figures', {listing: {offers: {status: 'notRequested'}}}],
  [
    true,
    'a loading restriction',
    {listing: {restriction: {status: 'loading'}}},
  ],
  [false, 'a loading price', CHECKING],
  [false, 'loading fees', {listing: {feeEstimate: {status: 'loading'}}}],
  [false, 'a Skip', SKIP],
  [false, 'a restricted product', RESTRICTED],
  [false, 'an FBA refusal and a missed target', {...FBA_REFUSED, ...SKIP}],
])(
  'shouldRequestChecks is %s for %s',
  (expectedResult, _description, options) => {
    expect(shouldRequestChecks(buildVerdict(options))).toBe(expectedResult);
  },
);

it.each([
  ['13.07', 'a cost that is too high', {inputs: {shelfPrice: '15.00'}}],
  [undefined, 'a restricted product', RESTRICTED],
  [undefined, 'a missed rank', SKIP],
  [undefined, 'an unreachable profit', {parameters: {minProfit: '20.00'}}],
])(
  'getRecommendedMaxPrice is %s for %s',
  (expectedPrice, _description, options) => {
    const maxPrice = getRecommendedMaxPrice(buildVerdict(options));

    expect(maxPrice?.toFixed(2)).toBe(expectedPrice);
  },
);

it.each([
  ['Buy before Check', {}, CHECK],
  ['an unlinked account alone before Check', UNLINKED, CHECK],
  ['Check before Checking', CHECK, CHECKING],
  ['Checking before Skip', CHECKING, SKIP],
  ['Skip before a restricted product', SKIP, RESTRICTED],
  [
    'a higher profit first',
    {inputs: {shelfPrice: '5.00'}},
    {inputs: {shelfPrice: '6.00'}},
  ],
  ['a known profit before an unknown one', {inputs: {shelfPrice: '5.00'}}, {}],
  ['a higher "Pay up to" first', {detail: {price: '30.00'}}, {}],
])('compareVerdicts puts %s', (_description, first, second) => {
  const order = compareVerdicts(buildVerdict(first), buildVerdict(second));

  expect(order).toBeLessThan(0);
});
