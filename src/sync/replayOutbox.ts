import {intersection} from 'es-toolkit';

import {
  getTargetListId,
  listWrittenIds,
  type OutboxEntry,
} from '../models/sync/outbox';
import type {ApiError} from '../services/api/apiError';
import {buildWrite} from '../services/records.service';
import {selectPendingEntries} from '../store/outbox.slice';
import {removeOutboxEntries, setRejectionCode} from '../store/outbox.thunks';
import {selectRestoreId} from '../store/records.selectors';
import {saveServerRecords} from '../store/records.thunks';
import type {AppThunk} from '../store/store';
import {getRejectionCode, sendWithBisection} from './bisection';

const MAX_RECORDS_PER_BATCH = 100;
/** This many failed entries suggest that every write fails, so the run stops. */
const MAX_FAILED_ENTRIES_PER_RUN = 3;

/**
 * Sends the outbox in order, in batches. An entry that fails on its own delays
 * only the later entries for the same records. Rejects if any must be retried.
 */
export function replayOutbox(): AppThunk {
  return async (dispatch, getState) => {
    const entryErrors: ApiError[] = [];
    const failedSequences = new Set<number>();

    const listSendableEntries = () =>
      omitBlockedEntries(selectPendingEntries(getState()), failedSequences);

    /** Skips the entries that a failure earlier in their batch has blocked. */
    async function sendUnblockedEntries(entries: OutboxEntry[]) {
      const unblockedEntries = intersection(entries, listSendableEntries());
      if (unblockedEntries.length > 0) {
        await dispatch(sendEntries(unblockedEntries));
      }
    }

    async function handleEntryError(entry: OutboxEntry, error: ApiError) {
      const rejectionCode = getRejectionCode(error);
      if (rejectionCode !== null) {
        await dispatch(setRejectionCode(entry, rejectionCode));
        return;
      }
      failedSequences.add(entry.sequence);
      entryErrors.push(error);
      if (entryErrors.length === MAX_FAILED_ENTRIES_PER_RUN) {
        throw error;
      }
    }

    let batch = takeBatch(listSendableEntries());
    while (batch.length > 0) {
      await sendWithBisection(batch, sendUnblockedEntries, handleEntryError);
      batch = takeBatch(listSendableEntries());
    }
    if (entryErrors[0]) {
      throw entryErrors[0];
    }
  };
}

/**
 * Sends `entries`, stores the records that they wrote, and then removes them. A
 * crash before the removal only repeats the writes, which changes nothing.
 */
function sendEntries(entries: OutboxEntry[]): AppThunk {
  return async (dispatch, getState, {apiClient}) => {
    const records = await apiClient.post('/sync/writes', {
      query: {restoreId: selectRestoreId(getState())},
      body: {writes: entries.map(buildWrite)},
    });
    await dispatch(saveServerRecords(records));
    await dispatch(removeOutboxEntries(entries));
  };
}

/** Omits the failed entries, and each later entry that uses an omitted one's record. */
function omitBlockedEntries(
  entries: OutboxEntry[],
  failedSequences: Set<number>,
): OutboxEntry[] {
  const blockedIds = new Set<string | undefined>();
  const unblockedEntries = [];
  for (const entry of entries) {
    const writtenIds = listWrittenIds(entry.mutation);
    const usedIds = [...writtenIds, getTargetListId(entry.mutation)];
    if (
      failedSequences.has(entry.sequence) ||
      usedIds.some(id => blockedIds.has(id))
    ) {
      writtenIds.forEach(id => blockedIds.add(id));
    } else {
      unblockedEntries.push(entry);
    }
  }
  return unblockedEntries;
}

/** Returns the first entry, and the next while all write at most `MAX_RECORDS_PER_BATCH`. */
function takeBatch(entries: OutboxEntry[]): OutboxEntry[] {
  const batch = [];
  let recordCount = 0;
  for (const entry of entries) {
    recordCount += listWrittenIds(entry.mutation).length;
    if (batch.length > 0 && recordCount > MAX_RECORDS_PER_BATCH) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}
