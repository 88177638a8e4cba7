import {updateItem} from '../store/edits.thunks';
import {buildItem, buildList} from '../testing/factories';
import {FakeErrorResponse} from '../testing/fakeApi';
import {listSentWrites} from '../testing/fakeRecordRoutes';
import {startSyncedStore} from '../testing/testSession';

const HOUR_MS = 60 * 60 * 1000;

async function startWithItem(item = buildItem()) {
  const session = await startSyncedStore({lists: [buildList()], items: [item]});

  function setServerState(serverTime: string, restoreId = 0): void {
    session.server.setHandler('GET /sync/state', () => ({
      serverTime,
      restoreId,
    }));
  }

  return {...session, setServerState};
}

it.each([
  ['an hour slow', '2027-01-08T11:00:00.000Z'],
  ['set to 2099', '2099-01-01T00:00:00.000Z'],
])(
  "stamps with the server's time after a restart, when the clock is %s",
  async (_description, phoneTime) => {
    const {engine, launchStore, setServerState} = await startWithItem();
    jest.setSystemTime(new Date(phoneTime));
    setServerState('2027-01-08T12:00:00.000Z');
    await engine.syncAll();
    const {store} = await launchStore();

    await store.dispatch(updateItem('item-1', {quantity: 5}));

    expect(store.getState().outbox[0].stamp.updatedAt).toBe(
      '2027-01-08T12:00:00.000Z',
    );
  },
);

describe('after the clock is changed offline', () => {
  /** Edits at each of `phoneTimes`, reconnects at 12:00, and lists the sent times. */
  async function sendEdits(phoneTimes: string[], phoneTimeAtNoon: string) {
    const {store, server, engine, setServerState} = await startWithItem();
    for (const phoneTime of phoneTimes) {
      jest.setSystemTime(new Date(phoneTime));
      await store.dispatch(updateItem('item-1', {notes: phoneTime}));
    }
    jest.setSystemTime(new Date(phoneTimeAtNoon));
    setServerState('2027-01-09T12:00:00.000Z');
    await engine.syncAll();
    return listSentWrites(server).map(({body}) => body.updatedAt);
  }

  it.each([
    ['a year ahead', '2028-01-09T10:00Z', '2028-01-09T12:00Z'],
    ['a year back', '2026-01-09T10:00Z', '2026-01-09T12:00Z'],
    ['an hour back', '2027-01-09T09:00Z', '2027-01-09T11:00Z'],
  ])(
    'sends the true time of an edit made with the clock %s',
    async (_description, phoneTime, phoneTimeAtNoon) => {
      expect(await sendEdits([phoneTime], phoneTimeAtNoon)).toEqual([
        '2027-01-09T10:00:00.000Z',
      ]);
    },
  );

  it('keeps the time of an edit made before the clock was set back', async () => {
    const sentTimes = await sendEdits(
      ['2027-01-09T10:00Z', '2027-01-09T09:30Z'],
      '2027-01-09T11:00Z',
    );

    expect(sentTimes).toEqual([
      '2027-01-09T10:00:00.000Z',
      '2027-01-09T10:30:00.000Z',
    ]);
  });

  it('keeps the time of an edit made hours before the clock was set back', async () => {
    const {store, server, engine, setServerState} = await startWithItem();
    jest.setSystemTime(new Date('2027-01-09T08:00Z'));
    await store.dispatch(updateItem('item-1', {quantity: 5}));
    jest.advanceTimersByTime(4 * HOUR_MS);
    jest.setSystemTime(new Date('2027-01-09T11:00Z'));
    setServerState('2027-01-09T12:00:00.000Z');

    await engine.syncAll();

    expect(listSentWrites(server)).toMatchObject([
      {body: {updatedAt: '2027-01-09T08:00:00.000Z'}},
    ]);
  });

  it('keeps two edits in order when only the second is in the future', async () => {
    const sentTimes = await sendEdits(
      ['2027-01-09T11:50Z', '2027-01-09T12:30Z'],
      '2027-01-09T13:00Z',
    );

    expect(sentTimes).toEqual([
      '2027-01-09T10:50:00.000Z',
      '2027-01-09T11:30:00.000Z',
    ]);
  });

  it('keeps the time of an edit when the clock only drifted', async () => {
    expect(
      await sendEdits(['2027-01-09T10:00Z'], '2027-01-09T11:59:59Z'),
    ).toEqual(['2027-01-09T10:00:00.000Z']);
  });
});

describe('after the database is restored', () => {
  async function restoreDatabase(item = buildItem({quantity: 5})) {
    const session = await startWithItem(item);
    const {server} = session;
    session.setServerState(new Date().toISOString(), 7);
    server.setHandler('POST /sync/records', () => null);
    server.setHandler('GET /items', ({params}) =>
      params.restoreId === 7
        ? {items: [buildItem({quantity: 1, revision: 9000})], hasMore: false}
        : new FakeErrorResponse(409, 'database_restored'),
    );
    const listUploadedItems = () =>
      server
        .listRequests('POST /sync/records')
        .flatMap(({body}) => body.items ?? []);
    return {...session, listUploadedItems};
  }

  it('uploads its copy of an item before a pull replaces it', async () => {
    const {engine, listUploadedItems} = await restoreDatabase();

    await engine.syncBuyLists();

    expect(listUploadedItems()).toMatchObject([{quantity: 5}]);
  });

  it('uploads a deletion', async () => {
    const {engine, listUploadedItems} = await restoreDatabase(
      buildItem({deleted: true, versions: {deleted: 'version-2'}}),
    );

    await engine.syncAll();

    expect(listUploadedItems()).toMatchObject([
      {versions: {deleted: 'version-2'}},
    ]);
  });

  it('uploads once', async () => {
    const {engine, launchStore, listUploadedItems} = await restoreDatabase();
    await engine.syncAll();

    await (await launchStore()).engine.syncAll();

    expect(listUploadedItems()).toHaveLength(1);
  });

  it('keeps its copy until an upload succeeds', async () => {
    const {server, engine, listUploadedItems} = await restoreDatabase();
    const restoreRoute = server.failRoute('POST /sync/records');
    await engine.syncAll();
    restoreRoute();

    await engine.syncAll();

    expect(listUploadedItems()).toMatchObject([{quantity: 5}]);
  });
});
