import type {Page} from '@playwright/test';

import {getButton, openTab} from './actions';

export async function openPriceSheets(page: Page) {
  await openTab(page, 'Search');
  await page.getByText('Check a price sheet').click();
}

export async function uploadFile(page: Page, name: string, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /Choose a supplier's file/).click();
  const file = {name, mimeType: 'text/csv', buffer: Buffer.from(content)};
  await (await fileChooser).setFiles(file);
}
