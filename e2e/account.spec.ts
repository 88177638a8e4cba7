import type {Page} from '@playwright/test';

import {
  addItem,
  getButton,
  getField,
  getVisibleText,
  openAuthBrowser,
  openTab,
} from './support/actions';
import {createSession} from './support/devServer';
import {expect, test} from './support/fixtures';
import {fetchServerItems} from './support/records';
import {DEFAULT_PRODUCT} from './support/samples';

test.describe('sign-in', () => {
  test.use({isSignedIn: false});

  for (const provider of ['Google', 'Apple']) {
    test(`with ${provider} opens the app and survives a restart`, async ({
      page,
      device,
    }) => {
      const authBrowser = await openAuthBrowser(
        page,
        `Continue with ${provider}`,
      );
      await getField(authBrowser, 'Another email address').fill(
        'reseller@example.com',
      );
      await getButton(authBrowser, 'Continue').click();
      await expect(getField(page, 'Barcode')).toBeVisible();

      await device.launchApp();
      await openTab(page, 'Settings');

      await expect(getVisibleText(page, 'reseller@example.com')).toBeVisible();
    });
  }
});

test.describe('account deletion', () => {
  async function deleteAccount(page: Page) {
    await openTab(page, 'Settings');
    await getButton(page, 'Delete account').click();
    await getButton(page, 'Delete everything').click();
    await expect(getButton(page, 'Continue with Google')).toBeVisible();
  }

  test.beforeEach(async ({page, session}) => {
    await addItem(page, DEFAULT_PRODUCT.code, {'Buy cost': '10'});
    await expect.poll(() => fetchServerItems(session)).toHaveLength(1);
  });

  test('erases the data on the phone and on the server', async ({
    page,
    session,
  }) => {
    await deleteAccount(page);

    const storageKeys = await page.evaluate(() =>
      window.preview.storage.getAllKeys(),
    );
    const newSession = await createSession({email: session.email});
    expect(storageKeys).toEqual([]);
    expect(await fetchServerItems(newSession)).toEqual([]);
  });

  test('signs a second device out', async ({page, secondDevice}) => {
    await expect(getField(secondDevice.page, 'Barcode')).toBeVisible();

    await deleteAccount(page);

    await expect(
      getButton(secondDevice.page, 'Continue with Google'),
    ).toBeVisible();
  });
});
