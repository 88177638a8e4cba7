import {
  type CostAdjustment,
  isCostAdjusted,
} from '../../models/pricing/shelfPrice';
import type {FulfillmentChannel} from '../../types/api';

export const CHANNEL_LABELS: Record<FulfillmentChannel, string> = {
  amazon: 'FBA',
  merchant: 'I ship',
};

export function getCostLabel(adjustment: CostAdjustment): string {
  return isCostAdjusted(adjustment) ? 'Tag price' : 'Buy cost';
}

/** Names the quantity field, which counts listings and not shelf units. */
export function getQuantityLabel({unitsPerListing}: CostAdjustment): string {
  return unitsPerListing > 1 ? 'Packs' : 'Quantity';
}

/** Says what one profit figure is for. Beside a unit's tag price, "each" would mean that unit. */
export function getProfitBasis({
  unitsPerListing,
}: CostAdjustment): 'each' | 'per pack' {
  return unitsPerListing > 1 ? 'per pack' : 'each';
}

/** For example "3-pack" or "Whole 3-pack". Returns null for a single item. */
export function getPackLabel(
  packSize: number | null,
  unitsPerListing: number,
): string | null {
  if (unitsPerListing > 1) {
    return `${unitsPerListing}-pack`;
  }
  return packSize === null ? null : `Whole ${packSize}-pack`;
}

/** Spells out `adjustment`, for example "3 × $20.00 − 50% + 8.25% tax". */
export function formatCostFormula(
  priceText: string,
  adjustment: CostAdjustment,
): string {
  const {unitsPerListing, salesTaxPercent} = adjustment;
  const discounts = [
    adjustment.discountPercent,
    adjustment.extraDiscountPercent,
  ]
    .map(Number)
    .filter(percent => percent > 0);
  return [
    unitsPerListing > 1 && `${unitsPerListing} ×`,
    priceText,
    ...discounts.map(percent => `− ${percent}%`),
    Number(salesTaxPercent) > 0 && `+ ${Number(salesTaxPercent)}% tax`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Marks `text` as approximate when it depends on fees from another price range. */
export function markApproximation(text: string, isExact = true): string {
  return isExact ? text : `≈${text}`;
}
