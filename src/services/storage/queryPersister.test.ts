import {createFakeStorage} from '../../testing/fakePlatform';
import {createQueryClient} from '../api/queryClient';
import {createQueryPersister, PERSISTED_QUERY_ROOT} from './queryPersister';
import {createUserStorage} from './userStorage';

const QUERY_KEY = [PERSISTED_QUERY_ROOT, 'categories'];

async function launchCache(deviceStorage = createFakeStorage()) {
  const queryClient = createQueryClient();
  const persister = createQueryPersister(
    queryClient,
    createUserStorage(deviceStorage, 'user-1'),
  );
  persister.subscribeToResults(jest.fn());
  await persister.restoreQueries();
  return {queryClient, deviceStorage};
}

async function storeCategories() {
  const {queryClient, deviceStorage} = await launchCache();
  queryClient.setQueryData(QUERY_KEY, ['Books']);
  await jest.advanceTimersByTimeAsync(0);
  return deviceStorage;
}

it('restores a query with the time at which it was fetched', async () => {
  const fetchedAtMs = Date.now();
  const deviceStorage = await storeCategories();
  jest.advanceTimersByTime(60_000);

  const {queryClient} = await launchCache(deviceStorage);

  expect(queryClient.getQueryState(QUERY_KEY)).toMatchObject({
    data: ['Books'],
    dataUpdatedAt: fetchedAtMs,
  });
});

it('does not write a restored query back', async () => {
  const deviceStorage = await storeCategories();

  await launchCache(deviceStorage);
  await jest.advanceTimersByTimeAsync(0);

  expect(deviceStorage.setMany).toHaveBeenCalledTimes(1);
});

it('does not store a query outside the persisted root', async () => {
  const {queryClient, deviceStorage} = await launchCache();

  queryClient.setQueryData(['ebay'], 'listings');
  await jest.advanceTimersByTimeAsync(0);

  await expect(deviceStorage.getAllKeys()).resolves.toEqual([]);
});
