import {buildItem} from '../../testing/factories';
import {buildCostBasis} from '../../testing/purchaseFactories';
import {calculateTotals} from './totals';

const PRICED_ITEM = buildItem({
  quantity: 3,
  buyCost: '10.00',
});
const UNPRICED_ITEM = buildItem({
  quantity: 3,
  buyCost: '0.10',
  feeEstimate: null,
});

it('sums the cost of every unit exactly', () => {
  expect(calculateTotals([PRICED_ITEM, UNPRICED_ITEM]).cost.toString()).toBe(
    '30.3',
  );
});

it('counts items, units and items without a profit figure', () => {
  expect(calculateTotals([PRICED_ITEM, UNPRICED_ITEM])).toMatchObject({
    itemCount: 2,
    unitCount: 6,
    missingProfitCount: 1,
  });
});

it("subtracts the receipt's cost, and not the rounded buy cost, from the profit", () => {
  const item = buildItem({
    quantity: 100,
    buyCost: '1.07',
    costBasis: buildCostBasis({shelfPrice: '0.99', salesTaxPercent: '8.25'}),
  });

  expect(calculateTotals([item]).profit?.toString()).toBe('1592.83');
});

it('subtracts a loss from the profit', () => {
  const lossItem = buildItem({quantity: 2, buyCost: '18.50'});

  expect(calculateTotals([PRICED_ITEM, lossItem]).profit?.toNumber()).toBe(18);
});

it('leaves the cost of an item without a profit figure out of the ROI', () => {
  expect(
    calculateTotals([PRICED_ITEM, UNPRICED_ITEM]).roiPercent?.toNumber(),
  ).toBe(70);
});

it('has a null profit when no item has a figure', () => {
  expect(calculateTotals([UNPRICED_ITEM]).profit).toBeNull();
});
