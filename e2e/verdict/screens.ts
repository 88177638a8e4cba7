/** Dispatches each screen's thunks and reads its selectors in Node, without rendering. */
import assert from 'node:assert';

import {expect} from '@playwright/test';
import Papa from 'papaparse';

import {parseBarcode} from '../../src/models/barcode/barcode';
import {
  listPartsToRecheck,
  NO_PARTS,
} from '../../src/models/product/listingParts';
import type {ScanInputs} from '../../src/models/scans/scan';
import {createPriceSheetApi} from '../../src/services/priceSheets.service';
import {fetchSearchPage} from '../../src/services/search.service';
import {requestParts} from '../../src/store/products/listingRequests.thunks';
import {createEvaluatedRowsSelector} from '../../src/store/products/priceSheetRows.selectors';
import {
  checkListedProducts,
  loadListFigures,
} from '../../src/store/products/productList.thunks';
import {selectInputs} from '../../src/store/products/products.selectors';
import {addProducts} from '../../src/store/products/products.thunks';
import {selectProductVerdict} from '../../src/store/products/verdicts.selectors';
import {
  selectLookupError,
  selectScans,
} from '../../src/store/scans/scans.selectors';
import {recordScan} from '../../src/store/scans/scans.thunks';
import {loadStore} from '../../src/sync/loadStore';
import {createLookupQueue} from '../../src/sync/lookups/lookupQueue';
import {lookUpCode} from '../../src/sync/lookups/scanLookup';
import {createAppServices} from '../support/appServices';
import type {Session} from '../support/devServer';
import {CrashingStorage} from '../sync/crashingStorage';

const POLL_OPTIONS = {intervals: [100], timeout: 0};

export type App = Awaited<ReturnType<typeof launchApp>>;

/** Starts an app with empty storage. `inputs` apply to every product that it looks up. */
export async function launchApp(
  {tokens}: Session,
  inputs: Partial<ScanInputs> = {},
) {
  const {services} = await createAppServices(new CrashingStorage(), tokens);
  return {...services, store: await loadStore(services), inputs};
}

/** Returns the verdict of `asin` as Product Detail and the product lists select it. */
export function getProductVerdict({store, inputs}: App, asin: string) {
  const state = store.getState();
  return selectProductVerdict(state, asin, selectInputs(state, asin, inputs), {
    asOf: new Date().toISOString(),
    queuedParts: NO_PARTS,
  });
}

/** Runs the lookup queue until every scan is done, or a failure pauses it. */
export async function runLookupQueue({store}: App) {
  const queue = createLookupQueue(store, assert.ifError);
  const stopQueue = queue.subscribe();
  queue.resume();
  await expect
    .poll(
      () =>
        selectLookupError(store.getState()) !== null ||
        selectScans(store.getState()).every(({stage}) => stage === 'done'),
      POLL_OPTIONS,
    )
    .toBe(true);
  stopQueue();
}

/** Scans `codes` in rapid mode. Several codes are looked up in one batch. */
export async function scanCodes(app: App, codes: string[]) {
  const context = {tripId: null, inputs: app.inputs};
  for (const code of codes) {
    await app.store.dispatch(recordScan(parseBarcode(code), context));
  }
  await runLookupQueue(app);
}

export async function openProductDetail({store, inputs}: App, asin: string) {
  const options = selectInputs(store.getState(), asin, inputs);
  await store.dispatch(requestParts(asin, options, listPartsToRecheck));
}

export async function openProductResults(app: App, code: string) {
  const {asins} = await app.store.dispatch(
    lookUpCode(parseBarcode(code), {tripId: null, inputs: app.inputs}),
  );
  await loadProductList(app, asins ?? []);
}

export async function searchByTitle(app: App, title: string) {
  const term = {type: 'title', title} as const;
  const {products} = await fetchSearchPage(app.apiClient, term, null);
  app.store.dispatch(addProducts(products));
  await loadProductList(
    app,
    products.map(({asin}) => asin),
  );
}

async function loadProductList({store, inputs}: App, asins: string[]) {
  await store.dispatch(loadListFigures(asins, inputs));
  const {signal} = new AbortController();
  await store.dispatch(checkListedProducts(asins, inputs, signal));
}

/** Uploads a price sheet with a row for each of `codes`, and returns its evaluated rows. */
export async function checkPriceSheet(app: App, codes: string[]) {
  const {apiClient, queryClient, store, inputs} = app;
  const api = createPriceSheetApi(apiClient);
  const content = Papa.unparse(
    codes.map(code => ({UPC: code, 'Unit Cost': inputs.shelfPrice})),
  );
  const file = new File([content], 'prices.csv');
  const priceSheet = await api.uploadFile({
    name: file.name,
    sizeBytes: file.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  });
  await api.startLookup(priceSheet, priceSheet.columnMapping);
  await expect
    .poll(() => queryClient.fetchQuery(api.listQuery), POLL_OPTIONS)
    .toMatchObject([{status: 'completed'}]);

  const {pages} = await queryClient.fetchInfiniteQuery(
    api.getResultsQuery(priceSheet, false),
  );
  const rows = pages.flatMap(page => page.rows);
  return createEvaluatedRowsSelector(rows)(store.getState());
}
