import {
  buildParameters,
  buildProductDetail,
  buildRestriction,
} from '../../testing/factories';
import {evaluateScan} from './scanVerdict';

it.each([
  ['an allowed product', {}, 'allowed', 'candidate'],
  ['a product that needs approval', {}, 'approval_available', 'candidate'],
  ['a restricted product', {}, 'restricted', 'restricted'],
  ['a rank over the maximum', {currentRank: 150_000}, 'allowed', 'skip'],
  ['no rank', {currentRank: null}, 'allowed', 'skip'],
  ['a price that leaves nothing to pay', {price: '10.00'}, 'allowed', 'skip'],
  ['unknown fees', {feeEstimate: null}, 'allowed', 'skip'],
] as const)('judges %s', (_description, overrides, status, expectedVerdict) => {
  const detail = buildProductDetail(overrides);
  const parts = {
    product: detail,
    detail,
    restriction: buildRestriction({status}),
  };

  const {verdict} = evaluateScan(
    {shelfPrice: null, unitsPerListing: null},
    parts,
    buildParameters(),
  );

  expect(verdict).toBe(expectedVerdict);
});
