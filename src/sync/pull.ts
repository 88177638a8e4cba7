import {saveAccount} from '../store/profile.thunks';
import {selectRestoreId} from '../store/records.selectors';
import {type PagedCollection, pullSettled} from '../store/records.slice';
import {saveCursor, saveServerRecords} from '../store/records.thunks';
import type {AppThunk} from '../store/store';

export function pullAccount(): AppThunk {
  return async (dispatch, _getState, {apiClient}) => {
    const account = await apiClient.get('/account');
    await dispatch(saveAccount(account));
  };
}

export function pullParameters(): AppThunk {
  return async (dispatch, getState, {apiClient}) => {
    const parameters = await apiClient.get('/parameters', {
      query: {restoreId: selectRestoreId(getState())},
    });
    await dispatch(saveServerRecords({parameters}));
  };
}

export function pullBuyLists(): AppThunk {
  return async dispatch => {
    try {
      await Promise.all([
        dispatch(pullCollection('lists')),
        dispatch(pullCollection('items')),
      ]);
      dispatch(pullSettled({hasFailed: false}));
    } catch (error) {
      dispatch(pullSettled({hasFailed: true}));
      throw error;
    }
  };
}

/**
 * Pulls every page after the stored cursor. Only a pull advances the cursor: a
 * write's response can have a higher revision than another phone's unpulled edit.
 */
function pullCollection(collection: PagedCollection): AppThunk {
  return async (dispatch, getState, {apiClient}) => {
    let hasMore = true;
    while (hasMore) {
      const cursor = getState().records.cursors[collection];
      const after = cursor?.revision ?? 0;
      const page = await apiClient.get(`/${collection}`, {
        query: {after, restoreId: selectRestoreId(getState())},
      });
      const records = 'lists' in page ? page.lists : page.items;
      hasMore = page.hasMore;
      await dispatch(saveServerRecords(page));
      await dispatch(
        saveCursor(collection, {
          revision: records.at(-1)?.revision ?? after,
          hasReachedEnd: cursor?.hasReachedEnd || !hasMore,
        }),
      );
    }
  };
}
