import {v4 as createUuid} from 'uuid';

import {
  calculateWriteTimestamp,
  getMutatedItemIds,
  type Mutation,
  type OutboxEntry,
  type Timestamped,
  type WriteStamp,
} from '../models/sync/outbox';
import type {ErrorCode} from '../types/api';
import {
  outboxEntriesAdded,
  outboxEntryRemoved,
  outboxEntryReplaced,
} from './outbox.slice';
import {
  selectItemRecord,
  selectListRecord,
  selectParameters,
} from './records.selectors';
import type {AppThunk, RootState} from './store';

/** Resolves once `mutation` is in storage, and rejects if it could not be saved. */
export function enqueueMutation(
  mutation: Mutation,
  stamp?: WriteStamp,
): AppThunk {
  return enqueueMutations([mutation], stamp);
}

/** Like `enqueueMutation`, with one storage write and one render for all. */
export function enqueueMutations(
  mutations: Mutation[],
  stamp?: WriteStamp,
): AppThunk {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(async () => {
      const state = getState();
      const firstSequence = (state.outbox.at(-1)?.sequence ?? 0) + 1;
      const entries = mutations.map<OutboxEntry>((mutation, index) => ({
        sequence: firstSequence + index,
        stamp: stamp ?? createWriteStamp(listMutatedRecords(state, mutation)),
        mutation,
        rejectionCode: null,
      }));
      await storage.writeValues(
        'outbox',
        Object.fromEntries(entries.map(entry => [entry.sequence, entry])),
      );
      dispatch(outboxEntriesAdded(entries));
    });
}

export function removeOutboxEntry(entry: OutboxEntry): AppThunk {
  return (dispatch, _getState, {storage}) =>
    storage.runExclusive(async () => {
      await storage.removeValues('outbox', [String(entry.sequence)]);
      dispatch(outboxEntryRemoved(entry));
    });
}

/** Sets `entry` aside, or queues it again when `rejectionCode` is null. */
export function setRejectionCode(
  entry: OutboxEntry,
  rejectionCode: ErrorCode | null,
): AppThunk {
  return (dispatch, _getState, {storage}) =>
    storage.runExclusive(async () => {
      const changedEntry = {...entry, rejectionCode};
      await storage.writeValues('outbox', {[entry.sequence]: changedEntry});
      dispatch(outboxEntryReplaced(changedEntry));
    });
}

/** Returns a stamp that wins over every one of `records`. */
export function createWriteStamp(
  records: (Timestamped | undefined)[],
): WriteStamp {
  return {
    updatedAt: calculateWriteTimestamp(
      records.filter(record => record !== undefined),
      Date.now(),
    ),
    writeId: createUuid(),
  };
}

function listMutatedRecords(state: RootState, mutation: Mutation) {
  const records: (Timestamped | undefined)[] = getMutatedItemIds(mutation).map(
    itemId => selectItemRecord(state, itemId),
  );
  if ('listId' in mutation) {
    records.push(selectListRecord(state, mutation.listId));
  }
  if (mutation.type === 'updateParameters') {
    records.push(selectParameters(state));
  }
  return records;
}
