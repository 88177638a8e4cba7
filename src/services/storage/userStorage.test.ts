import {createFakeStorage} from '../../testing/fakePlatform';
import {createUserStorage, StorageWriteError} from './userStorage';

const CURSORS = {items: {revision: 5, hasReachedEnd: true}};

async function createFilledStorage() {
  const deviceStorage = createFakeStorage();
  await deviceStorage.setMany({
    'v2:user-1:outbox:1': '{}',
    'v2:user-1:queryCache:product': '{}',
    'v2:user-2:outbox:7': '{}',
  });
  return {deviceStorage, storage: createUserStorage(deviceStorage, 'user-1')};
}

it("reads only its own user's values", async () => {
  const {storage} = await createFilledStorage();

  const readCollection = await storage.openReader();

  await expect(readCollection('outbox')).resolves.toEqual({1: {}});
});

it('skips and reports a value that is invalid JSON', async () => {
  const {storage, deviceStorage} = await createFilledStorage();
  await deviceStorage.setMany({'v2:user-1:outbox:2': '{"sequ'});
  const onInvalidValue = jest.fn();
  const readCollection = await storage.openReader();

  const values = await readCollection('outbox', onInvalidValue);

  expect(values).toEqual({1: {}});
  expect(onInvalidValue.mock.calls).toEqual([['2']]);
});

it('makes room for a failed write by evicting only the query cache', async () => {
  const {storage, deviceStorage} = await createFilledStorage();
  jest
    .mocked(deviceStorage.setMany)
    .mockRejectedValueOnce(new Error('Disk is full'));

  await storage.writeValues('cursors', CURSORS);

  await expect(deviceStorage.getAllKeys()).resolves.toEqual([
    'v2:user-1:outbox:1',
    'v2:user-2:outbox:7',
    'v2:user-1:cursors:items',
  ]);
});

it('rejects a write that fails again after the eviction', async () => {
  const {storage, deviceStorage} = await createFilledStorage();
  jest
    .mocked(deviceStorage.setMany)
    .mockRejectedValue(new Error('Disk is full'));

  await expect(storage.writeValues('cursors', CURSORS)).rejects.toThrow(
    StorageWriteError,
  );
});

it("clears only its own user's values", async () => {
  const {storage, deviceStorage} = await createFilledStorage();

  await storage.clearAll();

  await expect(deviceStorage.getAllKeys()).resolves.toEqual([
    'v2:user-2:outbox:7',
  ]);
});

it('stores nothing once it has been cleared', async () => {
  const {storage, deviceStorage} = await createFilledStorage();
  await storage.clearAll();

  await storage.writeValues('cursors', CURSORS);

  await expect(deviceStorage.getAllKeys()).resolves.toEqual([
    'v2:user-2:outbox:7',
  ]);
});

it('runs an exclusive task after an earlier one has failed', async () => {
  const {storage} = await createFilledStorage();
  storage
    .runExclusive(() => Promise.reject(new Error('Task failed')))
    .catch(() => {});

  await expect(storage.runExclusive(async () => 'result')).resolves.toBe(
    'result',
  );
});
