import type Big from 'big.js';

import type {Product, UnitCosts} from '../../types/api';
import {toBigOrNull} from '../../utils/number';
import type {ListingData} from '../product/listingData';
import {getKnownValue} from '../product/remoteData';
import {calculateFees, type Fees} from './fees';
import {calculateMaxBuyCost, calculateProfit, type Profit} from './profit';
import type {PurchaseInputs} from './purchaseInputs';
import {
  calculateBuyCost,
  calculateMaxShelfPrice,
  type CostAdjustment,
} from './shelfPrice';
import {listFailedThresholds, type Threshold} from './thresholds';
import {
  calculateUnitCosts,
  type PricingContext,
  sumUnitCosts,
} from './unitCosts';

/** The figures of one purchase. Each is null while something that it needs is unknown. */
export interface Evaluation {
  sellPrice: Big | null;
  fees: Fees | null;
  unitCosts: UnitCosts | null;
  /** The sum of the `unitCosts` that apply to the fulfillment channel. */
  totalUnitCosts: Big | null;
  costAdjustment: CostAdjustment;
  buyCost: Big | null;
  profit: Profit | null;
  /** "Pay up to". Zero when no price meets the thresholds. */
  maxShelfPrice: Big | null;
  failedThresholds: Threshold[];
}

/** Calculates the profit and "Pay up to" from Amazon's figures and the user's inputs. */
export function evaluatePurchase(
  listing: Pick<ListingData, 'product' | 'price' | 'feeEstimate'>,
  inputs: PurchaseInputs,
  context: PricingContext,
): Evaluation {
  const {product} = listing;
  const {parameters} = context;
  const sellPrice = toBigOrNull(
    inputs.sellPrice ?? getKnownValue(listing.price)?.amount ?? null,
  );
  const feeEstimate = getKnownValue(listing.feeEstimate);
  const fees =
    sellPrice && feeEstimate && calculateFees(feeEstimate, sellPrice);
  const unitCosts = calculateUnitCosts(product, inputs, context);
  const totalUnitCosts =
    unitCosts && sumUnitCosts(unitCosts, inputs.fulfillmentChannel);
  const sale =
    sellPrice && fees && totalUnitCosts
      ? {sellPrice, totalFees: fees.total, totalUnitCosts}
      : null;

  const costAdjustment = getCostAdjustment(product, inputs);
  const shelfPrice = toBigOrNull(inputs.shelfPrice);
  const buyCost = shelfPrice && calculateBuyCost(shelfPrice, costAdjustment);
  const profit = sale && buyCost && calculateProfit(sale, buyCost);
  const maxBuyCost = sale && calculateMaxBuyCost(sale, parameters);

  return {
    sellPrice,
    fees,
    unitCosts,
    totalUnitCosts,
    costAdjustment,
    buyCost,
    profit,
    maxShelfPrice:
      maxBuyCost && calculateMaxShelfPrice(maxBuyCost, costAdjustment),
    failedThresholds: listFailedThresholds(product, profit, parameters),
  };
}

/** Returns whether `product` is a multipack whose shelf units the user has not confirmed. */
export function isPackUnconfirmed(
  product: Product,
  inputs: PurchaseInputs,
): boolean {
  return product.packSize !== null && inputs.unitsPerListing === null;
}

function getCostAdjustment(
  product: Product,
  inputs: PurchaseInputs,
): CostAdjustment {
  return {
    // An unconfirmed pack counts as single shelf units, which cannot overstate the profit.
    unitsPerListing: inputs.unitsPerListing ?? product.packSize ?? 1,
    discountPercent: inputs.discountPercent,
    extraDiscountPercent: inputs.extraDiscountPercent,
    salesTaxPercent: inputs.salesTaxPercent,
  };
}
