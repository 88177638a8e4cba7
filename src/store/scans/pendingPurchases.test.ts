import {
  buildProductDetail,
  buildPurchase,
  TEST_GTIN,
} from '../../testing/factories';
import {buildCostBasis} from '../../testing/purchaseFactories';
import {startScanSession} from '../../testing/scanSession';
import {startSyncedStore} from '../../testing/testSession';
import {savePreferences} from '../profile.thunks';
import {recordPendingPurchase} from '../purchases.thunks';
import {selectItems} from '../records.selectors';
import {
  convertPendingPurchase,
  discardPurchase,
  savePendingPurchase,
} from './pendingPurchases.thunks';
import {selectPendingPurchases} from './scans.selectors';
import {recordScan, removeScan, restoreScan} from './scans.thunks';

async function recordPurchase(store, fields) {
  const scan = await store.dispatch(recordScan([TEST_GTIN]));
  const purchaseId = await store.dispatch(
    savePendingPurchase(scan.id, buildPurchase(fields)),
  );
  return {scan, purchaseId};
}

async function startWithPurchase(serverData = {}) {
  const session = await startSyncedStore(serverData);
  return {
    ...session,
    ...(await recordPurchase(session.store, {quantity: 3, buyCost: '5.00'})),
  };
}

it('makes an item of each purchase of one code', async () => {
  const {store, server, engine, syncAndSettle} = await startWithPurchase();
  await recordPurchase(store, {quantity: 2, buyCost: '4.00'});
  engine.subscribeToQueues();

  await syncAndSettle();

  expect(server.data.items).toMatchObject([
    {quantity: 3, buyCost: '5.00'},
    {quantity: 2, buyCost: '4.00'},
  ]);
});

it('gives the default book condition to a one-tap purchase that turns out to be a book', async () => {
  const {store, server, engine, syncAndSettle} = await startSyncedStore({
    products: [buildProductDetail({isBook: true})],
  });
  await store.dispatch(savePreferences({bookCondition: 'used_good'}));
  const scan = await store.dispatch(recordScan([TEST_GTIN]));
  await store.dispatch(
    recordPendingPurchase(scan, {shelfPrice: '2.00', quantity: 1}),
  );
  engine.subscribeToQueues();

  await syncAndSettle();

  expect(server.data.items).toMatchObject([{condition: 'used_good'}]);
});

it("keeps a purchase's cost basis in its item", async () => {
  const {store} = await startScanSession();
  const costBasis = buildCostBasis({
    shelfPrice: '5.00',
    salesTaxPercent: '8.25',
  });

  await recordPurchase(store, {buyCost: '5.41', costBasis});
  await jest.advanceTimersByTimeAsync(3000);

  expect(selectItems(store.getState())).toMatchObject([
    {costBasis: {shelfPrice: '5.00', salesTaxPercent: '8.25'}},
  ]);
});

it('converts a purchase that is saved after its lookup has finished', async () => {
  const {store, scanAndSettle} = await startScanSession();
  const scan = await scanAndSettle();

  await store.dispatch(savePendingPurchase(scan.id, buildPurchase()));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectItems(store.getState())).toMatchObject([{asin: 'B0TEST0001'}]);
});

it('makes one item when the app is killed before the purchase is removed', async () => {
  const {platform, syncAndSettle, launchStore} = await startWithPurchase();
  const keys = await platform.storage.getAllKeys();
  const storedPurchases = await platform.storage.getMany(
    keys.filter(key => key.includes('pendingPurchases')),
  );
  await syncAndSettle();
  await syncAndSettle();
  await platform.storage.setMany(storedPurchases);

  const {store, engine} = await launchStore();
  await Promise.all([engine.syncAll(), jest.advanceTimersByTimeAsync(5000)]);

  expect([
    selectItems(store.getState()).length,
    selectPendingPurchases(store.getState()).length,
  ]).toEqual([1, 0]);
});

it('stamps an edited purchase past its earlier version', async () => {
  const {store, scan} = await startWithPurchase();
  const [purchase] = selectPendingPurchases(store.getState());
  jest.setSystemTime(0);

  await store.dispatch(
    savePendingPurchase(scan.id, buildPurchase(), purchase.id),
  );

  const [editedPurchase] = selectPendingPurchases(store.getState());
  expect(Date.parse(editedPurchase.stamp.updatedAt)).toBe(
    Date.parse(purchase.stamp.updatedAt) + 1,
  );
});

it('discards a purchase that has already become an item', async () => {
  const {store, engine, purchaseId, syncAndSettle} = await startWithPurchase();
  engine.subscribeToQueues();
  await syncAndSettle();

  await store.dispatch(discardPurchase(purchaseId));

  expect(selectItems(store.getState())).toEqual([]);
});

it('discards a purchase whose conversion starts at the same time', async () => {
  const {store} = await startWithPurchase();
  const [purchase] = selectPendingPurchases(store.getState());

  await Promise.all([
    store.dispatch(discardPurchase(purchase.id)),
    store.dispatch(convertPendingPurchase(purchase, buildProductDetail())),
  ]);

  expect(selectItems(store.getState())).toEqual([]);
});

it('restores the purchases of a removed scan', async () => {
  const {store, scan} = await startWithPurchase();
  const removedScan = await store.dispatch(removeScan(scan));

  await store.dispatch(restoreScan(removedScan));

  expect(selectPendingPurchases(store.getState())).toMatchObject([
    {quantity: 3},
  ]);
});

it.each([
  ['no listing', []],
  ['a multipack', [buildProductDetail({packSize: 3})]],
  [
    'several listings',
    [buildProductDetail(), buildProductDetail({asin: 'B0TEST0002'})],
  ],
])('stays pending when its lookup finds %s', async (_description, products) => {
  const {store, engine, syncAndSettle} = await startWithPurchase({products});
  engine.subscribeToQueues();

  await syncAndSettle();

  expect(selectPendingPurchases(store.getState())).toMatchObject([
    {quantity: 3},
  ]);
});
