import {useState} from 'react';

import {Button} from '../../components/ui/Button';
import {EmptyState} from '../../components/ui/feedback/EmptyState';
import {HeaderFigures} from '../../components/ui/screen/HeaderFigures';
import {Screen} from '../../components/ui/screen/Screen';
import {useHeaderSearch} from '../../components/ui/screen/useHeaderSearch';
import {useShowError} from '../../hooks/useShowError';
import type {Totals} from '../../models/buyLists/totals';
import {formatMoney} from '../../models/pricing/money';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {setPurchaseList} from '../../store/purchases.thunks';
import {selectListRecord} from '../../store/records.selectors';
import type {BuyList, Currency} from '../../types/api';
import type {RootScreenProps} from '../../types/navigation';
import {formatPercent} from '../../utils/number';
import {
  BuyListBottomSheet,
  type OpenBottomSheet,
} from './bottomSheets/BuyListBottomSheet';
import {EmptyItemList, ItemList} from './components/ItemList';
import {useListItems} from './useListItems';

export function ListDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ListDetail'>) {
  const {listId} = route.params;
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const list = useAppSelector(state => selectListRecord(state, listId));
  const {items, removedItems, totals} = useListItems(listId);
  const search = useHeaderSearch('Search this list');
  const [bottomSheet, setBottomSheet] = useState<OpenBottomSheet | null>(null);

  const hasItems = items.length > 0;

  function scanIntoList(): void {
    dispatch(setPurchaseList(listId)).catch(showError);
    navigation.popTo('Tabs', {screen: 'Scan'});
  }

  if (!list || (list.deleted && !hasItems && bottomSheet === null)) {
    return <DeletedListScreen onBack={navigation.goBack} />;
  }
  return (
    <Screen
      title={list.name}
      onBack={navigation.goBack}
      actions={[
        ...(hasItems || search.isOpen ? [search.action] : []),
        {
          icon: 'ellipsis-horizontal',
          label: 'List options',
          onPress: () => setBottomSheet({name: 'listMenu', list}),
        },
      ]}
      pinnedContent={search.field}
      headerContent={
        hasItems &&
        !search.isOpen && (
          <ListTotals totals={totals} currency={list.currency} />
        )
      }
      footer={
        (hasItems || removedItems.length > 0) && (
          <FooterButtons
            list={list}
            onScan={scanIntoList}
            onExport={() => setBottomSheet({name: 'exportList', list})}
          />
        )
      }>
      {hasItems ? (
        <ItemList
          list={list}
          items={items}
          totals={totals}
          query={search.query}
          onOpenBottomSheet={setBottomSheet}
        />
      ) : (
        <EmptyItemList list={list} onScan={scanIntoList} />
      )}
      <BuyListBottomSheet
        bottomSheet={bottomSheet}
        onChange={setBottomSheet}
        onListDeleted={navigation.goBack}
      />
    </Screen>
  );
}

function ListTotals({totals, currency}: {totals: Totals; currency: Currency}) {
  return (
    <HeaderFigures
      main={{label: 'Total cost', value: formatMoney(totals.cost, currency)}}
      others={[
        {label: 'Proj. profit', value: formatMoney(totals.profit, currency)},
        {label: 'ROI', value: formatPercent(totals.roiPercent)},
      ]}
    />
  );
}

interface FooterButtonsProps {
  list: BuyList;
  onScan: () => void;
  onExport: () => void;
}

function FooterButtons({list, onScan, onExport}: FooterButtonsProps) {
  return (
    <>
      {!list.archived && (
        <Button
          label="Scan"
          icon="barcode-outline"
          variant="secondary"
          onPress={onScan}
        />
      )}
      <Button label="Export" icon="share-outline" isWide onPress={onExport} />
    </>
  );
}

function DeletedListScreen({onBack}: {onBack: () => void}) {
  return (
    <Screen title="Buy list" onBack={onBack}>
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title="This list was deleted"
        text="It's no longer on any of your phones."
        action={{label: 'Back to your lists', onPress: onBack}}
      />
    </Screen>
  );
}
