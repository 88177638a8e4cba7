import {
  createList,
  deleteItem,
  restoreItem,
  updateItem,
} from '../store/edits.thunks';
import {
  selectPendingEntries,
  selectRejectedEntries,
} from '../store/outbox.slice';
import {selectItems, selectLists} from '../store/records.selectors';
import {saveServerRecords} from '../store/records.thunks';
import {buildItem, buildList} from '../testing/factories';
import {FakeErrorResponse} from '../testing/fakeApi';
import {startSyncedStore} from '../testing/testSession';

function startWithItem(overrides = {}) {
  return startSyncedStore({
    lists: [buildList()],
    items: [buildItem(overrides)],
  });
}

it('shows an edit before the server has it', async () => {
  const {store} = await startWithItem();

  await store.dispatch(updateItem('item-1', {quantity: 5}));

  expect(selectItems(store.getState())).toMatchObject([{quantity: 5}]);
});

it('does not show an edit that storage refused', async () => {
  const {store, platform} = await startWithItem();
  jest
    .mocked(platform.storage.setMany)
    .mockRejectedValue(new Error('Disk is full'));

  await expect(
    store.dispatch(updateItem('item-1', {quantity: 5})),
  ).rejects.toThrow();

  expect(selectItems(store.getState())).toMatchObject([{quantity: 1}]);
});

it('sends more than nine edits in order after a restart', async () => {
  const {store, server, launchStore} = await startWithItem();
  const quantities = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
  await Promise.all(
    quantities.map(quantity =>
      store.dispatch(updateItem('item-1', {quantity})),
    ),
  );

  const {engine} = await launchStore();
  await engine.syncAll();

  expect(
    server.listRequests('PATCH /items/*').map(({body}) => body.quantity),
  ).toEqual(quantities);
});

it('repeats an identical write when the app is killed before removing its entry', async () => {
  const {store, server, platform, syncAndSettle, launchStore} =
    await startWithItem();
  await store.dispatch(updateItem('item-1', {quantity: 5}));
  jest
    .mocked(platform.storage.removeMany)
    .mockRejectedValueOnce(new Error('Process killed'));
  await syncAndSettle();

  const {engine} = await launchStore();
  await engine.syncAll();

  const [firstRequest, secondRequest] = server.listRequests('PATCH /items/*');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it.each([
  [401, 'unauthorized'],
  [429, 'rate_limited'],
  [500, 'internal_error'],
] as const)('keeps an entry after a %i', async (status, code) => {
  const {store, server, syncAndSettle} = await startWithItem();
  server.setHandler(
    'PATCH /items/*',
    () => new FakeErrorResponse(status, code),
  );
  await store.dispatch(updateItem('item-1', {quantity: 5}));

  await syncAndSettle();

  expect(selectPendingEntries(store.getState())).toHaveLength(1);
});

describe('after a 422', () => {
  async function replayRejectedEdit() {
    const session = await startWithItem();
    session.server.setHandler(
      'PATCH /items/*',
      () => new FakeErrorResponse(422, 'validation_error'),
    );
    await session.store.dispatch(updateItem('item-1', {quantity: 5}));
    await session.store.dispatch(deleteItem('item-1'));
    await session.syncAndSettle();
    return session;
  }

  it('keeps the entry set aside across a restart', async () => {
    const {launchStore} = await replayRejectedEdit();

    const {store} = await launchStore();

    expect(selectRejectedEntries(store.getState())).toMatchObject([
      {rejectionCode: 'validation_error', mutation: {changes: {quantity: 5}}},
    ]);
  });

  it('goes on to the next entry', async () => {
    const {server} = await replayRejectedEdit();

    expect(server.listRequests('DELETE /items/*')).toHaveLength(1);
  });
});

it('stamps each edit 1 ms past the last when the record is from the future', async () => {
  const {store} = await startWithItem({updatedAt: '2099-01-01T00:00:00.000Z'});

  await store.dispatch(updateItem('item-1', {quantity: 5}));
  await store.dispatch(deleteItem('item-1'));

  expect(store.getState().outbox.map(entry => entry.stamp.updatedAt)).toEqual([
    '2099-01-01T00:00:00.001Z',
    '2099-01-01T00:00:00.002Z',
  ]);
});

it('stamps an edit past a newer record that arrived behind a pending edit', async () => {
  const {store} = await startWithItem();
  await store.dispatch(updateItem('item-1', {quantity: 5}));
  const newerItem = buildItem({
    updatedAt: '2099-01-01T00:00:00.000Z',
    revision: 2,
  });
  await store.dispatch(saveServerRecords({items: [newerItem]}));

  await store.dispatch(updateItem('item-1', {notes: 'Dented box'}));

  expect(store.getState().outbox.at(-1)?.stamp.updatedAt).toBe(
    '2099-01-01T00:00:00.001Z',
  );
});

it("shows another phone's edit while the record's creation is still pending", async () => {
  const {store} = await startSyncedStore();
  const id = await store.dispatch(createList('Clearance', 'USD'));
  const renamedList = buildList({
    id,
    name: 'Renamed',
    updatedAt: '2099-01-01T00:00:00.000Z',
  });

  await store.dispatch(saveServerRecords({lists: [renamedList]}));

  expect(selectLists(store.getState())).toMatchObject([{name: 'Renamed'}]);
});

it('undoes a deletion by appending an empty update', async () => {
  const {store} = await startWithItem();

  await store.dispatch(deleteItem('item-1'));
  await store.dispatch(restoreItem('item-1'));

  expect(store.getState().outbox.map(entry => entry.mutation)).toEqual([
    {type: 'deleteItem', itemId: 'item-1'},
    {type: 'updateItem', itemId: 'item-1', changes: {}},
  ]);
});
