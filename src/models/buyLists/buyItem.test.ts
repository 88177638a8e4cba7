import Big from 'big.js';

import {buildItem, buildPurchase} from '../../testing/factories';
import {
  calculateItemPricing,
  groupIntoPacks,
  hasShortShelfLife,
  pickItemChanges,
} from './buyItem';

function calculatePricing(overrides = {}) {
  const {feeEstimate, unitCosts} = buildItem();
  return calculateItemPricing({
    buyCost: new Big(10),
    listPrice: new Big(25),
    feeEstimate,
    unitCosts,
    ...overrides,
  });
}

describe('calculateItemPricing', () => {
  it('follows a list price inside the fee range', () => {
    expect(calculatePricing({listPrice: new Big(30)}).profitPerUnit).toBe(
      '11.25',
    );
  });

  it('has no profit for a list price outside the fee range', () => {
    expect(calculatePricing({listPrice: new Big(60)}).profitPerUnit).toBeNull();
  });

  it.each(['listPrice', 'feeEstimate', 'unitCosts'])(
    'has no profit without %s',
    field => {
      expect(calculatePricing({[field]: null}).profitPerUnit).toBeNull();
    },
  );
});

describe('pickItemChanges', () => {
  it('returns only the changed field', () => {
    const purchase = buildPurchase({quantity: 4});

    expect(pickItemChanges(buildItem(), purchase, calculatePricing())).toEqual({
      quantity: 4,
    });
  });

  it('leaves out the list price when the cost changes', () => {
    const pricing = calculatePricing({buyCost: new Big(12)});

    const changes = pickItemChanges(
      buildItem(),
      buildPurchase({buyCost: '12.00'}),
      pricing,
    );

    expect(changes).toEqual({buyCost: '12.00'});
  });
});

describe('groupIntoPacks', () => {
  it.each([
    [6, {quantity: 2, buyCost: '12.00'}],
    [7, {quantity: 2, buyCost: '14.00'}],
  ])(
    'keeps the total cost of %i units at 4.00 in packs of 3',
    (quantity, expectedFields) => {
      expect(
        groupIntoPacks(buildPurchase({quantity, buyCost: '4.00'}), 3),
      ).toMatchObject(expectedFields);
    },
  );

  it('returns null for too few units', () => {
    expect(groupIntoPacks(buildPurchase({quantity: 2}), 3)).toBeNull();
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
