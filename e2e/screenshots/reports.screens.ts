import type {Page} from '@playwright/test';

import {
  buildFirstImport,
  buildSalesImport,
} from '../../src/testing/salesFactories';
import type {SalesImport} from '../../src/types/api';
import {openTab} from '../support/actions';
import {API_URL} from '../support/addresses';
import type {Device} from '../support/device';
import {createSession} from '../support/devServer';
import {test} from '../support/fixtures';
import {createUserClient} from '../support/records';
import {denyFinanceRole, importSales, sellUnits} from '../support/sales';
import {DEFAULT_PRODUCT} from '../support/samples';
import {
  captureScreen,
  closeBottomSheet,
  failRequests,
  fillField,
  holdRequests,
  pressButton,
  waitForText,
} from './steps';

async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', {name, exact: true}).click();
}

async function scrollToEnd(page: Page) {
  await page.mouse.move(180, 520);
  await page.mouse.wheel(0, 3000);
}

async function signInAsSampleSeller(device: Device) {
  const session = await createSession({email: 'linked@example.com'});
  await importSales(session);
  await device.signIn(session);
}

async function stubImport(page: Page, json: SalesImport) {
  await page.route(`${API_URL}/sales/import`, route => route.fulfill({json}));
}

test.use({isSignedIn: false});

test('profit', async ({page, device}) => {
  await signInAsSampleSeller(device);
  await openTab(page, 'Reports');
  await waitForText(page, 'of what you projected');
  await captureScreen(page, 'reports-profit');

  await pressButton(page, /have no cost/);
  await captureScreen(page, 'reports-sales-with-no-cost');
  await pressButton(page, /Add cost/);
  await fillField(page, 'Cost of one unit', 'five');
  await captureScreen(page, 'reports-enter-cost');

  await device.launchApp();
  await openTab(page, 'Reports');
  await pressButton(page, 'Export');
  await waitForText(page, ' rows');
  await captureScreen(page, 'reports-export');
  await closeBottomSheet(page);

  await pressButton(page, /^Last 30 days/);
  await captureScreen(page, 'reports-period');
  await selectOption(page, 'Last 90 days');
  await waitForText(page, 'Week of');
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await scrollToEnd(page);
  await captureScreen(page, 'reports-profit-by-store');
  await pressButton(page, 'By product');
  await captureScreen(page, 'reports-profit-by-product');
});

test('stock', async ({page, device}) => {
  await signInAsSampleSeller(device);
  await openTab(page, 'Reports');
  await selectOption(page, 'Stock');
  await waitForText(page, 'tied up');
  await captureScreen(page, 'reports-stock');

  await device.goOffline();
  await selectOption(page, 'Profit');
  await waitForText(page, 'Showing saved figures');
  await captureScreen(page, 'reports-offline');
});

test('unlinked', async ({page, device, session}) => {
  await device.signIn(session);
  await openTab(page, 'Reports');
  await captureScreen(page, 'reports-unlinked');
});

test.describe('new seller', () => {
  test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});

  test('loading and error', async ({page, device, session}) => {
    await failRequests(page, '/sales/import');
    const releaseRequests = await holdRequests(page, '/sales/import');
    await device.signIn(session);
    await openTab(page, 'Reports');
    await captureScreen(page, 'reports-loading');

    releaseRequests();
    await waitForText(page, "Couldn't load your sales");
    await captureScreen(page, 'reports-error');
  });

  test('first import', async ({page, device, session}) => {
    await stubImport(
      page,
      buildFirstImport({progressPercent: 43, transactionCount: 12_500}),
    );
    await device.signIn(session);
    await openTab(page, 'Reports');
    await waitForText(page, 'Importing your sales');
    await captureScreen(page, 'reports-importing');

    await stubImport(page, buildFirstImport({status: 'relink_required'}));
    await waitForText(page, 'Relink to see your sales');
    await captureScreen(page, 'reports-relink');

    await stubImport(page, buildSalesImport({inventoryImportedAt: null}));
    await device.launchApp();
    await openTab(page, 'Reports');
    await selectOption(page, 'Stock');
    await waitForText(page, "Couldn't load your stock");
    await captureScreen(page, 'reports-stock-error');
  });

  test('no sales', async ({page, device, session}) => {
    await device.signIn(session);
    await openTab(page, 'Reports');
    await waitForText(page, 'No sales in this period');
    await captureScreen(page, 'reports-no-sales');

    await denyFinanceRole(session);
    await importSales(session);
    await selectOption(page, 'Stock');
    await waitForText(page, 'stopped sharing');
    await captureScreen(page, 'reports-no-stock-and-relink');
  });

  test('a loss, in the second of two currencies', async ({
    page,
    device,
    session,
  }) => {
    const {asin} = DEFAULT_PRODUCT;
    for (const [ageDays, price] of ['24.00', '42.00', '19.00'].entries()) {
      await sellUnits(session, {
        asin,
        quantity: 6,
        price,
        ageDays,
        marketplaceId: 'A2EUQ1WTGCTBG2',
      });
    }
    await createUserClient(session).put('/sales/sku-cost', {
      currency: 'CAD',
      sku: `SKU-${asin}`,
      unitCost: '28.00',
    });
    await importSales(session);
    await device.signIn(session);
    await openTab(page, 'Reports');
    await pressButton(page, /^Last 30 days/);
    await selectOption(page, 'CAD');
    await captureScreen(page, 'reports-two-currencies');
    await closeBottomSheet(page);
    await captureScreen(page, 'reports-loss');
  });
});
