import type {Page} from '@playwright/test';

import {
  getBottomSheet,
  getButton,
  getField,
  getMetric,
  openProduct,
  saveBottomSheet,
  saveSettings,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {fetchServerItems} from './support/records';
import {
  BOOK_CODE,
  DEFAULT_PRODUCT,
  USED_ONLY_BOOK_CODE,
} from './support/samples';

async function selectUsedGoodCondition(page: Page) {
  await getButton(page, 'Condition: New').click();
  await page.getByRole('radio', {name: /^Used, good/}).click();
  await expect(getBottomSheet(page)).toBeHidden();
}

test('"Pay up to" is 13.07 with prep 1.00 and the default thresholds', async ({
  page,
}) => {
  await saveSettings(page, {'Prep per unit': '1.00'});

  await openProduct(page, DEFAULT_PRODUCT.code);

  await expect(getMetric(page, 'Pay up to')).toContainText('$13.07');
});

test('a used book is priced and saved by its own grade', async ({
  page,
  session,
}) => {
  await openProduct(page, BOOK_CODE);

  await selectUsedGoodCondition(page);
  await expect(getField(page, 'Sell price')).toHaveValue('$28.00');
  await getButton(page, 'Add to buy list').click();
  await saveBottomSheet(page, {'Buy cost': '2'});

  await expect
    .poll(() => fetchServerItems(session))
    .toMatchObject([
      {
        asin: '1999123409',
        condition: 'used_good',
        listPrice: '28.00',
        feeEstimate: {price: '28.00'},
      },
    ]);
});

test('the grade chosen for a book applies to the next book', async ({page}) => {
  await openProduct(page, BOOK_CODE);
  await selectUsedGoodCondition(page);
  await getButton(page, 'Scan next').click();

  await openProduct(page, USED_ONLY_BOOK_CODE);

  await expect(getButton(page, 'Condition: Used, good')).toBeVisible();
});
