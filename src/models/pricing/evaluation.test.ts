import {buildVerdict} from '../../testing/verdictFactories';

function evaluateCost(
  shelfPrice: string | null,
  {product = {}, parameters = {}} = {},
) {
  return buildVerdict({detail: product, inputs: {shelfPrice}, parameters})
    .evaluation;
}

describe('profit', () => {
  it('subtracts fees, shipping, prep and the buy cost from the price', () => {
    expect(evaluateCost('10').profit?.profitPerUnit.toFixed(2)).toBe('7.00');
  });

  it('subtracts other costs', () => {
    const {profit} = evaluateCost('10', {
      parameters: {miscCostPerUnit: '0.35'},
    });

    expect(profit?.profitPerUnit.toFixed(2)).toBe('6.65');
  });

  it('gives ROI over the buy cost', () => {
    expect(evaluateCost('10').profit?.roiPercent?.toNumber()).toBe(70);
  });

  it('gives margin over the sell price', () => {
    expect(evaluateCost('10').profit?.marginPercent?.toNumber()).toBe(28);
  });

  it('has a null ROI when the buy cost is zero', () => {
    expect(evaluateCost('0').profit?.roiPercent).toBeNull();
  });

  it.each(['price', 'feeEstimate', 'weightLb'])('is null without %s', field => {
    expect(evaluateCost('10', {product: {[field]: null}}).profit).toBeNull();
  });

  it('needs no weight when shipping is free', () => {
    const {profit} = evaluateCost('10', {
      product: {weightLb: null},
      parameters: {inboundShippingPerLb: '0.00'},
    });

    expect(profit?.profitPerUnit.toFixed(2)).toBe('8.00');
  });
});

describe('buyCost', () => {
  it('applies the pack size and then the sales tax', () => {
    const {buyCost} = evaluateCost('4.00', {
      product: {packSize: 3},
      parameters: {salesTaxPercent: '8.25'},
    });

    expect(buyCost?.toFixed(2)).toBe('12.99');
  });
});

describe('maxShelfPrice', () => {
  it('is the tag price before a discount and tax', () => {
    const {evaluation} = buildVerdict({
      inputs: {discountPercent: '50', salesTaxPercent: '8.25'},
    });

    expect(evaluation.maxShelfPrice?.toFixed(2)).toBe('24.15');
  });

  it.each([
    ['the minimum ROI', {}, {}, '13.07'],
    ['the minimum profit', {}, {minProfit: '6.00'}, '11.00'],
    ['sales tax', {}, {salesTaxPercent: '8.25'}, '12.07'],
    ['a pack and sales tax', {packSize: 3}, {salesTaxPercent: '8.25'}, '4.02'],
    ['a minimum that no cost meets', {}, {minProfit: '20.00'}, '0.00'],
  ])('follows %s', (_description, product, parameters, expectedPrice) => {
    const {maxShelfPrice} = evaluateCost(null, {product, parameters});

    expect(maxShelfPrice?.toFixed(2)).toBe(expectedPrice);
  });
});

describe('failedThresholds', () => {
  it.each([
    ['13.07', []],
    ['13.08', ['minRoi']],
    ['14.00', ['minRoi']],
    ['14.01', ['minProfit', 'minRoi']],
    ['0', []],
  ])('for a cost of %s is %j', (cost, expectedThresholds) => {
    expect(evaluateCost(cost).failedThresholds).toEqual(expectedThresholds);
  });

  it.each([
    [100_000, []],
    [100_001, ['maxRank']],
    [null, ['maxRank']],
  ])('for rank %s is %j', (currentRank, expectedThresholds) => {
    const {failedThresholds} = evaluateCost('10', {product: {currentRank}});

    expect(failedThresholds).toEqual(expectedThresholds);
  });

  it.each([
    ['Books', []],
    ['Toys & Games', ['maxRank']],
  ])(
    'in %s uses the maximum rank of that category',
    (category, expectedThresholds) => {
      const {failedThresholds} = evaluateCost('10', {
        product: {category, currentRank: 900_000},
        parameters: {maxRankByCategory: {Books: 1_000_000}},
      });

      expect(failedThresholds).toEqual(expectedThresholds);
    },
  );
});
