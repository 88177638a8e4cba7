import {enableContinuousScan, enterBarcode} from '../support/actions';
import {test} from '../support/fixtures';
import {
  APPROVAL_PRODUCT,
  BOOK_CODE,
  DEFAULT_PRODUCT,
  RESTRICTED_PRODUCT,
  SEVERAL_MATCHES_CODE,
} from '../support/samples';
import {startClearanceTrip} from '../support/trips';
import {captureScreen, fillField, pressButton, waitForText} from './steps';

test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});

test('scan history', async ({page, device}) => {
  await pressButton(page, 'Scan history');
  await captureScreen(page, 'scan-history-empty');
  await pressButton(page, 'Start scanning');

  await enableContinuousScan(page);
  await startClearanceTrip(page);
  for (const code of [
    '071234999996',
    BOOK_CODE,
    RESTRICTED_PRODUCT.code,
    '9781999123420',
    APPROVAL_PRODUCT.code,
    DEFAULT_PRODUCT.code,
  ]) {
    await enterBarcode(page, code);
  }
  await waitForText(page, DEFAULT_PRODUCT.title);
  await pressButton(page, 'Scan history');
  await page.getByRole('radio', {name: 'Best first'}).click();
  await page
    .getByText('Checking')
    .filter({visible: true})
    .first()
    .waitFor({state: 'hidden', timeout: 60_000});
  await captureScreen(page, 'scan-history');

  await device.goOffline();
  await pressButton(page, 'Search your scans');
  await fillField(page, 'Search your scans', 'kettle');
  await captureScreen(page, 'scan-history-offline-no-match');
});

test('a code with several listings', async ({page}) => {
  await enterBarcode(page, SEVERAL_MATCHES_CODE);
  await waitForText(page, 'up to');
  await captureScreen(page, 'product-results');
});

test('an offline purchase with several listings', async ({page, device}) => {
  await pressButton(page, 'Dismiss set-up');
  await device.goOffline();
  await enterBarcode(page, SEVERAL_MATCHES_CODE);
  await pressButton(page, /Record purchase/);
  await fillField(page, 'Quantity', '4');
  await fillField(page, 'Buy cost', '4.99');
  await pressButton(page, 'Save');

  await device.goOnline();
  await pressButton(page, /Choose a listing/);
  await waitForText(page, 'Pack of 3');
  await captureScreen(page, 'listing-picker');
  await pressButton(page, /Pack of 3/);
  await captureScreen(page, 'pack-question');
});
