import type {Page} from '@playwright/test';

import {enableContinuousScan, enterBarcode, getField} from '../support/actions';
import {test} from '../support/fixtures';
import {
  BOOK_CODE,
  DEFAULT_PRODUCT,
  RESTRICTED_PRODUCT,
  SEVERAL_MATCHES_CODE,
} from '../support/samples';
import {
  fillTrip,
  getScanCard,
  startClearanceTrip,
  submitTrip,
} from '../support/trips';
import {
  captureScreen,
  closeBottomSheet,
  failRequests,
  fillField,
  holdRequests,
  pressButton,
  waitForText,
} from './steps';

const UNLISTED_CODE = '071234999996';
const MULTIPACK_CODE = '071234000333';
/** The height of a number pad, less the tab bar that it covers. */
const KEYBOARD_OVERLAP = 210;

function waitForVerdict(page: Page) {
  return getScanCard(page)
    .getByRole('heading', {name: /^(Buy|Check|Skip|No listing)$/})
    .waitFor();
}

test('set-up', async ({page}) => {
  await waitForText(page, 'Make the numbers yours');
  await captureScreen(page, 'scan-first-use');
  await pressButton(page, /^What do you source/);
  await page.getByRole('checkbox', {name: 'Clearance'}).click();
  await page.getByRole('checkbox', {name: 'Used books'}).click();
  await captureScreen(page, 'setup-sourcing');
  await pressButton(page, 'Save');
  await captureScreen(page, 'scan-setup');
  await pressButton(page, /^Your costs and targets/);
  await captureScreen(page, 'setup-costs');
  await closeBottomSheet(page);
  await pressButton(page, /^Link Amazon/);
  await captureScreen(page, 'setup-link');
  await closeBottomSheet(page);
  await pressButton(page, 'Dismiss set-up');
  await captureScreen(page, 'scan-empty');
});

test('camera', async ({page, device}) => {
  await waitForText(page, 'Start a trip');
  await device.setCamera({permission: 'not_requested'});
  await captureScreen(page, 'scan-permission-not-requested');
  await device.setCamera({permission: 'granted', hasDevice: false});
  await captureScreen(page, 'scan-no-camera');
  await device.setCamera({permission: 'denied'});
  await enterBarcode(page, '036000291453');
  await captureScreen(page, 'scan-denied-unreadable');
});

test('lookup outcomes', async ({page}) => {
  await pressButton(page, 'Dismiss set-up');
  const releaseRequests = await holdRequests(page, '/products/by-upc/*');
  await enterBarcode(page, UNLISTED_CODE);
  await captureScreen(page, 'scan-looking-up');
  releaseRequests();
  await waitForText(page, 'No listing for');
  await captureScreen(page, 'scan-no-match');

  await enterBarcode(page, '201234004998');
  await waitForText(page, 'store label');
  await captureScreen(page, 'scan-store-label');
  await enterBarcode(page, '078073003501');
  await captureScreen(page, 'scan-paperback');

  await failRequests(page, '/products/**', {status: 429, code: 'rate_limited'});
  await enterBarcode(page, DEFAULT_PRODUCT.code);
  await waitForText(page, 'Busy, try again');
  await captureScreen(page, 'scan-busy');
});

test('continuous scan while unlinked', async ({page, device}) => {
  await enableContinuousScan(page);
  await device.scanBarcode(DEFAULT_PRODUCT.code);
  await waitForVerdict(page);
  await captureScreen(page, 'rapid-scan-unlinked');
});

