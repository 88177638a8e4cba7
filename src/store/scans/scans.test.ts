import {range} from 'es-toolkit';

import {buildProductDetail, TEST_GTIN} from '../../testing/factories';
import {
  getLatestResult,
  recordCodes,
  startScanSession,
} from '../../testing/scanSession';
import {startSyncedStore} from '../../testing/testSession';
import {selectProduct} from '../products/products.selectors';
import {addProducts, saveProductInputs} from '../products/products.thunks';
import {selectScanResults} from '../products/verdicts.selectors';
import {selectScans} from './scans.selectors';
import {recordScan} from './scans.thunks';

const DAY_MS = 24 * 3_600_000;

function listCosts(store) {
  return selectScans(store.getState()).map(scan => scan.inputs.shelfPrice);
}

describe('a rescan', () => {
  it('keeps its record and cost on the same day and trip', async () => {
    const {store, scanAndSettle} = await startScanSession();
    await scanAndSettle(TEST_GTIN, {shelfPrice: '8.00'});

    await scanAndSettle();

    expect(listCosts(store)).toEqual(['8.00']);
  });

  it('is a new record on another day', async () => {
    const {store, scanAndSettle} = await startScanSession();
    await scanAndSettle(TEST_GTIN, {shelfPrice: '8.00'});
    jest.advanceTimersByTime(DAY_MS);

    await scanAndSettle();

    expect(listCosts(store)).toEqual([null, '8.00']);
  });

  it('is a new record on another trip', async () => {
    const {store, scanAndSettle} = await startScanSession();
    await scanAndSettle(TEST_GTIN, {shelfPrice: '8.00'}, 'trip-1');

    await scanAndSettle(TEST_GTIN, {shelfPrice: '2.00'}, 'trip-2');

    expect(listCosts(store)).toEqual(['2.00', '8.00']);
  });

  it('uses the weight that was entered for the product on an earlier day', async () => {
    const {store, scanAndSettle} = await startScanSession();
    await store.dispatch(saveProductInputs('B0TEST0001', {weightLb: '7'}));
    jest.advanceTimersByTime(DAY_MS);

    await scanAndSettle();

    expect(getLatestResult(store).matches[0].inputs.weightLb).toBe('7');
  });
});

it('evaluates only the changed scan of the history again', async () => {
  const {store, scanAndSettle} = await startScanSession();
  await scanAndSettle();
  const [result] = selectScanResults(store.getState());

  await scanAndSettle('code-0');

  expect(selectScanResults(store.getState())[1]).toBe(result);
});

it.each([
  ['all 502 on the day of their lookup', 0, 503],
  ['the newest 500 on the next day', DAY_MS, 500],
])('keeps %s', async (_description, elapsedMs, expectedCount) => {
  const {store, syncAndSettle} = await startSyncedStore();
  await recordCodes(store, 502);
  await syncAndSettle();
  jest.advanceTimersByTime(elapsedMs);

  await store.dispatch(recordScan([TEST_GTIN]));

  expect(selectScans(store.getState())).toHaveLength(expectedCount);
});

describe('after 201 newer products and a relaunch', () => {
  async function relaunchAfterSearches() {
    const {store, scanAndSettle, launchStore} = await startScanSession();
    await scanAndSettle();
    for (const index of range(201)) {
      store.dispatch(addProducts([buildProductDetail({asin: `ASIN${index}`})]));
      await jest.advanceTimersByTimeAsync(1);
    }
    return launchStore();
  }

  it('keeps the scanned product and its verdict', async () => {
    const {store} = await relaunchAfterSearches();

    expect(getLatestResult(store).verdict.status).toBe('buy');
  });

  it('has evicted the oldest product that no scan refers to', async () => {
    const {store} = await relaunchAfterSearches();

    expect(selectProduct(store.getState(), 'ASIN0')).toBeNull();
  });
});
