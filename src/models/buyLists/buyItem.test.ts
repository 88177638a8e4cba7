import {
  buildFeeEstimate,
  buildItem,
  buildPurchase,
  buildUnitCosts,
} from '../../testing/factories';
import {buildCostBasis} from '../../testing/purchaseFactories';
import {hasShortShelfLife, pickItemChanges} from './buyItem';

describe('pickItemChanges', () => {
  const UNCHANGED_INPUTS = {
    ...buildPurchase({costBasis: buildCostBasis({salesTaxPercent: '8.25'})}),
    feeEstimate: buildFeeEstimate(),
    unitCosts: buildUnitCosts(),
    weightLb: '2',
  };

  function pickChanges(editedFields: object) {
    return pickItemChanges(buildItem(UNCHANGED_INPUTS), {
      ...UNCHANGED_INPUTS,
      ...editedFields,
    });
  }

  it.each([
    {quantity: 4},
    {listPrice: '40.00'},
    {fulfillmentChannel: 'merchant'},
    {buyCost: '7.00', costBasis: null},
  ])('returns only %j', editedFields => {
    expect(pickChanges(editedFields)).toEqual(editedFields);
  });

  it('returns the unchanged buyCost with a changed costBasis', () => {
    const costBasis = buildCostBasis({salesTaxPercent: '8.26'});

    expect(pickChanges({costBasis})).toEqual({buyCost: '10.00', costBasis});
  });

  it('returns the unchanged unitCosts with a changed weightLb', () => {
    expect(pickChanges({weightLb: '2.001'})).toEqual({
      weightLb: '2.001',
      unitCosts: buildUnitCosts(),
    });
  });
});

describe('hasShortShelfLife', () => {
  it.each([
    ['2027-04-22', true],
    ['2027-04-23', false],
    ['2026-12-31', true],
  ])('for %s on 2027-01-08 is %s', (expirationDate, expected) => {
    expect(hasShortShelfLife(expirationDate, '2027-01-08')).toBe(expected);
  });
});
