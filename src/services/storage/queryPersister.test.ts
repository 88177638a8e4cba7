import {createFakeStorage} from '../../testing/fakePlatform';
import {createQueryClient} from '../api/queryClient';
import {createQueryPersister, PERSISTED_QUERY_ROOT} from './queryPersister';
import {createUserStorage} from './userStorage';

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

async function storeProducts(productCount: number) {
  const {queryClient, deviceStorage} = await launchCache();
  for (let index = 0; index < productCount; index++) {
    queryClient.setQueryData([PERSISTED_QUERY_ROOT, index], `product ${index}`);
  }
  await jest.advanceTimersByTimeAsync(0);
  return deviceStorage;
}

it('restores a query with the time at which it was fetched', async () => {
  const fetchedAtMs = Date.now();
  const deviceStorage = await storeProducts(1);
  jest.advanceTimersByTime(60_000);

  const {queryClient} = await launchCache(deviceStorage);

  expect(queryClient.getQueryState([PERSISTED_QUERY_ROOT, 0])).toMatchObject({
    data: 'product 0',
    dataUpdatedAt: fetchedAtMs,
  });
});

it('does not write a restored query back', async () => {
  const deviceStorage = await storeProducts(1);

  await launchCache(deviceStorage);
  await jest.advanceTimersByTimeAsync(0);

  expect(deviceStorage.setMany).toHaveBeenCalledTimes(1);
});

it('keeps only the newest 200 of 500 queries', async () => {
  const deviceStorage = await storeProducts(500);

  const keys = await deviceStorage.getAllKeys();

  expect([keys.length, keys[0]]).toEqual([
    200,
    'v2:user-1:queryCache:["persisted",300]',
  ]);
});

it('does not store a query outside the persisted root', async () => {
  const {queryClient, deviceStorage} = await launchCache();

  queryClient.setQueryData(['ebay'], 'listings');
  await jest.advanceTimersByTimeAsync(0);

  await expect(deviceStorage.getAllKeys()).resolves.toEqual([]);
});
