import {StyleSheet} from 'react-native';

import {useShowError} from '../../hooks/useShowError';
import {formatMoney} from '../../models/pricing/money';
import type {Mutation, OutboxEntry} from '../../models/sync/outbox';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {removeOutboxEntry, setRejectionCode} from '../../store/outbox.thunks';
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
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Row} from '../ui/Row';

export function RejectedChangesBottomSheet({
  entries,
}: {
  entries: OutboxEntry[];
}) {
  return (
    <BottomSheet
      title="Changes that didn't sync"
      subtitle="Aisleworth refused these. They stay on this phone until you discard them.">
      {entries.map(entry => (
        <RejectedChange key={entry.sequence} entry={entry} />
      ))}
    </BottomSheet>
  );
}

function RejectedChange({entry}: {entry: OutboxEntry}) {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const description = useAppSelector(state =>
    describeMutation(state, entry.mutation),
  );

  return (
    <Card isInset style={styles.card}>
      <AppText variant="bodyStrong">{description}</AppText>
      <AppText variant="caption" color="textMuted">
        {formatTimestamp(entry.stamp.updatedAt)}
      </AppText>
      <Row>
        <Button
          label="Discard"
          variant="secondaryDestructive"
          isCompact
          isWide
          onPress={() => dispatch(removeOutboxEntry(entry)).catch(showError)}
        />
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

function describeMutation(state: RootState, mutation: Mutation): string {
  function getItemTitle(itemId: string): string {
    return selectItemRecord(state, itemId)?.title ?? 'an item';
  }

  function getListName(listId: string): string {
    return selectListRecord(state, listId)?.name ?? 'a list';
  }

  switch (mutation.type) {
    case 'createList':
      return `Create the list ${mutation.list.name}`;
    case 'updateList':
      return mutation.changes.name
        ? `Rename a list to ${mutation.changes.name}`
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
