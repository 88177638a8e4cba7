import Big from 'big.js';
import {sumBy} from 'es-toolkit';

import type {BuyItem, SalesSummary} from '../../types/api';
import {countDaysBetween} from '../../utils/calendarDate';
import {groupByText} from '../../utils/collections';
import {calculateItemProfit} from '../buyLists/itemProfit';
import {getSupplierKey} from '../buyLists/supplier';
import {sumAmounts} from '../pricing/money';
import {splitDateRange} from './periods';
import type {DateRange, PeriodSummary} from './salesOverview';

const MAX_DAYS_WITH_DAILY_BARS = 31;
const MAX_DAYS_WITH_WEEKLY_BARS = 120;

export type ProfitGrouping = 'store' | 'product';

/** The product and store of some sales. Sales with an entered cost have no store. */
interface SalesSource {
  asin: string | null;
  title: string;
  imageUrl: string | null;
  supplier: string;
}

/** The sales of one purchase, or of one SKU with an entered cost. */
interface ProfitEntry extends SalesSource {
  unitCount: number;
  profit: Big;
  projectedProfit: Big | null;
}

/** Realized and projected profit of the same units: those that have a projection. */
export interface ProfitComparison {
  realized: Big;
  projected: Big;
}

export interface ProfitGroup extends SalesSource {
  id: string;
  unitCount: number;
  profit: Big;
  comparison: ProfitComparison | null;
}

interface ProfitBar extends DateRange {
  profit: Big;
}

/** Groups the sales that have a cost, the highest profit first. */
export function groupProfit(
  summary: SalesSummary,
  itemsById: Record<string, BuyItem>,
  grouping: ProfitGrouping,
): ProfitGroup[] {
  const entryGroups = groupByText(listEntries(summary, itemsById), entry =>
    grouping === 'store'
      ? getSupplierKey(entry.supplier)
      : (entry.asin ?? entry.title),
  );
  return entryGroups
    .map(([id, entries]) => sumEntries(id, entries))
    .sort((first, second) => second.profit.cmp(first.profit));
}

export function getBarUnit({from, to}: DateRange): 'day' | 'week' | 'month' {
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount <= MAX_DAYS_WITH_DAILY_BARS) {
    return 'day';
  }
  return dayCount <= MAX_DAYS_WITH_WEEKLY_BARS ? 'week' : 'month';
}

/** Sums the profit by day, week or month, including those without sales. */
export function buildProfitBars(summary: PeriodSummary): ProfitBar[] {
  return splitDateRange(summary, getBarUnit(summary)).map(({from, to}) => {
    const days = summary.days.filter(({date}) => from <= date && date <= to);
    return {from, to, profit: sumAmounts(days.map(day => day.profit))};
  });
}

function listEntries(
  {purchases, skus}: SalesSummary,
  itemsById: Record<string, BuyItem>,
): ProfitEntry[] {
  const purchaseEntries = purchases.map(({itemId, unitCount, profit}) => {
    // Undefined until another phone's purchase has been pulled.
    const item = itemsById[itemId];
    return {
      asin: item?.asin ?? null,
      title: item?.title ?? '',
      imageUrl: item?.imageUrl ?? null,
      supplier: item?.supplier ?? '',
      unitCount,
      profit: new Big(profit),
      projectedProfit:
        (item && calculateItemProfit(item)?.times(unitCount)) ?? null,
    };
  });
  const skuEntries = skus.flatMap(sku =>
    sku.profit === null
      ? []
      : {
          asin: sku.asin,
          title: sku.title ?? sku.sku,
          imageUrl: null,
          supplier: '',
          unitCount: sku.soldCount - sku.refundedCount,
          profit: new Big(sku.profit),
          projectedProfit: null,
        },
  );
  return [...purchaseEntries, ...skuEntries];
}

/** Sums `entries` into a group, which takes its name from the entry with the most units. */
function sumEntries(id: string, entries: ProfitEntry[]): ProfitGroup {
  const {asin, title, imageUrl, supplier} = entries.reduce((largest, entry) =>
    entry.unitCount > largest.unitCount ? entry : largest,
  );
  return {
    id,
    asin,
    title,
    imageUrl,
    supplier,
    unitCount: sumBy(entries, entry => entry.unitCount),
    profit: sumAmounts(entries.map(entry => entry.profit)),
    comparison: compareWithProjection(entries),
  };
}

function compareWithProjection(
  entries: ProfitEntry[],
): ProfitComparison | null {
  const comparisons = entries.flatMap(({profit, projectedProfit}) =>
    projectedProfit ? {realized: profit, projected: projectedProfit} : [],
  );
  if (comparisons.length === 0) {
    return null;
  }
  return {
    realized: sumAmounts(comparisons.map(({realized}) => realized)),
    projected: sumAmounts(comparisons.map(({projected}) => projected)),
  };
}
