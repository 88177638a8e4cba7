import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';
import dayjs from 'dayjs';

import type {BuyItemCreate, BuyListCreate, Currency} from '../../src/types/api';
import {openTab} from '../support/actions';
import {createSession, type Session} from '../support/devServer';
import {test} from '../support/fixtures';
import {createUserClient} from '../support/records';
import {DEFAULT_PRODUCT} from '../support/samples';
import {captureScreen, holdRequests, pressButton, waitForText} from './steps';

/** One purchase a month, from January. */
const PURCHASES = [
  {supplier: 'Northgate Mart', quantity: 48, profitPerUnit: '5.25'},
  {supplier: 'Harbor Wholesale', quantity: 71, profitPerUnit: '5.60'},
  {supplier: 'Northgate Mart', quantity: 75, profitPerUnit: '4.30'},
  {supplier: '', quantity: 12, profitPerUnit: '5.50'},
  {supplier: 'Library sale', quantity: 41, profitPerUnit: '9.45'},
  {supplier: 'NORTHGATE MART', quantity: 50, profitPerUnit: '7.20'},
  {
    supplier: 'Lakeshore Liquidation and Closeout Warehouse',
    quantity: 66,
    profitPerUnit: '-3.80',
  },
  {supplier: 'Harbor Wholesale', quantity: 53, profitPerUnit: '5.75'},
  {supplier: 'Library sale', quantity: 45, profitPerUnit: '10.40'},
  {supplier: 'Northgate Mart', quantity: 129, profitPerUnit: '4.15'},
  {supplier: 'Harbor Wholesale', quantity: 112, profitPerUnit: '7.10'},
];

async function createPurchases(session: Session, currency: Currency) {
  const client = createUserClient(session);
  const list = {
    id: randomUUID(),
    name: currency,
    currency,
  } satisfies BuyListCreate;
  await client.post('/lists', list);
  for (const [monthIndex, purchase] of PURCHASES.entries()) {
    const item: BuyItemCreate = {
      ...purchase,
      id: randomUUID(),
      listId: list.id,
      asin: DEFAULT_PRODUCT.asin,
      title: DEFAULT_PRODUCT.title,
      condition: 'new',
      buyCost: '12.49',
      listPrice: '25.00',
      purchaseDate: dayjs('2026-01-10').month(monthIndex).format('YYYY-MM-DD'),
    };
    await client.post('/items', item);
  }
}

async function openReport(page: Page) {
  await openTab(page, 'Buy Lists');
  await pressButton(page, 'Spending report');
}

test.use({isSignedIn: false});

test('report', async ({page, device, session}) => {
  await createPurchases(session, 'USD');
  await createPurchases(session, 'CAD');
  await device.signIn(session);
  await openReport(page);
  await page.getByRole('slider').click();
  await captureScreen(page, 'spending-by-month');

  await page.getByRole('radio', {name: 'CAD'}).click();
  await page.getByRole('radio', {name: 'By supplier'}).click();
  await page.mouse.wheel(0, 300);
  await captureScreen(page, 'spending-by-supplier');

  await pressButton(page, 'Export 2026 purchases');
  await captureScreen(page, 'spending-export');
});

test('no purchases', async ({page, device, session}) => {
  const releaseRequests = await holdRequests(page, '/items*');
  await device.signIn(session);
  await openReport(page);
  await captureScreen(page, 'spending-loading');

  releaseRequests();
  await waitForText(page, 'No purchases yet');
  await captureScreen(page, 'spending-empty');
});

test('offline', async ({page, device}) => {
  await device.signIn(await createSession({email: 'linked@example.com'}));
  await openReport(page);
  await waitForText(page, 'By month');
  await device.goOffline();
  await waitForText(page, 'Showing saved purchases');
  await captureScreen(page, 'spending-offline');
});
