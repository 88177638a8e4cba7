import {onlineManager} from '@tanstack/react-query';

import {updateItem} from '../store/edits.thunks';
import {buildItem, buildList} from '../testing/factories';
import {FakeProxyResponse} from '../testing/fakeApi';
import {WRITE_ROUTE} from '../testing/fakeRecordRoutes';
import {startSyncedStore} from '../testing/testSession';
import {createSyncScheduler} from './syncScheduler';

const MS_PER_MINUTE = 60_000;

async function startScheduler() {
  const {store, server} = await startSyncedStore({
    lists: [buildList()],
    items: [buildItem()],
  });
  stopSync = createSyncScheduler({
    store,
    apiUrl: 'https://api.test',
    getAccessToken: async () => 'access-token',
    refreshPriceSheets: async () => {},
    reportError: jest.fn(),
  }).startSync();
  await jest.advanceTimersByTimeAsync(0);
  return {store, server};
}

let stopSync: () => void;

afterEach(() => stopSync());

describe('a write that a proxy answers with an HTML 403', () => {
  async function sendBlockedWrite() {
    const {store, server} = await startScheduler();
    const restoreRoute = server.failRoute(
      WRITE_ROUTE,
      new FakeProxyResponse(403),
    );
    await store.dispatch(updateItem('item-1', {quantity: 5}));

    /** Advances the time by `durationMs`, and counts the writes sent meanwhile. */
    async function countRetries(durationMs: number): Promise<number> {
      const initialCount = server.listRequests(WRITE_ROUTE).length;
      await jest.advanceTimersByTimeAsync(durationMs);
      return server.listRequests(WRITE_ROUTE).length - initialCount;
    }

    return {server, restoreRoute, countRetries};
  }

  it('is sent at most three times in 15 seconds', async () => {
    const {countRetries} = await sendBlockedWrite();

    expect(await countRetries(15_000)).toBeLessThanOrEqual(3);
  });

  it('is later sent at most once a minute', async () => {
    const {countRetries} = await sendBlockedWrite();
    await countRetries(5 * MS_PER_MINUTE);

    expect(await countRetries(6 * MS_PER_MINUTE)).toBeLessThanOrEqual(6);
  });

  it('arrives once the proxy lets it through', async () => {
    const {server, restoreRoute, countRetries} = await sendBlockedWrite();
    await countRetries(15_000);
    restoreRoute();

    await jest.advanceTimersByTimeAsync(20_000);

    expect(server.data.items).toMatchObject([{quantity: 5}]);
  });
});

it('syncs at once on reconnect after a long time offline', async () => {
  const {store, server} = await startScheduler();
  server.setReachable(false);
  await store.dispatch(updateItem('item-1', {quantity: 5}));
  await jest.advanceTimersByTimeAsync(5 * MS_PER_MINUTE);
  server.setReachable(true);

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.data.items).toMatchObject([{quantity: 5}]);
});
