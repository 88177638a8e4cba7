import type {
  LedgerEntry,
  ProductSales,
  ProductSalesList,
  SalesImport,
  SalesSummary,
  SkuSales,
} from '../types/api';
import {createFactory} from './createFactory';
import {buildItem} from './factories';
import type {FakeApi} from './fakeApi';

const {id: itemId, asin, title} = buildItem();

export function buildSalesImport(
  overrides: Partial<SalesImport> = {},
): SalesImport {
  const importedAt = new Date().toISOString();
  return {
    status: 'completed',
    timeZone: 'America/Chicago',
    progressPercent: 100,
    transactionCount: 1,
    importedAt,
    inventoryImportedAt: importedAt,
    ...overrides,
  };
}

/** Builds the state of a first import that has not completed. */
export function buildFirstImport(
  overrides: Partial<SalesImport> = {},
): SalesImport {
  return buildSalesImport({
    status: 'running',
    progressPercent: 0,
    importedAt: null,
    inventoryImportedAt: null,
    ...overrides,
  });
}

export const buildProductSales = createFactory<ProductSales>(() => ({
  asin,
  title,
  inStockCount: 4,
  inboundCount: 0,
  stockCost: '40.00',
  uncostedStockCount: 0,
  soldCount: 50,
  lastSaleDate: '2027-01-05',
  recentSoldCount: 30,
  recentProfitPerUnit: '6.72',
  recentBuyCostPerUnit: '10.00',
}));

/** Builds the summary of 2 units of the default item, whose projection is 7.00 each. */
export const buildSalesSummary = createFactory<SalesSummary>(() => ({
  importStatus: 'completed',
  currency: 'USD',
  unitCount: 2,
  revenue: '48.00',
  netProceeds: '36.60',
  profit: '12.60',
  costedSales: {
    unitCount: 2,
    revenue: '48.00',
    fees: '11.40',
    buyCost: '20.00',
    ownCosts: '4.00',
    profit: '12.60',
  },
  uncostedUnitCount: 0,
  accountCharges: '0.00',
  reimbursements: '0.00',
  multiChannel: '0.00',
  other: '0.00',
  days: [{date: '2027-01-05', profit: '12.60'}],
  purchases: [{itemId, unitCount: 2, profit: '12.60'}],
  skus: [],
}));

export const buildSkuSales = createFactory<SkuSales>(() => ({
  sku: 'KITE-1',
  asin: 'B0TEST0009',
  title: 'Box Kite',
  soldCount: 3,
  refundedCount: 0,
  netProceeds: '30.00',
  unitCost: null,
  profit: null,
}));

export const buildLedgerEntry = createFactory<LedgerEntry>(() => ({
  date: '2027-01-05',
  kind: 'sale',
  orderId: '111-1',
  sku: 'TILES-1',
  asin,
  title,
  itemId,
  unitCount: 1,
  revenue: '25.00',
  netProceeds: '19.00',
  buyCost: '10.00',
  ownCosts: '2.00',
  profit: '7.00',
}));

export interface SalesData extends Partial<ProductSalesList> {
  salesImport?: SalesImport;
  summary?: SalesSummary;
}

/** Makes `api` answer the sales routes, by default as after a completed import. */
export function setSalesHandlers(
  api: FakeApi,
  {
    salesImport = buildSalesImport(),
    summary = buildSalesSummary(),
    ...listFields
  }: SalesData = {},
): void {
  api.setHandler('GET /sales/import', () => salesImport);
  api.setHandler('POST /sales/import', () => salesImport);
  api.setHandler('GET /sales/summary', ({params}) => ({
    ...summary,
    currency: params.currency,
  }));
  api.setHandler('GET /sales/entries', () => [buildLedgerEntry()]);
  api.setHandler('PUT /sales/sku-cost', () => null);
  api.setHandler('GET /sales/products', (): ProductSalesList => ({
    currency: 'USD',
    currencies: ['USD'],
    firstDate: '2026-03-01',
    matchedCountsByItemId: {},
    products: [buildProductSales()],
    ...listFields,
  }));
}
