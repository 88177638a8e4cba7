import type {Purchase} from '../../models/buyLists/buyItem';
import {getCostBasis} from '../../models/buyLists/purchaseCost';
import {formatMoneyInput} from '../../models/pricing/money';
import type {CostAdjustment} from '../../models/pricing/shelfPrice';
import type {Currency} from '../../types/api';
import type {PurchaseFormValues} from '../../validations/buyList.validation';

/**
 * Returns the form values of a saved purchase. They hold its shelf price and not
 * its buy cost, so that saving again applies its discounts and tax only once.
 */
export function toFormValues(
  purchase: Purchase,
  currency: Currency,
): PurchaseFormValues {
  const costBasis = getCostBasis(purchase);
  return {
    ...toAdjustmentValues(costBasis),
    shelfPrice: formatMoneyInput(costBasis.shelfPrice, currency),
    leftoverUnitCount: costBasis.leftoverUnitCount,
    quantity: String(purchase.quantity),
    listId: purchase.listId,
    newListName: null,
    listPrice: formatMoneyInput(purchase.listPrice, currency),
    supplier: purchase.supplier,
    condition: purchase.condition,
    fulfillmentChannel: purchase.fulfillmentChannel,
    weightLb: '',
    postage: '',
    purchaseDate: purchase.purchaseDate,
    expirationDate: purchase.expirationDate,
    sku: purchase.sku ?? '',
    notes: purchase.notes ?? '',
  };
}

export function toAdjustmentValues(adjustment: CostAdjustment) {
  return {
    unitsPerListing: adjustment.unitsPerListing,
    discountPercent: formatDecimalInput(adjustment.discountPercent),
    extraDiscountPercent: formatDecimalInput(adjustment.extraDiscountPercent),
    salesTaxPercent: formatDecimalInput(adjustment.salesTaxPercent),
  };
}

/** Formats `decimal` for a text field, without trailing zeros. Zero and null are empty. */
export function formatDecimalInput(decimal: string | null): string {
  const value = Number(decimal);
  return value === 0 ? '' : String(value);
}
