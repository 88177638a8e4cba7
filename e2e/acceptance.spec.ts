import {
  addItem,
  enterBarcode,
  getBottomSheet,
  getButton,
  getField,
  getMetric,
  getProfitCard,
  getVisibleText,
  openList,
  openProduct,
  openTab,
  saveBottomSheet,
  saveSettings,
  shareExport,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {parseCsv} from './support/records';
import {
  DEFAULT_PRODUCT,
  RANK_150000_CODE,
  THREE_SNAPSHOTS_CODE,
} from './support/samples';

const RED = 'rgb(190, 18, 60)';
const AMBER = 'rgb(245, 158, 11)';

test('a new account shows the empty state on the Buy Lists tab', async ({
  page,
}) => {
  await openTab(page, 'Buy Lists');

  await expect(getVisibleText(page, 'No buy lists yet')).toBeVisible();
});

test('a denied camera shows the settings message and the manual field', async ({
  page,
  device,
}) => {
  await device.setCamera({permission: 'denied'});

  await device.launchApp();

  await expect(
    getVisibleText(page, 'Allow camera access to scan.'),
  ).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getField(page, 'Barcode')).toBeVisible();
});

test('a UPC with one match opens Product Detail with title and rank', async ({
  page,
}) => {
  await enterBarcode(page, DEFAULT_PRODUCT.code);

  await expect(page.getByTestId('product-detail')).toBeVisible();
  await expect(getVisibleText(page, DEFAULT_PRODUCT.title)).toBeVisible();
  await expect(getMetric(page, 'Rank')).toContainText('#18,420');
});

test('a wrong check digit shows "Unreadable code" and makes no request', async ({
  page,
}) => {
  const lookedUpCodes: string[] = [];
  page.on('request', request => {
    const {pathname} = new URL(request.url());
    lookedUpCodes.push(...pathname.split('/by-upc/').slice(1));
  });

  await enterBarcode(page, '036000291453');

  await expect(page.getByRole('alert')).toHaveText(
    'Unreadable code, try again.',
  );
  // A request for the unreadable code would precede this one.
  await openProduct(page, '036000291452');
  expect(lookedUpCodes).toEqual(['00036000291452']);
});

test('saved shipping and prep costs give profit 7.00 and ROI 70%', async ({
  page,
}) => {
  await saveSettings(page, {
    'Inbound shipping per lb': '0.50',
    'Prep per unit': '1.00',
  });
  await openProduct(page, DEFAULT_PRODUCT.code);

  await getField(page, 'Buy cost').fill('10');

  await expect(getMetric(page, 'profit each')).toContainText('$7.00');
  await expect(page.getByLabel('ROI 70%')).toBeVisible();
});

test('a rank over the maximum shows a red flag and an amber profit card', async ({
  page,
}) => {
  await saveSettings(page, {'Maximum rank': '100000'});
  await openProduct(page, RANK_150000_CODE);

  // Low enough that the rank is the only failed threshold.
  await getField(page, 'Buy cost').fill('1');

  await expect(getVisibleText(page, 'Over your max')).toHaveCSS('color', RED);
  await expect(getProfitCard(page)).toHaveCSS('border-color', AMBER);
  await expect(getProfitCard(page)).toContainText(
    'Rank is over your 100,000 maximum',
  );
});

test('an unlinked account shows the badge "Unknown – link account"', async ({
  page,
}) => {
  await openProduct(page, DEFAULT_PRODUCT.code);

  await expect(getVisibleText(page, 'Unknown – link account')).toBeVisible();
});

test('the search button is disabled until the title has 3 characters', async ({
  page,
}) => {
  await openTab(page, 'Search');

  await getField(page, 'Title, ASIN or Amazon link').fill('xq');
  await expect(getButton(page, 'Search')).toBeDisabled();

  await getField(page, 'Title, ASIN or Amazon link').fill('xqz');
  await expect(getButton(page, 'Search')).toBeEnabled();
});

test('3 units at cost 10 in a new list show as 1 item with total cost 30', async ({
  page,
}) => {
  await addItem(page, DEFAULT_PRODUCT.code, {
    'List name': 'Clearance',
    Quantity: '3',
    'Buy cost': '10',
  });

  await openTab(page, 'Buy Lists');

  const listCard = getButton(page, /^Clearance/);
  await expect(listCard).toContainText('1 item · 3 units');
  await expect(listCard).toContainText('$30.00');
});

test('the export of 2 items has a header row and 2 rows', async ({
  page,
  device,
}) => {
  await page.clock.setFixedTime('2026-06-15T12:00:00');
  await openProduct(page, DEFAULT_PRODUCT.code);
  await getButton(page, 'Add to buy list').click();
  await getButton(page, /^Expiration date/).click();
  await device.pickDate('2027-03-01');
  await getButton(page, 'More details').click();
  await saveBottomSheet(page, {
    'List name': 'Clearance',
    Quantity: '3',
    'Buy cost': '10',
    Supplier: 'Northgate Mart',
    SKU: 'TILES-60',
  });
  await getButton(page, 'Scan next').click();
  await page.clock.setFixedTime('2026-06-16T12:00:00');
  await addItem(page, THREE_SNAPSHOTS_CODE, {
    'Buy cost': '8.5',
    Supplier: 'Outlet, "East"',
  });

  await openList(page, 'Clearance');
  await getButton(page, 'Export').click();

  expect(parseCsv(await shareExport(page))).toMatchObject([
    {
      ASIN: 'B0DEMO0001',
      SKU: 'TILES-60',
      Quantity: '3',
      Cost: '10.00',
      'Purchase Date': '2026-06-15',
      'Expiration Date': '2027-03-01',
      Supplier: 'Northgate Mart',
    },
    {
      ASIN: 'B0DEMO0012',
      SKU: '',
      Quantity: '1',
      Cost: '8.50',
      'Purchase Date': '2026-06-16',
      'Expiration Date': '',
      Supplier: 'Outlet, "East"',
    },
  ]);
});

test('a quantity edited in airplane mode reaches a second device on reconnect', async ({
  page,
  device,
  secondDevice,
}) => {
  await addItem(page, DEFAULT_PRODUCT.code, {
    'List name': 'Clearance',
    'Buy cost': '10',
  });
  await openList(secondDevice.page, 'Clearance');
  const secondDeviceRow = getButton(secondDevice.page, /Magnetic Tiles/);
  await expect(secondDeviceRow).toContainText('1 × $10.00');
  await device.goOffline();
  await openList(page, 'Clearance');
  await getButton(page, /Magnetic Tiles/).click();
  await saveBottomSheet(page, {Quantity: '5'});
  await expect(
    getVisibleText(page, '1 change saved on this phone, waiting to sync'),
  ).toBeVisible();

  await device.goOnline();

  await expect(secondDeviceRow).toContainText('5 × $10.00');
});

test('3 days of snapshots show "Limited history (3 days)"', async ({page}) => {
  await openProduct(page, THREE_SNAPSHOTS_CODE);

  await getButton(page, '90-day rank').click();

  await expect(getBottomSheet(page)).toContainText('Limited history (3 days)');
});
