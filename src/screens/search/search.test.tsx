import {fireEvent, screen, within} from '@testing-library/react-native';

import {setOnline} from '../../testing/deviceEvents';
import {
  buildProduct,
  buildSecondProduct,
  SECOND_UPC,
  TEST_UPC,
} from '../../testing/factories';
import {FakeErrorResponse} from '../../testing/fakeApi';
import {
  advanceTime,
  enterBarcode,
  getField,
  openTab,
  pressControl,
  typeText,
} from '../../testing/renderApp';
import {renderTab, searchByTitle} from '../../testing/userFlows';

const SEARCH_ROUTE = 'GET /products/search';

it('disables the button under 3 characters', async () => {
  await renderTab('Search');

  await typeText('Title, ASIN or Amazon link', 'xq');

  expect(screen.getByRole('button', {name: 'Search'})).toBeDisabled();
});

it('enables the button at 3 characters', async () => {
  await renderTab('Search');

  await typeText('Title, ASIN or Amazon link', 'xqz');

  expect(screen.getByRole('button', {name: 'Search'})).toBeEnabled();
});

it('makes no request for Enter under 3 characters', async () => {
  const {server} = await renderTab('Search');
  await typeText('Title, ASIN or Amazon link', 'xq');

  fireEvent(getField('Title, ASIN or Amazon link'), 'submitEditing');
  await advanceTime();

  expect(screen.getByText('Type at least 3 characters.')).toBeOnTheScreen();
  expect(server.listRequests(SEARCH_ROUTE)).toEqual([]);
});

it('shows placeholders while the first page loads', async () => {
  const {server} = await renderTab('Search');
  server.suspendRoute(SEARCH_ROUTE);

  await searchByTitle('tiles');

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('lists a match with its title, brand, category, rank, price and verdict', async () => {
  await renderTab('Search');

  await searchByTitle('tiles');

  const row = within(screen.getByRole('button', {name: /Magnetic Tiles/}));
  expect(
    row.getByText('Brightbuild · Toys & Games #18,420 · $25.00'),
  ).toBeOnTheScreen();
  expect(row.getByText('Buy')).toBeOnTheScreen();
});

it('opens Product Detail from a match', async () => {
  await renderTab('Search');
  await searchByTitle('tiles');

  await pressControl(/Magnetic Tiles/);

  expect(screen.getByText('B0TEST0001 · Toys & Games')).toBeOnTheScreen();
});

it.each([
  ['an ASIN', 'b0test0001'],
  ['a barcode', TEST_UPC],
  ['a short link', 'Look at this https://a.co/d/4xYz'],
])('opens Product Detail directly for %s', async (_description, text) => {
  const {server} = await renderTab('Search');
  server.setHandler('POST /short-links/resolve', () => ({
    targetUrl: 'https://www.amazon.com/dp/B0TEST0001',
  }));

  await searchByTitle(text);

  expect(screen.getByText('B0TEST0001 · Toys & Games')).toBeOnTheScreen();
});

it('repeats a recent search', async () => {
  await renderTab('Search');
  await searchByTitle('tiles');
  await pressControl('Clear text');

  await pressControl('tiles');

  expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
});

it('lists a product that was viewed', async () => {
  await renderTab('Search');
  await searchByTitle('B0TEST0001');

  await pressControl('Back');

  expect(screen.getByText('Recently viewed')).toBeOnTheScreen();
  expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
});

it("does not keep the last product's words for another scan", async () => {
  await renderTab('Search');
  await searchByTitle('tiles');
  await openTab('Scan');
  await enterBarcode(SECOND_UPC);

  await pressControl(/Search by title/);

  expect(getField('Title, ASIN or Amazon link')).toHaveDisplayValue('');
});

it('suggests fewer words when nothing matches', async () => {
  await renderTab('Search');

  await searchByTitle('kettle');

  expect(
    screen.getByText('No listings found; try fewer words.'),
  ).toBeOnTheScreen();
});

it('repeats a failed search on Retry', async () => {
  const {server} = await renderTab('Search');
  const restoreRoute = server.failRoute(SEARCH_ROUTE);
  await searchByTitle('tiles');
  restoreRoute();

  await pressControl('Retry');

  expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
});

it('says that it is offline and keeps the text', async () => {
  const app = await renderTab('Search');
  await setOnline(app, false);

  await searchByTitle('tiles');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(getField('Title, ASIN or Amazon link')).toHaveDisplayValue('tiles');
});

describe('paging', () => {
  /** The first page is shorter than the screen, so its end is reached at once. */
  async function searchTwoPages(getSecondPage: () => unknown) {
    const {server} = await renderTab('Search');
    server.setHandler(SEARCH_ROUTE, ({params}) =>
      params.pageToken === 'page-2'
        ? getSecondPage()
        : {products: [buildProduct()], nextPageToken: 'page-2'},
    );
    await searchByTitle('tiles');
    await advanceTime();
  }

  const secondPage = {
    products: [buildProduct(), buildSecondProduct()],
    nextPageToken: null,
  };

  it('shows a placeholder below the results while the next page loads', async () => {
    await searchTwoPages(() => new Promise(() => {}));

    expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('appends only the new listings of the next page', async () => {
    await searchTwoPages(() => secondPage);

    expect(screen.getAllByText('Magnetic Tiles')).toHaveLength(1);
    expect(screen.getByText('Coffee Creamer')).toBeOnTheScreen();
  });

  it('loads a failed page on Retry', async () => {
    await searchTwoPages(
      jest
        .fn()
        .mockReturnValueOnce(new FakeErrorResponse(502, 'upstream_unavailable'))
        .mockReturnValue(secondPage),
    );

    await pressControl('Retry');

    expect(screen.getByText('Coffee Creamer')).toBeOnTheScreen();
  });
});
