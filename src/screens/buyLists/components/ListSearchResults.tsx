import {useDeferredValue, useMemo} from 'react';

import {ScreenList} from '../../../components/ui/screen/ScreenContent';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {searchLists} from '../../../models/buyLists/itemSearch';
import {useAppSelector} from '../../../store/hooks';
import {selectItems} from '../../../store/records.selectors';
import type {BuyItem, BuyList} from '../../../types/api';
import {joinDetails} from '../../../utils/text';
import type {OpenBottomSheet} from '../bottomSheets/BuyListBottomSheet';
import {BuyListRow} from './BuyListRow';
import {ItemRow} from './ItemRow';
import {NoMatchesState} from './NoMatchesState';

type ResultRow = {key: string; list: BuyList} & (
  {type: 'list' | 'sectionTitle'} | {type: 'item'; item: BuyItem}
);

interface ListSearchResultsProps {
  lists: BuyList[];
  query: string;
  onOpenBottomSheet: (bottomSheet: OpenBottomSheet) => void;
}

/** Shows the lists that match `query`, and then the matching items of each list. */
export function ListSearchResults({
  lists,
  query,
  onOpenBottomSheet,
}: ListSearchResultsProps) {
  const navigation = useRootNavigation();
  const items = useAppSelector(selectItems);
  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(
    () => buildResultRows(lists, items, deferredQuery),
    [lists, items, deferredQuery],
  );

  function renderRow(row: ResultRow) {
    const {list} = row;
    switch (row.type) {
      case 'list':
        return <BuyListRow list={list} onOpenBottomSheet={onOpenBottomSheet} />;
      case 'sectionTitle':
        return (
          <SectionTitle
            title={joinDetails([list.name, list.archived && 'archived'])}
            action={{
              label: 'View list',
              onPress: () =>
                navigation.navigate('ListDetail', {listId: list.id}),
            }}
          />
        );
      case 'item':
        return (
          <ItemRow
            item={row.item}
            list={list}
            onOpenBottomSheet={onOpenBottomSheet}
          />
        );
    }
  }

  return (
    <ScreenList
      isGrouped
      isSectionTitle={row => row.type === 'sectionTitle'}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({item: row}) => renderRow(row)}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={NoMatchesState}
    />
  );
}

function buildResultRows(
  allLists: BuyList[],
  allItems: BuyItem[],
  query: string,
): ResultRow[] {
  const {lists, itemGroups} = searchLists(allLists, allItems, query);
  const rows: ResultRow[] = lists.map(list => ({
    type: 'list',
    key: list.id,
    list,
  }));
  for (const {list, items} of itemGroups) {
    rows.push({type: 'sectionTitle', key: `title:${list.id}`, list});
    for (const item of items) {
      rows.push({type: 'item', key: item.id, list, item});
    }
  }
  return rows;
}
