import type {Page} from '@playwright/test';

import type {PriceSheetList} from '../../src/types/api';
import {getField} from '../support/actions';
import {setSwitches} from '../support/devServer';
import {test} from '../support/fixtures';
import {openPriceSheets, uploadFile} from '../support/priceSheets';
import {getGeneratedProduct} from '../support/samples';
import {
  captureScreen,
  closeBottomSheet,
  failRequests,
  holdRequests,
  pressButton,
  waitForText,
} from './steps';

const CASE_PRICES_CSV = `Lakeside Wholesale price list
Description,UPC Code,MSRP,Case Pack,Case Cost
Tile set,036000291452,29.99,6,60.00
Stand mixer,071234000012,1899.00,1,1204.50
Electric kettle,7.65432E+11,39.99,4,56.00
Coffee,071234000043,19.99,12,60.00
Speaker,071234000111,59.99,2,50.00
Puzzle,071234000166,19.99,6,30.00
Butane,B0DEMO0021,9.99,12,24.00
Desk lamp,071234999996,19.99,6,39.00
Water bottle,071234000128,29.99,bulk,60.00
`;
const AMBIGUOUS_CSV = 'EAN;Name;Price (EUR)\n071234000067;Board game;1.250\n';

const TWO_COSTS_CSV = `Item,Description,UPC,Dealer,Distributor,MSRP
T-100,Tile set,036000291452,12.00,10.00,29.99
C-210,Coffee,071234000043,6.10,5.25,19.99
`;

const UNCERTAIN_BASIS_CSV = `Description,UPC,Case Pack,Price,Discount
Coffee,071234000043,12,60.00,10%
Magnetic tile set,036000291452,12,132.00,12.5%
Speaker,071234000111,2,50.00,50/10
`;

const LIST_DISCOUNT_CSV = `Description,UPC,List Price,Discount
Coffee,071234000043,19.99,60%
Magnetic tile set,036000291452,29.99,55%
`;

function buildLongCsv(rowCount: number) {
  const lines = Array.from(
    {length: rowCount},
    (_, index) => `${getGeneratedProduct(index).code},9.50`,
  );
  return ['UPC,Cost', ...lines].join('\n');
}

/** Makes the server's price sheets appear to come from a workbook. */
async function addWorksheets(page: Page) {
  const worksheets = [
    {name: 'Toys', rowCount: 2},
    {name: 'Kitchen', rowCount: 418},
    {name: 'Terms', rowCount: 6},
  ];
  await page.route('**/price-sheets', async route => {
    if (route.request().method() !== 'GET') {
      return route.fallback();
    }
    const response = await route.fetch();
    const json: PriceSheetList = await response.json();
    for (const priceSheet of json.priceSheets) {
      priceSheet.worksheetName = 'Toys';
      priceSheet.workbook.worksheets = worksheets;
    }
    return route.fulfill({response, json});
  });
}

test('price sheets without a seller link', async ({page, device}) => {
  const releaseList = await holdRequests(page, '/price-sheets');
  await openPriceSheets(page);
  await captureScreen(page, 'price-sheets-loading');
  releaseList();
  await waitForText(page, 'How it works');
  await captureScreen(page, 'price-sheets-empty');

  const releaseUpload = await holdRequests(page, '/price-sheets');
  await uploadFile(page, 'Spring catalog.pdf', '%PDF');
  await captureScreen(page, 'price-sheets-uploading');
  releaseUpload();
  await waitForText(page, 'That file is a PDF');
  await captureScreen(page, 'price-sheets-upload-refused');

  await uploadFile(page, 'Import.csv', AMBIGUOUS_CSV);
  await waitForText(page, 'How does this supplier');
  await captureScreen(page, 'price-sheet-columns-unlinked-ambiguous');

  await device.goOffline();
  await device.launchApp();
  await openPriceSheets(page);
  await captureScreen(page, 'price-sheets-offline');
});

