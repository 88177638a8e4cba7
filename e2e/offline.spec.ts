import {
  addItem,
  getButton,
  getField,
  getMetric,
  getVisibleText,
  openList,
  openProduct,
  openTab,
  saveSettings,
  saveSheet,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {fetchServerItems} from './support/records';
import {DEFAULT_PRODUCT} from './support/samples';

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

test('a purchase recorded offline survives a restart and becomes an item', async ({
  page,
  device,
  session,
}) => {
  await expect(getField(page, 'Barcode')).toBeVisible();
  await device.goOffline();
  await device.scanBarcode(DEFAULT_PRODUCT.code);
  await getButton(page, /Record purchase/).click();
  await saveSheet(page, {
    'List name': 'Clearance',
    Quantity: '2',
    'Buy cost': '10',
  });
  await device.launchApp();
  await expect(getVisibleText(page, 'Pending lookups · 1')).toBeVisible();

  await device.goOnline();

  await expect
    .poll(() => fetchServerItems(session))
    .toMatchObject([{asin: 'B0DEMO0001', quantity: 2, profitPerUnit: '8.00'}]);
  await openTab(page, 'Buy Lists');
  await expect(getButton(page, /^Clearance/)).toContainText('+$16.00 proj.');
});
