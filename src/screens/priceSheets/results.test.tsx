import {FlashList} from '@shopify/flash-list';
import {screen} from '@testing-library/react-native';

import type {EvaluatedMatch} from '../../models/priceSheets/priceSheetResults';
import {
  buildMatch,
  buildRowResult,
  COLUMN_MAPPING,
  renderPriceSheetDetail,
} from '../../testing/priceSheets';
import {pressControl} from '../../testing/renderApp';

// Profits are 1.00, 15.00 and 22.00, and ROIs are 6%, 750% and 73%.
const ROWS = [
  buildRowResult({
    rowNumber: 2,
    unitCost: '16.00',
    matches: [buildMatch({title: 'Product A', salesEstimate: 900})],
  }),
  buildRowResult({
    rowNumber: 3,
    unitCost: '2.00',
    matches: [buildMatch({title: 'Product B', salesEstimate: null})],
  }),
  buildRowResult({
    rowNumber: 4,
    unitCost: '30.00',
    matches: [buildMatch({title: 'Product C', price: '60.00'}, 'restricted')],
  }),
  buildRowResult({rowNumber: 5, description: 'Mug', matches: []}),
  buildRowResult({
    rowNumber: 6,
    description: 'Lamp',
    code: null,
    unitCost: null,
    error: {code: 'rounded_code', cell: '7.65432E+11'},
    matches: [],
  }),
];

/** FlashList recycles its rows, so their order in the tree is not their order on screen. */
function listTitles(): string[] {
  const matches: EvaluatedMatch[] = screen.UNSAFE_getAllByType(FlashList).at(-1)
    ?.props.data;
  return matches.map(({product}) => product.title);
}

it('shows the profit and ROI of a row', async () => {
  await renderPriceSheetDetail();

  expect(screen.getByText('+$7.00')).toBeOnTheScreen();
  expect(screen.getByText('70% ROI')).toBeOnTheScreen();
});

it('shows "Pay up to" for a sheet without costs', async () => {
  await renderPriceSheetDetail({
    sheet: {columnMapping: {...COLUMN_MAPPING, costIndex: null}},
    rows: [buildRowResult({unitCost: null})],
  });

  expect(screen.getByText('$13.07')).toBeOnTheScreen();
});

it.each([
  ['Profit', ['Product C', 'Product B', 'Product A']],
  ['ROI', ['Product B', 'Product C', 'Product A']],
  ['Sales', ['Product A', 'Product C', 'Product B']],
])('sorts by %s', async (sortLabel, expectedTitles) => {
  await renderPriceSheetDetail({rows: ROWS});

  await pressControl('Sort: Profit');
  await pressControl(sortLabel, 'radio');

  expect(listTitles()).toEqual(expectedTitles);
});

it.each([
  ['Meets your targets', ['Product C', 'Product B']],
  ['Allowed', ['Product B', 'Product A']],
])('filters to %s', async (filterLabel, expectedTitles) => {
  await renderPriceSheetDetail({rows: ROWS});

  await pressControl(filterLabel, 'checkbox');

  expect(listTitles()).toEqual(expectedTitles);
});

it('offers to clear filters that hide every listing', async () => {
  await renderPriceSheetDetail({rows: ROWS.slice(0, 1)});

  await pressControl('Meets your targets', 'checkbox');
  await pressControl('Clear filters');

  expect(listTitles()).toEqual(['Product A']);
});

it('lists the rows without a listing', async () => {
  await renderPriceSheetDetail({rows: ROWS});

  await pressControl('No listing: 1', 'tab');

  expect(screen.getByText('Row 5 · Mug')).toBeOnTheScreen();
});

it('gives the number and cause of an unreadable row', async () => {
  await renderPriceSheetDetail({rows: ROWS});

  await pressControl('Unreadable: 1', 'tab');

  expect(screen.getByText('Row 6 · Lamp')).toBeOnTheScreen();
  expect(
    screen.getByText(/rounded this barcode to 7\.65432E\+11/),
  ).toBeOnTheScreen();
});

it('opens a product with its cost filled in', async () => {
  await renderPriceSheetDetail();

  await pressControl(/Magnetic Tiles/);

  expect(screen.getByLabelText('Buy cost')).toHaveDisplayValue('$10.00');
});

it('fills in no cost after a change of marketplace', async () => {
  await renderPriceSheetDetail({
    rows: [buildRowResult({matches: [buildMatch({currency: 'CAD'})]})],
  });

  await pressControl(/Magnetic Tiles/);

  expect(screen.getByLabelText('Buy cost')).toHaveDisplayValue('');
});

it('exports every row in the order of the file', async () => {
  const {platform} = await renderPriceSheetDetail({rows: ROWS});

  await pressControl('Export');
  await pressControl('Share');

  const file = jest.mocked(platform.shareFiles).mock.lastCall?.[0][0];
  expect(file?.content.match(/^\d,[^,]+/gm)).toEqual([
    '2,Matched',
    '3,Matched',
    '4,Matched',
    '5,No listing',
    '6,Unreadable',
  ]);
});

it('exports the listings as they are filtered and sorted', async () => {
  const {platform} = await renderPriceSheetDetail({rows: ROWS});
  await pressControl('Allowed', 'checkbox');

  await pressControl('Export');
  await pressControl(/Matched listings/, 'radio');
  await pressControl('Share');

  const file = jest.mocked(platform.shareFiles).mock.lastCall?.[0][0];
  expect(file?.content.match(/^\d/gm)).toEqual(['3', '2']);
});

it('returns to the list after a confirmed deletion', async () => {
  await renderPriceSheetDetail();

  await pressControl('Delete sheet');
  await pressControl('Delete');

  expect(screen.getByText('How it works')).toBeOnTheScreen();
});
