import type {
  BuyItem,
  FulfillmentChannel,
  Product,
  UnitCosts,
  UserParameters,
} from '../../types/api';
import {
  calculateInboundShipping,
  calculatePostage,
  calculateUnitCosts,
  listOmittedCosts,
  type ShippingInputs,
} from '../pricing/unitCosts';
import type {SellingCosts} from './buyItem';

export type ShippingCosts = Pick<SellingCosts, 'unitCosts' | 'weightLb'>;

/** Calculates the unit costs of a new item from the current `parameters`. */
export function calculateShippingCosts(
  product: Product,
  inputs: ShippingInputs,
  parameters: UserParameters,
): ShippingCosts {
  return {
    weightLb: inputs.weightLb ?? product.weightLb,
    unitCosts: calculateUnitCosts(product, inputs, {
      parameters,
      asOf: new Date(),
    }),
  };
}

/** Applies `inputs` to a saved item's costs. Costs that they do not affect keep their values. */
export function updateShippingCosts(
  item: BuyItem,
  inputs: ShippingInputs,
  parameters: UserParameters,
): ShippingCosts {
  const {unitCosts} = item;
  const weightLb = inputs.weightLb ?? item.weightLb;
  if (unitCosts === null) {
    return {
      weightLb,
      unitCosts: calculateMissingUnitCosts(item, inputs, parameters),
    };
  }
  if (
    weightLb === item.weightLb &&
    inputs.fulfillmentChannel === item.fulfillmentChannel
  ) {
    return {
      weightLb,
      unitCosts: {...unitCosts, postage: inputs.postage ?? unitCosts.postage},
    };
  }
  const inboundShipping = calculateInboundShipping(weightLb, parameters);
  if (inboundShipping === null && inputs.fulfillmentChannel === 'amazon') {
    return {weightLb, unitCosts: null};
  }
  const postage =
    inputs.postage ??
    getTypedPostage(item, parameters) ??
    calculatePostage(weightLb, parameters);
  return {
    weightLb,
    unitCosts: {
      ...unitCosts,
      inboundShipping: inboundShipping ?? unitCosts.inboundShipping,
      postage,
    },
  };
}

/** Returns the field that must be filled in before a profit can be calculated, if any. */
export function findMissingShippingInput(
  {unitCosts, weightLb}: ShippingCosts,
  channel: FulfillmentChannel,
): 'weightLb' | 'postage' | null {
  if (channel === 'merchant') {
    return unitCosts?.postage ? null : 'postage';
  }
  return unitCosts === null && weightLb === null ? 'weightLb' : null;
}

/**
 * Calculates the unit costs of an item that has none, if the typed `inputs`
 * suffice. Otherwise returns null, and the backfill reads them from the listing.
 */
function calculateMissingUnitCosts(
  item: BuyItem,
  inputs: ShippingInputs,
  parameters: UserParameters,
): UnitCosts | null {
  const product = {
    storageRates: null,
    placementFee: null,
    weightLb: item.weightLb,
  };
  const areInputsSufficient =
    inputs.fulfillmentChannel === 'merchant'
      ? inputs.postage !== null
      : inputs.weightLb !== null &&
        listOmittedCosts(product, parameters).length === 0;
  return areInputsSufficient
    ? calculateUnitCosts(product, inputs, {parameters, asOf: new Date()})
    : null;
}

/** Returns the item's postage, unless it is what the postage rates give for its weight. */
function getTypedPostage(
  item: BuyItem,
  parameters: UserParameters,
): string | null {
  const postage = item.unitCosts?.postage ?? null;
  return postage === calculatePostage(item.weightLb, parameters)
    ? null
    : postage;
}
