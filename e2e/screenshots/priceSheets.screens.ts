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

const CASE_PRICES_CSV = `Description,UPC Code,MSRP,Case Pack,Case Cost
Tile set,036000291452,29.99,6,60.00
Stand mixer,071234000012,1899.00,1,1204.50
Electric kettle,7.65432E+11,39.99,4,56.00
Coffee,071234000043,19.99,12,60.00
Speaker,071234000111,59.99,2,50.00
Puzzle,071234000166,19.99,6,30.00
Desk lamp,071234999996,19.99,6,39.00
Water bottle,071234000128,29.99,bulk,60.00
`;
const AMBIGUOUS_CSV = 'EAN;Name;Price (EUR)\n071234000067;Board game;1.250\n';

test('price sheets without a seller link', async ({page, device}) => {
  const releaseList = await holdRequests(page, '/price-sheets');
  await openPriceSheets(page);
  await captureScreen(page, 'sheets-loading');
  releaseList();
  await waitForText(page, 'How it works');
  await captureScreen(page, 'sheets-empty');

  const releaseUpload = await holdRequests(page, '/price-sheets');
  await uploadFile(page, 'Spring catalog.pdf', '%PDF');
  await captureScreen(page, 'sheets-uploading');
  releaseUpload();
  await waitForText(page, 'That kind of file');
  await captureScreen(page, 'sheets-upload-refused');

  await uploadFile(page, 'Import.csv', AMBIGUOUS_CSV);
  await waitForText(page, 'How does this supplier');
  await captureScreen(page, 'sheet-columns-unlinked-ambiguous');

  await device.goOffline();
  await device.launchApp();
  await openPriceSheets(page);
  await captureScreen(page, 'sheets-offline');
});

test.describe('with a seller link', () => {
  test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});
  test.beforeEach(({page}) => openPriceSheets(page));

  test('a completed price sheet', async ({page}) => {
    await uploadFile(page, 'Lakeside March.csv', CASE_PRICES_CSV);
    await waitForText(page, 'Row 2');
    await captureScreen(page, 'sheet-columns');
    await pressButton(page, /^Cost: /);
    await captureScreen(page, 'sheet-column-picker');
    await closeBottomSheet(page);

    await pressButton(page, 'Check 8 rows');
    await waitForText(page, '6 listings');
    await captureScreen(page, 'sheet-results');
    await pressButton(page, 'Sort: Profit');
    await captureScreen(page, 'sheet-sort');
    await closeBottomSheet(page);
    await pressButton(page, 'Export');
    await captureScreen(page, 'sheet-export');
    await closeBottomSheet(page);
    await page.getByRole('tab', {name: 'No listing'}).click();
    await captureScreen(page, 'sheet-no-listing');
    await page.getByRole('tab', {name: 'Unreadable'}).click();
    await captureScreen(page, 'sheet-unreadable');
    await pressButton(page, 'Delete sheet');
    await captureScreen(page, 'sheet-confirm-delete');
  });

  test('a price sheet without costs', async ({page}) => {
    await failRequests(page, '/price-sheets/*/results*', {
      status: 500,
      code: 'internal_error',
    });
    await uploadFile(page, 'Manifest.csv', 'UPC\n071234000067\n');
    await pressButton(page, 'Check 1 row');
    await waitForText(page, 'Retry');
    await captureScreen(page, 'sheet-results-error');

    await page.unrouteAll();
    await pressButton(page, 'Retry');
    await waitForText(page, '1 listing');
    await captureScreen(page, 'sheet-results-no-cost');
    await page.getByRole('checkbox', {name: 'Allowed'}).click();
    await captureScreen(page, 'sheet-results-filtered-out');
  });

  test('a running price sheet', async ({page, device}) => {
    const codes = Array.from(
      {length: 2000},
      (_, index) => getGeneratedProduct(index).code,
    );
    await setSwitches({upstreamLatencyMs: 200});
    await uploadFile(
      page,
      'Northgate catalog.csv',
      ['UPC,Cost', ...codes.map(code => `${code},14.50`)].join('\n'),
    );
    await pressButton(page, 'Check 2,000 rows');
    await waitForText(page, 'Checking the first rows');
    await captureScreen(page, 'sheet-starting');
    await waitForText(page, 'min left');
    await captureScreen(page, 'sheet-running');
    await pressButton(page, 'Cancel');
    await waitForText(page, 'Resume');
    await captureScreen(page, 'sheet-cancelled');
    await pressButton(page, 'Resume');
    await pressButton(page, 'Back');
    await captureScreen(page, 'sheets-list');

    await pressButton(page, /Northgate/);
    await setSwitches({sellerTokenRevoked: true});
    await waitForText(page, 'Resume');
    await device.goOffline();
    await captureScreen(page, 'sheet-link-expired-offline');
  });
});
