import {updateItem, updateParameters} from '../store/edits.thunks';
import {selectItemRecord} from '../store/records.selectors';
import {
  buildFeeEstimate,
  buildItem,
  buildList,
  buildProductDetail,
} from '../testing/factories';
import {FakeErrorResponse} from '../testing/fakeApi';
import {startSyncedStore} from '../testing/testSession';

const UNPRICED_FIELDS = {
  profitPerUnit: null,
  feeEstimate: null,
  unitCosts: null,
};

function startWithUnpricedItem({item = {}, list = {}} = {}) {
  return startSyncedStore({
    lists: [buildList(list)],
    items: [buildItem({...UNPRICED_FIELDS, ...item})],
  });
}

it("fills in the profit from the listing's fees and weight", async () => {
  const {store} = await startWithUnpricedItem();

  expect(selectItemRecord(store.getState(), 'item-1')?.profitPerUnit).toBe(
    '7.00',
  );
});

it("uses the listing's price for an item without a list price", async () => {
  const {store} = await startWithUnpricedItem({item: {listPrice: null}});

  expect(selectItemRecord(store.getState(), 'item-1')?.listPrice).toBe('25.00');
});

it("fetches fees for a list price outside the listing's fee range", async () => {
  const {store, server, syncAndSettle} = await startSyncedStore({
    lists: [buildList()],
  });
  server.data.items.push(buildItem({...UNPRICED_FIELDS, listPrice: '60.00'}));
  server.setHandler('GET /products/*/fees', () => ({
    feeEstimate: buildFeeEstimate({
      price: '60.00',
      minPrice: '60.00',
      maxPrice: '60.00',
    }),
  }));

  await syncAndSettle();

  expect(selectItemRecord(store.getState(), 'item-1')?.profitPerUnit).toBe(
    '42.00',
  );
});

it("asks for the fees of the item's channel", async () => {
  const {server} = await startSyncedStore({
    lists: [buildList()],
    items: [buildItem({profitPerUnit: null, fulfillmentChannel: 'merchant'})],
  });

  expect(server.listRequests('GET /products/*/fees')).toMatchObject([
    {params: {price: '25.00', channel: 'merchant'}},
  ]);
});

it('stores the profit of a merged cost and price that the stored fees cover', async () => {
  const {server} = await startSyncedStore({
    lists: [buildList()],
    items: [
      buildItem({buyCost: '7.00', listPrice: '40.00', profitPerUnit: null}),
    ],
    products: [],
  });

  expect(server.data.items).toMatchObject([{profitPerUnit: '22.75'}]);
});

it('does not ask for a delisted product again after an edit', async () => {
  const {store, server, syncAndSettle} = await startWithUnpricedItem({
    item: {asin: 'B0REMOVED1'},
  });
  await jest.advanceTimersByTimeAsync(60_000);

  await store.dispatch(updateItem('item-1', {quantity: 5}));
  await syncAndSettle();

  expect(server.listRequests('GET /products/*')).toHaveLength(1);
});

it('retries a failing product after 10 seconds, then after 20', async () => {
  const {server, syncAndSettle} = await startSyncedStore({
    lists: [buildList()],
  });
  server.failRoute('GET /products/*');
  server.data.items.push(buildItem(UNPRICED_FIELDS));

  for (let elapsedSeconds = 0; elapsedSeconds < 60; elapsedSeconds += 5) {
    await syncAndSettle();
  }

  expect(server.listRequests('GET /products/*')).toHaveLength(3);
});

it("does not price an item in another currency with this marketplace's fees", async () => {
  const {store} = await startWithUnpricedItem({list: {currency: 'CAD'}});

  expect(
    selectItemRecord(store.getState(), 'item-1')?.profitPerUnit,
  ).toBeNull();
});

it('stores nothing from a marketplace that another phone switched to', async () => {
  const {server} = await startSyncedStore({
    lists: [buildList()],
    items: [buildItem(UNPRICED_FIELDS)],
    products: [buildProductDetail({currency: 'CAD'})],
  });

  expect(server.data.items).toMatchObject([UNPRICED_FIELDS]);
});

it('fills in the profit of a self-shipped item once postage is set', async () => {
  const fulfillmentChannel = 'merchant';
  const feeEstimate = buildFeeEstimate({fulfillmentChannel});
  const {store, server, syncAndSettle} = await startSyncedStore({
    lists: [buildList()],
    items: [buildItem({profitPerUnit: null, fulfillmentChannel, feeEstimate})],
  });

  await store.dispatch(
    updateParameters({postageFirstLb: '4.00', postagePerAdditionalLb: '1.00'}),
  );
  await syncAndSettle();

  expect(server.data.items).toMatchObject([{profitPerUnit: '3.00'}]);
});

it('continues past an item whose listing is gone', async () => {
  const {store} = await startSyncedStore({
    lists: [buildList()],
    items: [
      buildItem({...UNPRICED_FIELDS, asin: 'B0REMOVED1'}),
      buildItem({...UNPRICED_FIELDS, id: 'item-2', revision: 2}),
    ],
  });

  expect(selectItemRecord(store.getState(), 'item-2')?.profitPerUnit).toBe(
    '7.00',
  );
});

it('continues past an item that Amazon fails to serve', async () => {
  const {store, server, syncAndSettle} = await startSyncedStore({
    lists: [buildList()],
  });
  server.setHandler(
    'GET /products/B0BROKEN01',
    () => new FakeErrorResponse(502, 'upstream_unavailable'),
  );
  server.data.items.push(
    buildItem({...UNPRICED_FIELDS, asin: 'B0BROKEN01'}),
    buildItem({...UNPRICED_FIELDS, id: 'item-2', revision: 2}),
  );

  await syncAndSettle();

  expect(selectItemRecord(store.getState(), 'item-2')?.profitPerUnit).toBe(
    '7.00',
  );
});

it('leaves a list price empty that the user cleared', async () => {
  const {store} = await startWithUnpricedItem({
    item: {listPrice: null, feeEstimate: buildFeeEstimate()},
  });

  expect(selectItemRecord(store.getState(), 'item-1')?.listPrice).toBeNull();
});

it('keeps a cost that the user edits while the fees load', async () => {
  const {store, server, syncAndSettle} = await startSyncedStore({
    lists: [buildList()],
  });
  const resumeLookup = server.suspendRoute('GET /products/*');
  server.data.items.push(buildItem(UNPRICED_FIELDS));
  await syncAndSettle();
  await store.dispatch(updateItem('item-1', {buyCost: '4.00'}));

  resumeLookup();
  await jest.advanceTimersByTimeAsync(0);

  expect(selectItemRecord(store.getState(), 'item-1')?.buyCost).toBe('4.00');
});
