import Big from 'big.js';

import {
  calculateBuyCost,
  calculateExactBuyCost,
  isCostAdjusted,
  NO_COST_ADJUSTMENT,
} from './shelfPrice';

const TAXED = {...NO_COST_ADJUSTMENT, salesTaxPercent: '8.25'};

it.each([
  [{}, '21.65'],
  [{discountPercent: '50'}, '10.83'],
  [{discountPercent: '50', extraDiscountPercent: '10'}, '9.74'],
  [{unitsPerListing: 3}, '64.95'],
])('gives a 20.00 tag with 8.25%% tax and %j a cost of %s', (changes, cost) => {
  const buyCost = calculateBuyCost(new Big('20.00'), {...TAXED, ...changes});

  expect(buyCost.toFixed(2)).toBe(cost);
});

it('does not round the exact buy cost', () => {
  const buyCost = calculateExactBuyCost(new Big('0.99'), TAXED);

  expect(buyCost.toString()).toBe('1.071675');
});

it('counts a pack of 2 at half price as adjusted', () => {
  const adjustment = {
    ...NO_COST_ADJUSTMENT,
    unitsPerListing: 2,
    discountPercent: '50',
  };

  expect(isCostAdjusted(adjustment)).toBe(true);
});
