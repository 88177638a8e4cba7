import {expect, type Page} from '@playwright/test';

import {getBottomSheet, getButton, getField} from './actions';

export function getScanCard(page: Page) {
  return page.getByTestId('scan-card');
}

/** Opens the trip's bottom sheet, chooses `discountLabel` and fills its fields. */
export async function fillTrip(
  page: Page,
  discountLabel: string,
  valuesByLabel: Record<string, string>,
) {
  await getButton(page, 'Start a trip').click();
  await page.getByRole('radio', {name: discountLabel}).click();
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(getBottomSheet(page), label).fill(value);
  }
}

export async function submitTrip(page: Page) {
  await getButton(page, 'Start trip').click();
  await expect(getBottomSheet(page)).toBeHidden();
}

/** Starts a trip to Northgate Mart, at 50% off with 8.25% sales tax. */
export async function startClearanceTrip(page: Page) {
  await fillTrip(page, '50%', {
    Store: 'Northgate Mart',
    'List name': 'Friday clearance',
    'Sales tax': '8.25',
  });
  await submitTrip(page);
}
