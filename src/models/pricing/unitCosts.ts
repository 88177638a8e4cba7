import Big from 'big.js';
import dayjs from 'dayjs';
import {compact, range} from 'es-toolkit';

import type {
  FulfillmentChannel,
  Product,
  UnitCosts,
  UserParameters,
} from '../../types/api';
import {serializeMoney, sumAmounts} from './money';
import type {PurchaseInputs} from './purchaseInputs';

const OCTOBER_MONTH_INDEX = 9;

export interface PricingContext {
  parameters: UserParameters;
  /** Storage starts in the month of this time. */
  asOf: Date;
}

type PackagedProduct = Pick<
  Product,
  'weightLb' | 'storageRates' | 'placementFee'
>;

/** `weightLb` and `postage` are null unless the user has typed them. */
export type ShippingInputs = Pick<
  PurchaseInputs,
  'fulfillmentChannel' | 'weightLb' | 'postage'
>;

/**
 * Returns the user's own costs of one unit, for both channels. Returns null
 * when the channel is FBA and inbound shipping needs a weight that is unknown.
 */
export function calculateUnitCosts(
  product: PackagedProduct,
  inputs: ShippingInputs,
  context: PricingContext,
): UnitCosts | null {
  const {parameters} = context;
  const weightLb = inputs.weightLb ?? product.weightLb;
  const inboundShipping = calculateInboundShipping(weightLb, parameters);
  if (inputs.fulfillmentChannel === 'amazon' && inboundShipping === null) {
    return null;
  }
  const placementFee = parameters.paysPlacementFee
    ? product.placementFee
    : null;
  return {
    inboundShipping: inboundShipping ?? '0.00',
    storage: serializeMoney(calculateStorage(product, context)),
    placement: placementFee ?? '0.00',
    postage: inputs.postage ?? calculatePostage(weightLb, parameters),
    prep: parameters.prepCostPerUnit,
    misc: parameters.miscCostPerUnit,
  };
}

/** Adds the costs that apply to `channel`. Returns null if it needs an unknown postage. */
export function sumUnitCosts(
  {inboundShipping, storage, placement, postage, prep, misc}: UnitCosts,
  channel: FulfillmentChannel,
): Big | null {
  if (channel === 'amazon') {
    return sumAmounts([inboundShipping, storage, placement, prep, misc]);
  }
  return postage === null ? null : sumAmounts([postage, prep, misc]);
}

/** Lists the costs that the user pays, but that are zero in `UnitCosts` because the package size is unknown. */
export function listOmittedCosts(
  {storageRates, placementFee}: PackagedProduct,
  {storageMonths, paysPlacementFee}: UserParameters,
): ('storage' | 'placement')[] {
  return compact([
    storageMonths > 0 && storageRates === null && 'storage',
    paysPlacementFee && placementFee === null && 'placement',
  ] as const);
}

/** Returns the cost of sending one unit to Amazon, or null if it needs an unknown weight. */
export function calculateInboundShipping(
  weightLb: string | null,
  parameters: UserParameters,
): string | null {
  const shippingPerLb = new Big(parameters.inboundShippingPerLb);
  return weightLb === null && shippingPerLb.gt(0)
    ? null
    : serializeMoney(shippingPerLb.times(weightLb ?? 0));
}

/** Returns the postage for `weightLb` rounded up, or null if a rate or the weight is unknown. */
export function calculatePostage(
  weightLb: string | null,
  {postageFirstLb, postagePerAdditionalLb}: UserParameters,
): string | null {
  if (postageFirstLb === null || weightLb === null) {
    return null;
  }
  const additionalLb = Math.ceil(Number(weightLb)) - 1;
  if (additionalLb <= 0) {
    return postageFirstLb;
  }
  return postagePerAdditionalLb === null
    ? null
    : serializeMoney(
        new Big(postagePerAdditionalLb)
          .times(additionalLb)
          .plus(postageFirstLb),
      );
}

function calculateStorage(
  {storageRates}: PackagedProduct,
  {parameters, asOf}: PricingContext,
): Big {
  if (storageRates === null) {
    return new Big(0);
  }
  const monthlyCosts = range(parameters.storageMonths).map(monthOffset =>
    dayjs(asOf).add(monthOffset, 'month').month() >= OCTOBER_MONTH_INDEX
      ? storageRates.octoberToDecember
      : storageRates.januaryToSeptember,
  );
  return sumAmounts(monthlyCosts);
}
