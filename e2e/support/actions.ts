/** What a user does in the app, by the labels that they see. */
import {text as readText} from 'node:stream/consumers';

import {expect, type Locator, type Page} from '@playwright/test';

type Scope = Page | Locator;

/** Locates `text`, except on the screens that stay mounted behind the current one. */
export function getVisibleText(scope: Scope, text: string | RegExp) {
  return scope.getByText(text, {exact: true}).filter({visible: true});
}

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

export function getField(scope: Scope, name: string) {
  return scope.getByRole('textbox', {name, exact: true});
}

export function getBottomSheet(page: Page) {
  return page.getByRole('dialog');
}

export function getProfitCard(page: Page) {
  return page.getByTestId('profit-card');
}

/** Returns the first element that holds `label`, together with its figure. */
export function getMetric(scope: Scope, label: string) {
  return getVisibleText(scope, label).first().locator('..');
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name, exact: true}).click();
}

export async function enterBarcode(page: Page, code: string) {
  await getField(page, 'Barcode').fill(code);
  await getButton(page, 'Look up').click();
}

/** Opens Product Detail from the Scan tab and waits for the price and fees. */
export async function openProduct(page: Page, code: string) {
  await enterBarcode(page, code);
  await expect(getField(page, 'Sell price')).not.toBeEmpty();
}

export async function enableContinuousScan(page: Page) {
  await page.getByRole('switch', {name: 'Rapid scan'}).check();
}

/** Saves each value in Settings, then returns to the Scan tab. */
export async function saveSettings(
  page: Page,
  valuesByLabel: Record<string, string>,
) {
  await openTab(page, 'Settings');
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
    await getField(page, label).blur();
  }
  await openTab(page, 'Scan');
}

/** Fills fields of the open bottom sheet, saves it and waits until it has closed. */
export async function saveBottomSheet(
  page: Page,
  valuesByLabel: Record<string, string>,
) {
  const bottomSheet = getBottomSheet(page);
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(bottomSheet, label).fill(value);
  }
  await getButton(bottomSheet, 'Save').click();
  await expect(bottomSheet).toBeHidden();
}

/** Adds the product with `code` to a buy list, from and back to the Scan tab. */
export async function addItem(
  page: Page,
  code: string,
  valuesByLabel: Record<string, string>,
) {
  await openProduct(page, code);
  await getButton(page, 'Add to buy list').click();
  await saveBottomSheet(page, valuesByLabel);
  await getButton(page, 'Scan next').click();
}

export async function openList(page: Page, listName: string) {
  await openTab(page, 'Buy Lists');
  await page
    .getByRole('button')
    .filter({has: page.getByText(listName, {exact: true})})
    .click();
}

/** Presses Share in the open export bottom sheet and returns the file's content. */
export async function shareExport(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  const download = await downloadPromise;
  return readText(await download.createReadStream());
}

/** Presses a button and returns the auth browser that it opens. */
export async function openAuthBrowser(page: Page, buttonName: string) {
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, buttonName).click();
  return popupPromise;
}
