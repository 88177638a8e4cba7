import dayjs from 'dayjs';
import {groupBy, orderBy} from 'es-toolkit';

import type {BuyItem, BuyList, Currency} from '../../types/api';
import {groupByText} from '../../utils/collections';
import {CURRENCIES} from '../marketplace';
import {getSupplierKey} from './supplier';
import {calculateTotals, type Totals} from './totals';

const MONTHS_PER_YEAR = 12;

/** A report covers one year and one currency, so currencies are never added. */
export interface ReportScope {
  year: string;
  currency: Currency;
}

export interface AnnualPurchases extends ReportScope {
  items: BuyItem[];
}

/** The purchases of one month or one supplier. */
export interface SpendingGroup {
  id: string;
  /** Empty for the purchases that have no supplier. */
  name: string;
  totals: Totals;
}

export interface SpendingReport extends AnnualPurchases {
  totals: Totals;
  /** All twelve, from January. */
  months: SpendingGroup[];
  /** The highest cost first. */
  suppliers: SpendingGroup[];
}

/** Splits `items` by their list's currency, and then by year, the latest first. */
export function splitByScope(
  lists: readonly BuyList[],
  items: readonly BuyItem[],
): AnnualPurchases[] {
  const currencyByListId = new Map(lists.map(list => [list.id, list.currency]));
  return CURRENCIES.flatMap(currency =>
    splitByYear(
      items.filter(item => currencyByListId.get(item.listId) === currency),
      currency,
    ),
  );
}

function splitByYear(
  items: readonly BuyItem[],
  currency: Currency,
): AnnualPurchases[] {
  const itemsByYear = groupBy(items, item =>
    item.purchaseDate.slice(0, 'YYYY'.length),
  );
  const years = Object.entries(itemsByYear).map(([year, yearItems]) => ({
    year,
    currency,
    items: yearItems,
  }));
  return orderBy(years, ['year'], ['desc']);
}

/** Returns the scope nearest to `preferredScope`. Its currency counts before its year. */
export function findClosestScope<Scope extends ReportScope>(
  scopes: readonly Scope[],
  preferredScope: ReportScope,
): Scope | undefined {
  const scopesInCurrency = scopes.filter(
    scope => scope.currency === preferredScope.currency,
  );
  const candidates = scopesInCurrency.length > 0 ? scopesInCurrency : scopes;
  return (
    candidates.find(scope => scope.year === preferredScope.year) ??
    candidates[0]
  );
}

export function buildSpendingReport(
  purchases: AnnualPurchases,
): SpendingReport {
  return {
    ...purchases,
    totals: calculateTotals(purchases.items),
    months: groupByMonth(purchases),
    suppliers: groupBySupplier(purchases.items),
  };
}

function groupByMonth({year, items}: AnnualPurchases): SpendingGroup[] {
  const itemsByMonth = groupBy(items, item =>
    item.purchaseDate.slice(0, 'YYYY-MM'.length),
  );
  return Array.from({length: MONTHS_PER_YEAR}, (_, monthIndex) => {
    const month = dayjs(`${year}-01-01`).month(monthIndex);
    const id = month.format('YYYY-MM');
    return {
      id,
      name: month.format('MMMM'),
      totals: calculateTotals(itemsByMonth[id] ?? []),
    };
  });
}

function groupBySupplier(items: readonly BuyItem[]): SpendingGroup[] {
  return groupByText(items, item => getSupplierKey(item.supplier))
    .map(([id, supplierItems]) => ({
      id,
      name: findMostUsedSpelling(supplierItems),
      totals: calculateTotals(supplierItems),
    }))
    .sort((first, second) => second.totals.cost.cmp(first.totals.cost));
}

function findMostUsedSpelling(supplierItems: readonly BuyItem[]): string {
  const spellingGroups = groupByText(supplierItems, item =>
    item.supplier.trim().replace(/\s+/g, ' '),
  );
  const spellings = spellingGroups.map(([text, items]) => ({
    text,
    useCount: items.length,
  }));
  return spellings.reduce((mostUsed, spelling) =>
    spelling.useCount > mostUsed.useCount ? spelling : mostUsed,
  ).text;
}
