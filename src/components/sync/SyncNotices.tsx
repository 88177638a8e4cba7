import {useState} from 'react';

import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useAppSelector} from '../../store/hooks';
import {
  selectPendingEntries,
  selectRejectedEntries,
} from '../../store/outbox.slice';
import {formatCount} from '../../utils/number';
import {BottomSheetModal} from '../bottomSheet/BottomSheetModal';
import {Notice} from '../ui/feedback/Notice';
import {OfflineNotice} from './OfflineNotice';
import {RejectedChangesBottomSheet} from './RejectedChangesBottomSheet';

/** An edit that syncs sooner than this never shows as waiting. */
const SLOW_SYNC_DELAY_MS = 2000;

/** Says when edits are made offline, are waiting to sync, or were refused. */
export function SyncNotices() {
  return (
    <>
      <PendingChangesNotice />
      <RejectedChangesNotice />
    </>
  );
}

function PendingChangesNotice() {
  const isOnline = useIsOnline();
  const pendingMutationCount = useAppSelector(
    state => selectPendingEntries(state).length,
  );
  const isSyncSlow = useDebouncedValue(
    pendingMutationCount > 0,
    SLOW_SYNC_DELAY_MS,
  );

  if (pendingMutationCount === 0 || (isOnline && !isSyncSlow)) {
    return <OfflineNotice detail="Changes are saved on this phone." />;
  }
  return (
    <Notice
      tone="accent"
      icon={isOnline ? 'sync-outline' : 'cloud-offline-outline'}
      text={`${formatCount(pendingMutationCount, 'change')} saved on this phone, waiting to sync`}
    />
  );
}

function RejectedChangesNotice() {
  const entries = useAppSelector(selectRejectedEntries);
  const [isBottomSheetOpen, setIsBottomSheetOpen] = useState(false);
  if (isBottomSheetOpen && entries.length === 0) {
    setIsBottomSheetOpen(false);
  }

  return (
    <>
      {entries.length > 0 && (
        <Notice
          tone="danger"
          text={`${formatCount(entries.length, 'change')} couldn't sync`}
          action={{label: 'Review', onPress: () => setIsBottomSheetOpen(true)}}
        />
      )}
      <BottomSheetModal
        isOpen={isBottomSheetOpen}
        onClose={() => setIsBottomSheetOpen(false)}>
        <RejectedChangesBottomSheet entries={entries} />
      </BottomSheetModal>
    </>
  );
}
