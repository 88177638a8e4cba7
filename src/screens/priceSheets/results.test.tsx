import {screen} from '@testing-library/react-native';

import {buildMatch, buildRowResult} from '../../testing/priceSheetFactories';
import {
  renderPriceSheetDetail,
  renderPriceSheets,
} from '../../testing/priceSheets';
import {getField, pressControl} from '../../testing/renderApp';

const ROWS = [
  buildRowResult({rowNumber: 2, unitCost: '16.00'}),
  buildRowResult({rowNumber: 3}),
  buildRowResult({
    rowNumber: 4,
    description: 'Lamp',
    code: null,
    unitCost: null,
    error: {code: 'rounded_code', cell: '7.65432E+11'},
    matches: [],
  }),
];

it('counts the rows to buy in the list of price sheets', async () => {
  await renderPriceSheets({rows: ROWS});

  expect(screen.getByText('1 to buy')).toBeOnTheScreen();
});

it('replaces the result of a row when its checks arrive', async () => {
  const restrictedRow = buildRowResult({
    matches: [buildMatch({}, 'restricted')],
  });

  await renderPriceSheetDetail({rows: [buildRowResult(), restrictedRow]});

  expect(screen.getByRole('radio', {name: 'All 1'})).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Skip 1'})).toBeOnTheScreen();
});

it('gives the number and cause of an unreadable row', async () => {
  await renderPriceSheetDetail({rows: ROWS});

  await pressControl('Unreadable 1', 'radio');

  expect(screen.getByText('Row 4 · Lamp')).toBeOnTheScreen();
  expect(
    screen.getByText(/rounded this barcode to 7\.65432E/),
  ).toBeOnTheScreen();
});

it('shows the date of the lookup', async () => {
  await renderPriceSheetDetail();

  expect(screen.getByText(/Prices as of Jan 2/)).toBeOnTheScreen();
});

it('repeats the lookup on "Check again"', async () => {
  const {server} = await renderPriceSheetDetail();

  await pressControl('Check again');

  expect(server.listRequests('POST /price-sheets/*/restart')).toHaveLength(1);
});

it.each([
  ['its own cost', {}, '$10.00'],
  ['no cost if it has none', {unitCost: null}, ''],
  [
    'no cost in another currency',
    {matches: [buildMatch({currency: 'CAD'})]},
    '',
  ],
])('opens a row with %s', async (_description, overrides, expectedText) => {
  await renderPriceSheetDetail({
    rows: [
      buildRowResult({rowNumber: 2, unitCost: '8.00'}),
      buildRowResult({rowNumber: 3, ...overrides}),
    ],
  });
  await pressControl(/Row 2/);
  await pressControl('Results');

  await pressControl(/Row 3/);

  expect(getField('Buy cost')).toHaveDisplayValue(expectedText);
});

it('gives a purchase the supplier of the price sheet', async () => {
  await renderPriceSheetDetail({priceSheet: {supplier: 'Acme Wholesale'}});

  await pressControl(/Row 2/);
  await pressControl('Add to buy list');

  expect(getField('Supplier')).toHaveDisplayValue('Acme Wholesale');
});

it.each([
  [/Every row/, ['2', '3', '4']],
  [/The rows shown/, ['3']],
])('exports %s', async (optionName, expectedRowNumbers) => {
  const {platform} = await renderPriceSheetDetail({rows: ROWS});
  await pressControl('Buy 1', 'radio');

  await pressControl('Export');
  await pressControl(optionName, 'radio');
  await pressControl('Share');

  const file = jest.mocked(platform.shareFiles).mock.lastCall?.[0][0];
  expect(file?.content.match(/^\d/gm)).toEqual(expectedRowNumbers);
});

it('returns to the list after a confirmed deletion', async () => {
  await renderPriceSheetDetail();

  await pressControl('Sheet options');
  await pressControl(/Delete sheet/);
  await pressControl('Delete');

  expect(screen.getByText('How it works')).toBeOnTheScreen();
});
