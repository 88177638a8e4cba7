import {getButton, openTab} from '../support/actions';
import {createSession} from '../support/devServer';
import {test} from '../support/fixtures';
import {
  captureScreen,
  closeBottomSheet,
  failRequests,
  fillField,
  holdRequests,
  loadProduct,
  pressButton,
  waitForText,
} from './steps';
import {swipeRowOpen} from './swipeRow';

test('first purchases', async ({page, device}) => {
  await openTab(page, 'Buy Lists');
  await waitForText(page, 'No buy lists yet');
  await captureScreen(page, 'lists-empty');
  await openTab(page, 'Scan');

  await loadProduct(page, '071234000180');
  await pressButton(page, 'Add to buy list');
  await captureScreen(page, 'add-first-list');
  await fillField(page, 'Quantity', '0');
  await fillField(page, 'List name', '');
  await pressButton(page, 'Save');
  await captureScreen(page, 'add-field-errors');

  await fillField(page, 'List name', 'Weekend run');
  await fillField(page, 'Quantity', '2');
  await fillField(page, 'Buy cost', '9');
  await pressButton(page, /^Expiration date/);
  await captureScreen(page, 'add-date-picker');
  await device.pickDate(new Date().toISOString().slice(0, 10));
  await captureScreen(page, 'add-short-shelf-life');
  await pressButton(page, 'More details');
  await pressButton(page, /^Condition/);
  await captureScreen(page, 'add-condition');
  await pressButton(page, 'Save');
  await waitForText(page, 'Added to');
  await captureScreen(page, 'add-saved');

  await pressButton(page, 'Add to buy list');
  await fillField(page, 'Buy cost', '8');
  await captureScreen(page, 'add-already-in-list');
  await pressButton(page, 'Save');
  await pressButton(page, 'Scan next');
  await openTab(page, 'Buy Lists');
  await captureScreen(page, 'lists-no-profit-figure');
  await pressButton(page, /^Weekend run/);
  await captureScreen(page, 'list-no-profit-figure');
});

test('list management', async ({page}) => {
  await openTab(page, 'Buy Lists');
  await pressButton(page, 'Create a list');
  await fillField(page, 'List name', 'Weekend run');
  await captureScreen(page, 'lists-create');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'discard-prompt');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Create');

  await pressButton(page, /^Weekend run/);
  await captureScreen(page, 'list-empty');
  await pressButton(page, 'List options');
  await captureScreen(page, 'list-menu');
  await pressButton(page, /^Rename/);
  await captureScreen(page, 'list-rename');
  await closeBottomSheet(page);
  await pressButton(page, 'List options');
  await pressButton(page, /^Archive/);
  await pressButton(page, 'Back');
  await captureScreen(page, 'lists-none-open');
});

test.describe('with lists', () => {
  test.use({isSignedIn: false});

  test('first sync', async ({page, device, session}) => {
    await failRequests(page, '/items*', {status: 500, code: 'internal_error'});
    const releaseRequests = await holdRequests(page, '/items*');
    await device.signIn(session);
    await openTab(page, 'Buy Lists');
    await captureScreen(page, 'lists-loading');
    releaseRequests();
    await waitForText(page, 'Retry');
    await captureScreen(page, 'lists-failed');
  });

  test('lists and items', async ({page, device}) => {
    await device.signIn(await createSession({email: 'linked@example.com'}));
    await loadProduct(page, '071234000265');
    await fillField(page, 'Buy cost', '10');
    await fillField(page, 'Quantity', '3');
    await pressButton(page, 'Add to buy list');
    await captureScreen(page, 'add');
    await closeBottomSheet(page);
    await pressButton(page, 'Scan next');

    await openTab(page, 'Buy Lists');
    await waitForText(page, 'Friday clearance');
    await captureScreen(page, 'lists');
    await pressButton(page, 'Search all lists');
    await fillField(page, 'Search all lists', 'coffee');
    await captureScreen(page, 'lists-search');
    await pressButton(page, 'Close search');
    await page.getByRole('radio', {name: /^Archived/}).click();
    await captureScreen(page, 'lists-archived');
    await getButton(page, /^Restock/)
      .first()
      .click();
    await captureScreen(page, 'list-archived');
    await pressButton(page, 'Back');
    await page.getByRole('radio', {name: /^Open/}).click();
    await pressButton(page, /^Grocery run/);
    await pressButton(page, 'Export');
    await captureScreen(page, 'export-again');
    await closeBottomSheet(page);
    await pressButton(page, 'Back');

    await pressButton(page, /^Friday clearance/);
    await captureScreen(page, 'list');
    await pressButton(page, 'Newest first');
    await captureScreen(page, 'list-sort');
    await closeBottomSheet(page);
    await pressButton(page, 'Export');
    await captureScreen(page, 'export');
    await closeBottomSheet(page);
    await pressButton(page, /^Brightbuild/);
    await captureScreen(page, 'edit-item');
    await closeBottomSheet(page);
    await pressButton(page, 'Search this list');
    await fillField(page, 'Search this list', 'tiles');
    await captureScreen(page, 'list-search');
    await fillField(page, 'Search this list', 'kettle');
    await captureScreen(page, 'list-search-no-match');
    await pressButton(page, 'Close search');

    await swipeRowOpen(page, /^Solenne/);
    await captureScreen(page, 'list-swipe');
    // Offline, so that the shared sample account keeps its item.
    await device.goOffline();
    await pressButton(page, 'Delete');
    await waitForText(page, 'Undo');
    await captureScreen(page, 'list-undo-waiting-to-sync');
    await pressButton(page, 'Back');
    await captureScreen(page, 'lists-offline');
  });
});