test.describe('a linked seller', () => {
  test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});

  test('clearance trip', async ({page, device, viewport}) => {
    await enableContinuousScan(page);
    await startClearanceTrip(page);
    await pressButton(page, /^Northgate Mart/);
    await captureScreen(page, 'trip');
    await closeBottomSheet(page);

    for (const [code, name] of [
      ['9781999123420', 'skip'],
      [RESTRICTED_PRODUCT.code, 'restricted'],
      [DEFAULT_PRODUCT.code, 'buy'],
    ] as const) {
      await device.scanBarcode(code);
      await waitForVerdict(page);
      await captureScreen(page, `rapid-scan-${name}`);
    }
    await fillField(page, 'Tag price', '20');
    await fillField(page, 'Quantity', '3');
    await pressButton(page, 'Add');
    await captureScreen(page, 'rapid-scan-added');

    await device.scanBarcode('071234000203');
    await waitForVerdict(page);
    await fillField(page, 'Tag price', '6');
    await fillField(page, 'Quantity', '4');
    await captureScreen(page, 'rapid-scan-check');

    await enterBarcode(page, DEFAULT_PRODUCT.code);
    await waitForText(page, 'Already recorded');
    await captureScreen(page, 'rapid-scan-already-bought');

    await getField(page, 'Tag price').focus();
    await page.evaluate(() => window.preview.setKeyboardVisible(true));
    if (viewport) {
      await page.setViewportSize({
        ...viewport,
        height: viewport.height - KEYBOARD_OVERLAP,
      });
    }
    await captureScreen(page, 'rapid-scan-keyboard');
  });

  test('other verdicts', async ({page, device}) => {
    await pressButton(page, 'Dismiss set-up');
    await enableContinuousScan(page);
    for (const [code, name] of [
      [SEVERAL_MATCHES_CODE, 'several'],
      ['071234000173', 'no-weight'],
      [MULTIPACK_CODE, 'four-reasons'],
      ['071234000197', 'long-title'],
      ['071234000012', 'high-price'],
    ] as const) {
      await device.scanBarcode(code);
      await waitForVerdict(page);
      await captureScreen(page, `rapid-scan-${name}`);
    }

    const releaseRequests = await holdRequests(page, '/products/batch');
    await device.scanBarcode(DEFAULT_PRODUCT.code);
    await captureScreen(page, 'rapid-scan-looking-up');
    await device.scanBarcode(UNLISTED_CODE);
    releaseRequests();
    await waitForText(page, 'Worth buying: Brightbuild');
    await captureScreen(page, 'rapid-scan-missed-buy');

    await pressButton(page, /^Worth buying/);
    await captureScreen(page, 'rapid-scan-no-trip');
    await page.getByRole('switch', {name: 'Rapid scan'}).click();
    await captureScreen(page, 'scan');
  });

  test('multipack', async ({page, device}) => {
    await enableContinuousScan(page);
    await device.scanBarcode(MULTIPACK_CODE);
    await waitForVerdict(page);
    await fillField(page, 'Tag price', '4');
    await captureScreen(page, 'rapid-scan-multipack');
  });

  test('offline book sale', async ({page, device}) => {
    await pressButton(page, 'Dismiss set-up');
    await enableContinuousScan(page);
    await fillTrip(page, 'None', {
      Store: 'Library sale',
      'List name': 'Book sale',
      'Same price for all': '2',
    });
    await captureScreen(page, 'trip-start');
    await submitTrip(page);
    await device.scanBarcode(DEFAULT_PRODUCT.code);
    await waitForVerdict(page);
    await device.goOffline();
    await captureScreen(page, 'rapid-scan-saved-figures');

    await device.scanBarcode(BOOK_CODE);
    await device.scanBarcode(SEVERAL_MATCHES_CODE);
    await captureScreen(page, 'rapid-scan-offline');
    await fillField(page, 'Quantity', '4');
    await pressButton(page, 'Add');
    await waitForText(page, 'Added');
    await page.getByRole('switch', {name: 'Rapid scan'}).click();
    await pressButton(page, new RegExp(`^${SEVERAL_MATCHES_CODE}`));
    await fillField(page, 'Quantity', '3');
    await captureScreen(page, 'record-purchase');
    await pressButton(page, 'Save');
    await waitForText(page, 'Bought 3');
    await captureScreen(page, 'scan-offline-pending');

    await device.goOnline();
    await waitForText(page, '1 of 2 saved scans');
    await captureScreen(page, 'scan-needs-listing');
  });
});
