import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';
import dayjs from 'dayjs';

import {buildItem} from '../../src/testing/factories';
import type {BuyItemCreate, BuyListCreate, Currency} from '../../src/types/api';
import {openTab} from '../support/actions';
import {createSession, type Session} from '../support/devServer';
import {test} from '../support/fixtures';
import {createUserClient} from '../support/records';
import {DEFAULT_PRODUCT} from '../support/samples';
import {
  captureScreen,
  closeBottomSheet,
  holdRequests,
  pressButton,
  waitForText,
} from './steps';

/** One purchase a month, from January. */
const PURCHASES = [
  {supplier: 'Northgate Mart', quantity: 48, buyCost: '11.75'},
  {supplier: 'Harbor Wholesale', quantity: 71, buyCost: '11.40'},
  {supplier: 'Northgate Mart', quantity: 75, buyCost: '12.70'},
  {supplier: '', quantity: 12, buyCost: '11.50'},
  {supplier: 'Library sale', quantity: 41, buyCost: '7.55'},
  {supplier: 'NORTHGATE MART', quantity: 50, buyCost: '9.80'},
  {
    supplier: 'Lakeshore Liquidation and Closeout Warehouse',
    quantity: 66,
    buyCost: '20.80',
  },
  {supplier: 'Harbor Wholesale', quantity: 53, buyCost: '11.25'},
  {supplier: 'Library sale', quantity: 45, buyCost: '6.60'},
  {supplier: 'Northgate Mart', quantity: 129, buyCost: '12.85'},
  {supplier: 'Harbor Wholesale', quantity: 112, buyCost: '9.90'},
];

async function createPurchases(session: Session, currency: Currency) {
  const client = createUserClient(session);
  const list = {
    id: randomUUID(),
    name: currency,
    currency,
  } satisfies BuyListCreate;
  await client.post('/lists', list);
  const {feeEstimate, unitCosts} = buildItem();
  for (const [monthIndex, purchase] of PURCHASES.entries()) {
    const item: BuyItemCreate = {
      ...purchase,
      id: randomUUID(),
      listId: list.id,
      asin: DEFAULT_PRODUCT.asin,
      title: DEFAULT_PRODUCT.title,
      condition: 'new',
      feeEstimate,
      unitCosts,
      listPrice: '25.00',
      purchaseDate: dayjs('2026-01-10').month(monthIndex).format('YYYY-MM-DD'),
    };
    await client.post('/items', item);
  }
}

async function openReport(page: Page) {
  await openTab(page, 'Reports');
  await page.getByRole('radio', {name: 'Spending'}).click();
}

test.use({isSignedIn: false});

test('report', async ({page, device, session}) => {
  await createPurchases(session, 'USD');
  await createPurchases(session, 'CAD');
  await device.signIn(session);
  await openReport(page);
  await page.getByRole('slider').click();
  await captureScreen(page, 'spending-by-month');

  await pressButton(page, /^Spent in/);
  await page.getByRole('radio', {name: 'CAD'}).click();
  await closeBottomSheet(page);
  await pressButton(page, 'By supplier');
  await captureScreen(page, 'spending-by-supplier');

  await pressButton(page, 'Export');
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
