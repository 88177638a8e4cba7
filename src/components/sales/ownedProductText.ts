import Big from 'big.js';

import {formatMoney} from '../../models/pricing/money';
import type {OwnedProduct} from '../../models/sales/ownedProduct';
import {RECENT_DAY_COUNT} from '../../models/sales/salesOverview';
import type {BuyItem, Currency, ProductSales} from '../../types/api';
import {formatShortDate, isToday} from '../../utils/calendarDate';
import {formatNumber} from '../../utils/number';
import {joinDetails} from '../../utils/text';

/** For example "3 at $10.00 on Jan 4". */
export function describePurchase(item: BuyItem, currency: Currency): string {
  const cost = formatMoney(item.buyCost, currency);
  return `${formatNumber(item.quantity)} at ${cost} ${describeDate(item.purchaseDate)}`;
}

/** For example "19 in stock, 12 inbound". */
export function describeStock({
  inStockCount,
  inboundCount,
}: ProductSales): string {
  const stockText = `${formatNumber(inStockCount)} in stock`;
  return inboundCount > 0
    ? `${stockText}, ${formatNumber(inboundCount)} inbound`
    : stockText;
}

/** For example "Sold 43 in 30 days · $6.72 profit each". */
export function describeSales(sales: ProductSales, currency: Currency): string {
  if (sales.recentSoldCount > 0) {
    return joinDetails([
      `Sold ${formatNumber(sales.recentSoldCount)} in ${RECENT_DAY_COUNT} days`,
      sales.recentProfitPerUnit &&
        describeProfit(new Big(sales.recentProfitPerUnit), currency),
    ]);
  }
  if (sales.soldCount > 0 && sales.lastSaleDate) {
    return `Sold ${formatNumber(sales.soldCount)}, the last ${describeDate(sales.lastSaleDate)}`;
  }
  return 'None sold yet';
}

/** For example "You bought 3 at $10.00 on Jan 4", then the stock and sales on a second line. */
export function describeOwnedProduct(
  {purchases: [lastPurchase], sales}: OwnedProduct,
  currency: Currency,
): string {
  const purchaseText =
    lastPurchase && `You bought ${describePurchase(lastPurchase, currency)}`;
  const salesText =
    sales &&
    joinDetails([
      sales.inStockCount + sales.inboundCount > 0 &&
        `You hold ${formatNumber(sales.inStockCount + sales.inboundCount)}`,
      `Sold ${formatNumber(sales.recentSoldCount)} in ${RECENT_DAY_COUNT} days`,
    ]);
  return [purchaseText, salesText].filter(Boolean).join('\n');
}

function describeProfit(profitPerUnit: Big, currency: Currency): string {
  const amount = formatMoney(profitPerUnit.abs(), currency);
  return `${amount} ${profitPerUnit.lt(0) ? 'loss' : 'profit'} each`;
}

function describeDate(date: string): string {
  return isToday(date) ? 'today' : `on ${formatShortDate(date)}`;
}
