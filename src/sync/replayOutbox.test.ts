import {
  createList,
  deleteItem,
  renameList,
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
import {FakeErrorResponse, FakeProxyResponse} from '../testing/fakeApi';
import {
  getWrites,
  listSentWrites,
  WRITE_ROUTE,
} from '../testing/fakeRecordRoutes';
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

  expect(listSentWrites(server)).toMatchObject(
    quantities.map(quantity => ({body: {quantity}})),
  );
});

it('sends 250 edits in three requests', async () => {
  const {store, server, syncAndSettle} = await startWithItem();
  for (let quantity = 1; quantity <= 250; quantity += 1) {
    await store.dispatch(updateItem('item-1', {quantity}));
  }

  await syncAndSettle();

  expect(
    server.listRequests(WRITE_ROUTE).map(request => getWrites(request).length),
  ).toEqual([100, 100, 50]);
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

  const [firstRequest, secondRequest] = server.listRequests(WRITE_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it.each([
  ['a 401', new FakeErrorResponse(401, 'unauthorized')],
  ['a 429', new FakeErrorResponse(429, 'rate_limited')],
  ['a 500', new FakeErrorResponse(500, 'internal_error')],
  ["a proxy's 403", new FakeProxyResponse(403)],
  ["a proxy's page with status 200", new FakeProxyResponse(200)],
])('keeps an entry after %s', async (_description, response) => {
  const {store, server, syncAndSettle} = await startWithItem();
  server.failRoute(WRITE_ROUTE, response);
  await store.dispatch(updateItem('item-1', {quantity: 5}));

  await syncAndSettle();

  expect(selectPendingEntries(store.getState())).toHaveLength(1);
});

/** Syncs two edits of an item, then a rename. A request with the first gets `response`. */
async function replayWithFailingEdit(response: object) {
  const session = await startWithItem();
  const {store, server} = session;
  server.setHandler(WRITE_ROUTE, request =>
    getWrites(request).some(({body}) => 'notes' in body)
      ? response
      : {lists: [], items: []},
  );
  await store.dispatch(updateItem('item-1', {notes: 'Dented box'}));
  await store.dispatch(updateItem('item-1', {quantity: 5}));
  await store.dispatch(renameList('list-1', 'March'));
  await session.syncAndSettle();
  return session;
}

it('keeps only the rejected entry of a batch, across a restart', async () => {
  const {launchStore} = await replayWithFailingEdit(
    new FakeErrorResponse(422, 'validation_error'),
  );

  const {store} = await launchStore();

  expect(store.getState().outbox).toMatchObject([
    {
      rejectionCode: 'validation_error',
      mutation: {changes: {notes: 'Dented box'}},
    },
  ]);
});

it.each([
  ["a proxy's 403", new FakeProxyResponse(403)],
  ['a 500', new FakeErrorResponse(500, 'internal_error')],
])(
  'delays only the edits of the same item after %s',
  async (_description, response) => {
    const {store} = await replayWithFailingEdit(response);

    expect(
      selectPendingEntries(store.getState()).map(entry => entry.sequence),
    ).toEqual([1, 2]);
  },
);

it('reports an unparsable entry as rejected, and sends the next', async () => {
  const {store, platform, launchStore} = await startWithItem();
  await store.dispatch(updateItem('item-1', {quantity: 5}));
  await store.dispatch(renameList('list-1', 'March'));
  await platform.storage.setMany({'v2:user-1:outbox:1': '{"seq'});
  const relaunch = await launchStore();

  await relaunch.engine.syncAll();

  expect(relaunch.store.getState().outbox).toMatchObject([
    {sequence: 1, rejectionCode: 'unreadable'},
  ]);
});

it('still shows a list that a full account refused', async () => {
  const {store, server, syncAndSettle} = await startSyncedStore();
  server.failRoute(
    WRITE_ROUTE,
    new FakeErrorResponse(409, 'record_limit_reached'),
  );
  await store.dispatch(createList('Clearance', 'USD'));

  await syncAndSettle();

  expect(selectRejectedEntries(store.getState())).toHaveLength(1);
  expect(selectLists(store.getState())).toMatchObject([{name: 'Clearance'}]);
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
