import {partition} from 'es-toolkit';

import {SegmentedControl} from '../../../components/forms/SegmentedControl';
import {SyncNotices} from '../../../components/sync/SyncNotices';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {
  ScreenList,
  ScreenScrollView,
} from '../../../components/ui/screen/ScreenContent';
import type {BuyList} from '../../../types/api';
import {formatNumber} from '../../../utils/number';
import type {OpenBottomSheet} from '../bottomSheets/BuyListBottomSheet';
import {BuyListRow} from './BuyListRow';
import {PendingPurchasesCard} from './PendingPurchasesCard';

interface ListOverviewProps {
  lists: BuyList[];
  isArchiveShown: boolean;
  onArchiveShownChange: (isArchiveShown: boolean) => void;
  onOpenBottomSheet: (bottomSheet: OpenBottomSheet) => void;
}

/** Shows the open lists or the archived ones. */
export function ListOverview({
  lists,
  isArchiveShown,
  onArchiveShownChange,
  onOpenBottomSheet,
}: ListOverviewProps) {
  const [archivedLists, openLists] = partition(lists, list => list.archived);
  const createAction = {
    label: 'Create a list',
    onPress: () => onOpenBottomSheet({name: 'createList'}),
  };
  const notices = (
    <>
      <SyncNotices />
      <PendingPurchasesCard />
    </>
  );

  if (lists.length === 0) {
    return (
      <ScreenScrollView>
        {notices}
        <EmptyState
          icon="bag-handle-outline"
          title="No buy lists yet"
          text="Record what you buy, then export it for your shipment."
          action={createAction}
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenList
      isGrouped
      header={
        <>
          {notices}
          <SegmentedControl
            label="Lists to show"
            options={[
              {value: false, label: `Open · ${formatNumber(openLists.length)}`},
              {
                value: true,
                label: `Archived · ${formatNumber(archivedLists.length)}`,
              },
            ]}
            value={isArchiveShown}
            onChange={onArchiveShownChange}
          />
        </>
      }
      data={isArchiveShown ? archivedLists : openLists}
      keyExtractor={list => list.id}
      renderItem={({item: list}) => (
        <BuyListRow list={list} onOpenBottomSheet={onOpenBottomSheet} />
      )}
      ListEmptyComponent={
        isArchiveShown ? (
          <EmptyState
            icon="archive-outline"
            title="No archived lists"
            text="Swipe a finished list to archive it. Its purchases stay in your reports."
          />
        ) : (
          <EmptyState
            icon="bag-handle-outline"
            title="No open lists"
            text="Start one for your next trip, or reopen an archived one."
            action={createAction}
          />
        )
      }
    />
  );
}
