import type {TripSettings} from '../../models/scans/trip';
import {TEST_GTIN} from '../../testing/factories';
import {startSyncedStore} from '../../testing/testSession';
import {buildTripSettings} from '../../testing/tripFactories';
import {getToday} from '../../utils/calendarDate';
import {selectScans} from '../scans/scans.selectors';
import {recordScan, updateScanInputs} from '../scans/scans.thunks';
import type {AppStore} from '../store';
import {
  selectCurrentTrip,
  selectScanContext,
  selectTripsById,
} from './trips.selectors';
import {saveTrip} from './trips.thunks';

const DAY_MS = 24 * 3_600_000;

function setTrip(store: AppStore, settings?: Partial<TripSettings>) {
  jest.advanceTimersByTime(1000);
  return store.dispatch(saveTrip(buildTripSettings(settings)));
}

function scanCode({dispatch, getState}: AppStore) {
  return dispatch(
    recordScan([TEST_GTIN], selectScanContext(getState(), getToday())),
  );
}

function listDiscounts({getState}: AppStore) {
  return selectScans(getState()).map(scan => scan.inputs.discountPercent);
}

it('survives a restart', async () => {
  const {store, launchStore} = await startSyncedStore();
  await setTrip(store);

  const {store: relaunchedStore} = await launchStore();

  expect(selectCurrentTrip(relaunchedStore.getState())?.storeName).toBe(
    'Northgate Mart',
  );
});

it.each([
  [-1, ['50']],
  [0, ['0']],
])(
  '%i ms from midnight gives a scan the discounts %j',
  async (offsetMs, expectedDiscounts) => {
    const {store} = await startSyncedStore();
    await setTrip(store);
    jest.setSystemTime(new Date().setHours(24, 0, 0, offsetMs));

    await scanCode(store);

    expect(listDiscounts(store)).toEqual(expectedDiscounts);
  },
);

it('changes no earlier scan', async () => {
  const {store} = await startSyncedStore();
  await setTrip(store);
  await scanCode(store);

  await setTrip(store, {discountPercent: '70'});

  expect(listDiscounts(store)).toEqual(['50']);
});

it('gives a rescan its corrected discount', async () => {
  const {store} = await startSyncedStore();
  await setTrip(store);
  await scanCode(store);
  await setTrip(store, {discountPercent: '70'});

  await scanCode(store);

  expect(listDiscounts(store)).toEqual(['70']);
});

it("keeps one product's own discount on a rescan", async () => {
  const {store} = await startSyncedStore();
  await setTrip(store);
  const scan = await scanCode(store);
  await store.dispatch(updateScanInputs(scan.id, {discountPercent: '30'}));

  await scanCode(store);

  expect(listDiscounts(store)).toEqual(['30']);
});

it('gives a rescan no flat price or condition after they are removed', async () => {
  const {store} = await startSyncedStore();
  await setTrip(store, {flatPrice: '2.00', condition: 'used_good'});
  await scanCode(store);
  await setTrip(store);

  const {inputs} = await scanCode(store);

  expect(inputs).toMatchObject({shelfPrice: null, condition: 'new'});
});

it("keeps one product's own discount when only the list changes", async () => {
  const {store} = await startSyncedStore();
  await setTrip(store);
  const scan = await scanCode(store);
  await store.dispatch(updateScanInputs(scan.id, {discountPercent: '30'}));
  await setTrip(store, {listId: 'list-2'});

  await scanCode(store);

  expect(listDiscounts(store)).toEqual(['30']);
});

it('starts a new trip at another store', async () => {
  const {store} = await startSyncedStore();
  await setTrip(store);
  await scanCode(store);
  await setTrip(store, {storeName: 'Corner Shop', discountPercent: '30'});

  await scanCode(store);

  expect(listDiscounts(store)).toEqual(['30', '50']);
});

it('numbers the scans of each trip from 1', async () => {
  const {store} = await startSyncedStore();
  await store.dispatch(recordScan(['00050000463916']));
  const secondScan = await scanCode(store);
  await setTrip(store);

  const tripScan = await scanCode(store);

  expect([secondScan.sequenceNumber, tripScan.sequenceNumber]).toEqual([2, 1]);
});

it('is kept on later days only if a scan refers to it', async () => {
  const {store} = await startSyncedStore();
  await setTrip(store, {storeName: 'Scanned'});
  await scanCode(store);
  await setTrip(store, {storeName: 'Unused'});
  jest.setSystemTime(Date.now() + DAY_MS);

  await setTrip(store, {storeName: 'Current'});

  expect(Object.values(selectTripsById(store.getState()))).toMatchObject([
    {storeName: 'Scanned'},
    {storeName: 'Current'},
  ]);
});
