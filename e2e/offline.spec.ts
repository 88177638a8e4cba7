import {
  addItem,
  enableContinuousScan,
  getButton,
  getField,
  getMetric,
  getVisibleText,
  openList,
  openProduct,
  saveBottomSheet,
  saveSettings,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {fetchServerItems} from './support/records';
import {BOOK_CODE, DEFAULT_PRODUCT} from './support/samples';
import {fillTrip, getScanCard, submitTrip} from './support/trips';

const UNRANKED_BOOK_CODE = '9781999123420';

test.describe('a cold start offline', () => {
  test.beforeEach(async ({page, device}) => {
    await saveSettings(page, {'Prep per unit': '1.00'});
    await addItem(page, DEFAULT_PRODUCT.code, {
      'List name': 'Clearance',
      'Buy cost': '10',
    });
    await device.goOffline();
    await device.launchApp();
  });

  test('opens signed in, with the lists', async ({page}) => {
    await openList(page, 'Clearance');

    await expect(getVisibleText(page, /^You're offline/)).toBeVisible();
    await expect(getButton(page, /Magnetic Tiles/)).toContainText('1 × $10.00');
  });

  test('calculates the profit of a cached product with the saved parameters', async ({
    page,
  }) => {
    await openProduct(page, DEFAULT_PRODUCT.code);

    await getField(page, 'Buy cost').fill('10');

    await expect(getVisibleText(page, /offline, from /)).toBeVisible();
    await expect(getMetric(page, 'profit each')).toContainText('$7.00');
  });
});

test.describe('a linked seller', () => {
  test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});

  test('an offline book sale survives a restart, and resolves on reconnection', async ({
    page,
    device,
    session,
  }) => {
    await expect(getField(page, 'Barcode')).toBeVisible();
    await device.goOffline();
    await getButton(page, /^What do you source/).click();
    await page.getByRole('checkbox', {name: 'Used books'}).click();
    await saveBottomSheet(page, {});
    await enableContinuousScan(page);
    await fillTrip(page, 'None', {
      Store: 'Library sale',
      'List name': 'Book sale',
      'Same price for all': '2',
    });
    await submitTrip(page);
    await device.scanBarcode(BOOK_CODE);
    await getButton(getScanCard(page), 'Add').click();
    await expect(getScanCard(page)).toContainText('Added 1 × $2.00');
    await device.launchApp();
    await device.scanBarcode(UNRANKED_BOOK_CODE);
    await expect(getField(page, 'Buy cost')).toHaveValue('$2.00');
    await expect(getVisibleText(page, 'Pending lookups · 2')).toBeVisible();

    await device.goOnline();

    await expect
      .poll(() => fetchServerItems(session))
      .toMatchObject([
        {
          supplier: 'Library sale',
          condition: 'used_good',
          buyCost: '2.00',
          listPrice: '28.00',
        },
      ]);
    await getButton(page, /^1 of 2 saved scans worth buying/).click();
    await expect(page.getByRole('heading', {name: /history/i})).toBeVisible();
  });
});
