import {SINGLETON_ID} from '../services/storage/userStorage';
import {outboxEntriesAdded} from '../store/outbox.slice';
import {accountChanged, preferencesChanged} from '../store/profile.slice';
import {cursorsAdvanced, recordsReceived} from '../store/records.slice';
import {pendingLookupsSaved, scansSaved} from '../store/scans.slice';
import {type AppStore, createStore, type ThunkServices} from '../store/store';
import {pullAccount, pullParameters} from './pull';

/**
 * Creates a store with everything that the first screen needs. Only a user's
 * first sign-in on a phone needs the network.
 */
export async function loadStore(services: ThunkServices): Promise<AppStore> {
  const readCollection = await services.storage.openReader();
  const [
    {[SINGLETON_ID]: account},
    {[SINGLETON_ID]: parameters},
    {[SINGLETON_ID]: preferences = {}},
    lists,
    cursors,
    outbox,
    pendingLookups,
    scanHistory,
  ] = await Promise.all([
    readCollection('account'),
    readCollection('parameters'),
    readCollection('preferences'),
    readCollection('lists'),
    readCollection('cursors'),
    readCollection('outbox'),
    readCollection('pendingLookups'),
    readCollection('scanHistory'),
  ]);
  const outboxEntries = Object.values(outbox).sort(
    (first, second) => first.sequence - second.sequence,
  );

  const store = createStore(services);
  const {dispatch} = store;
  dispatch(preferencesChanged(preferences));
  dispatch(recordsReceived({lists: Object.values(lists), parameters}));
  dispatch(cursorsAdvanced(cursors));
  dispatch(outboxEntriesAdded(outboxEntries));
  dispatch(pendingLookupsSaved(Object.values(pendingLookups)));
  dispatch(scansSaved(Object.values(scanHistory)));

  if (account && parameters) {
    dispatch(accountChanged(account));
  } else {
    await Promise.all([dispatch(pullAccount()), dispatch(pullParameters())]);
  }
  return store;
}
