import type {Page} from '@playwright/test';

import {getBottomSheet} from '../support/actions';
import {test} from '../support/fixtures';
import {DEFAULT_PRODUCT, THREE_SNAPSHOTS_CODE} from '../support/samples';
import {
  captureScreen,
  closeBottomSheet,
  failRequests,
  holdRequests,
  loadProduct,
  pressButton,
  waitForText,
} from './steps';

const BOTTOM_SHEETS = [
  {
    name: 'rank',
    buttonName: '90-day rank',
    pathPattern: '/products/*/rank-history',
    codesByState: {
      full: DEFAULT_PRODUCT.code,
      gaps: '071234000081',
      limited: THREE_SNAPSHOTS_CODE,
      'one-day': '071234000135',
      'high-rank': '9781999123420',
      none: '9781999123413',
    },
  },
  {
    name: 'ebay',
    buttonName: 'Second marketplace',
    pathPattern: '/products/*/ebay*',
    codesByState: {
      listings: DEFAULT_PRODUCT.code,
      'title-match': '071234000241',
      'many-listings': '071234000265',
      none: '071234000258',
    },
  },
];

async function loadBottomSheet(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  await getBottomSheet(page).waitFor();
  await getBottomSheet(page)
    .getByRole('progressbar')
    .waitFor({state: 'hidden'});
}

test.use({linkedMarketplaceId: 'ATVPDKIKX0DER'});

for (const {name, buttonName, pathPattern, codesByState} of BOTTOM_SHEETS) {
  test(`${name} results`, async ({page}) => {
    for (const [state, code] of Object.entries(codesByState)) {
      await loadProduct(page, code);
      await loadBottomSheet(page, buttonName);
      await captureScreen(page, `${name}-${state}`);
      await closeBottomSheet(page);
      await pressButton(page, 'Scan next');
    }
  });

  test(`${name} failures`, async ({page, device}) => {
    await failRequests(page, pathPattern);
    const releaseRequests = await holdRequests(page, pathPattern);
    await loadProduct(page, DEFAULT_PRODUCT.code);
    await pressButton(page, buttonName);
    await captureScreen(page, `${name}-loading`);

    releaseRequests();
    await waitForText(page, "isn't answering");
    await captureScreen(page, `${name}-error`);

    await page.unrouteAll();
    await device.goOffline();
    await pressButton(page, 'Retry');
    await waitForText(page, "Can't reach Aisleworth");
    await captureScreen(page, `${name}-offline`);
  });
}

test('rank chart', async ({page}) => {
  await loadProduct(page, DEFAULT_PRODUCT.code);
  await loadBottomSheet(page, '90-day rank');
  await getBottomSheet(page).getByRole('slider').click();
  await captureScreen(page, 'rank-selected-day');
  await page.getByRole('radio', {name: 'Price'}).click();
  await captureScreen(page, 'rank-price');
});
