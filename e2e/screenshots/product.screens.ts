import type {Page} from '@playwright/test';

import {
  enterBarcode,
  getBottomSheet,
  openTab,
  saveBottomSheet,
  saveSettings,
} from '../support/actions';
import {createSession, setSwitches} from '../support/devServer';
import {test} from '../support/fixtures';
import {
  BOOK_CODE,
  DEFAULT_PRODUCT,
  getGeneratedProduct,
  RESTRICTED_PRODUCT,
} from '../support/samples';
import {
  captureScreen,
  closeBottomSheet,
  failRequests,
  fillField,
  holdRequests,
  loadProduct,
  pressButton,
  waitForText,
} from './steps';

const PRODUCT_STATES = [
  {name: 'restricted', code: '071234000067', cost: '12'},
  {name: 'approval', code: '071234000111', cost: '20'},
  {name: 'high-price', code: '071234000012', cost: '1004.50'},
  {name: 'no-estimate', code: '071234000142', cost: ''},
  {name: 'no-image', code: '071234000159', cost: '5'},
  {name: 'no-offers', code: '071234000166', cost: ''},
  {name: 'no-weight', code: '071234000173', cost: '5'},
  {name: 'no-fees', code: '071234000180', cost: '5'},
  {name: 'long-title', code: '071234000197', cost: '30'},
  {name: 'ineligible', code: '071234000210', cost: '5'},
  {name: 'amazon-sells', code: '071234000203', cost: '4'},
  {name: 'variation', code: '071234000227', cost: '5'},
  {name: 'price-spike', code: '071234000234', cost: '15'},
  {name: 'four-reasons', code: '071234000333', cost: ''},
  {name: 'no-rank', code: '9781999123413', cost: '2'},
  {name: 'high-rank', code: '9781999123420', cost: ''},
];

/** Greater than the index of any generated product that the price sheet screenshots look up. */
const UNSEEN_PRODUCT_INDEX = 9_000_000;
const COST_LABEL = /^(Buy cost|Tag price)$/;

async function scrollPage(page: Page, top: number) {
  await page.getByTestId('product-detail').evaluate((element, offset) => {
    element.scrollTop = offset;
  }, top);
}

async function selectOption(page: Page, name: RegExp) {
  await page.getByRole('radio', {name}).click();
}

test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});

test('listings', async ({page}) => {
  for (const {name, code, cost} of PRODUCT_STATES) {
    await loadProduct(page, code);
    await page.getByRole('textbox', {name: COST_LABEL}).fill(cost);
    await page.getByRole('textbox', {name: COST_LABEL}).blur();
    // Filling the field scrolls it into view, which collapses the header.
    await scrollPage(page, 0);
    await captureScreen(page, `product-${name}`);
    await pressButton(page, 'Scan next');
  }
});

test('profit card', async ({page, device}) => {
  await saveSettings(page, {'Prep per unit': '1', 'Maximum rank': '100000'});
  await device.launchApp();

  await loadProduct(page, '071234000074');
  await fillField(page, 'Buy cost', '8');
  await scrollPage(page, 0);
  await captureScreen(page, 'profit-amber');
  await pressButton(page, 'Scan next');

  await loadProduct(page, DEFAULT_PRODUCT.code);
  await captureScreen(page, 'profit-no-cost');
  for (const [name, cost] of Object.entries({
    loss: '19',
    'zero-cost': '0',
    invalid: '1.2.3',
  })) {
    await fillField(page, 'Buy cost', cost);
    await captureScreen(page, `profit-${name}`);
  }
  await fillField(page, 'Buy cost', '10');
  await fillField(page, 'Quantity', '3');
  await captureScreen(page, 'profit-green');

  await device.goOffline();
  await captureScreen(page, 'product-offline');
  await fillField(page, 'Sell price', '9');
  await waitForText(page, "Couldn't check fees");
  await captureScreen(page, 'product-offline-approximate');
});

test('breakdown and the other channel', async ({page}) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Storage and placement/);
  await selectOption(page, /^I pay for placement/);
  await saveBottomSheet(page, {'Months in storage': '2'});
  await pressButton(page, /^Your postage/);
  await saveBottomSheet(page, {
    'First pound': '6',
    'Each further pound': '1.50',
  });
  await openTab(page, 'Scan');

  await loadProduct(page, DEFAULT_PRODUCT.code);
  await fillField(page, 'Buy cost', '10');
  await pressButton(page, /Breakdown/);
  await captureScreen(page, 'profit-breakdown');
  await scrollPage(page, 2000);
  await captureScreen(page, 'product-other-channel');
});

