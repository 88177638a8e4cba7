import {buildList, TEST_GTIN} from '../testing/factories';
import {startSyncedStore} from '../testing/testSession';
import {buildTripSettings} from '../testing/tripFactories';
import {buildVerdict} from '../testing/verdictFactories';
import {
  recordPendingPurchase,
  recordPurchase,
  setPurchaseList,
} from './purchases.thunks';
import {selectItems, selectListRecord} from './records.selectors';
import {selectPendingPurchases} from './scans/scans.selectors';
import {recordScan} from './scans/scans.thunks';
import {saveTrip} from './trips/trips.thunks';

const AMOUNTS = {shelfPrice: '20.00', quantity: 2};
const CLEARANCE_INPUTS = {discountPercent: '50', salesTaxPercent: '8.25'};

describe('recordPurchase', () => {
  it("applies the verdict's discount and tax once", async () => {
    const {store} = await startSyncedStore({lists: [buildList()]});

    await store.dispatch(
      recordPurchase(buildVerdict({inputs: CLEARANCE_INPUTS}), AMOUNTS),
    );

    expect(selectItems(store.getState())).toMatchObject([
      {
        listId: 'list-1',
        quantity: 2,
        buyCost: '10.83',
        listPrice: '25.00',
        profitPerUnit: '6.17',
      },
    ]);
  });

  it("uses a list that was chosen during a trip, and not the trip's first list", async () => {
    const {store} = await startSyncedStore({
      lists: [buildList(), buildList({id: 'list-2', revision: 2})],
    });
    await store.dispatch(saveTrip(buildTripSettings({listId: 'list-1'})));
    await store.dispatch(setPurchaseList('list-2'));

    const {listId} = await store.dispatch(
      recordPurchase(buildVerdict(), AMOUNTS),
    );

    expect(listId).toBe('list-2');
  });

  it('creates a list when every list is archived', async () => {
    const {store} = await startSyncedStore({
      lists: [buildList({archived: true})],
    });

    const {listId} = await store.dispatch(
      recordPurchase(buildVerdict(), AMOUNTS),
    );

    expect(selectListRecord(store.getState(), listId)?.name).toBe(
      'Jan 8, 2027',
    );
  });
});

describe('recordPendingPurchase', () => {
  it("applies the scan's discount and tax once", async () => {
    const {store} = await startSyncedStore({lists: [buildList()]});
    const scan = await store.dispatch(
      recordScan([TEST_GTIN], {tripId: null, inputs: CLEARANCE_INPUTS}),
    );

    await store.dispatch(recordPendingPurchase(scan, AMOUNTS));

    expect(selectPendingPurchases(store.getState())).toMatchObject([
      {quantity: 2, buyCost: '10.83'},
    ]);
  });
});
