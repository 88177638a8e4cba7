import {saveAccount} from '../store/profile.thunks';
import {type PagedCollection, pullSettled} from '../store/records.slice';
import {saveCursor, saveServerRecords} from '../store/records.thunks';
import type {AppThunk} from '../store/store';
import type {BuyItemPage, BuyListPage} from '../types/api';

type Page = (BuyListPage | BuyItemPage) & {lastRevision: number};

export function pullAccount(): AppThunk {
  return async (dispatch, _getState, {apiClient}) => {
    const account = await apiClient.get('/account');
    await dispatch(saveAccount(account));
  };
}

export function pullParameters(): AppThunk {
  return async (dispatch, _getState, {apiClient}) => {
    const parameters = await apiClient.get('/parameters');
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

/** Requests each next page while the previous one is being stored. */
function pullCollection(collection: PagedCollection): AppThunk {
  return async (dispatch, getState) => {
    const after = getState().records.cursors[collection]?.revision ?? 0;
    let page = await dispatch(fetchPage(collection, after));
    while (page.hasMore) {
      [page] = await Promise.all([
        dispatch(fetchPage(collection, page.lastRevision)),
        dispatch(savePage(collection, page)),
      ]);
    }
    await dispatch(savePage(collection, page));
  };
}

function fetchPage(
  collection: PagedCollection,
  after: number,
): AppThunk<Promise<Page>> {
  return async (_dispatch, _getState, {apiClient}) => {
    const data = await apiClient.get(`/${collection}`, {query: {after}});
    const records = 'lists' in data ? data.lists : data.items;
    return {...data, lastRevision: records.at(-1)?.revision ?? after};
  };
}

/**
 * The cursor advances only here, after its page is stored. A write's response
 * must not advance it, because another phone's edit may have a lower revision.
 */
function savePage(collection: PagedCollection, page: Page): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(saveServerRecords(page));
    const cursor = getState().records.cursors[collection];
    await dispatch(
      saveCursor(collection, {
        revision: page.lastRevision,
        hasReachedEnd: cursor?.hasReachedEnd || !page.hasMore,
      }),
    );
  };
}
