import {useState} from 'react';

import {RecordsGate} from '../../components/sync/RecordsGate';
import {Screen} from '../../components/ui/screen/Screen';
import {useHeaderSearch} from '../../components/ui/screen/useHeaderSearch';
import {useAppSelector} from '../../store/hooks';
import {selectLists} from '../../store/records.selectors';
import {
  BuyListBottomSheet,
  type OpenBottomSheet,
} from './bottomSheets/BuyListBottomSheet';
import {ListOverview} from './components/ListOverview';
import {ListSearchResults} from './components/ListSearchResults';
import {MonthTotals} from './components/MonthTotals';
import {BuyListsSkeleton} from './skeleton';

export function BuyListsScreen() {
  const lists = useAppSelector(selectLists);
  const hasLocalEdits = useAppSelector(state => state.outbox.length > 0);
  const search = useHeaderSearch('Search all lists');
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const [bottomSheet, setBottomSheet] = useState<OpenBottomSheet | null>(null);

  function openNewListForm(): void {
    setIsArchiveShown(false);
    setBottomSheet({name: 'createList'});
  }

  return (
    <Screen
      title="Buy Lists"
      actions={[
        ...(lists.length > 0 || search.isOpen ? [search.action] : []),
        {icon: 'add', label: 'New list', onPress: openNewListForm},
      ]}
      pinnedContent={search.field}
      headerContent={!search.isOpen && <MonthTotals />}>
      <RecordsGate
        placeholder={<BuyListsSkeleton />}
        isPartialCopyAllowed={hasLocalEdits}>
        {search.query ? (
          <ListSearchResults
            lists={lists}
            query={search.query}
            onOpenBottomSheet={setBottomSheet}
          />
        ) : (
          <ListOverview
            lists={lists}
            isArchiveShown={isArchiveShown}
            onArchiveShownChange={setIsArchiveShown}
            onOpenBottomSheet={setBottomSheet}
          />
        )}
      </RecordsGate>
      <BuyListBottomSheet bottomSheet={bottomSheet} onChange={setBottomSheet} />
    </Screen>
  );
}
