import {createFakeStorage} from '../../../testing/fakePlatform';
import {migrateStorage} from './migrateStorage';

const CURSOR_JSON = '{"revision":3,"hasReachedEnd":true}';

async function createVersion1Storage(entries: Record<string, string> = {}) {
  const storage = createFakeStorage();
  await storage.setMany({'v1:user-1:cursors:items': CURSOR_JSON, ...entries});
  return storage;
}

it("replaces only its own user's version 1 keys", async () => {
  const storage = await createVersion1Storage({'v1:user-2:outbox:1': '{}'});

  await migrateStorage(storage, 'user-1');

  await expect(storage.getAllKeys()).resolves.toEqual([
    'v1:user-2:outbox:1',
    'v2:user-1:cursors:items',
    'v2:user-1:migration:completed',
    'v2:user-1:migration:sourceRemoved',
  ]);
});

it('lists the keys only at the first launch', async () => {
  const storage = createFakeStorage();
  await migrateStorage(storage, 'user-1');

  await migrateStorage(storage, 'user-1');

  expect(storage.getAllKeys).toHaveBeenCalledTimes(1);
});

it('completes when repeated after a failed write', async () => {
  const storage = await createVersion1Storage();
  jest.mocked(storage.setMany).mockRejectedValueOnce(new Error('Disk is full'));
  await migrateStorage(storage, 'user-1').catch(() => {});

  await migrateStorage(storage, 'user-1');

  await expect(storage.getAllKeys()).resolves.toContain(
    'v2:user-1:cursors:items',
  );
});

it('keeps newer values when repeated after a failed removal', async () => {
  const storage = await createVersion1Storage();
  jest.mocked(storage.removeMany).mockRejectedValueOnce(new Error('I/O error'));
  await migrateStorage(storage, 'user-1').catch(() => {});
  await storage.setMany({'v2:user-1:cursors:items': '{"revision":9}'});

  await migrateStorage(storage, 'user-1');

  await expect(storage.getMany(['v2:user-1:cursors:items'])).resolves.toEqual({
    'v2:user-1:cursors:items': '{"revision":9}',
  });
});

it('migrates the other values when one is invalid JSON', async () => {
  const storage = await createVersion1Storage({'v1:user-1:items:1': '{"id'});

  await migrateStorage(storage, 'user-1');

  await expect(storage.getAllKeys()).resolves.toContain(
    'v2:user-1:cursors:items',
  );
});
