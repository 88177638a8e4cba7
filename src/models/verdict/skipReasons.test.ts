import {buildRestriction} from '../../testing/factories';
import {buildKnownData, buildVerdict} from '../../testing/verdictFactories';

const RESTRICTED = buildRestriction({
  status: 'restricted',
  reasonText: 'The brand is gated.',
});
const INELIGIBLE = buildKnownData({isEligible: false, reasons: ['Hazmat.']});

describe('a restricted product', () => {
  it("is Skip, with Amazon's explanation", () => {
    const verdict = buildVerdict({
      listing: {restriction: buildKnownData(RESTRICTED)},
    });

    expect(verdict).toMatchObject({
      status: 'skip',
      reasons: [{code: 'restricted', explanation: 'The brand is gated.'}],
    });
  });

  it.each(['loading', 'failed'] as const)(
    'stays Skip when the refresh of an old restriction is %s',
    refreshStatus => {
      const restriction = buildKnownData(RESTRICTED, {
        ageHours: 720,
        refreshStatus,
      });

      expect(buildVerdict({listing: {restriction}}).status).toBe('skip');
    },
  );

  it('stays Skip after the seller link expires', () => {
    const verdict = buildVerdict({
      listing: {restriction: buildKnownData(RESTRICTED)},
      sellerLinkStatus: 'expired',
    });

    expect(verdict.status).toBe('skip');
  });
});

it.each([
  ['amazon', 'skip'],
  ['merchant', 'buy'],
] as const)(
  'judges an item that FBA refuses, on the %s channel, as %s',
  (fulfillmentChannel, expectedStatus) => {
    const verdict = buildVerdict({
      listing: {eligibility: INELIGIBLE},
      inputs: {fulfillmentChannel, postage: '5.00'},
    });

    expect(verdict.status).toBe(expectedStatus);
  },
);

it.each([
  [['noRank'], {detail: {currentRank: null}}],
  [['rankTooHigh'], {detail: {currentRank: 100_001}}],
  [['noProfitableCost'], {parameters: {minProfit: '17.01'}}],
  [['roiTooLow'], {inputs: {shelfPrice: '13.08'}}],
  [
    ['rankTooHigh', 'profitTooLow', 'roiTooLow'],
    {detail: {currentRank: 100_001}, inputs: {shelfPrice: '14.01'}},
  ],
])('is Skip for %j', (expectedCodes, options) => {
  expect(buildVerdict(options)).toMatchObject({
    status: 'skip',
    reasons: expectedCodes.map(code => ({code})),
  });
});

it('is Buy at exactly "Pay up to"', () => {
  expect(buildVerdict({inputs: {shelfPrice: '13.07'}}).status).toBe('buy');
});

it('is not Skip on fees that were estimated for another price range', () => {
  const verdict = buildVerdict({
    inputs: {shelfPrice: '10.00', sellPrice: '12.00'},
  });

  expect(verdict.reasons).toEqual([
    {code: 'notChecked', parts: ['feeEstimate']},
  ]);
});

it.each([
  ['unconfirmed, and good as the whole pack', '10.00', null, 'check'],
  ['unconfirmed, and too high even for the whole pack', '15.00', null, 'skip'],
  ['confirmed as the price of each unit', '10.00', 3, 'skip'],
  ['confirmed as the price of the whole pack', '10.00', 1, 'buy'],
])(
  'judges the tag of a 3-pack that is %s',
  (_description, shelfPrice, unitsPerListing, expectedStatus) => {
    const verdict = buildVerdict({
      detail: {packSize: 3},
      inputs: {shelfPrice, unitsPerListing},
    });

    expect(verdict.status).toBe(expectedStatus);
  },
);
