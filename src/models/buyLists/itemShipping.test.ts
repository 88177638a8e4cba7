import {
  buildItem,
  buildParameters,
  buildUnitCosts,
} from '../../testing/factories';
import type {BuyItem} from '../../types/api';
import type {ShippingInputs} from '../pricing/unitCosts';
import {updateShippingCosts} from './itemShipping';

const PARAMETERS = buildParameters({
  prepCostPerUnit: '5.00',
  postageFirstLb: '4.00',
  postagePerAdditionalLb: '0.75',
});

function updateUnitCosts(
  item: BuyItem,
  inputs: Partial<ShippingInputs>,
  parameters = PARAMETERS,
) {
  const {fulfillmentChannel} = item;
  return updateShippingCosts(
    item,
    {fulfillmentChannel, weightLb: null, postage: null, ...inputs},
    parameters,
  ).unitCosts;
}

function buildSelfShippedItem(postage: string): BuyItem {
  return buildItem({
    fulfillmentChannel: 'merchant',
    unitCosts: buildUnitCosts({postage}),
  });
}

it("keeps an item's costs when nothing is typed", () => {
  expect(updateUnitCosts(buildItem(), {})).toEqual(buildUnitCosts());
});

it('recalculates inbound shipping, and not prep, for a corrected weight', () => {
  expect(updateUnitCosts(buildItem(), {weightLb: '5'})).toMatchObject({
    inboundShipping: '2.50',
    prep: '1.00',
  });
});

it('recalculates postage from the rates for a corrected weight', () => {
  const item = buildSelfShippedItem('4.75');

  expect(updateUnitCosts(item, {weightLb: '5'})?.postage).toBe('7.00');
});

it('keeps a typed postage for a corrected weight', () => {
  const item = buildSelfShippedItem('9.99');

  expect(updateUnitCosts(item, {weightLb: '5'})?.postage).toBe('9.99');
});

it('replaces the postage with a newly typed one', () => {
  const item = buildSelfShippedItem('4.75');

  expect(updateUnitCosts(item, {postage: '6.10'})?.postage).toBe('6.10');
});

it('takes postage from the rates when an item becomes self-shipped', () => {
  expect(
    updateUnitCosts(buildItem(), {fulfillmentChannel: 'merchant'})?.postage,
  ).toBe('4.75');
});

it('has no costs when an item with no weight changes to FBA', () => {
  const item = {...buildSelfShippedItem('4.75'), weightLb: null};

  expect(updateUnitCosts(item, {fulfillmentChannel: 'amazon'})).toBeNull();
});

describe('an item with no costs, once its weight is typed', () => {
  const item = buildItem({unitCosts: null, weightLb: null});

  it('gets them from the current parameters', () => {
    expect(updateUnitCosts(item, {weightLb: '5'})).toMatchObject({
      inboundShipping: '2.50',
      prep: '5.00',
    });
  });

  it('still has none if storage needs the package size', () => {
    const parameters = buildParameters({storageMonths: 2});

    expect(updateUnitCosts(item, {weightLb: '5'}, parameters)).toBeNull();
  });
});
