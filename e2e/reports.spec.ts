import type {Page} from '@playwright/test';

import {
  addItem,
  getButton,
  getMetric,
  getVisibleText,
  openAuthBrowser,
  openProduct,
  openTab,
  saveBottomSheet,
  shareExport,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {parseCsv} from './support/records';
import {
  addStock,
  denyFinanceRole,
  importSales,
  refundUnit,
  sellUnits,
} from './support/sales';
import {DEFAULT_PRODUCT} from './support/samples';

const {asin, code} = DEFAULT_PRODUCT;

/**
 * Returns a time zone in which it is noon now, so that a sale that the fake
 * Amazon backdates by minutes still has today's date.
 */
function findTimeZoneAtNoon() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

function getProfitHeadline(page: Page) {
  return getButton(page, /^Last 30 days/);
}

test.use({
  linkedMarketplaceId: 'ATVPDKIKX0DER',
  timezoneId: findTimeZoneAtNoon(),
});

test('a purchase, its sales and a refund give the realized profit', async ({
  page,
  session,
}) => {
  await addItem(page, code, {'Buy cost': '10', Quantity: '3'});
  const orderId = await sellUnits(session, {asin, quantity: 2, price: '25.00'});
  await openTab(page, 'Reports');

  await getButton(page, 'Refresh').click();
  // Each unit: 25.00 less 6.00 of fees, 10.00 of cost and 1.00 of inbound shipping.
  await expect(getProfitHeadline(page)).toContainText('$16.00');
  await expect(
    getVisibleText(page, '2 units · 100% of what you projected'),
  ).toBeVisible();

  await refundUnit(session, orderId);
  await getButton(page, 'Refresh').click();
  // Amazon takes back 22.00, and the unit's 11.00 returns to its purchase.
  await expect(getProfitHeadline(page)).toContainText('$5.00');
});

test('an entered cost brings a sale into the profit and the export', async ({
  page,
  session,
}) => {
  await sellUnits(session, {asin, quantity: 2, price: '25.00'});
  await importSales(session);
  await openTab(page, 'Reports');

  await getButton(page, /2 sales have no cost/).click();
  await getButton(page, /Add cost/).click();
  await saveBottomSheet(page, {'Cost of one unit': '4'});
  await getButton(page, 'Back').click();

  await expect(getProfitHeadline(page)).toContainText('$30.00');
  await getButton(page, 'Export').click();
  expect(parseCsv(await shareExport(page))).toMatchObject([
    {ASIN: asin, Quantity: '2', 'Buy Cost': '8.00', Profit: '30.00'},
  ]);
});

test('stock and sales show in Reports and, offline, on the product', async ({
  page,
  device,
  session,
}) => {
  await addItem(page, code, {'Buy cost': '10', Quantity: '9'});
  await addStock(session, {asin, quantity: 9});
  await sellUnits(session, {asin, quantity: 2, price: '25.00'});
  await importSales(session);
  await openTab(page, 'Reports');
  await page.getByRole('radio', {name: 'Stock'}).click();
  await expect(getMetric(page, 'At Amazon')).toContainText('7');

  await device.goOffline();
  await device.launchApp();
  await openProduct(page, code);

  await expect(getVisibleText(page, 'Yours: 7 in stock')).toBeVisible();
  await expect(
    getVisibleText(page, 'Sold 2 in 30 days · $8.00 profit each'),
  ).toBeVisible();
  await expect(getVisibleText(page, /^9 at \$10\.00 today/)).toBeVisible();
});

test('a seller without the Finance role can scan, and relinks for reports', async ({
  page,
  session,
}) => {
  await denyFinanceRole(session);
  await importSales(session);
  await openProduct(page, code);
  await expect(getVisibleText(page, 'Allowed')).toBeVisible();
  await getButton(page, 'Scan next').click();
  await openTab(page, 'Reports');

  await getButton(page, /^Relink/).click();
  const consentPage = await openAuthBrowser(page, 'Continue to Amazon');
  await getButton(consentPage, 'Authorize').click();

  await expect(getButton(page, /^Relink/)).toBeHidden();
  await expect(getVisibleText(page, /^From Amazon/)).toBeVisible();
});
