import {groupBy} from 'es-toolkit';

import type {BuyItem, BuyList} from '../../types/api';
import {matchesQuery} from '../../utils/text';
import {sortItems} from './itemOrder';

interface SearchResults {
  /** The lists whose name matches. */
  lists: BuyList[];
  /** The matching items of each list that has any, the newest first. */
  itemGroups: {list: BuyList; items: BuyItem[]}[];
}

/** Returns the items that match `query` by title, ASIN, SKU, supplier or notes. */
export function searchItems(
  items: readonly BuyItem[],
  query: string,
): BuyItem[] {
  return items.filter(({title, asin, sku, supplier, notes}) =>
    matchesQuery(query, [title, asin, sku, supplier, notes]),
  );
}

/** Searches the names and the items of `lists`. Results keep the order of `lists`. */
export function searchLists(
  lists: readonly BuyList[],
  items: readonly BuyItem[],
  query: string,
): SearchResults {
  const matchingItems = sortItems(searchItems(items, query), 'newest');
  const itemsByListId = groupBy(matchingItems, item => item.listId);
  return {
    lists: lists.filter(list => matchesQuery(query, [list.name])),
    itemGroups: lists
      .map(list => ({list, items: itemsByListId[list.id] ?? []}))
      .filter(group => group.items.length > 0),
  };
}
