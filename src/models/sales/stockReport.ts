import Big from 'big.js';
import {compact, orderBy, sumBy} from 'es-toolkit';

import type {BuyItem, ProductSales, UserParameters} from '../../types/api';
import {countDaysBetween} from '../../utils/calendarDate';
import {sumAmounts} from '../pricing/money';
import {calculatePercent} from '../pricing/profit';
import {listFailedProfitThresholds} from '../pricing/thresholds';
import {countUnitsAtHome, type OwnedProduct} from './ownedProduct';
import {RECENT_DAY_COUNT} from './salesOverview';

export const RESTOCK_THRESHOLD_DAYS = 14;
export const STALE_THRESHOLD_DAYS = 60;

export type ImportedProduct = OwnedProduct & {sales: ProductSales};

export interface RestockCandidate {
  sales: ProductSales;
  lastPurchase: BuyItem | undefined;
  profitPerUnit: Big;
  /** How many days the units at Amazon, inbound and at home will last. */
  daysOfSupply: number;
}

export interface StaleProduct {
  sales: ProductSales;
  lastPurchase: BuyItem | undefined;
  /** Since the last sale or, without one, the last purchase. Null without either. */
  daysWithoutSale: number | null;
}

export interface StockReport {
  cost: Big;
  inStockCount: number;
  inboundCount: number;
  /** The units that `cost` leaves out. */
  uncostedCount: number;
  /** The highest monthly profit first. */
  restockCandidates: RestockCandidate[];
  /** The highest cost first. */
  staleInventory: StaleProduct[];
}

/**
 * Totals the stock of `products`, and lists the restock candidates and stale
 * inventory.
 */
export function buildStockReport(
  products: readonly ImportedProduct[],
  parameters: UserParameters,
  today: string,
): StockReport {
  const restockCandidates = products.map(product =>
    findRestockCandidate(product, parameters, today),
  );
  const staleInventory = products.map(product =>
    findStaleProduct(product, today),
  );
  return {
    cost: sumAmounts(products.map(({sales}) => sales.stockCost)),
    inStockCount: sumBy(products, ({sales}) => sales.inStockCount),
    inboundCount: sumBy(products, ({sales}) => sales.inboundCount),
    uncostedCount: sumBy(products, ({sales}) => sales.uncostedStockCount),
    restockCandidates: orderBy(
      compact(restockCandidates),
      [
        ({profitPerUnit, sales}) =>
          profitPerUnit.times(sales.recentSoldCount).toNumber(),
      ],
      ['desc'],
    ),
    staleInventory: orderBy(
      compact(staleInventory),
      [({sales}) => Number(sales.stockCost)],
      ['desc'],
    ),
  };
}

/** Returns `product` if its recent sales met the targets and its stock is about to run out. */
function findRestockCandidate(
  product: ImportedProduct,
  parameters: UserParameters,
  today: string,
): RestockCandidate | null {
  const {sales, purchases} = product;
  if (
    sales.recentProfitPerUnit === null ||
    sales.recentBuyCostPerUnit === null
  ) {
    return null;
  }
  const profitPerUnit = new Big(sales.recentProfitPerUnit);
  const roiPercent = calculatePercent(
    profitPerUnit,
    new Big(sales.recentBuyCostPerUnit),
  );
  const failedThresholds = listFailedProfitThresholds(
    {profitPerUnit, roiPercent},
    parameters,
  );
  const remainingUnitCount =
    sales.inStockCount + sales.inboundCount + countUnitsAtHome(product, today);
  const daysOfSupply =
    (remainingUnitCount * RECENT_DAY_COUNT) / sales.recentSoldCount;
  if (failedThresholds.length > 0 || daysOfSupply >= RESTOCK_THRESHOLD_DAYS) {
    return null;
  }
  return {sales, lastPurchase: purchases[0], profitPerUnit, daysOfSupply};
}

/** Returns `product` if it is in stock and was neither bought nor sold lately. */
function findStaleProduct(
  {sales, purchases: [lastPurchase]}: ImportedProduct,
  today: string,
): StaleProduct | null {
  const agesInDays = compact([
    sales.lastSaleDate,
    lastPurchase?.purchaseDate,
  ]).map(date => countDaysBetween(date, today));
  if (
    sales.inStockCount === 0 ||
    agesInDays.some(age => age < STALE_THRESHOLD_DAYS)
  ) {
    return null;
  }
  return {sales, lastPurchase, daysWithoutSale: agesInDays[0] ?? null};
}
