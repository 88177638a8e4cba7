import Big from 'big.js';
import fc from 'fast-check';

import {
  buildVerdict,
  type VerdictOptions,
} from '../../testing/verdictFactories';

const RUN_OPTIONS = {seed: 20270109, numRuns: 2000};

function generateDecimal(maxValue: number, decimalPlaces = 2) {
  const scale = 10 ** decimalPlaces;
  return fc
    .nat({max: maxValue * scale})
    .map(integer => new Big(integer).div(scale).toFixed(decimalPlaces));
}

const purchases = fc.record({
  inputs: fc.record({
    sellPrice: generateDecimal(500),
    unitsPerListing: fc.integer({min: 1, max: 12}),
    discountPercent: generateDecimal(99),
    extraDiscountPercent: generateDecimal(99),
    salesTaxPercent: generateDecimal(30, 3),
  }),
  parameters: fc.record({
    minProfit: generateDecimal(20),
    minRoiPercent: generateDecimal(300),
  }),
});

function getMaxShelfPrice(purchase: VerdictOptions): Big {
  const {maxShelfPrice} = buildVerdict(purchase).evaluation;
  if (maxShelfPrice === null) {
    throw new Error('maxShelfPrice is null although price and fees are known');
  }
  return maxShelfPrice;
}

function listFailedThresholdsAt(purchase: VerdictOptions, shelfPrice: Big) {
  const inputs = {...purchase.inputs, shelfPrice: shelfPrice.toFixed(2)};
  return buildVerdict({...purchase, inputs}).evaluation.failedThresholds;
}

it('meets the targets at a maxShelfPrice above zero', () => {
  const property = fc.property(purchases, purchase => {
    const maxShelfPrice = getMaxShelfPrice(purchase);
    fc.pre(maxShelfPrice.gt(0));

    expect(listFailedThresholdsAt(purchase, maxShelfPrice)).toEqual([]);
  });

  fc.assert(property, RUN_OPTIONS);
});

it('misses a target one cent above maxShelfPrice', () => {
  const property = fc.property(purchases, purchase => {
    const higherPrice = getMaxShelfPrice(purchase).plus('0.01');

    expect(listFailedThresholdsAt(purchase, higherPrice)).not.toEqual([]);
  });

  fc.assert(property, RUN_OPTIONS);
});
