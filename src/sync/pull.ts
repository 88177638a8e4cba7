import {saveAccount} from '../store/profile.thunks';
import {type PagedCollection, pullSettled} from '../store/records.slice';
import {saveCursor, saveServerRecords} from '../store/records.thunks';
import type {AppThunk} from '../store/store';
import type {
  Account,
  BuyItemPage,
  BuyListPage,
  UserParameters,
} from '../types/api';

export function pullAccount(): AppThunk {
  return async (dispatch, _getState, {apiClient}) => {
    const {data} = await apiClient.get<Account>('/account');
    await dispatch(saveAccount(data));
  };
}

export function pullParameters(): AppThunk {
  return async (dispatch, _getState, {apiClient}) => {
    const {data} = await apiClient.get<UserParameters>('/parameters');
    await dispatch(saveServerRecords({parameters: data}));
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
 * The cursor advances only here, after its page is stored. A write's response
 * must not advance it, because another phone's edit may have a lower revision.
 */
function pullCollection(collection: PagedCollection): AppThunk {
  return async (dispatch, getState, {apiClient}) => {
    let hasMore = true;
    while (hasMore) {
      const cursor = getState().records.cursors[collection];
      const after = cursor?.revision ?? 0;
      const {data: page} = await apiClient.get<BuyListPage | BuyItemPage>(
        `/${collection}`,
        {params: {after}},
      );
      const records = 'lists' in page ? page.lists : page.items;
      await dispatch(saveServerRecords(page));
      await dispatch(
        saveCursor(collection, {
          revision: records.at(-1)?.revision ?? after,
          hasReachedEnd: cursor?.hasReachedEnd || !page.hasMore,
        }),
      );
      hasMore = page.hasMore;
    }
  };
}
