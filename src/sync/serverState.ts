import {chunk} from 'es-toolkit';

import {calculateClockOffset} from '../models/sync/serverClock';
import type {ApiError} from '../services/api/apiError';
import {saveClockOffset} from '../store/outbox.thunks';
import {selectRestoreId} from '../store/records.selectors';
import {saveRestoreId} from '../store/records.thunks';
import type {AppThunk} from '../store/store';
import type {BuyItem, UploadedRecords} from '../types/api';
import {getRejectionCode, sendWithBisection} from './bisection';

const MAX_RECORDS_PER_UPLOAD = 100;

/**
 * Updates the stored clock offset. If the server's database was restored from a
 * backup, it also uploads every stored record, before a pull can replace one.
 */
export function pullServerState(): AppThunk {
  return async (dispatch, getState, {apiClient}) => {
    const sentAtMs = Date.now();
    const {serverTime, restoreId} = await apiClient.get('/sync/state');
    const clockOffsetMs = calculateClockOffset(
      getState().records.serverState.clockOffsetMs,
      {
        sentAtMs,
        serverTimeMs: Date.parse(serverTime),
        receivedAtMs: Date.now(),
      },
    );
    await dispatch(saveClockOffset(clockOffsetMs));

    if (restoreId !== selectRestoreId(getState())) {
      await dispatch(uploadRecords());
      await dispatch(saveRestoreId(restoreId));
    }
  };
}

/** Sends the stored records, deleted ones included. The server merges them by field. */
function uploadRecords(): AppThunk {
  return async (_dispatch, getState, {apiClient}) => {
    async function uploadValues<Value>(
      values: Value[],
      buildBody: (batch: Value[]) => UploadedRecords,
    ) {
      const sendBatch = (batch: Value[]) =>
        apiClient.post('/sync/records', {body: buildBody(batch)});
      for (const batch of chunk(values, MAX_RECORDS_PER_UPLOAD)) {
        await sendWithBisection(batch, sendBatch, skipRejectedRecord);
      }
    }

    const {records} = getState();
    const items = Object.values(records.items).filter(isUploadable);
    await uploadValues([records.parameters], ([parameters]) => ({parameters}));
    await uploadValues(Object.values(records.lists), lists => ({lists}));
    await uploadValues(items, batch => ({items: batch}));
  };
}

/**
 * Returns false for a deleted item without `versions`, which the server would
 * store as undeleted. An item of storage format 1 has none until it is pulled.
 */
function isUploadable({deleted, versions}: BuyItem): boolean {
  return !deleted || Object.keys(versions).length > 0;
}

function skipRejectedRecord(_record: unknown, error: ApiError): void {
  if (getRejectionCode(error) === null) {
    throw error;
  }
}
