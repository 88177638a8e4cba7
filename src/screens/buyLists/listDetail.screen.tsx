import {useState} from 'react';

import {BottomSheetModal} from '../../components/bottomSheet/BottomSheetModal';
import {PendingPurchasesNotice} from '../../components/purchase/PendingPurchasesNotice';
import {SyncNotices} from '../../components/sync/SyncNotices';
import {Button} from '../../components/ui/Button';
import {EmptyState} from '../../components/ui/feedback/EmptyState';
import type {IconAction} from '../../components/ui/IconButton';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenScrollView} from '../../components/ui/screen/ScreenContent';
import {useSavePreferences} from '../../hooks/useSavePreferences';
import {useAppSelector} from '../../store/hooks';
import {selectListRecord} from '../../store/records.selectors';
import type {BuyItem} from '../../types/api';
import type {RootScreenProps} from '../../types/navigation';
import {EditItemBottomSheet} from './bottomSheets/EditItemBottomSheet';
import {ExportBottomSheet} from './bottomSheets/ExportBottomSheet';
import {ItemList} from './components/ItemList';
import {ListMenuBottomSheet} from './bottomSheets/ListMenuBottomSheet';
import {useDeleteItem} from './useDeleteItem';
import {useListItems} from './useListItems';

type OpenBottomSheet =
  {name: 'menu' | 'export'} | {name: 'edit'; item: BuyItem};

export function ListDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ListDetail'>) {
  const {listId} = route.params;
  const savePreferences = useSavePreferences();
  const deleteWithUndo = useDeleteItem();
  const list = useAppSelector(state => selectListRecord(state, listId));
  const {items, totals} = useListItems(listId);
  const [sheet, setSheet] = useState<OpenBottomSheet | null>(null);
  /** Null while the search field is hidden. */
  const [searchText, setSearchText] = useState<string | null>(null);

  const hasItems = items.length > 0;
  const closeBottomSheet = () => setSheet(null);

  function scanIntoList(): void {
    savePreferences({lastListId: listId});
    navigation.popTo('Tabs', {screen: 'Scan'});
  }

  if (!list || (list.deleted && !hasItems && sheet === null)) {
    return <DeletedListScreen onBack={navigation.goBack} />;
  }

  const searchAction: IconAction =
    searchText === null
      ? {
          icon: 'search-outline',
          label: 'Search items',
          onPress: () => setSearchText(''),
        }
      : {
          icon: 'close',
          label: 'Close search',
          onPress: () => setSearchText(null),
        };
  const menuAction: IconAction = {
    icon: 'ellipsis-horizontal',
    label: 'List options',
    onPress: () => setSheet({name: 'menu'}),
  };

  return (
    <Screen
      title={list.name}
      onBack={navigation.goBack}
      actions={hasItems ? [searchAction, menuAction] : [menuAction]}
      footer={
        hasItems && (
          <>
            <Button
              label="Scan"
              icon="barcode-outline"
              variant="secondary"
              onPress={scanIntoList}
            />
            <Button
              label="Export"
              icon="share-outline"
              isWide
              onPress={() => setSheet({name: 'export'})}
            />
          </>
        )
      }>
      {hasItems ? (
        <ItemList
          items={items}
          totals={totals}
          list={list}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          onEdit={item => setSheet({name: 'edit', item})}
          onDelete={deleteWithUndo}
        />
      ) : (
        <ScreenScrollView>
          <SyncNotices />
          <PendingPurchasesNotice listId={listId} />
          <EmptyState
            icon="barcode-outline"
            title="Nothing here yet"
            text="Scan a product to add it."
            action={{label: 'Start scanning', onPress: scanIntoList}}
          />
        </ScreenScrollView>
      )}
      <BottomSheetModal isOpen={sheet !== null} onClose={closeBottomSheet}>
        {sheet?.name === 'menu' && (
          <ListMenuBottomSheet
            list={list}
            onClose={closeBottomSheet}
            onDeleted={navigation.goBack}
          />
        )}
        {sheet?.name === 'export' && (
          <ExportBottomSheet
            list={list}
            items={items}
            onClose={closeBottomSheet}
          />
        )}
        {sheet?.name === 'edit' && (
          <EditItemBottomSheet
            item={sheet.item}
            currency={list.currency}
            onDelete={deleteWithUndo}
            onClose={closeBottomSheet}
          />
        )}
      </BottomSheetModal>
    </Screen>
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
