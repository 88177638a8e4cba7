import {orderBy} from 'es-toolkit';

import type {BuyItem} from '../../types/api';
import {normalizeText} from '../../utils/text';
import {calculateTotals} from './totals';

export const ITEM_ORDERS = [
  'newest',
  'oldest',
  'profit',
  'roi',
  'cost',
  'expiration',
  'title',
] as const;

export type ItemOrder = (typeof ITEM_ORDERS)[number];

interface SortRule {
  getKey: (item: BuyItem) => string | number;
  direction: 'asc' | 'desc';
}

const LAST_CALENDAR_DATE = '9999-12-31';

const SORT_RULES: Record<ItemOrder, SortRule> = {
  newest: {getKey: item => item.createdAt, direction: 'desc'},
  oldest: {getKey: item => item.createdAt, direction: 'asc'},
  profit: {getKey: item => getTotalKey(item, 'profit'), direction: 'desc'},
  roi: {getKey: item => getTotalKey(item, 'roiPercent'), direction: 'desc'},
  cost: {getKey: item => getTotalKey(item, 'cost'), direction: 'desc'},
  expiration: {
    getKey: item => item.expirationDate ?? LAST_CALENDAR_DATE,
    direction: 'asc',
  },
  title: {getKey: item => normalizeText(item.title), direction: 'asc'},
};

/** Returns a sorted copy of `items`. Items that lack the sorted value come last. */
export function sortItems(
  items: readonly BuyItem[],
  order: ItemOrder,
): BuyItem[] {
  const {getKey, direction} = SORT_RULES[order];
  // `orderBy` would calculate a key again for every comparison.
  const entries = items.map(item => ({item, key: getKey(item)}));
  return orderBy(entries, ['key'], [direction]).map(entry => entry.item);
}

function getTotalKey(
  item: BuyItem,
  totalName: 'profit' | 'roiPercent' | 'cost',
): number {
  return calculateTotals([item])[totalName]?.toNumber() ?? -Infinity;
}
