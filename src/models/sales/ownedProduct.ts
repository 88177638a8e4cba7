import {sumBy} from 'es-toolkit';

import type {BuyItem, ProductSales} from '../../types/api';
import {countDaysBetween} from '../../utils/calendarDate';
import {hasExportedRow} from '../buyLists/exportStatus';
import {RECENT_DAY_COUNT} from './salesOverview';

/** What the user bought, holds and sold of one ASIN. */
export interface OwnedProduct {
  /** Newest first. */
  purchases: BuyItem[];
  /** Null if Amazon reports neither stock nor sales, or nothing was imported. */
  sales: ProductSales | null;
  /** The units sold or otherwise removed, for each recent or self-shipped purchase. */
  matchedCountsByItemId: Record<string, number>;
}

/** Counts the units bought in the last 30 days and neither exported nor sold. */
export function countUnshippedUnits(
  product: OwnedProduct,
  today: string,
): number {
  return countUnsoldUnits(product, item => isAwaitingExport(item, today));
}

/** Counts the unshipped units and the self-shipped stock, which Amazon cannot see. */
export function countUnitsAtHome(product: OwnedProduct, today: string): number {
  return countUnsoldUnits(
    product,
    item =>
      item.fulfillmentChannel === 'merchant' || isAwaitingExport(item, today),
  );
}

function isAwaitingExport(item: BuyItem, today: string): boolean {
  return (
    !hasExportedRow(item) &&
    countDaysBetween(item.purchaseDate, today) < RECENT_DAY_COUNT
  );
}

function countUnsoldUnits(
  {purchases, matchedCountsByItemId}: OwnedProduct,
  isIncluded: (item: BuyItem) => boolean,
): number {
  return sumBy(purchases.filter(isIncluded), item =>
    Math.max(item.quantity - (matchedCountsByItemId[item.id] ?? 0), 0),
  );
}
