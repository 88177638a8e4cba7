import {enableContinuousScan, enterBarcode} from '../support/actions';
import {test} from '../support/fixtures';
import {
  captureScreen,
  failRequests,
  fillField,
  holdRequests,
  loadProduct,
  pressButton,
  waitForText,
} from './steps';

test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});

test('camera', async ({page, device}) => {
  await waitForText(page, 'Line up the barcode');
  await captureScreen(page, 'scan-first-use');
  await device.setCamera({permission: 'not_requested'});
  await captureScreen(page, 'scan-permission-not-requested');
  await device.setCamera({permission: 'granted', hasDevice: false});
  await captureScreen(page, 'scan-no-camera');
  await device.setCamera({permission: 'denied'});
  await enterBarcode(page, '036000291453');
  await captureScreen(page, 'scan-denied-unreadable');
});

test('lookup outcomes', async ({page}) => {
  const releaseRequests = await holdRequests(page, '/products/by-upc/*');
  await enterBarcode(page, '071234999996');
  await captureScreen(page, 'scan-looking-up');
  releaseRequests();
  await waitForText(page, 'No listing for');
  await captureScreen(page, 'scan-no-match');

  await enterBarcode(page, '201234004998');
  await waitForText(page, 'store label');
  await captureScreen(page, 'scan-store-label');

  await enterBarcode(page, '071234000043');
  await waitForText(page, 'Check the pack size');
  await captureScreen(page, 'product-results');
  await pressButton(page, 'Back');

  await failRequests(page, '/products/by-upc/*', {
    status: 429,
    code: 'rate_limited',
  });
  await enterBarcode(page, '036000291452');
  await waitForText(page, 'Busy, try again');
  await captureScreen(page, 'scan-busy');
});

test('rapid scan and history', async ({page, device}) => {
  await pressButton(page, 'Scan history');
  await captureScreen(page, 'scan-history-empty');
  await pressButton(page, 'Back');

  await page.getByRole('switch', {name: 'Rapid scan'}).click();
  const scans = [
    {code: '071234000043', text: '2 listings match', name: 'several'},
    {code: '9781999123420', text: 'Proceedings', name: 'skip'},
    {code: '071234000036', text: 'Pack of 2', name: 'multipack'},
    {code: '071234000111', text: 'Wavecrest', name: 'approval'},
    {code: '071234000067', text: 'Castle Rush', name: 'restricted'},
    {code: '036000291452', text: 'Starter Set', name: 'candidate'},
  ];
  for (const {code, text, name} of scans) {
    await device.scanBarcode(code);
    await waitForText(page, text);
    await captureScreen(page, `rapid-scan-${name}`);
  }

  await page.getByRole('switch', {name: 'Rapid scan'}).click();
  await loadProduct(page, '036000291452');
  await fillField(page, 'Buy cost', '10');
  await pressButton(page, 'Scan next');
  await captureScreen(page, 'scan');
  await pressButton(page, 'Scan history');
  await captureScreen(page, 'scan-history');
  await fillField(page, 'Search your scans', 'kettle');
  await captureScreen(page, 'scan-history-no-match');
});

test('rapid scan without a verdict', async ({page, device}) => {
  await enableContinuousScan(page);
  await device.scanBarcode('071234000173');
  await waitForText(page, 'no weight');
  await captureScreen(page, 'rapid-scan-no-weight');

  const releaseRequests = await holdRequests(page, '/products/batch');
  await device.scanBarcode('071234999996');
  await captureScreen(page, 'rapid-scan-looking-up');
  releaseRequests();
  await waitForText(page, 'No listing for');
  await captureScreen(page, 'rapid-scan-no-listing');

  await device.goOffline();
  await device.scanBarcode('036000291452');
  await captureScreen(page, 'rapid-scan-offline');
});

test('pending lookups', async ({page, device}) => {
  await waitForText(page, 'Recent scans');
  await device.goOffline();
  await device.scanBarcode('071234000067');
  await waitForText(page, 'Pending lookups · 1');
  await device.scanBarcode('071234000043');
  await pressButton(page, /^071234000043/);
  await fillField(page, 'Quantity', '4');
  await fillField(page, 'Buy cost', '4.99');
  await captureScreen(page, 'record-purchase');
  await pressButton(page, 'Save');
  await waitForText(page, 'Bought');
  await captureScreen(page, 'scan-offline-pending');

  await device.goOnline();
  await waitForText(page, 'Needs a listing');
  await captureScreen(page, 'scan-needs-listing');
  await pressButton(page, 'Choose a listing');
  await captureScreen(page, 'listing-picker');
  await pressButton(page, /Pack of 3/);
  await captureScreen(page, 'pack-question');
});
