import {saveAccount} from '../store/profile.thunks';
import {selectRestoreId} from '../store/records.selectors';
import {type PagedCollection, pullSettled} from '../store/records.slice';
import {saveCursor, saveServerRecords} from '../store/records.thunks';
import type {AppThunk} from '../store/store';
import type {BuyItemPage, BuyListPage} from '../types/api';

type Page = BuyListPage | BuyItemPage;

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
    function fetchPage(after: number) {
      return apiClient.get(`/${collection}`, {
        query: {after, restoreId: selectRestoreId(getState())},
      });
    }

    async function savePage(page: Page): Promise<void> {
      const cursor = getState().records.cursors[collection];
      await dispatch(saveServerRecords(page));
      await dispatch(
        saveCursor(collection, {
          revision: Math.max(getLastRevision(page), cursor?.revision ?? 0),
          hasReachedEnd: cursor?.hasReachedEnd || !page.hasMore,
        }),
      );
    }

    let page = await fetchPage(
      getState().records.cursors[collection]?.revision ?? 0,
    );
    while (page.hasMore) {
      // The server builds the next page while the phone stores this one.
      [page] = await Promise.all([
        fetchPage(getLastRevision(page)),
        savePage(page),
      ]);
    }
    await savePage(page);
  };
}

/** Returns the highest revision in `page`, or 0 if it is empty. */
function getLastRevision(page: Page): number {
  const records = 'lists' in page ? page.lists : page.items;
  return records.at(-1)?.revision ?? 0;
}
