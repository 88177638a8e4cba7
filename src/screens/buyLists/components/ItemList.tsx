import {sumBy} from 'es-toolkit';
import {useMemo, useState} from 'react';

import {MissingProfitNotice} from '../../../components/purchase/MissingProfitNotice';
import {SyncNotices} from '../../../components/sync/SyncNotices';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {Notice} from '../../../components/ui/feedback/Notice';
import {
  ScreenList,
  ScreenScrollView,
} from '../../../components/ui/screen/ScreenContent';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {type ItemOrder, sortItems} from '../../../models/buyLists/itemOrder';
import {searchItems} from '../../../models/buyLists/itemSearch';
import type {Totals} from '../../../models/buyLists/totals';
import type {BuyItem, BuyList} from '../../../types/api';
import {formatCount} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import type {OpenBottomSheet} from '../bottomSheets/BuyListBottomSheet';
import {ORDER_LABELS} from '../bottomSheets/ItemOrderBottomSheet';
import {useArchiveAction} from '../useArchiveAction';
import {ItemRow} from './ItemRow';
import {NoMatchesState} from './NoMatchesState';
import {PendingPurchasesCard} from './PendingPurchasesCard';

interface ItemListProps {
  list: BuyList;
  items: BuyItem[];
  totals: Totals;
  query: string;
  onOpenBottomSheet: (bottomSheet: OpenBottomSheet) => void;
}

/** Shows the `items` that match `query`, in the order that the user chooses. */
export function ItemList({
  list,
  items,
  totals,
  query,
  onOpenBottomSheet,
}: ItemListProps) {
  const [order, setOrder] = useState<ItemOrder>('newest');
  const visibleItems = useMemo(
    () => sortItems(query ? searchItems(items, query) : items, order),
    [items, query, order],
  );
  const unitCount = sumBy(visibleItems, item => item.quantity);

  return (
    <ScreenList
      isGrouped
      header={
        <>
          <ListNotices list={list} />
          <MissingProfitNotice itemCount={totals.missingProfitCount} />
          {visibleItems.length > 0 && (
            <SectionTitle
              title={joinDetails([
                formatCount(visibleItems.length, 'item'),
                formatCount(unitCount, 'unit'),
              ])}
              action={{
                label: ORDER_LABELS[order],
                onPress: () =>
                  onOpenBottomSheet({
                    name: 'itemOrder',
                    order,
                    onSelect: setOrder,
                  }),
              }}
            />
          )}
        </>
      }
      data={visibleItems}
      keyExtractor={item => item.id}
      renderItem={({item}) => (
        <ItemRow
          item={item}
          list={list}
          onOpenBottomSheet={onOpenBottomSheet}
        />
      )}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={NoMatchesState}
    />
  );
}

interface EmptyItemListProps {
  list: BuyList;
  onScan: () => void;
}

export function EmptyItemList({list, onScan}: EmptyItemListProps) {
  return (
    <ScreenScrollView>
      <ListNotices list={list} />
      <EmptyState
        icon="barcode-outline"
        title="Nothing here yet"
        text="Scan a product to add it."
        action={
          list.archived ? undefined : {label: 'Start scanning', onPress: onScan}
        }
      />
    </ScreenScrollView>
  );
}

function ListNotices({list}: {list: BuyList}) {
  const archiveAction = useArchiveAction(list);
  return (
    <>
      <SyncNotices />
      {list.archived && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          text="Archived. Its purchases stay in your reports."
          action={archiveAction}
        />
      )}
      <PendingPurchasesCard listId={list.id} />
    </>
  );
}
