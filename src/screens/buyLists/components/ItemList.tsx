import {orderBy} from 'es-toolkit';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {SearchField} from '../../../components/forms/SearchField';
import {PendingPurchasesNotice} from '../../../components/purchase/PendingPurchasesNotice';
import {TotalsCard} from '../../../components/purchase/TotalsCard';
import {SyncNotices} from '../../../components/sync/SyncNotices';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {ScreenList} from '../../../components/ui/screen/ScreenContent';
import type {Totals} from '../../../models/buyLists/totals';
import {spacing} from '../../../theme/layout';
import type {BuyItem, BuyList} from '../../../types/api';
import {matchesQuery} from '../../../utils/text';
import {ItemRow} from './ItemRow';

interface ItemListProps {
  items: BuyItem[];
  totals: Totals;
  list: BuyList;
  /** Null hides the search field. */
  searchText: string | null;
  onSearchTextChange: (text: string) => void;
  onEdit: (item: BuyItem) => void;
  onDelete: (item: BuyItem) => void;
}

export function ItemList({
  items,
  totals,
  list: {id: listId, currency},
  searchText,
  onSearchTextChange,
  onEdit,
  onDelete,
}: ItemListProps) {
  const visibleItems = useMemo(
    () =>
      orderBy(items, ['createdAt'], ['desc']).filter(
        ({title, asin, sku, supplier, notes}) =>
          !searchText ||
          matchesQuery(searchText, [title, asin, sku, supplier, notes]),
      ),
    [items, searchText],
  );

  return (
    <>
      {searchText !== null && (
        <View style={styles.searchBar}>
          <SearchField
            label="Search this list"
            autoFocus
            value={searchText}
            onChange={onSearchTextChange}
          />
        </View>
      )}
      <ScreenList
        header={
          searchText === null && (
            <>
              <TotalsCard totals={totals} currency={currency} />
              <SyncNotices />
              <PendingPurchasesNotice listId={listId} />
            </>
          )
        }
        data={visibleItems}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <ItemRow
            item={item}
            currency={currency}
            onEdit={onEdit}
            onDelete={onDelete}
          />
        )}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No items match"
            text="Try a title, an ASIN, a SKU or a supplier."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: {paddingHorizontal: spacing.gutter, paddingTop: spacing.gap},
});
