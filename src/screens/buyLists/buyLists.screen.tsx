import {useState} from 'react';

import {SheetModal} from '../../components/bottomSheet/BottomSheetModal';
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
import {ListCard} from './components/ListCard';
import {ListMenuSheet} from './components/ListMenuSheet';
import {ListNameSheet} from './components/ListNameSheet';
import {MonthSummary} from './components/MonthSummary';
import {BuyListsSkeleton} from './skeleton';

type OpenSheet = {name: 'create'} | {name: 'menu'; list: BuyList};

export function BuyListsScreen({navigation}: TabScreenProps<'BuyLists'>) {
  const dispatch = useAppDispatch();
  const savePreferences = useSavePreferences();
  const lists = useAppSelector(selectLists);
  const currency = useAppSelector(selectCurrency);
  const hasLocalEdits = useAppSelector(state => state.outbox.length > 0);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const openCreateSheet = () => setSheet({name: 'create'});
  const closeSheet = () => setSheet(null);

  async function saveNewList(name: string): Promise<void> {
    const listId = await dispatch(createList(name, currency));
    savePreferences({lastListId: listId});
    closeSheet();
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
              action={{label: 'Create a list', onPress: openCreateSheet}}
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
              onPress={openCreateSheet}
            />
          </>
        )}
      </RecordsGate>
      <SheetModal isOpen={sheet !== null} onClose={closeSheet}>
        {sheet?.name === 'create' && (
          <ListNameSheet
            title="New list"
            submitLabel="Create"
            initialName=""
            onSave={saveNewList}
          />
        )}
        {sheet?.name === 'menu' && (
          <ListMenuSheet list={sheet.list} onClose={closeSheet} />
        )}
      </SheetModal>
    </Screen>
  );
}
