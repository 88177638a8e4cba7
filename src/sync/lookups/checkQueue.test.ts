import {recordScan, updateScanInputs} from '../../store/scans/scans.thunks';
import {buildProductDetail, TEST_GTIN} from '../../testing/factories';
import {
  getLatestResult,
  recordCodes,
  startScanSession,
} from '../../testing/scanSession';
import {startSyncedStore} from '../../testing/testSession';

const BACKLOG_PRODUCTS = [
  buildProductDetail({asin: 'B0GOOD0001', upc: ['code-0'], price: '25.00'}),
  buildProductDetail({asin: 'B0BEST0001', upc: ['code-1'], price: '45.00'}),
  buildProductDetail({asin: 'B0NORANK01', upc: ['code-2'], currentRank: null}),
];

async function resolveBacklog() {
  const session = await startSyncedStore({
    products: [...BACKLOG_PRODUCTS, buildProductDetail({price: '21.00'})],
  });
  await recordCodes(session.store, 3);
  jest.advanceTimersByTime(60_000);
  const stopQueues = session.engine.subscribeToQueues();
  await session.engine.syncAll();
  return {...session, stopQueues};
}

function listCheckedAsins(server) {
  return server.listRequests('GET /products/*/eligibility').map(({id}) => id);
}

it('checks only the products that could be worth buying, most promising first', async () => {
  const {server} = await resolveBacklog();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(listCheckedAsins(server)).toEqual(['B0BEST0001', 'B0GOOD0001']);
});

it('checks at most one product in 2 s', async () => {
  const {server} = await resolveBacklog();

  await jest.advanceTimersByTimeAsync(1999);

  expect(listCheckedAsins(server)).toHaveLength(1);
});

it('starts no check after the queue is stopped', async () => {
  const {server, stopQueues} = await resolveBacklog();
  await jest.advanceTimersByTimeAsync(1000);

  stopQueues();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listCheckedAsins(server)).toEqual(['B0BEST0001']);
});

it('checks a new scan before a more promising backlog', async () => {
  const {server, store} = await resolveBacklog();
  await jest.advanceTimersByTimeAsync(1000);

  await store.dispatch(recordScan([TEST_GTIN]));
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listCheckedAsins(server)).toEqual([
    'B0BEST0001',
    'B0TEST0001',
    'B0GOOD0001',
  ]);
});

it('checks a backlog only after its last batch', async () => {
  const {store, server, engine} = await startSyncedStore({
    products: BACKLOG_PRODUCTS,
  });
  await store.dispatch(
    recordScan(['code-1'], {tripId: null, inputs: {condition: 'new'}}),
  );
  await recordCodes(store, 1);
  jest.advanceTimersByTime(60_000);
  engine.subscribeToQueues();

  await Promise.all([engine.syncAll(), jest.advanceTimersByTimeAsync(10_000)]);

  expect(listCheckedAsins(server)).toEqual(['B0BEST0001', 'B0GOOD0001']);
});

it('reports no final verdict before the Buy', async () => {
  const {store, scanAndSettle} = await startScanSession();
  const finalStatuses = new Set();
  store.subscribe(() => {
    const result = getLatestResult(store);
    if (result?.isFinal) {
      finalStatuses.add(result.verdict?.status);
    }
  });

  await scanAndSettle();

  expect([...finalStatuses]).toEqual(['buy']);
});

it('checks a skipped product once a lower cost is entered', async () => {
  const {store, scanAndSettle} = await startScanSession();
  const scan = await scanAndSettle(TEST_GTIN, {shelfPrice: '24.00'});

  await store.dispatch(updateScanInputs(scan.id, {shelfPrice: '5.00'}));
  await jest.advanceTimersByTimeAsync(3000);

  expect(getLatestResult(store).verdict.status).toBe('buy');
});
