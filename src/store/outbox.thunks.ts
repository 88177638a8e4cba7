import {compact, keyBy} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';

import {
  listWrittenIds,
  type Mutation,
  type OutboxEntry,
  PARAMETERS_ID,
  type WriteStamp,
} from '../models/sync/outbox';
import {
  calculateWriteTimestamp,
  correctEntryTimes,
  type Timestamped,
} from '../models/sync/serverClock';
import {SINGLETON_ID} from '../services/storage/userStorage';
import type {ErrorCode} from '../types/api';
import {getUptimeMs} from '../utils/uptime';
import {
  outboxEntriesAdded,
  outboxEntriesRemoved,
  outboxEntriesReplaced,
} from './outbox.slice';
import {
  selectItemRecord,
  selectListRecord,
  selectParameters,
} from './records.selectors';
import {serverStateChanged} from './records.slice';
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
        createdAtMs: estimateServerTimeMs(state),
        uptimeMs: getUptimeMs(),
        stamp:
          stamp ?? createWriteStamp(state, listWrittenRecords(state, mutation)),
        mutation,
        rejectionCode: null,
      }));
      await storage.writeValues('outbox', indexBySequence(entries));
      dispatch(outboxEntriesAdded(entries));
    });
}

export function removeOutboxEntries(entries: OutboxEntry[]): AppThunk {
  return (dispatch, _getState, {storage}) =>
    storage.runExclusive(async () => {
      await storage.removeValues(
        'outbox',
        Object.keys(indexBySequence(entries)),
      );
      dispatch(outboxEntriesRemoved(entries));
    });
}

/** Marks `entry` as rejected, or as pending again when `rejectionCode` is null. */
export function setRejectionCode(
  entry: OutboxEntry,
  rejectionCode: ErrorCode | null,
): AppThunk {
  return (dispatch, _getState, {storage}) =>
    storage.runExclusive(async () => {
      const entries = [{...entry, rejectionCode}];
      await storage.writeValues('outbox', indexBySequence(entries));
      dispatch(outboxEntriesReplaced(entries));
    });
}

/** Stores `clockOffsetMs`, and corrects the entries that a changed clock stamped. */
export function saveClockOffset(clockOffsetMs: number): AppThunk {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(async () => {
      const {outbox, records} = getState();
      const offsetChangeMs = clockOffsetMs - records.serverState.clockOffsetMs;
      if (offsetChangeMs === 0) {
        return;
      }
      const entries = correctEntryTimes(outbox, offsetChangeMs, {
        serverTimeMs: Date.now() + clockOffsetMs,
        uptimeMs: getUptimeMs(),
      });
      await storage.writeCollections({
        outbox: indexBySequence(entries),
        serverState: {[SINGLETON_ID]: {...records.serverState, clockOffsetMs}},
      });
      dispatch(outboxEntriesReplaced(entries));
      dispatch(serverStateChanged({clockOffsetMs}));
    });
}

/** Creates a stamp at the server's time that wins over every one of `records`. */
export function createWriteStamp(
  state: RootState,
  records: (Timestamped | undefined)[],
): WriteStamp {
  const serverTimeMs = estimateServerTimeMs(state);
  return {
    updatedAt: calculateWriteTimestamp(compact(records), serverTimeMs),
    writeId: createUuid(),
  };
}

function estimateServerTimeMs({records}: RootState): number {
  return Date.now() + records.serverState.clockOffsetMs;
}

function listWrittenRecords(state: RootState, mutation: Mutation) {
  return listWrittenIds(mutation).map(id =>
    id === PARAMETERS_ID
      ? selectParameters(state)
      : (selectItemRecord(state, id) ?? selectListRecord(state, id)),
  );
}

function indexBySequence(entries: OutboxEntry[]): Record<string, OutboxEntry> {
  return keyBy(entries, entry => entry.sequence);
}
