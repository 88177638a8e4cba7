import {enterBarcode, openTab} from '../support/actions';
import {createSession, setSwitches} from '../support/devServer';
import {test} from '../support/fixtures';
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
  {name: 'no-rank', code: '9781999123413', cost: '2'},
  {name: 'high-rank', code: '9781999123420', cost: ''},
];

test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});

test('listings', async ({page}) => {
  for (const {name, code, cost} of PRODUCT_STATES) {
    await loadProduct(page, code);
    await fillField(page, 'Buy cost', cost);
    await captureScreen(page, `product-${name}`);
    await pressButton(page, 'Scan next');
  }
});

test('profit card', async ({page, device}) => {
  await openTab(page, 'Settings');
  await fillField(page, 'Prep per unit', '1');
  await fillField(page, 'Maximum rank', '100000');
  await waitForText(page, 'Saved: Maximum rank');
  await device.launchApp();

  await loadProduct(page, '071234000074');
  await fillField(page, 'Buy cost', '8');
  await captureScreen(page, 'profit-amber');
  await pressButton(page, 'Scan next');

  await loadProduct(page, '036000291452');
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
  await pressButton(page, /Your costs/);
  await captureScreen(page, 'profit-breakdown');
  await pressButton(page, /Your costs/);

  await device.goOffline();
  await fillField(page, 'Sell price', '60');
  await waitForText(page, 'exact fees');
  await captureScreen(page, 'product-offline-approximate');
});

test('pack, tax, condition and offers', async ({page, device}) => {
  await openTab(page, 'Settings');
  await fillField(page, 'Sales tax you pay', '8.25');
  await waitForText(page, 'saved');
  await device.launchApp();

  await loadProduct(page, '071234000050');
  await fillField(page, 'Tag price', '4');
  await captureScreen(page, 'product-multipack-tax');
  await pressButton(page, /^Pack size/);
  await captureScreen(page, 'pack-sheet');
  await closeBottomSheet(page);
  await pressButton(page, 'Scan next');

  await loadProduct(page, '9781999123406');
  await pressButton(page, /^Condition/);
  await captureScreen(page, 'condition-sheet');
  await page.getByRole('radio', {name: 'Used, good'}).click();
  await waitForText(page, 'Your share');
  await captureScreen(page, 'product-used-book');
  await pressButton(page, /Your share/);
  await captureScreen(page, 'offers-sheet');
});

test('loading and failure', async ({page}) => {
  await failRequests(page, '/products/B0**');
  const releaseRequests = await holdRequests(page, '/products/B0**');
  await enterBarcode(page, '036000291452');
  await waitForText(page, 'Checking price');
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

test.describe('unlinked', () => {
  test.use({isSignedIn: false});

  test('product', async ({page, device}) => {
    await device.signIn(await createSession());
    await loadProduct(page, '036000291452');
    await captureScreen(page, 'product-unlinked');
  });
});
