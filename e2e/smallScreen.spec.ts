import type {Page} from '@playwright/test';

import {enableContinuousScan, getButton, getField} from './support/actions';
import {expect, test} from './support/fixtures';
import {getScanCard} from './support/trips';

const FOUR_REASONS_CODE = '071234000333';
const SMALL_VIEWPORT = {width: 360, height: 640};
const VIEWPORT_ABOVE_KEYBOARD = {width: 360, height: 430};

async function showKeyboard(page: Page) {
  await page.evaluate(() => window.preview.setKeyboardVisible(true));
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
}

test.use({linkedMarketplaceId: 'ATVPDKIKX0DER', viewport: SMALL_VIEWPORT});

test.describe('a scan card with four reasons', () => {
  test.beforeEach(async ({page, device}) => {
    await enableContinuousScan(page);
    await device.scanBarcode(FOUR_REASONS_CODE);
    await expect(getScanCard(page)).toContainText('Amazon sells this too');
  });

  test('shows its verdict and Add without scrolling', async ({page}) => {
    const card = getScanCard(page);

    await expect(getButton(card, 'Add')).toBeInViewport({ratio: 1});
    await expect(card.getByTestId('verdict')).toBeInViewport({ratio: 1});
  });

  test('shows its profit and Add above the keyboard', async ({page}) => {
    const card = getScanCard(page);
    await getField(card, 'Tag price').fill('4');

    await showKeyboard(page);

    await expect(getButton(card, 'Add')).toBeInViewport({ratio: 1});
    await expect(card.getByLabel('Profit per pack')).toBeInViewport({ratio: 1});
  });
});
