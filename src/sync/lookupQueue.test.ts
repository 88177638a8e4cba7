import {createLookup} from '../models/scans/scan';
import {
  savePendingLookup,
  savePendingPurchase,
} from '../store/pendingLookups.thunks';
import {selectItems} from '../store/records.selectors';
import {
  selectPendingLookups,
  selectScanHistory,
} from '../store/scans.selectors';
import {
  buildProductDetail,
  buildPurchase,
  TEST_GTIN,
} from '../testing/factories';
import {listSentWrites} from '../testing/fakeRecordRoutes';
import {startSyncedStore} from '../testing/testSession';

async function queueCodes(store, codeCount: number) {
  for (let index = 0; index < codeCount; index++) {
    jest.advanceTimersByTime(1);
    await store.dispatch(savePendingLookup(createLookup([`code-${index}`])));
  }
}

function delayBatches(server, delayMs: number) {
  server.setHandler('POST /products/batch', async ({body}) => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return {results: body.codes.map(code => ({code, matches: []}))};
  });
}

function listBatchSizes(server) {
  return server
    .listRequests('POST /products/batch')
    .map(({body}) => body.codes.length);
}

it('keeps three batches of a backlog in flight', async () => {
  const {store, server, syncAndSettle} = await startSyncedStore();
  delayBatches(server, 30_000);
  await queueCodes(store, 100);

  await syncAndSettle();

  expect(listBatchSizes(server)).toEqual([20, 20, 20]);
});

it('collects the codes that arrive while a batch is in flight', async () => {
  const {store, server, engine} = await startSyncedStore();
  delayBatches(server, 1000);
  engine.subscribeToQueues();

  await queueCodes(store, 4);
  await jest.advanceTimersByTimeAsync(5000);

  expect(listBatchSizes(server)).toEqual([1, 3]);
});

it('makes no request for a code that was looked up within the hour', async () => {
  const {store, server, syncAndSettle} = await startSyncedStore();
  await store.dispatch(savePendingLookup(createLookup([TEST_GTIN])));
  await syncAndSettle();

  await store.dispatch(savePendingLookup(createLookup([TEST_GTIN])));
  await syncAndSettle();

  expect(listBatchSizes(server)).toEqual([1]);
});

it('keeps the newest 500 scans in the history', async () => {
  const {store, syncAndSettle} = await startSyncedStore();
  await queueCodes(store, 502);

  await syncAndSettle();

  const history = selectScanHistory(store.getState());
  expect([history.length, history.at(-1)?.gtin]).toEqual([500, 'code-2']);
});

describe('a lookup with a purchase', () => {
  async function startWithPurchase(serverData = {}) {
    const session = await startSyncedStore(serverData);
    const purchase = buildPurchase({quantity: 4});
    await session.store.dispatch(
      savePendingPurchase(createLookup([TEST_GTIN]), purchase),
    );
    return session;
  }

  it('keeps the purchase when its code is scanned again', async () => {
    const {store} = await startWithPurchase();

    await store.dispatch(savePendingLookup(createLookup([TEST_GTIN])));

    expect(selectPendingLookups(store.getState())).toMatchObject([
      {purchase: {quantity: 4}},
    ]);
  });

  describe('when the app is killed before the lookup is removed', () => {
    async function killAndRestart() {
      const {server, platform, syncAndSettle, launchStore} =
        await startWithPurchase();
      jest
        .mocked(platform.storage.removeMany)
        .mockRejectedValueOnce(new Error('Process killed'));
      await syncAndSettle();
      const {store, engine} = await launchStore();
      await engine.syncAll();
      await jest.advanceTimersByTimeAsync(0);
      await engine.syncAll();
      return {server, store};
    }

    it('becomes one item', async () => {
      const {store} = await killAndRestart();

      expect(selectItems(store.getState())).toMatchObject([
        {asin: 'B0TEST0001', quantity: 4},
      ]);
    });

    it('repeats the creation with the same stamp', async () => {
      const {server} = await killAndRestart();

      const [firstRequest, secondRequest] = listSentWrites(server);
      const {updatedAt, writeId} = firstRequest.body;
      expect(secondRequest.body).toMatchObject({updatedAt, writeId});
    });
  });

  it('stamps an edited purchase past its earlier version', async () => {
    const {store} = await startWithPurchase();
    const [lookup] = selectPendingLookups(store.getState());
    jest.setSystemTime(0);

    await store.dispatch(savePendingPurchase(lookup, buildPurchase()));

    const [editedLookup] = selectPendingLookups(store.getState());
    expect(Date.parse(editedLookup.purchase.stamp.updatedAt)).toBe(
      Date.parse(lookup.purchase.stamp.updatedAt) + 1,
    );
  });

  it.each([
    ['no listing', []],
    ['a multipack', [buildProductDetail({packSize: 3})]],
    [
      'several listings',
      [buildProductDetail(), buildProductDetail({asin: 'B0TEST0002'})],
    ],
  ])('stays pending when it finds %s', async (_description, products) => {
    const {store, syncAndSettle} = await startWithPurchase({products});

    await syncAndSettle();

    expect(selectPendingLookups(store.getState())).toMatchObject([
      {purchase: {quantity: 4}, matches: {length: products.length}},
    ]);
  });
});

it('resolves a cached code although the request for another one fails', async () => {
  const {store, server, syncAndSettle} = await startSyncedStore();
  await store.dispatch(savePendingLookup(createLookup([TEST_GTIN])));
  await syncAndSettle();
  server.setReachable(false);
  await queueCodes(store, 1);
  await store.dispatch(savePendingLookup(createLookup([TEST_GTIN])));

  await syncAndSettle();

  expect(selectPendingLookups(store.getState())).toMatchObject([
    {id: 'code-0'},
  ]);
});
