import {randomInt} from 'node:crypto';

import {expect, test} from '@playwright/test';

import {parseBarcode} from '../../src/models/barcode/barcode';
import type {Verdict, VerdictStatus} from '../../src/models/verdict/verdict';
import {selectScanResults} from '../../src/store/products/verdicts.selectors';
import {
  createSession,
  devClient,
  resetSwitches,
  setSwitches,
} from '../support/devServer';
import {createUserClient} from '../support/records';
import {GENERATED_PRODUCT_COUNT, getGeneratedProduct} from '../support/samples';
import {
  type App,
  getProductVerdict,
  launchApp,
  openProductDetail,
  scanCodes,
} from './screens';

/** Generated products repeat their buy box and restriction in this period. */
const PRODUCT_PERIOD = 100;

/** `offset` is an index within that period. `trueStatus` applies while Amazon works. */
const ALLOWED = {offset: 0, trueStatus: 'buy'} as const;
const RESTRICTED = {offset: 7, trueStatus: 'skip'} as const;
const BATCH = [
  ALLOWED,
  // These two have no buy box, so their prices need getItemOffersBatch.
  {offset: 3, trueStatus: 'buy'},
  {offset: 10, trueStatus: 'buy'},
] as const;

const WRONG_STATUSES = {buy: 'skip', skip: 'buy'} as const;

type Status = VerdictStatus | 'pending';
type ProductType = {offset: number; trueStatus: 'buy' | 'skip'};
type Product = ReturnType<typeof getGeneratedProduct>;

interface Screen {
  loadProducts: (app: App, products: Product[]) => Promise<unknown>;
  getVerdict: (app: App, product: Product) => Verdict | null | undefined;
}

interface Outage {
  operations: string[];
  /** The status of each product once its lookup has ended. */
  expectedStatus: Status;
}

const RAPID_SCAN: Screen = {
  loadProducts: (app, products) =>
    scanCodes(
      app,
      products.map(({code}) => code),
    ),
  getVerdict: ({store}, {code}) =>
    selectScanResults(store.getState()).find(
      ({scan}) => scan.gtins[0] === parseBarcode(code)[0],
    )?.verdict,
};

const PRODUCT_DETAIL: Screen = {
  loadProducts: (app, products) =>
    Promise.all(products.map(({asin}) => openProductDetail(app, asin))),
  getVerdict: (app, {asin}) => getProductVerdict(app, asin),
};

/** Starts the app of a new seller, with targets that every generated product meets. */
async function launchSellerApp() {
  const session = await createSession({linkedMarketplaceId: 'ATVPDKIKX0DER'});
  await createUserClient(session).put('/parameters', {
    maxRank: 300_000,
    minProfit: '0.00',
  });
  return launchApp(session);
}

/**
 * Loads uncached products of `productTypes` while `operations` fail, and again
 * after they recover. It checks every status that `screen` shows meanwhile.
 */
async function verifyOutage(
  screen: Screen,
  productTypes: readonly ProductType[],
  {operations, expectedStatus}: Outage,
) {
  const app = await launchSellerApp();
  const firstIndex =
    randomInt(GENERATED_PRODUCT_COUNT / PRODUCT_PERIOD) * PRODUCT_PERIOD;
  const products = productTypes.map(({offset, trueStatus}) => {
    const shownStatuses: Status[] = [];
    const product = getGeneratedProduct(firstIndex + offset);
    return {...product, trueStatus, shownStatuses};
  });
  app.store.subscribe(() => {
    for (const product of products) {
      const status = screen.getVerdict(app, product)?.status ?? 'pending';
      product.shownStatuses.push(status);
    }
  });

  await setSwitches({upstream500: true, failingOperations: operations});
  await screen.loadProducts(app, products);

  for (const {shownStatuses} of products) {
    expect(shownStatuses.at(-1)).toBe(expectedStatus);
    expect(shownStatuses.includes('buy')).toBe(expectedStatus === 'buy');
  }

  await resetSwitches();
  await screen.loadProducts(app, products);

  for (const {shownStatuses, trueStatus} of products) {
    expect(shownStatuses.at(-1)).toBe(trueStatus);
    expect(shownStatuses).not.toContain(WRONG_STATUSES[trueStatus]);
  }
}

async function fetchCalledOperations() {
  const {data} = await devClient.get<Record<string, number>>('/calls');
  return Object.keys(data);
}

test.beforeEach(() => devClient.delete('/calls'));
test.afterEach(resetSwitches);

for (const [screenName, screen, catalogOperation] of [
  ['a rapid scan', RAPID_SCAN, 'searchCatalogItems'],
  ['Product Detail', PRODUCT_DETAIL, 'getCatalogItem'],
] as const) {
  test.describe(screenName, () => {
    for (const [operation, allowedStatus, restrictedStatus] of [
      [catalogOperation, 'pending', 'pending'],
      ['getItemOffers', 'check', 'skip'],
      ['getMyFeesEstimateForASIN', 'check', 'skip'],
      ['getItemEligibilityPreview', 'check', 'skip'],
      ['getListingsRestrictions', 'check', 'check'],
    ] as const) {
      const operations = [operation];

      test(`a good product is "${allowedStatus}" until ${operation} recovers`, () =>
        verifyOutage(screen, [ALLOWED], {
          operations,
          expectedStatus: allowedStatus,
        }));

      test(`a restricted product is "${restrictedStatus}" while ${operation} fails`, () =>
        verifyOutage(screen, [RESTRICTED], {
          operations,
          expectedStatus: restrictedStatus,
        }));
    }
  });
}

test.describe('a batch of scans', () => {
  // A batch operation is needed only if the single one that replaces it fails too.
  const outages: Outage[] = [
    {operations: ['getCompetitivePricing'], expectedStatus: 'buy'},
    {operations: ['getItemOffersBatch'], expectedStatus: 'buy'},
    {operations: ['getMyFeesEstimates'], expectedStatus: 'buy'},
    {
      operations: ['getItemOffersBatch', 'getItemOffers'],
      expectedStatus: 'check',
    },
    {
      operations: ['getMyFeesEstimates', 'getMyFeesEstimateForASIN'],
      expectedStatus: 'check',
    },
  ];
  for (const outage of outages) {
    const {operations, expectedStatus} = outage;

    test(`a good product is "${expectedStatus}" without ${operations.join(' and ')}`, async () => {
      await verifyOutage(RAPID_SCAN, BATCH, outage);

      expect(await fetchCalledOperations()).toEqual(
        expect.arrayContaining(operations),
      );
    });
  }
});
