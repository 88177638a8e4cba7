import type {Page} from '@playwright/test';

import {getProfitCard, openTab} from '../support/actions';
import {test} from '../support/fixtures';
import {
  captureScreen,
  failRequests,
  fillField,
  holdRequests,
  pressButton,
  waitForText,
} from './steps';

async function searchTitle(page: Page, text: string) {
  await fillField(page, 'Title, ASIN or Amazon link', text);
  await pressButton(page, 'Search');
}

test('search', async ({page, device}) => {
  await openTab(page, 'Search');
  await captureScreen(page, 'search-first-use');
  await fillField(page, 'Title, ASIN or Amazon link', 'xq');
  await captureScreen(page, 'search-too-short');

  const releaseRequests = await holdRequests(page, '/products/search*');
  await searchTitle(page, 'magnetic tiles');
  await captureScreen(page, 'search-loading');
  releaseRequests();
  await waitForText(page, 'Tinkerloop');
  await page.getByText('Checking').first().waitFor({state: 'hidden'});
  await captureScreen(page, 'search-results');

  await holdRequests(page, '/products/search*pageToken*');
  await searchTitle(page, 'everyday');
  await page
    .getByRole('button', {name: /Everyday/})
    .first()
    .waitFor();
  await page.getByRole('progressbar').scrollIntoViewIfNeeded();
  await captureScreen(page, 'search-next-page');

  await searchTitle(page, 'left-handed kettle');
  await waitForText(page, 'No listings found');
  await captureScreen(page, 'search-no-results');

  await searchTitle(page, 'https://a.co/d/demo');
  await getProfitCard(page).waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear text');
  await waitForText(page, 'Recently viewed');
  await captureScreen(page, 'search-recent');

  await device.goOffline();
  await searchTitle(page, 'coffee');
  await waitForText(page, 'Retry');
  await captureScreen(page, 'search-offline');

  await failRequests(page, '/products/search*');
  await device.goOnline();
  await waitForText(page, "Couldn't search");
  await captureScreen(page, 'search-failed');
});
