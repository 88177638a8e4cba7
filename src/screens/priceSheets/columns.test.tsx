import {screen} from '@testing-library/react-native';

import {buildAccount, UNLINKED_SELLER} from '../../testing/factories';
import {
  buildRowResult,
  COLUMN_MAPPING,
  COST_OPTIONS,
} from '../../testing/priceSheetFactories';
import {
  type PriceSheetOptions,
  renderPriceSheetDetail,
} from '../../testing/priceSheets';
import {pressControl} from '../../testing/renderApp';

function renderDraft({priceSheet, ...options}: PriceSheetOptions = {}) {
  return renderPriceSheetDetail({
    priceSheet: {status: 'draft', processedRowCount: 0, ...priceSheet},
    ...options,
  });
}

function getCheckButton() {
  return screen.getByRole('button', {name: 'Check 1 row'});
}

it('shows the division of a case cost', async () => {
  await renderDraft({
    rows: [buildRowResult({costFormula: '48.00 / 12', unitCost: '4.00'})],
  });

  expect(screen.getByText('48.00 / 12 = 4.00')).toBeOnTheScreen();
});

it('disables Check until the question about the cost is answered', async () => {
  const {server} = await renderDraft({
    priceSheet: {columnMapping: {...COLUMN_MAPPING, costIndex: null}},
  });
  expect(getCheckButton()).toBeDisabled();

  await pressControl(/Case Cost/, 'radio');
  await pressControl('Check 1 row');

  expect(server.listRequests('POST /price-sheets/*/start')).toMatchObject([
    {body: {costIndex: 2, isCostPerCase: true, casePackIndex: 3}},
  ]);
});

it('starts with the reading of the cost that the user picks', async () => {
  const costReadings = [
    {
      costOptions: COST_OPTIONS,
      exampleRow: buildRowResult({unitCost: '48.00'}),
    },
    {
      costOptions: {...COST_OPTIONS, isCostPerCase: true},
      exampleRow: buildRowResult({costFormula: '48.00 / 12', unitCost: '4.00'}),
    },
  ];
  const {server} = await renderDraft({
    priceSheet: {columnMapping: {...COLUMN_MAPPING, costIndex: null}},
    preview: {
      columns: [{sampleCells: [], costOptions: COST_OPTIONS, costReadings}],
      costCandidateIndexes: [0],
    },
  });

  await pressControl(/48\.00 \/ 12 = 4\.00 each/, 'radio');
  await pressControl('Check 1 row');

  expect(server.listRequests('POST /price-sheets/*/start')).toMatchObject([
    {body: {costIndex: 0, isCostPerCase: true}},
  ]);
});

it('keeps a cost per case when its column is chosen again', async () => {
  await renderDraft({
    priceSheet: {columnMapping: {...COLUMN_MAPPING, ...COST_OPTIONS}},
  });
  await pressControl('Case', 'radio');
  await pressControl('Cost: Dealer Price');

  await pressControl(/Dealer Price/, 'radio');

  expect(screen.getByRole('radio', {name: 'Case'})).toBeChecked();
});

it.each([
  ['discount', {discountIndex: 2, discountUnit: 'percent'}],
  ['division by 100', {unitsPerCost: 100}],
])('lets the user turn off a proposed %s', async (_description, options) => {
  const costOptions = {...COST_OPTIONS, ...options};
  const column = {sampleCells: [], costOptions, costReadings: []};
  const {server} = await renderDraft({
    priceSheet: {columnMapping: {...COLUMN_MAPPING, ...costOptions}},
    preview: {columns: [column, column]},
  });
  await pressControl(/^Cost: Dealer Price/);

  await pressControl(/^Dealer Price, per unit/, 'radio');
  await pressControl('Check 1 row');

  expect(server.listRequests('POST /price-sheets/*/start')).toMatchObject([
    {body: {costIndex: 1, discountIndex: null, unitsPerCost: 1}},
  ]);
});

it("says that a discounted column's samples are before the discount", async () => {
  const costOptions = {...COST_OPTIONS, discountIndex: 2};
  await renderDraft({
    preview: {
      columns: [{sampleCells: ['19.99'], costOptions, costReadings: []}],
    },
  });

  await pressControl(/^Cost: /);

  expect(screen.getByText('Before the discount: 19.99')).toBeOnTheScreen();
});

it('disables Check when no row is readable', async () => {
  await renderDraft({preview: {unreadableRowCount: 1}});

  expect(getCheckButton()).toBeDisabled();
});

it("keeps a draft's choices after Back", async () => {
  await renderDraft();
  await pressControl('Cost: Dealer Price');
  await pressControl(/Case Cost/, 'radio');

  await pressControl('Back');
  await pressControl(/acme\.csv/);

  expect(screen.getByRole('button', {name: 'Cost: Case Cost'})).toBeEnabled();
});

it('switches to the worksheet that the user picks', async () => {
  const worksheets = ['Toys', 'Pets'].map(name => ({name, rowCount: 1}));
  const {priceSheet} = await renderDraft({
    priceSheet: {
      worksheetName: 'Toys',
      workbook: {worksheets, oversizedWorksheetNames: []},
    },
  });

  await pressControl('Tab: Toys');
  await pressControl(/Pets/, 'radio');

  expect(priceSheet.worksheetIndex).toBe(1);
});

it('previews an ambiguous cost in the number format that the user picks', async () => {
  const {server} = await renderDraft({preview: {ambiguousCost: '1.250'}});

  await pressControl(/Like 1\.234,50/, 'radio');

  const requests = server.listRequests('POST /price-sheets/*/preview');
  expect(requests.map(({body}) => body.decimalSeparator)).toEqual([null, ',']);
});

it('warns that costs in another currency are not converted', async () => {
  await renderDraft({preview: {foreignCurrency: 'EUR'}});

  expect(screen.getByText(/in EUR\. They count as USD/)).toBeOnTheScreen();
});

it('offers the seller link instead of starting when unlinked', async () => {
  await renderDraft({account: buildAccount({sellerLink: UNLINKED_SELLER})});

  expect(getCheckButton()).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Link account'})).toBeEnabled();
});

it('restarts a finished lookup with corrected columns', async () => {
  const {server} = await renderPriceSheetDetail();

  await pressControl('Sheet options');
  await pressControl(/Change columns/);
  await pressControl('Cost: Dealer Price');
  await pressControl(/Case Cost/, 'radio');
  await pressControl('Check 1 row again');

  expect(server.listRequests('POST /price-sheets/*/restart')).toMatchObject([
    {body: {costIndex: 2}},
  ]);
  expect(screen.getByText('To buy')).toBeOnTheScreen();
});
