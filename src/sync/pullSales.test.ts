import {selectOwnership} from '../store/sales/sales.selectors';
import {
  buildAccount,
  buildItem,
  buildList,
  buildSellerLink,
  UNLINKED_SELLER,
} from '../testing/factories';
import {
  buildFirstImport,
  buildProductSales,
  setSalesHandlers,
} from '../testing/salesFactories';
import {startSyncedStore} from '../testing/testSession';

const {asin} = buildItem();
const OWNERSHIP = {
  inStockCount: 4,
  inboundCount: 0,
  soldCount: 30,
  unshippedCount: 0,
};

async function startWithSales() {
  const session = await startSyncedStore();
  session.engine.subscribeToQueues();
  setSalesHandlers(session.server, {
    products: [buildProductSales({inStockCount: 4, recentSoldCount: 30})],
  });
  await session.syncAndSettle();
  return session;
}

it('has the stock and sales after a restart with no network', async () => {
  const {server, launchStore} = await startWithSales();
  server.setReachable(false);

  const {store, engine} = await launchStore();
  await engine.syncAll();

  expect(selectOwnership(store.getState(), asin)).toEqual(OWNERSHIP);
});

it('keeps the saved figures when a pull fails', async () => {
  const {server, store, syncAndSettle} = await startWithSales();
  server.failRoute('GET /sales/products');

  await syncAndSettle();

  expect(selectOwnership(store.getState(), asin)).toEqual(OWNERSHIP);
});

it.each([
  ['an unlink', UNLINKED_SELLER],
  [
    'linking another seller',
    buildSellerLink({sellerId: 'OTHER', linkedAt: '2027-01-08T19:00:00.000Z'}),
  ],
])('removes the stored products after %s', async (_name, sellerLink) => {
  const {server, platform, syncAndSettle} = await startWithSales();
  server.data.account.sellerLink = sellerLink;
  server.failRoute('GET /sales/import');

  await syncAndSettle();

  const keys = await platform.storage.getAllKeys();
  expect(keys.filter(key => key.includes('productSales'))).toEqual([]);
});

it("sends the phone's time zone to an import that has none", async () => {
  const {server, syncAndSettle} = await startSyncedStore();
  setSalesHandlers(server, {salesImport: buildFirstImport({timeZone: null})});

  await syncAndSettle();

  expect(server.listRequests('POST /sales/import')[0]?.body).toEqual({
    timeZone: 'Pacific/Honolulu',
  });
});

it('counts purchases without a seller link', async () => {
  const {store} = await startSyncedStore({
    account: buildAccount({sellerLink: UNLINKED_SELLER}),
    lists: [buildList()],
    items: [buildItem({quantity: 3})],
  });

  expect(selectOwnership(store.getState(), asin)).toMatchObject({
    unshippedCount: 3,
  });
});
