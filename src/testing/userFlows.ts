// Sequences of taps that the tests of several screens share.
import {act, fireEvent, screen} from '@testing-library/react-native';

import {setOnline} from './deviceEvents';
import {buildItem, buildList} from './factories';
import {
  advanceTime,
  enterBarcode,
  fillField,
  openTab,
  pressControl,
  renderApp,
  type RenderedApp,
  type RenderOptions,
} from './renderApp';

/** Renders the app and opens the listing of `TEST_UPC`. */
export async function renderProductDetail(options?: RenderOptions) {
  const app = await renderApp(options);
  await enterBarcode();
  return app;
}

/** Renders the app and opens the purchase form with a cost of 10.00. */
export async function renderAddBottomSheet(options?: RenderOptions) {
  const app = await renderProductDetail({lists: [buildList()], ...options});
  await fillField('Buy cost', '10');
  await pressControl('Add to buy list');
  return app;
}

/** Renders the app and opens the default list, which has the default item. */
export async function renderListDetail(options?: RenderOptions) {
  const app = await renderApp({
    lists: [buildList()],
    items: [buildItem()],
    ...options,
  });
  await openDefaultList();
  return app;
}

/** Renders the app and scans `TEST_UPC` while offline. */
export async function renderPendingLookup(options?: RenderOptions) {
  const app = await renderApp({lists: [buildList()], ...options});
  await setOnline(app, false);
  await enterBarcode();
  return app;
}

export async function renderTab(name: string, options?: RenderOptions) {
  const app = await renderApp(options);
  await openTab(name);
  return app;
}

export async function openDefaultList(): Promise<void> {
  await openTab('Buy Lists');
  await pressControl('Friday clearance');
}

/** Changes one field of the default item, from its list. */
export async function editItemField(
  label: string,
  text: string,
): Promise<void> {
  await pressControl('Magnetic Tiles');
  await fillField(label, text);
  await pressControl('Save');
}

export async function searchByTitle(text: string): Promise<void> {
  await fillField('Title, ASIN or Amazon link', text);
  await pressControl('Search');
}

export async function selectExpirationDate(date: Date): Promise<void> {
  await pressControl(/^Expiration date/);
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'change', date),
  );
  await advanceTime();
}

/** Signs in as the fake server's current account. */
export async function signIn({platform}: RenderedApp): Promise<void> {
  jest.mocked(platform.authBrowser.open).mockImplementationOnce(async url => ({
    code: 'sign-in-code',
    state: new URL(url).searchParams.get('state') ?? '',
  }));
  await pressControl('Continue with Google');
}

/** Gives consent on Amazon's page, from the open seller link bottom sheet. */
export async function authorizeSellerLink({
  platform,
}: RenderedApp): Promise<void> {
  jest
    .mocked(platform.authBrowser.open)
    .mockResolvedValueOnce({code: 'link-code'});
  await pressControl('Continue to Amazon');
}
