import {updateItem} from '../store/edits.thunks';
import {selectItemRecord} from '../store/records.selectors';
import {buildFeeEstimate, buildItem, buildList} from '../testing/factories';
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

it('writes with a stamp that loses to any edit by the user', async () => {
  const {store} = await startWithUnpricedItem({
    item: {
      pricingUpdatedAt: '2027-01-02T10:00:00.000Z',
      updatedAt: '2027-01-05T10:00:00.000Z',
    },
  });

  expect(store.getState().outbox.map(entry => entry.stamp)).toEqual([
    {
      updatedAt: '2027-01-02T10:00:00.001Z',
      writeId: '00000000-0000-0000-0000-000000000000',
    },
  ]);
});

it("does not price an item in another currency with this marketplace's fees", async () => {
  const {store} = await startWithUnpricedItem({list: {currency: 'CAD'}});

  expect(
    selectItemRecord(store.getState(), 'item-1')?.profitPerUnit,
  ).toBeNull();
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
