import {useState} from 'react';

import {BottomSheetModal} from '../../components/bottomSheet/BottomSheetModal';
import {RecordsGate} from '../../components/sync/RecordsGate';
import {SyncNotices} from '../../components/sync/SyncNotices';
import {EmptyState} from '../../components/ui/feedback/EmptyState';
import {
  FloatingButton,
  FloatingButtonSpacer,
} from '../../components/ui/FloatingButton';
import {Screen} from '../../components/ui/screen/Screen';
import {
  ScreenList,
  ScreenScrollView,
} from '../../components/ui/screen/ScreenContent';
import {SectionTitle} from '../../components/ui/SectionTitle';
import {useSavePreferences} from '../../hooks/useSavePreferences';
import {createList} from '../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectCurrency} from '../../store/profile.slice';
import {selectLists} from '../../store/records.selectors';
import type {BuyList} from '../../types/api';
import type {TabScreenProps} from '../../types/navigation';
import {ListCard} from './components/BuyListRow';
import {ListMenuBottomSheet} from './bottomSheets/ListMenuBottomSheet';
import {ListNameBottomSheet} from './bottomSheets/ListNameBottomSheet';
import {MonthSummary} from './components/MonthTotals';
import {BuyListsSkeleton} from './skeleton';

type OpenBottomSheet = {name: 'create'} | {name: 'menu'; list: BuyList};

export function BuyListsScreen({navigation}: TabScreenProps<'BuyLists'>) {
  const dispatch = useAppDispatch();
  const savePreferences = useSavePreferences();
  const lists = useAppSelector(selectLists);
  const currency = useAppSelector(selectCurrency);
  const hasLocalEdits = useAppSelector(state => state.outbox.length > 0);
  const [sheet, setSheet] = useState<OpenBottomSheet | null>(null);

  const openCreateBottomSheet = () => setSheet({name: 'create'});
  const closeBottomSheet = () => setSheet(null);

  async function saveNewList(name: string): Promise<void> {
    const listId = await dispatch(createList(name, currency));
    savePreferences({lastListId: listId});
    closeBottomSheet();
  }

  return (
    <Screen
      title="Buy Lists"
      actions={[
        {
          icon: 'stats-chart-outline',
          label: 'Spending report',
          onPress: () => navigation.navigate('SpendingReport'),
        },
      ]}>
      <RecordsGate
        placeholder={<BuyListsSkeleton />}
        isPartialCopyAllowed={hasLocalEdits}>
        {lists.length === 0 ? (
          <ScreenScrollView>
            <SyncNotices />
            <EmptyState
              icon="bag-handle-outline"
              title="No buy lists yet"
              text="Record what you buy, then export it for your shipment."
              action={{label: 'Create a list', onPress: openCreateBottomSheet}}
            />
          </ScreenScrollView>
        ) : (
          <>
            <ScreenList
              header={
                <>
                  <MonthSummary />
                  <SyncNotices />
                  <SectionTitle title="Your lists" />
                </>
              }
              data={lists}
              keyExtractor={list => list.id}
              renderItem={({item: list}) => (
                <ListCard
                  list={list}
                  onOpen={() =>
                    navigation.navigate('ListDetail', {listId: list.id})
                  }
                  onOpenMenu={() => setSheet({name: 'menu', list})}
                />
              )}
              footer={<FloatingButtonSpacer />}
            />
            <FloatingButton
              icon="add"
              label="New list"
              onPress={openCreateBottomSheet}
            />
          </>
        )}
      </RecordsGate>
      <BottomSheetModal isOpen={sheet !== null} onClose={closeBottomSheet}>
        {sheet?.name === 'create' && (
          <ListNameBottomSheet
            title="New list"
            submitLabel="Create"
            initialName=""
            onSave={saveNewList}
          />
        )}
        {sheet?.name === 'menu' && (
          <ListMenuBottomSheet list={sheet.list} onClose={closeBottomSheet} />
        )}
      </BottomSheetModal>
    </Screen>
  );
}
