import path from 'node:path';

import {type Page, test} from '@playwright/test';

import {
  enterBarcode,
  getBottomSheet,
  getButton,
  getField,
  getProfitCard,
} from '../support/actions';
import {API_URL} from '../support/addresses';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 350;

/** Saves the page as `name`, dark and light, for the running project's size. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    const variant = `${test.info().project.name}-${colorScheme}`;
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
    });
  }
}

/** Waits for visible text that contains `text`. */
export async function waitForText(page: Page, text: string) {
  await page.getByText(text).filter({visible: true}).first().waitFor();
}

/** Presses the last match, which is the one in the topmost screen or bottom sheet. */
export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).last().click();
}

export async function fillField(page: Page, name: string, text: string) {
  const field = getField(page, name).last();
  await field.fill(text);
  await field.blur();
}

export async function closeBottomSheet(page: Page) {
  await pressButton(page, 'Close');
  await getBottomSheet(page).waitFor({state: 'hidden'});
}

/** Opens Product Detail and waits for its final verdict. */
export async function loadProduct(page: Page, code: string) {
  await enterBarcode(page, code);
  await getProfitCard(page).waitFor();
  await page.getByRole('heading', {name: /^(Buy|Check|Skip)$/}).waitFor();
}

/** Leaves requests to `pathPattern` unanswered until the result is called. */
export async function holdRequests(page: Page, pathPattern: string) {
  let releaseRequests = () => {};
  const release = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await page.route(`${API_URL}${pathPattern}`, async route => {
    await release;
    await route.fallback();
  });
  return releaseRequests;
}

/** Answers requests to `pathPattern` with an API error. */
export async function failRequests(
  page: Page,
  pathPattern: string,
  {status, code} = {status: 502, code: 'upstream_unavailable'},
) {
  await page.route(`${API_URL}${pathPattern}`, route =>
    route.fulfill({status, json: {code, message: code}}),
  );
}