test('pack, discount and self-shipping', async ({page}) => {
  await loadProduct(page, '071234000333');
  await fillField(page, 'Tag price', '4');
  await scrollPage(page, 0);
  await captureScreen(page, 'product-multipack');
  await pressButton(page, /^Pack size/);
  await captureScreen(page, 'product-pack-bottom-sheet');
  await closeBottomSheet(page);
  await pressButton(page, 'Scan next');

  await loadProduct(page, RESTRICTED_PRODUCT.code);
  await pressButton(page, /^Discount and tax/);
  await selectOption(page, /^50%/);
  await fillField(page, 'Sales tax', '8.25');
  await captureScreen(page, 'product-discount-bottom-sheet');
  await pressButton(page, 'Apply');
  await pressButton(page, /^Shipping/);
  await captureScreen(page, 'product-channel-bottom-sheet');
  await selectOption(page, /^I ship/);
  await getBottomSheet(page).waitFor({state: 'hidden'});
  await fillField(page, 'Tag price', '20');
  await fillField(page, 'Postage', '7.50');
  await scrollPage(page, 0);
  await captureScreen(page, 'product-self-shipped');
});

test('condition, offers, variations and history', async ({page}) => {
  await loadProduct(page, BOOK_CODE);
  await pressButton(page, /^Condition/);
  await waitForText(page, 'From $28.00');
  await captureScreen(page, 'product-condition-bottom-sheet');
  await selectOption(page, /^Used, good/);
  await pressButton(page, 'See all offers');
  await captureScreen(page, 'product-used-offers');
  await pressButton(page, 'Scan next');

  await loadProduct(page, '071234000227');
  await pressButton(page, /^Other sizes/);
  await getBottomSheet(page).getByText('This one:').waitFor();
  await getBottomSheet(page)
    .getByText('Checking')
    .first()
    .waitFor({state: 'hidden'});
  await captureScreen(page, 'product-variations');
  await closeBottomSheet(page);
  await pressButton(page, 'Scan next');

  await loadProduct(page, '071234000135');
  await scrollPage(page, 400);
  await captureScreen(page, 'product-no-history');
});

test('loading and failure', async ({page}) => {
  await failRequests(page, '/products/B0**');
  const releaseRequests = await holdRequests(page, '/products/B0**');
  await enterBarcode(page, DEFAULT_PRODUCT.code);
  await waitForText(page, 'Asking Amazon');
  await captureScreen(page, 'product-loading');
  releaseRequests();
  await waitForText(page, "isn't answering");
  await captureScreen(page, 'product-failed');
});

test('expired link', async ({page}) => {
  await setSwitches({sellerTokenRevoked: true});
  await loadProduct(page, '036000291452');
  await waitForText(page, 'Link expired');
  await captureScreen(page, 'product-link-expired');
  await pressButton(page, 'Scan next');
  await openTab(page, 'Settings');
  await waitForText(page, 'Expired');
  await captureScreen(page, 'settings-link-expired');
});

test.describe('in Canada', () => {
  test.use({linkedMarketplaceId: 'A2EUQ1WTGCTBG2'});

  test('product', async ({page}) => {
    await loadProduct(page, '071234000012');
    await fillField(page, 'Buy cost', '950');
    await captureScreen(page, 'product-canada');
  });
});

test.describe('another account', () => {
  test.use({isSignedIn: false});

  test('unlinked', async ({page, device, viewport}) => {
    await device.signIn(await createSession());
    await loadProduct(page, DEFAULT_PRODUCT.code);
    await captureScreen(page, 'product-unlinked');
    await pressButton(page, 'Scan next');

    await failRequests(page, '/products/B0*', {
      status: 429,
      code: 'rate_limited',
    });
    // Each size needs an unseen product: a known one's detail comes with its barcode.
    await loadProduct(
      page,
      getGeneratedProduct(UNSEEN_PRODUCT_INDEX + (viewport?.width ?? 0)).code,
    );
    await waitForText(page, 'Busy, try again');
    await captureScreen(page, 'product-busy');
  });

  test('with purchases, stock and sales', async ({page, device}) => {
    await device.signIn(await createSession({email: 'linked@example.com'}));
    await loadProduct(page, DEFAULT_PRODUCT.code);
    await page.getByRole('textbox', {name: COST_LABEL}).fill('10');
    await page.getByRole('textbox', {name: COST_LABEL}).blur();
    await waitForText(page, 'Yours:');
    await captureScreen(page, 'product-owned');
    await scrollPage(page, 550);
    await captureScreen(page, 'product-scrolled');
    await pressButton(page, /^Your purchases/);
    await captureScreen(page, 'product-ownership-bottom-sheet');
  });
});
