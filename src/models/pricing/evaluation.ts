import type Big from 'big.js';

import type {
  Product,
  ProductDetail,
  UnitCosts,
  UserParameters,
} from '../../types/api';
import {toBigOrNull} from '../../utils/number';
import {
  calculateMaxBuyCost,
  calculateProfit,
  calculateUnitCosts,
  type Profit,
} from './profit';
import {
  calculateBuyCost,
  calculateMaxShelfPrice,
  type CostAdjustment,
  NO_COST_ADJUSTMENT,
} from './shelfPrice';
import {
  listFailedThresholds,
  type RankedProduct,
  type Threshold,
} from './thresholds';
import {sumUnitCosts} from './unitCosts';

/** Null is an unknown figure. */
export interface PurchaseFigures {
  shelfPrice: Big | null;
  unitsPerListing: number;
  sellPrice: Big | null;
  totalFees: Big | null;
  weightLb: Big | null;
}

/** A result is null when a figure that it depends on is unknown. */
export interface Evaluation {
  costAdjustment: CostAdjustment;
  unitCosts: UnitCosts | null;
  buyCost: Big | null;
  profit: Profit | null;
  /** "Pay up to". Zero when no price meets the thresholds. */
  maxShelfPrice: Big | null;
  failedThresholds: Threshold[];
}

export type PricedListing = RankedProduct &
  Pick<ProductDetail, 'price' | 'weightLb' | 'packSize'> & {
    feeEstimate: {total: string} | null;
  };

export function evaluatePurchase(
  product: RankedProduct,
  figures: PurchaseFigures,
  parameters: UserParameters,
): Evaluation {
  const {shelfPrice, unitsPerListing, sellPrice, totalFees, weightLb} = figures;
  const {salesTaxPercent} = parameters;
  const costAdjustment = {
    ...NO_COST_ADJUSTMENT,
    unitsPerListing,
    salesTaxPercent,
  };
  const unitCosts = calculateUnitCosts(parameters, weightLb);
  const totalUnitCosts = unitCosts && sumUnitCosts(unitCosts, 'amazon');
  const sale =
    sellPrice && totalFees && totalUnitCosts
      ? {sellPrice, totalFees, totalUnitCosts}
      : null;
  const buyCost = shelfPrice && calculateBuyCost(shelfPrice, costAdjustment);
  const profit = sale && buyCost && calculateProfit(sale, buyCost);
  const maxBuyCost = sale && calculateMaxBuyCost(sale, parameters);

  return {
    costAdjustment,
    unitCosts,
    buyCost,
    profit,
    maxShelfPrice:
      maxBuyCost && calculateMaxShelfPrice(maxBuyCost, costAdjustment),
    failedThresholds: listFailedThresholds(product, profit, parameters),
  };
}

/** Evaluates a purchase at the listing's own price, fees and weight. */
export function evaluateListing(
  listing: PricedListing,
  purchase: {shelfPrice: Big | null; unitsPerListing?: number},
  parameters: UserParameters,
): Evaluation {
  const figures = {
    shelfPrice: purchase.shelfPrice,
    unitsPerListing:
      purchase.unitsPerListing ?? getDefaultUnitsPerListing(listing),
    sellPrice: toBigOrNull(listing.price),
    totalFees: toBigOrNull(listing.feeEstimate?.total ?? null),
    weightLb: toBigOrNull(listing.weightLb),
  };
  return evaluatePurchase(listing, figures, parameters);
}

/**
 * Assumes that a multipack is made up from single shelf units, because that
 * assumption cannot overstate the profit.
 */
export function getDefaultUnitsPerListing({
  packSize,
}: Pick<Product, 'packSize'>): number {
  return packSize ?? 1;
}

export function meetsThresholds(evaluation: Evaluation): boolean {
  return evaluation.profit !== null && evaluation.failedThresholds.length === 0;
}
