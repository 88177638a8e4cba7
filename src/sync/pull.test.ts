import {updateItem} from '../store/edits.thunks';
import {
  selectItemRecord,
  selectItems,
  selectLists,
} from '../store/records.selectors';
import {saveServerRecords} from '../store/records.thunks';
import {buildItem, buildList} from '../testing/factories';
import {startSyncedStore} from '../testing/testSession';
import {replayOutbox} from './replayOutbox';

it('follows pages until there are no more', async () => {
  const {store, server, engine} = await startSyncedStore();
  server.setHandler('GET /items', ({params}) => {
    const revision = Number(params.after) + 1;
    return {
      items: [buildItem({id: `item-${revision}`, revision})],
      hasMore: revision < 3,
    };
  });

  await engine.syncBuyLists();

  expect(selectItems(store.getState()).map(item => item.id)).toEqual([
    'item-1',
    'item-2',
    'item-3',
  ]);
});

it("pulls another phone's edit whose revision is below this phone's last write", async () => {
  const {store, server, engine} = await startSyncedStore({
    items: [buildItem()],
  });
  server.data.items.push(buildItem({id: 'item-2', revision: 2}));
  await store.dispatch(updateItem('item-1', {quantity: 5}));
  await store.dispatch(replayOutbox());

  await engine.syncBuyLists();

  expect(selectItemRecord(store.getState(), 'item-2')).toMatchObject({
    revision: 2,
  });
});

it('keeps an unsent edit over a pulled record', async () => {
  const {store, server, engine} = await startSyncedStore({
    items: [buildItem()],
  });
  await store.dispatch(updateItem('item-1', {quantity: 5}));
  Object.assign(server.data.items[0], {
    notes: 'From the other phone',
    revision: 2,
  });

  await engine.syncBuyLists();

  expect(selectItems(store.getState())).toMatchObject([
    {quantity: 5, notes: 'From the other phone'},
  ]);
});

it('does not replace a record with a lower revision', async () => {
  const {store} = await startSyncedStore({
    items: [buildItem({quantity: 5, revision: 9})],
  });

  await store.dispatch(
    saveServerRecords({items: [buildItem({quantity: 1, revision: 8})]}),
  );

  expect(selectItems(store.getState())).toMatchObject([{quantity: 5}]);
});

it('does not advance the cursor past a page that storage refused', async () => {
  const {store, server, platform, engine} = await startSyncedStore();
  server.data.items.push(buildItem({revision: 7}));
  jest.mocked(platform.storage.setMany).mockImplementation(async entries => {
    if ('v2:user-1:items:item-1' in entries) {
      throw new Error('Disk is full');
    }
  });

  await engine.syncBuyLists();

  expect(store.getState().records.cursors.items?.revision).toBe(0);
});

it.each([
  ['shows a deleted list that has an undeleted item', false, ['list-1']],
  ['hides a deleted list whose items are deleted', true, []],
])('%s', async (_description, isItemDeleted, expectedListIds) => {
  const {store} = await startSyncedStore({
    lists: [buildList({deleted: true})],
    items: [buildItem({deleted: isItemDeleted})],
  });

  expect(selectLists(store.getState()).map(list => list.id)).toEqual(
    expectedListIds,
  );
});

describe.each([
  ['item', 'v2:user-1:items:item-1'],
  ['list', 'v2:user-1:lists:list-1'],
])('with an unparsable stored %s', (_description, storageKey) => {
  async function launchWithUnparsableValue() {
    const {server, platform, launchStore} = await startSyncedStore({
      lists: [buildList()],
      items: [buildItem(), buildItem({id: 'item-2', revision: 2})],
    });
    await platform.storage.setMany({[storageKey]: '{"id'});
    return {server, ...(await launchStore())};
  }

  it('still sends the outbox', async () => {
    const {server, store, engine} = await launchWithUnparsableValue();
    await store.dispatch(updateItem('item-2', {quantity: 5}));

    await engine.syncAll();

    expect(server.data.items[1].quantity).toBe(5);
  });

  it('pulls that record again', async () => {
    const {store, engine} = await launchWithUnparsableValue();

    await engine.syncAll();

    expect(store.getState().records).toMatchObject({
      lists: {'list-1': {name: 'Friday clearance'}},
      items: {'item-1': {title: 'Magnetic Tiles'}},
    });
  });
});