test.describe('with a seller link', () => {
  test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});
  test.beforeEach(({page}) => openPriceSheets(page));

  test('a question about the cost, in a workbook', async ({page}) => {
    await addWorksheets(page);
    await uploadFile(page, 'Globex 2027.xlsx', TWO_COSTS_CSV);
    await waitForText(page, 'Which is your cost?');
    await captureScreen(page, 'price-sheet-cost-question');
    await pressButton(page, 'Tab: Toys');
    await captureScreen(page, 'price-sheet-tabs');
    await page.unrouteAll({behavior: 'ignoreErrors'});
  });

  test('a cost that can be read in several ways', async ({page}) => {
    await uploadFile(page, 'Initech.csv', UNCERTAIN_BASIS_CSV);
    const choice = page.getByRole('radio', {name: /less Discount, per case/});
    await choice.scrollIntoViewIfNeeded();
    await captureScreen(page, 'price-sheet-cost-readings');
    await choice.click();
    await page.getByText("isn't a discount").scrollIntoViewIfNeeded();
    await captureScreen(page, 'price-sheet-cost-formulas');
  });

  test('a discount that can be turned off', async ({page}) => {
    await uploadFile(page, 'Globex.csv', LIST_DISCOUNT_CSV);
    await pressButton(page, /^Cost: /);
    await page
      .getByRole('radio', {name: /^List Price, per unit/})
      .scrollIntoViewIfNeeded();
    await captureScreen(page, 'price-sheet-discount-picker');
  });

  test('a completed price sheet', async ({page}) => {
    await uploadFile(page, 'Lakeside March.csv', CASE_PRICES_CSV);
    await pressButton(page, /^Supplier: /);
    await getField(page, 'Supplier').fill('Lakeside Wholesale');
    await captureScreen(page, 'price-sheet-supplier');
    await pressButton(page, 'Save');
    await waitForText(page, 'Row 3');
    await captureScreen(page, 'price-sheet-columns');
    await pressButton(page, /^Cost: /);
    await captureScreen(page, 'price-sheet-column-picker');
    await closeBottomSheet(page);
    await page.getByText('Titles, headings').scrollIntoViewIfNeeded();
    await captureScreen(page, 'price-sheet-preview');

    await pressButton(page, 'Check 9 rows');
    await waitForText(page, 'Check again');
    await captureScreen(page, 'price-sheet-results');
    await pressButton(page, 'Best first');
    await captureScreen(page, 'price-sheet-sort');
    await closeBottomSheet(page);
    await pressButton(page, 'Export');
    await captureScreen(page, 'price-sheet-export');
    await closeBottomSheet(page);
    await page.getByRole('radio', {name: 'Unreadable'}).click();
    await captureScreen(page, 'price-sheet-unreadable');
    await pressButton(page, 'Sheet options');
    await captureScreen(page, 'price-sheet-menu');
    await pressButton(page, 'Delete sheet');
    await captureScreen(page, 'price-sheet-confirm-delete');
  });

  test('a price sheet without costs', async ({page}) => {
    await failRequests(page, '/price-sheets/*/results*', {
      status: 500,
      code: 'internal_error',
    });
    await uploadFile(page, 'Manifest.csv', 'UPC\n036000291452\n071234000043\n');
    await pressButton(page, 'Check 2 rows');
    await waitForText(page, 'Retry');
    await waitForText(page, 'Finished');
    await captureScreen(page, 'price-sheet-results-error');

    await page.unrouteAll();
    await pressButton(page, 'Retry');
    await waitForText(page, 'Buy 1');
    await captureScreen(page, 'price-sheet-results-no-cost');
    await pressButton(page, /Row 3/);
    await captureScreen(page, 'price-sheet-listings');
    await closeBottomSheet(page);
    await page.getByRole('radio', {name: 'No listing'}).click();
    await captureScreen(page, 'price-sheet-results-filtered-out');
  });

  test('a price sheet whose checks are running', async ({page}) => {
    await setSwitches({upstreamLatencyMs: 300});
    await uploadFile(page, 'Harbor closeouts.csv', buildLongCsv(200));
    await pressButton(page, 'Check 200 rows');
    await page
      .getByText(/^[1-9]\d* of \d+ promising rows$/)
      .waitFor({timeout: 60_000});
    await captureScreen(page, 'price-sheet-checking');
    await pressButton(page, 'Cancel');
  });

  test('a running price sheet', async ({page, device}) => {
    await setSwitches({upstreamLatencyMs: 1500});
    await uploadFile(page, 'Northgate catalog.csv', buildLongCsv(5000));
    await pressButton(page, 'Check 5,000 rows');
    await waitForText(page, 'Getting prices');
    await captureScreen(page, 'price-sheet-starting');
    await waitForText(page, 'min left');
    await captureScreen(page, 'price-sheet-running');
    await pressButton(page, 'Cancel');
    await waitForText(page, 'Resume');
    await captureScreen(page, 'price-sheet-cancelled');
    await pressButton(page, 'Resume');
    await pressButton(page, 'Back');

    await uploadFile(page, 'Lakeside March.csv', CASE_PRICES_CSV);
    await pressButton(page, 'Check 9 rows');
    await waitForText(page, 'Waiting for Northgate');
    await captureScreen(page, 'price-sheet-queued');
    await pressButton(page, 'Back');
    await captureScreen(page, 'price-sheets-list');
    await pressButton(page, 'Back');
    await captureScreen(page, 'price-sheets-section');

    await pressButton(page, /Northgate/);
    await setSwitches({sellerTokenRevoked: true, upstreamLatencyMs: 0});
    await waitForText(page, 'Resume');
    await device.goOffline();
    await captureScreen(page, 'price-sheet-link-expired-offline');
  });
});
