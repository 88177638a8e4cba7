import {getBottomSheet, openTab} from '../support/actions';
import {API_URL} from '../support/addresses';
import {test} from '../support/fixtures';
import {
  captureScreen,
  closeBottomSheet,
  fillField,
  pressButton,
  waitForText,
} from './steps';

test('seller link', async ({page}) => {
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-unlinked');
  await pressButton(page, 'Link account');
  await captureScreen(page, 'seller-link');

  const popupPromise = page.waitForEvent('popup');
  await pressButton(page, 'Continue to Amazon');
  const popup = await popupPromise;
  await captureScreen(page, 'seller-link-waiting');
  await pressButton(popup, 'Authorize');
  await waitForText(page, 'Seller account linked');
  await captureScreen(page, 'settings-linked');
  await pressButton(page, 'Manage');
  await captureScreen(page, 'settings-manage-link');
  await pressButton(page, 'Unlink');
  await captureScreen(page, 'settings-confirm-unlink');
});

test('parameters and account', async ({page, device}) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Rank by category/);
  await fillField(page, 'Books', '1500000');
  await waitForText(page, 'Saved: Books');
  await page.getByText('Estimating sales…').first().waitFor({state: 'hidden'});
  await captureScreen(page, 'category-ranks');
  await pressButton(page, 'Back');

  await pressButton(page, /^Storage and placement/);
  await pressButton(page, 'Increase months in storage');
  await captureScreen(page, 'settings-storage');
  await pressButton(page, 'Save');
  await pressButton(page, /^Your postage/);
  await fillField(page, 'First pound', '6');
  await fillField(page, 'Each further pound', '0.75');
  await captureScreen(page, 'settings-postage');
  await pressButton(page, 'Save');
  await getBottomSheet(page).waitFor({state: 'hidden'});

  await device.goOffline();
  await fillField(page, 'Sales tax you pay', '85');
  await fillField(page, 'Prep per unit', '1.2.3');
  await fillField(page, 'Inbound shipping per lb', '0.6');
  await captureScreen(page, 'settings-field-errors-saved');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-confirm-sign-out');
  await closeBottomSheet(page);
  await captureScreen(page, 'settings-account');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings-confirm-deletion');
});

test('error boundary', async ({page}) => {
  // A response that breaks the API's schema makes the screen throw in render.
  await page.route(`${API_URL}/categories`, route =>
    route.fulfill({json: {categories: null}}),
  );
  await openTab(page, 'Settings');
  await pressButton(page, /^Rank by category/);
  await waitForText(page, 'Something went wrong');
  await captureScreen(page, 'error-boundary');
});
