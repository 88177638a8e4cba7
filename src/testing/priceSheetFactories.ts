import {
  buildEvaluatedRow,
  type EvaluatedRow,
  evaluateMatch,
} from '../models/priceSheets/priceSheetResults';
import type {ProductInputs} from '../models/product/productRecord';
import type {
  ColumnMapping,
  CostOptions,
  PriceSheet,
  PriceSheetPreview,
  ProductDetail,
  Restriction,
  RowMatch,
  RowResult,
} from '../types/api';
import {createFactory} from './createFactory';
import {
  buildParameters,
  buildProductDetail,
  buildRestriction,
  TEST_GTIN,
} from './factories';

export const COLUMN_MAPPING: ColumnMapping = {
  codeIndex: 0,
  costIndex: 1,
  casePackIndex: null,
  isCostPerCase: false,
  decimalSeparator: null,
};

export const COST_OPTIONS: CostOptions = {
  isCostPerCase: false,
  casePackIndex: 3,
  caseCostIndex: null,
  unitOfMeasureIndex: null,
  unitsPerCost: 1,
  discountIndex: null,
  discountUnit: null,
  listPriceIndex: null,
  maxUsualCost: null,
};

export const buildPriceSheet = createFactory<PriceSheet>(() => ({
  id: 'price-sheet-1',
  fileName: 'acme.csv',
  supplier: null,
  workbook: {
    worksheets: [{name: null, rowCount: 1}],
    oversizedWorksheetNames: [],
  },
  worksheetIndex: 0,
  worksheetName: null,
  headers: ['UPC', 'Dealer Price', 'Case Cost', 'Pack'],
  columnMapping: COLUMN_MAPPING,
  status: 'completed',
  currency: 'USD',
  foreignCurrency: null,
  rowCount: 1,
  processedRowCount: 1,
  candidateRowCount: 0,
  checkedRowCount: 0,
  resultRevision: 1,
  remainingSeconds: null,
  isRetrying: false,
  createdAt: '2027-01-02T12:00:00.000Z',
  startedAt: '2027-01-02T12:00:00.000Z',
}));

/** A preview of the columns of `buildPriceSheet`. */
export function buildPreview(
  overrides: Partial<PriceSheetPreview> = {},
): PriceSheetPreview {
  const sampleCells = ['036000291452', '10.00', '114.00', '12'];
  return {
    firstRows: [buildRowResult()],
    sampleCells,
    columns: sampleCells.map((cell, index) => ({
      sampleCells: [cell],
      costOptions: {...COST_OPTIONS, isCostPerCase: index === 2},
      costReadings: [],
    })),
    costCandidateIndexes: [1, 2],
    casePackCandidateIndexes: [3],
    unreadableRowCount: 0,
    ambiguousCost: null,
    decimalSeparator: null,
    foreignCurrency: null,
    skippedRows: {count: 0, firstRows: []},
    ...overrides,
  };
}

/** A listing with all of its checks. At a cost of 10.00 it is a Buy. */
export function buildMatch(
  overrides: Partial<ProductDetail> = {},
  status: Restriction['status'] = 'allowed',
): RowMatch {
  const product = buildProductDetail(overrides);
  return {
    product,
    restriction: buildRestriction({status}),
    eligibility: {isEligible: true, reasons: []},
    eligibilityStatus: {fetchedAt: product.fetchedAt, failure: null},
  };
}

export function buildRowResult(overrides: Partial<RowResult> = {}): RowResult {
  const match = buildMatch();
  return {
    rowNumber: 2,
    description: 'Tile set',
    itemNumber: '',
    code: TEST_GTIN,
    alternateCode: null,
    unitCost: '10.00',
    casePack: null,
    caseCost: null,
    isCostPerCase: false,
    costFormula: null,
    error: null,
    matches: [match],
    lookedUpAt: match.product.fetchedAt,
    ...overrides,
  };
}

/** Builds a row and judges it for a linked seller with the default parameters. */
export function evaluateRow(
  overrides: Partial<RowResult> = {},
  productInputs?: Partial<ProductInputs>,
): EvaluatedRow {
  const row = buildRowResult(overrides);
  const context = {
    parameters: buildParameters(),
    sellerLinkStatus: 'linked',
    ownership: null,
  } as const;
  const verdicts = row.matches.map(match =>
    evaluateMatch({row, match, productInputs}, context),
  );
  return buildEvaluatedRow(row, verdicts);
}
