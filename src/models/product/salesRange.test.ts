import {buildProduct} from '../../testing/factories';
import {calculateSalesRange} from './salesRange';

it.each([
  [411, {low: 210, high: 430}],
  [3170, {low: 1600, high: 3300}],
  [4, {low: 2, high: 4}],
])('gives an estimate of %i the range %j', (salesEstimate, expectedRange) => {
  const range = calculateSalesRange(buildProduct({salesEstimate}));

  expect(range).toEqual(expectedRange);
});

it.each([{salesEstimate: null}, {isRankShared: true}])(
  'has no range for %j',
  fields => {
    expect(calculateSalesRange(buildProduct(fields))).toBeNull();
  },
);
