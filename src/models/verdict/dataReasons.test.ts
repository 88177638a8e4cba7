import dayjs from 'dayjs';

import {buildRestriction} from '../../testing/factories';
import {buildKnownData, buildVerdict} from '../../testing/verdictFactories';

const PARTS = ['price', 'feeEstimate', 'offers', 'restriction', 'eligibility'];

describe.each(PARTS)('a good product whose %s', part => {
  it.each([
    ['loading', 'checking', 'loading'],
    ['failed', 'check', 'failed'],
    ['notRequested', 'check', 'notChecked'],
  ])('is %s has the status %s', (status, expectedStatus, expectedCode) => {
    const verdict = buildVerdict({listing: {[part]: {status}}});

    expect(verdict).toMatchObject({
      status: expectedStatus,
      reasons: [{code: expectedCode, parts: [part]}],
    });
  });
});

it.each([
  [23, []],
  [25, [{code: 'outdated', parts: PARTS}]],
])('judges answers that are %i hours old', (ageHours, expectedReasons) => {
  const asOf = dayjs().add(ageHours, 'hour').toDate();

  expect(buildVerdict({asOf}).reasons).toEqual(expectedReasons);
});

it.each(['loading', 'failed'] as const)(
  'does not rely on an "allowed" whose refresh is %s',
  refreshStatus => {
    const restriction = buildKnownData(buildRestriction(), {refreshStatus});

    expect(buildVerdict({listing: {restriction}}).reasons).toEqual([
      {code: refreshStatus, parts: ['restriction']},
    ]);
  },
);

it('keeps the known figures while it is Checking', () => {
  const verdict = buildVerdict({listing: {restriction: {status: 'loading'}}});

  expect(verdict.evaluation.maxShelfPrice?.toFixed(2)).toBe('13.07');
});

it('does not list the fees when the price that they need has failed', () => {
  const verdict = buildVerdict({
    listing: {price: {status: 'failed'}, feeEstimate: {status: 'notRequested'}},
  });

  expect(verdict.reasons).toEqual([{code: 'failed', parts: ['price']}]);
});

it("does not need Amazon's price when the user typed one", () => {
  const verdict = buildVerdict({
    listing: {price: {status: 'failed'}},
    inputs: {sellPrice: '25.00'},
  });

  expect(verdict.status).toBe('buy');
});

it('does not need FBA eligibility for a self-shipped product', () => {
  const verdict = buildVerdict({
    listing: {eligibility: {status: 'notRequested'}},
    inputs: {fulfillmentChannel: 'merchant', postage: '5.00'},
  });

  expect(verdict.status).toBe('buy');
});

it('does not need a restriction from an unlinked account', () => {
  const verdict = buildVerdict({
    listing: {restriction: {status: 'notRequested'}},
    sellerLinkStatus: 'unlinked',
  });

  expect(verdict.reasons).toEqual([{code: 'unlinked'}]);
});
