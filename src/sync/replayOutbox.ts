import {HttpStatusCode} from 'axios';

import type {OutboxEntry} from '../models/sync/outbox';
import {ApiError} from '../services/api/apiError';
import {sendOutboxEntry} from '../services/records.service';
import {selectPendingEntries} from '../store/outbox.slice';
import {removeOutboxEntry, setRejectionCode} from '../store/outbox.thunks';
import {saveServerRecords} from '../store/records.thunks';
import type {AppThunk} from '../store/store';
import type {ErrorCode} from '../types/api';

const RETRYABLE_CLIENT_STATUSES = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.TooManyRequests,
];

/** Sends the outbox in order. Rejects at the first entry that must be retried. */
export function replayOutbox(): AppThunk {
  return async (dispatch, getState) => {
    let [entry] = selectPendingEntries(getState());
    while (entry) {
      await dispatch(replayEntry(entry));
      [entry] = selectPendingEntries(getState());
    }
  };
}

/** A crash before the entry is removed only repeats it, which changes nothing. */
function replayEntry(entry: OutboxEntry): AppThunk {
  return async (dispatch, _getState, {apiClient}) => {
    try {
      const records = await sendOutboxEntry(apiClient, entry);
      await dispatch(saveServerRecords(records));
      await dispatch(removeOutboxEntry(entry));
    } catch (error) {
      const rejectionCode = getRejectionCode(error);
      if (rejectionCode === null) {
        throw error;
      }
      await dispatch(setRejectionCode(entry, rejectionCode));
    }
  };
}

/** Returns null for a transient error. */
function getRejectionCode(error: unknown): ErrorCode | null {
  if (
    !(error instanceof ApiError) ||
    error.code === 'offline' ||
    error.code === 'marketplace_changed'
  ) {
    return null;
  }
  const isRejection =
    error.status !== null &&
    error.status < HttpStatusCode.InternalServerError &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status);
  return isRejection ? error.code : null;
}
