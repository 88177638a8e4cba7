import type {Page} from '@playwright/test';

export async function swipeRowOpen(page: Page, name: RegExp) {
  const row = page.getByRole('button', {name}).last();
  await row.dragTo(row, {
    sourcePosition: {x: 280, y: 30},
    targetPosition: {x: 90, y: 30},
    steps: 12,
    force: true,
  });
}
