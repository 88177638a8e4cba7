import {randomInt} from 'node:crypto';
import {EventEmitter, once} from 'node:events';

import {
  enableContinuousScan,
  enterBarcode,
  getButton,
  getField,
  getMetric,
  getProfitCard,
  getVisibleText,
} from './support/actions';
import {resetSwitches, setSwitches} from './support/devServer';
import {expect, test} from './support/fixtures';
import {fetchServerItems} from './support/records';
import {
  APPROVAL_PRODUCT,
  DEFAULT_PRODUCT,
  GENERATED_PRODUCT_COUNT,
  getGeneratedProduct,
  RESTRICTED_PRODUCT,
} from './support/samples';
import {getScanCard, startClearanceTrip} from './support/trips';

test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});

test('a camera read opens Product Detail', async ({page, device}) => {
  await device.scanBarcode(DEFAULT_PRODUCT.code);

  await expect(getProfitCard(page)).toBeVisible();
  await expect(getVisibleText(page, DEFAULT_PRODUCT.title)).toBeVisible();
});

test('a discounted clearance trip records a purchase at its real cost', async ({
  page,
  device,
  session,
}) => {
  const card = getScanCard(page);
  await enableContinuousScan(page);
  await startClearanceTrip(page);

  await device.scanBarcode(RESTRICTED_PRODUCT.code);
  await expect(card.getByTestId('verdict')).toHaveText('Skip');
  await device.scanBarcode(DEFAULT_PRODUCT.code);
  await expect(card.getByTestId('verdict')).toHaveText('Buy');
  await expect(getMetric(card, 'Pay up to, on the tag')).toContainText(
    '$25.57',
  );
  await getButton(card, 'Add').click();
  await expect(getField(card, 'Tag price')).toBeFocused();
  await page.keyboard.type('20');
  await getField(card, 'Quantity').fill('3');
  await getButton(card, 'Add').click();

  await expect(card).toContainText('Added 3 × $10.83');
  await expect(getButton(page, /^Friday clearance/)).toContainText(
    '1 item · $32.48',
  );
  await expect
    .poll(() => fetchServerItems(session))
    .toMatchObject([
      {
        supplier: 'Northgate Mart',
        quantity: 3,
        buyCost: '10.83',
        profitPerUnit: '7.17',
      },
    ]);
  expect(await page.evaluate(() => window.preview.playedSounds)).toEqual([
    'unsellable',
    'buy',
  ]);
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
  // The server's product cache is shared between tests, and a cached product needs no upstream call.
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
