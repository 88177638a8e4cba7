import {buildUnreadableEntry, type OutboxEntry} from '../models/sync/outbox';
import {SINGLETON_ID} from '../services/storage/userStorage';
import {outboxEntriesAdded} from '../store/outbox.slice';
import {restoreProducts} from '../store/products/products.thunks';
import {accountChanged, preferencesChanged} from '../store/profile.slice';
import {
  cursorReset,
  cursorsAdvanced,
  recordsReceived,
  serverStateChanged,
} from '../store/records.slice';
import {loadStoredItems} from '../store/records.thunks';
import {pendingPurchasesSaved, scansSaved} from '../store/scans/scans.slice';
import {type AppStore, createStore, type ThunkServices} from '../store/store';
import {tripsSaved} from '../store/trips/trips.slice';
import {pullAccount, pullParameters} from './pull';
import {pullServerState} from './serverState';

/**
 * Creates a store with everything that the first screen needs. Only a user's
 * first sign-in on a phone needs the network.
 */
export async function loadStore(services: ThunkServices): Promise<AppStore> {
  const readCollection = await services.storage.openReader();
  let hasInvalidList = false;
  const unreadableEntries: OutboxEntry[] = [];
  const [
    {[SINGLETON_ID]: account},
    {[SINGLETON_ID]: parameters},
    {[SINGLETON_ID]: preferences = {}},
    {[SINGLETON_ID]: serverState = {}},
    lists,
    cursors,
    outbox,
    pendingPurchases,
    scans,
    trips,
    products,
    productInputs,
  ] = await Promise.all([
    readCollection('account'),
    readCollection('parameters'),
    readCollection('preferences'),
    readCollection('serverState'),
    readCollection('lists', () => {
      hasInvalidList = true;
    }),
    readCollection('cursors'),
    readCollection('outbox', sequence =>
      unreadableEntries.push(buildUnreadableEntry(Number(sequence))),
    ),
    readCollection('pendingPurchases'),
    readCollection('scans'),
    readCollection('trips'),
    readCollection('products'),
    readCollection('productInputs'),
  ]);
  const outboxEntries = [...Object.values(outbox), ...unreadableEntries].sort(
    (first, second) => first.sequence - second.sequence,
  );

  const store = createStore(services);
  const {dispatch} = store;
  dispatch(preferencesChanged(preferences));
  dispatch(recordsReceived({lists: Object.values(lists), parameters}));
  dispatch(cursorsAdvanced(cursors));
  if (hasInvalidList) {
    dispatch(cursorReset('lists'));
  }
  dispatch(serverStateChanged(serverState));
  dispatch(outboxEntriesAdded(outboxEntries));
  dispatch(pendingPurchasesSaved(Object.values(pendingPurchases)));
  dispatch(scansSaved(Object.values(scans)));
  dispatch(tripsSaved(trips));
  await dispatch(restoreProducts(products, productInputs));

  if (account && parameters) {
    dispatch(accountChanged(account));
  } else {
    // `pullServerState` may have to upload every stored item.
    await dispatch(loadStoredItems());
    await dispatch(pullServerState());
    await Promise.all([dispatch(pullAccount()), dispatch(pullParameters())]);
  }
  return store;
}
