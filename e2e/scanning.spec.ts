import {randomInt} from 'node:crypto';
import {EventEmitter, once} from 'node:events';

import {
  enableContinuousScan,
  enterBarcode,
  getButton,
  getField,
  getProfitCard,
  getVisibleText,
} from './support/actions';
import {resetSwitches, setSwitches} from './support/devServer';
import {expect, test} from './support/fixtures';
import {
  APPROVAL_PRODUCT,
  DEFAULT_PRODUCT,
  GENERATED_PRODUCT_COUNT,
  getGeneratedProduct,
  RESTRICTED_PRODUCT,
} from './support/samples';

test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});

test('a camera read opens Product Detail', async ({page, device}) => {
  await device.scanBarcode(DEFAULT_PRODUCT.code);

  await expect(getProfitCard(page)).toBeVisible();
  await expect(getVisibleText(page, DEFAULT_PRODUCT.title)).toBeVisible();
});

test('rapid scan gives each read a verdict with no tap between reads', async ({
  page,
  device,
}) => {
  await enableContinuousScan(page);

  await device.scanBarcode(DEFAULT_PRODUCT.code);
  await expect(getButton(page, /^Worth a look/)).toContainText(
    DEFAULT_PRODUCT.title,
  );

  await device.scanBarcode(RESTRICTED_PRODUCT.code);
  await expect(getButton(page, /^Restricted/)).toContainText(
    RESTRICTED_PRODUCT.title,
  );
  await expect(getButton(page, /Magnetic Tiles/)).toContainText('$13.84');
});

test('a Bluetooth scanner loses no code while a lookup is running', async ({
  page,
}) => {
  const products = [DEFAULT_PRODUCT, RESTRICTED_PRODUCT, APPROVAL_PRODUCT];
  await enableContinuousScan(page);
  await getField(page, 'Barcode').focus();
  const scanner = new EventEmitter();
  const typingFinished = once(scanner, 'finish');
  await page.route('**/products/batch', async route => {
    await typingFinished;
    await route.continue();
  });

  await page.keyboard.type(products.map(({code}) => `${code}\n`).join(''));
  scanner.emit('finish');

  for (const {title} of products) {
    await expect(getVisibleText(page, title)).toBeVisible();
  }
  await expect(getField(page, 'Barcode')).toBeEmpty();
  await expect(getField(page, 'Barcode')).toBeFocused();
});

test.describe('with a busy upstream', () => {
  // The server's product cache outlives a test, and would hide the upstream.
  const getUncachedProduct = () =>
    getGeneratedProduct(randomInt(GENERATED_PRODUCT_COUNT));

  test.beforeEach(() => setSwitches({upstream429: true}));

  test('the lookup is retried once, then shows "Busy, try again"', async ({
    page,
  }) => {
    const statuses: number[] = [];
    page.on('response', response => {
      if (response.url().includes('/by-upc/')) {
        statuses.push(response.status());
      }
    });

    await enterBarcode(page, getUncachedProduct().code);

    await expect(getVisibleText(page, 'Busy, try again')).toBeVisible();
    expect(statuses).toEqual([429, 429]);
  });

  test('Retry opens the product once the upstream has recovered', async ({
    page,
  }) => {
    await enterBarcode(page, getUncachedProduct().code);
    await expect(getVisibleText(page, 'Busy, try again')).toBeVisible();
    await resetSwitches();

    await getButton(page, 'Retry').click();

    await expect(getProfitCard(page)).toBeVisible();
  });
});
