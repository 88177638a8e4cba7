import type {Purchase} from '../../models/buyLists/buyItem';
import {formatMoneyInput} from '../../models/pricing/money';
import type {Currency} from '../../types/api';
import {formatFullDate, getToday} from '../../utils/calendarDate';
import type {PurchaseFormValues} from '../../validations/buyList.validation';

export function getDefaultListName(): string {
  return formatFullDate(getToday());
}

export function toFormValues(
  purchase: Purchase,
  currency: Currency,
): PurchaseFormValues {
  return {
    listId: purchase.listId,
    newListName: null,
    quantity: String(purchase.quantity),
    buyCost: formatMoneyInput(purchase.buyCost, currency),
    listPrice: formatMoneyInput(purchase.listPrice, currency),
    weightLb: '',
    supplier: purchase.supplier,
    condition: purchase.condition,
    purchaseDate: purchase.purchaseDate,
    expirationDate: purchase.expirationDate,
    sku: purchase.sku ?? '',
    notes: purchase.notes ?? '',
  };
}
