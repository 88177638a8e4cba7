import assert from 'node:assert';

import {expect, test} from '@playwright/test';
import {keyBy} from 'es-toolkit';

import {
  describeReasons,
  getVerdictAppearance,
} from '../../src/components/product/verdictText';
import {
  getRecommendedMaxPrice,
  type Verdict,
} from '../../src/models/verdict/verdict';
import {buildPriceSheetCsv} from '../../src/screens/priceSheets/priceSheetExport';
import {
  selectScanResult,
  selectScanResults,
} from '../../src/store/products/verdicts.selectors';
import {selectScans} from '../../src/store/scans/scans.selectors';
import {chooseListing} from '../../src/store/scans/scans.thunks';
import {createSession, devClient} from '../support/devServer';
import {parseCsv} from '../support/records';
import {
  type App,
  checkPriceSheet,
  getProductVerdict,
  launchApp,
  openProductDetail,
  openProductResults,
  runLookupQueue,
  scanCodes,
  searchByTitle,
} from './screens';

interface Sample {
  code: string;
  title: string;
  asin: string;
  listingCount: number;
}

type Apps = Awaited<ReturnType<typeof launchApps>>;

/** Starts an app for each screen. Each has its own seller, so they share no cached answers. */
async function launchApps() {
  const launchSellerApp = async () =>
    launchApp(await createSession({linkedMarketplaceId: 'ATVPDKIKX0DER'}), {
      condition: 'new',
      shelfPrice: '9.00',
    });
  return {
    scan: await launchSellerApp(),
    productDetail: await launchSellerApp(),
    productResults: await launchSellerApp(),
    search: await launchSellerApp(),
    priceSheet: await launchSellerApp(),
  };
}

/** Returns every sample product of the dev server. */
async function fetchSamples({apiClient}: App): Promise<Sample[]> {
  const {data: sampleScans} =
    await devClient.get<Pick<Sample, 'code' | 'title'>[]>('/samples');
  const samples = [];
  for (const {code, title} of sampleScans) {
    const {products} = await apiClient.get('/products/by-upc/{upc}', {
      path: {upc: code},
    });
    const asin = products.find(product => product.title === title)?.asin;
    if (asin) {
      samples.push({code, title, asin, listingCount: products.length});
    }
  }
  return samples;
}

/** Returns what the user reads of `verdict`, under the export's column names. */
function summarizeVerdict(verdict: Verdict | null | undefined) {
  assert(verdict);
  return {
    ASIN: verdict.listing.product.asin,
    Verdict: getVerdictAppearance(verdict).label,
    Reasons: describeReasons(verdict)
      .map(({text}) => text)
      .join('; '),
    Profit: verdict.evaluation.profit?.profitPerUnit.toFixed(2) ?? '',
    'Pay Up To': getRecommendedMaxPrice(verdict)?.toFixed(2) ?? '',
  };
}

function getNewestScan({store}: App) {
  const [scan] = selectScans(store.getState());
  assert(scan);
  return scan;
}

async function loadScanVerdicts(app: App, {code, asin, listingCount}: Sample) {
  await scanCodes(app, [code]);
  if (listingCount > 1) {
    await app.store.dispatch(chooseListing(getNewestScan(app).id, asin));
    await runLookupQueue(app);
  }
  const state = app.store.getState();
  const scan = getNewestScan(app);
  return {
    rapidCard: selectScanResult(state, scan, new Date().toISOString()).verdict,
    recentScans: selectScanResult(state, scan).verdict,
    history: selectScanResults(state)[0]?.verdict,
  };
}

/** Returns the verdict of `sample` on each screen but price sheet results. */
async function loadVerdicts(apps: Apps, sample: Sample) {
  const {asin, code, title} = sample;
  const [scanVerdicts] = await Promise.all([
    loadScanVerdicts(apps.scan, sample),
    openProductDetail(apps.productDetail, asin),
    openProductResults(apps.productResults, code),
    searchByTitle(apps.search, title),
  ]);
  return {
    ...scanVerdicts,
    productDetail: getProductVerdict(apps.productDetail, asin),
    productResults: getProductVerdict(apps.productResults, asin),
    search: getProductVerdict(apps.search, asin),
  };
}

/** Returns the results and the exported lines of a price sheet of `samples`, by ASIN. */
async function loadPriceSheetSummaries(app: App, samples: Sample[]) {
  const rows = await checkPriceSheet(
    app,
    // A row cannot choose among several listings, so it names the ASIN.
    samples.map(({code, asin, listingCount}) =>
      listingCount > 1 ? asin : code,
    ),
  );
  const results = rows.map(row => summarizeVerdict(row.verdict));
  const {content} = buildPriceSheetCsv({title: 'Prices', supplier: null}, rows);
  return {
    results: keyBy(results, result => result.ASIN),
    exportedLines: keyBy(parseCsv(content), line => String(line.ASIN)),
  };
}

test('every screen and the export agree on every sample product', async () => {
  test.slow();
  const apps = await launchApps();
  const samples = await fetchSamples(apps.productDetail);
  const priceSheet = await loadPriceSheetSummaries(apps.priceSheet, samples);

  for (const sample of samples) {
    const {asin} = sample;
    const {productDetail, ...otherVerdicts} = await loadVerdicts(apps, sample);
    const expected = summarizeVerdict(productDetail);
    for (const [screenName, verdict] of Object.entries(otherVerdicts)) {
      expect.soft(summarizeVerdict(verdict), screenName).toEqual(expected);
    }
    expect.soft(priceSheet.results[asin], 'priceSheet').toEqual(expected);
    expect
      .soft(priceSheet.exportedLines[asin], 'export')
      .toMatchObject(expected);
  }
  expect(priceSheet.results).toMatchObject({
    B0DEMO0001: {Verdict: 'Buy', Profit: '9.00'},
    B0DEMO0005: {Verdict: 'Skip'},
    B0DEMO0021: {Verdict: 'Skip', Reasons: "FBA won't accept this item"},
    B0DEMO0023: {Verdict: 'Check'},
  });
});
