import {buildItem, buildUnitCosts} from '../../testing/factories';
import {calculateItemProfit} from './itemProfit';

it('follows a buy cost and a list price that were edited separately', () => {
  const item = buildItem({buyCost: '7.00', listPrice: '40.00'});

  expect(calculateItemProfit(item)?.toFixed(2)).toBe('22.75');
});

it('is unknown for a list price outside the range of the fee estimate', () => {
  expect(calculateItemProfit(buildItem({listPrice: '60.00'}))).toBeNull();
});

it('is unknown while the fee estimate is for the other channel', () => {
  const item = buildItem({
    fulfillmentChannel: 'merchant',
    unitCosts: buildUnitCosts({postage: '4.00'}),
  });

  expect(calculateItemProfit(item)).toBeNull();
});

it.each(['listPrice', 'feeEstimate', 'unitCosts'])(
  'is unknown without %s',
  field => {
    expect(calculateItemProfit(buildItem({[field]: null}))).toBeNull();
  },
);
