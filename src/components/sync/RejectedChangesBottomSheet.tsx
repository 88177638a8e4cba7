import {Fragment} from 'react';
import {StyleSheet} from 'react-native';

import {useShowError} from '../../hooks/useShowError';
import {formatMoney} from '../../models/pricing/money';
import type {
  Mutation,
  OutboxEntry,
  RejectionCode,
} from '../../models/sync/outbox';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {removeOutboxEntries, setRejectionCode} from '../../store/outbox.thunks';
import {selectCurrency} from '../../store/profile.slice';
import {
  selectItemRecord,
  selectListRecord,
} from '../../store/records.selectors';
import type {RootState} from '../../store/store';
import {spacing} from '../../theme/layout';
import {formatTimestamp} from '../../utils/calendarDate';
import {formatCount} from '../../utils/number';
import {BottomSheet} from '../bottomSheet/BottomSheet';
import {useDoubleTapGuard} from '../bottomSheet/useDoubleTapGuard';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Row} from '../ui/Row';

const REJECTION_REASONS: Partial<Record<RejectionCode, string>> = {
  record_limit_reached:
    'Your account is full: it holds up to 20,000 lists and 200,000 items. You can still export this from this phone.',
  validation_error: 'Aisleworth refused one of its values.',
  not_found: "Its list or item isn't in your account, only on this phone.",
};

export function RejectedChangesBottomSheet({
  entries,
}: {
  entries: OutboxEntry[];
}) {
  return (
    <BottomSheet
      title="Changes that didn't sync"
      subtitle="Kept here until you discard them.">
      {/* The key restarts each double-tap guard when a removal moves the cards. */}
      <Fragment key={entries.length}>
        {entries.map(entry =>
          entry.rejectionCode === 'unreadable' ? (
            <UnreadableChange key={entry.sequence} entry={entry} />
          ) : (
            <RejectedChange key={entry.sequence} entry={entry} />
          ),
        )}
      </Fragment>
    </BottomSheet>
  );
}

function RejectedChange({entry}: {entry: OutboxEntry}) {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const description = useAppSelector(state =>
    describeMutation(state, entry.mutation),
  );
  const reason = entry.rejectionCode && REJECTION_REASONS[entry.rejectionCode];

  return (
    <Card isInset style={styles.card}>
      <AppText variant="bodyStrong">{description}</AppText>
      {reason && <AppText>{reason}</AppText>}
      <AppText variant="caption" color="textMuted">
        {formatTimestamp(entry.stamp.updatedAt)}
      </AppText>
      <Row>
        <DiscardButton entry={entry} />
        <Button
          label="Try again"
          isCompact
          isWide
          onPress={() =>
            dispatch(setRejectionCode(entry, null)).catch(showError)
          }
        />
      </Row>
    </Card>
  );
}

function UnreadableChange({entry}: {entry: OutboxEntry}) {
  return (
    <Card isInset style={styles.card}>
      <AppText variant="bodyStrong">A change was damaged on this phone</AppText>
      <AppText>
        Check your latest edits, and make the missing one again.
      </AppText>
      <Row>
        <DiscardButton entry={entry} />
      </Row>
    </Card>
  );
}

function DiscardButton({entry}: {entry: OutboxEntry}) {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const isGuarded = useDoubleTapGuard();
  return (
    <Button
      label="Discard"
      variant="secondaryDestructive"
      isCompact
      isWide
      isDisabled={isGuarded}
      onPress={() => dispatch(removeOutboxEntries([entry])).catch(showError)}
    />
  );
}

function describeMutation(state: RootState, mutation: Mutation): string {
  function getItemTitle(itemId: string): string {
    return selectItemRecord(state, itemId)?.title ?? 'an item';
  }

  function getListName(listId: string): string {
    return selectListRecord(state, listId)?.name ?? 'a list';
  }

  switch (mutation.type) {
    case 'createList':
      return `Create the list “${mutation.list.name}”`;
    case 'updateList':
      return mutation.changes.name
        ? `Rename a list to “${mutation.changes.name}”`
        : `Change ${getListName(mutation.listId)}`;
    case 'deleteList':
      return `Delete ${getListName(mutation.listId)}`;
    case 'createItem': {
      const {listId, quantity, title, buyCost} = mutation.item;
      const currency =
        selectListRecord(state, listId)?.currency ?? selectCurrency(state);
      return `Add ${quantity} × ${title} at ${formatMoney(buyCost, currency)}`;
    }
    case 'updateItem':
      return `Edit ${getItemTitle(mutation.itemId)}`;
    case 'deleteItem':
      return `Delete ${getItemTitle(mutation.itemId)}`;
    case 'markItemsExported':
      return `Mark ${formatCount(mutation.itemIds.length, 'item')} as exported`;
    case 'updateParameters':
      return 'Change your settings';
  }
}

const styles = StyleSheet.create({
  card: {gap: spacing.small},
});
