import {
  selectPendingScans,
  selectScans,
} from '../../store/scans/scans.selectors';
import {TEST_GTIN} from '../../testing/factories';
import {RATE_LIMITED, UNAUTHORIZED} from '../../testing/fakeApi';
import {
  getLatestResult,
  recordCodes,
  startScanSession,
} from '../../testing/scanSession';
import {startSyncedStore} from '../../testing/testSession';
import {lookUpCode} from './scanLookup';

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
  await recordCodes(store, 100);

  await syncAndSettle();

  expect(listBatchSizes(server)).toEqual([20, 20, 20]);
});

it('collects the codes that arrive while a batch is in flight', async () => {
  const {store, server} = await startScanSession();
  delayBatches(server, 1000);

  await recordCodes(store, 4);
  await jest.advanceTimersByTimeAsync(5000);

  expect(listBatchSizes(server)).toEqual([1, 3]);
});

it('makes no request for a code that was looked up within the hour', async () => {
  const {server, scanAndSettle} = await startScanSession();
  await scanAndSettle();

  await scanAndSettle();

  expect(listBatchSizes(server)).toEqual([1]);
});

it("sends a scan's own condition and channel", async () => {
  const {server, scanAndSettle} = await startScanSession();

  await scanAndSettle(TEST_GTIN, {
    condition: 'used_good',
    fulfillmentChannel: 'merchant',
  });

  expect(server.listRequests('POST /products/batch')[0].body).toMatchObject({
    condition: 'used_good',
    channel: 'merchant',
  });
});

it.each([
  [4, 1],
  [5, 2],
  [14, 2],
  [15, 3],
  [35, 4],
])(
  'has backed off after %i s of failures to %i requests',
  async (elapsedSeconds, expectedCount) => {
    const {store, server} = await startScanSession();
    server.failRoute('POST /products/batch');

    await recordCodes(store, 1);
    await jest.advanceTimersByTimeAsync(elapsedSeconds * 1000);

    expect(listBatchSizes(server)).toHaveLength(expectedCount);
  },
);

it('shows the saved figures of a code that is scanned again offline', async () => {
  const {store, server, scanAndSettle} = await startScanSession();
  await scanAndSettle();
  server.setReachable(false);
  jest.advanceTimersByTime(48 * 3_600_000);

  await scanAndSettle();

  expect(getLatestResult(store)).toMatchObject({
    verdict: {status: 'check'},
    matches: [{listing: {price: {value: {amount: '25.00'}}}}],
  });
});

it('completes a scan that is the first request to succeed after being offline', async () => {
  const {store, server, scanAndSettle} = await startScanSession();
  server.setReachable(false);
  await scanAndSettle();
  server.setReachable(true);

  await scanAndSettle();

  expect(getLatestResult(store).verdict.status).toBe('buy');
});

describe('a direct lookup', () => {
  it('requests no detail when its response has one', async () => {
    const {store, server} = await startScanSession();
    const {products} = server.data;
    server.setHandler('GET /products/by-upc/*', () => ({
      products,
      detail: products[0],
    }));

    await store.dispatch(lookUpCode([TEST_GTIN]));
    await jest.advanceTimersByTimeAsync(3000);

    expect(getLatestResult(store).verdict.status).toBe('buy');
    expect(server.listRequests('GET /products/*')).toEqual([]);
  });

  it('finds the listing without a batch', async () => {
    const {store, server} = await startScanSession();

    const scan = await store.dispatch(lookUpCode([TEST_GTIN]));

    expect([scan.asins, listBatchSizes(server)]).toEqual([['B0TEST0001'], []]);
  });

  it('sends its request while the scan is still being stored', async () => {
    const {store, server, platform} = await startScanSession();
    jest
      .spyOn(platform.storage, 'setMany')
      .mockReturnValue(new Promise(() => {}));

    void store.dispatch(lookUpCode([TEST_GTIN]));
    await jest.advanceTimersByTimeAsync(0);

    expect(server.listRequests('GET /products/by-upc/*')).toHaveLength(1);
  });

  it('is completed by the queue after a rate limit', async () => {
    const {store, server} = await startScanSession();
    server.failRoute('GET /products/by-upc/*', RATE_LIMITED);

    await Promise.all([
      store.dispatch(lookUpCode([TEST_GTIN])),
      jest.advanceTimersByTimeAsync(8000),
    ]);

    expect(selectScans(store.getState())).toMatchObject([
      {asins: ['B0TEST0001']},
    ]);
  });

  it('is still queued at the next launch after an expired sign-in', async () => {
    const {store, server, launchStore} = await startScanSession();
    server.failRoute('GET /products/by-upc/*', UNAUTHORIZED);
    await store.dispatch(lookUpCode([TEST_GTIN]));

    const {store: relaunchedStore} = await launchStore();

    expect(selectPendingScans(relaunchedStore.getState())).toMatchObject([
      {gtins: [TEST_GTIN]},
    ]);
  });
});
