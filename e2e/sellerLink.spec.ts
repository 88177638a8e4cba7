import type {Page} from '@playwright/test';

import {
  getBottomSheet,
  getButton,
  getMetric,
  getVisibleText,
  openAuthBrowser,
  openProduct,
  openTab,
} from './support/actions';
import {setSwitches} from './support/devServer';
import {expect, test} from './support/fixtures';
import {
  APPROVAL_PRODUCT,
  DEFAULT_PRODUCT,
  RESTRICTED_PRODUCT,
} from './support/samples';

/** Completes the open seller link bottom sheet. */
async function authorizeSellerLink(page: Page) {
  const authBrowser = await openAuthBrowser(page, 'Continue to Amazon');
  await getButton(authBrowser, 'Authorize').click();
  await expect(getBottomSheet(page)).toBeHidden();
}

test("linking from a product's badge returns to that product with its restriction", async ({
  page,
}) => {
  await openProduct(page, RESTRICTED_PRODUCT.code);

  await getButton(page, 'Unknown – link account').click();
  await authorizeSellerLink(page);

  await expect(getVisibleText(page, RESTRICTED_PRODUCT.title)).toBeVisible();
  await expect(getVisibleText(page, 'Restricted')).toBeVisible();
});

test('linking in Canada replaces the US figures of a cached product', async ({
  page,
}) => {
  await openProduct(page, DEFAULT_PRODUCT.code);
  await getButton(page, 'Scan next').click();

  await openTab(page, 'Settings');
  await getButton(page, 'Link account').click();
  await page.getByRole('radio', {name: 'Canada'}).click();
  await authorizeSellerLink(page);
  await openTab(page, 'Scan');
  await openProduct(page, DEFAULT_PRODUCT.code);

  await expect(getMetric(page, 'Buy box')).toContainText('CA$35.00');
  await expect(getMetric(page, 'Rank')).toContainText('#4,605');
});

test.describe('with a linked seller', () => {
  test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});

  test('"Check approval" opens the approval page on Amazon', async ({page}) => {
    await openProduct(page, APPROVAL_PRODUCT.code);

    await getButton(page, 'Check approval').last().click();

    expect(await page.evaluate(() => window.preview.openedUrls)).toEqual([
      'https://sellercentral.amazon.com/hz/approvalrequest/restrictions/approve?asin=B0DEMO0011',
    ]);
  });

  test('a granted approval shows on return to the app', async ({
    page,
    device,
  }) => {
    await openProduct(page, APPROVAL_PRODUCT.code);
    await expect(getVisibleText(page, 'Approval available')).toBeVisible();
    await getButton(page, 'Check approval').last().click();
    await device.setAppState('background');

    await setSwitches({approvalGranted: true});
    await device.setAppState('active');

    await expect(getVisibleText(page, 'Allowed')).toBeVisible();
  });

  test('an expired link prompts a relink, and the lookup still works', async ({
    page,
  }) => {
    await setSwitches({sellerTokenRevoked: true});

    await openProduct(page, DEFAULT_PRODUCT.code);

    await expect(getButton(page, 'Link expired – relink')).toBeVisible();
    await expect(getMetric(page, 'Buy box')).toContainText('$25.00');
  });

  test('relinking an expired link restores the restriction check', async ({
    page,
  }) => {
    await setSwitches({sellerTokenRevoked: true});
    await openProduct(page, DEFAULT_PRODUCT.code);
    await getButton(page, 'Link expired – relink').click();
    await setSwitches({sellerTokenRevoked: false});

    await authorizeSellerLink(page);

    await expect(getVisibleText(page, 'Allowed')).toBeVisible();
  });
});
