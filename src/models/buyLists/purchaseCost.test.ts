import {buildPurchase} from '../../testing/factories';
import {buildCostBasis} from '../../testing/purchaseFactories';
import {
  addLineCosts,
  buildPurchaseCost,
  calculateTotalCost,
  groupIntoPacks,
} from './purchaseCost';

const TAXED_BASIS = buildCostBasis({
  shelfPrice: '0.99',
  salesTaxPercent: '8.25',
});
/** Costs 2.14335 before rounding. */
const TAXED_PAIR = buildPurchase(buildPurchaseCost(2, TAXED_BASIS));

describe('buildPurchaseCost', () => {
  it('applies the pack, both discounts and the tax to buyCost', () => {
    const costBasis = buildCostBasis({
      shelfPrice: '10.00',
      unitsPerListing: 2,
      discountPercent: '50',
      extraDiscountPercent: '10',
      salesTaxPercent: '8.25',
    });

    expect(buildPurchaseCost(3, costBasis)).toEqual({
      quantity: 3,
      buyCost: '9.74',
      costBasis,
    });
  });

  it('has no costBasis when the shelf price is the buy cost', () => {
    expect(buildPurchaseCost(3, buildCostBasis()).costBasis).toBeNull();
  });
});

describe('calculateTotalCost', () => {
  it('totals 100 at 0.99 with 8.25% tax as 107.17', () => {
    const purchase = buildPurchase(buildPurchaseCost(100, TAXED_BASIS));

    expect(calculateTotalCost([purchase]).toString()).toBe('107.17');
  });

  it('rounds the lines of one receipt together', () => {
    const secondLine = {...TAXED_PAIR, supplier: 'NORTHGATE MART'};

    expect(calculateTotalCost([TAXED_PAIR, secondLine]).toString()).toBe(
      '4.29',
    );
  });

  it.each([{supplier: 'Toy Barn'}, {purchaseDate: '2027-01-03'}])(
    'rounds a purchase with %j as another receipt',
    fields => {
      const otherPurchase = {...TAXED_PAIR, ...fields};

      expect(calculateTotalCost([TAXED_PAIR, otherPurchase]).toString()).toBe(
        '4.28',
      );
    },
  );

  it('multiplies buyCost when there is no costBasis', () => {
    const purchase = buildPurchase({quantity: 3, buyCost: '0.10'});

    expect(calculateTotalCost([purchase]).toString()).toBe('0.3');
  });
});

describe('addLineCosts', () => {
  it("divides a receipt's total among its lines", () => {
    const lines = addLineCosts([TAXED_PAIR, TAXED_PAIR]);

    expect(lines.map(line => line.lineCost.toString())).toEqual([
      '2.14',
      '2.15',
    ]);
  });
});

describe('groupIntoPacks', () => {
  it.each([
    [6, {quantity: 2, buyCost: '12.00'}],
    [7, {quantity: 2, buyCost: '14.00'}],
  ])(
    'makes %i units at 4.00 into packs of 3: %j',
    (quantity, expectedFields) => {
      expect(
        groupIntoPacks(buildPurchase({quantity, buyCost: '4.00'}), 3),
      ).toMatchObject(expectedFields);
    },
  );

  it('keeps a total that the packs do not divide evenly', () => {
    const packs = groupIntoPacks(
      buildPurchase({quantity: 10, buyCost: '1.00'}),
      3,
    );

    expect(packs && calculateTotalCost([packs]).toString()).toBe('10');
  });

  it('returns null for too few units', () => {
    expect(groupIntoPacks(buildPurchase({quantity: 2}), 3)).toBeNull();
  });
});
