import {screen} from '@testing-library/react-native';

import {buildParameters, buildProductDetail} from '../../testing/factories';
import {
  fillField,
  getField,
  pressControl,
  typeText,
} from '../../testing/renderApp';
import {renderProductDetail, renderTab} from '../../testing/userFlows';

const ESTIMATES_ROUTE = 'POST /categories/sales-estimates';

async function renderCategoryRanks() {
  const app = await renderTab('Settings', {
    parameters: buildParameters({maxRankByCategory: {Grocery: 50_000}}),
  });
  app.server.setHandler(ESTIMATES_ROUTE, () => ({
    estimates: [
      {category: 'Books', rank: 100_000, salesEstimate: 1200},
      {category: 'Grocery', rank: 50_000, salesEstimate: 0},
      {category: 'Toys & Games', rank: 100_000, salesEstimate: null},
    ],
  }));
  await pressControl('Rank by category');
  return app;
}

it('shows the monthly sales at each limit', async () => {
  await renderCategoryRanks();

  expect(screen.getByText('About 1,200 sales a month')).toBeOnTheScreen();
  expect(screen.getByText('Under 1 sale a month')).toBeOnTheScreen();
  expect(screen.getByText('No sales estimate')).toBeOnTheScreen();
});

it("does not show the previous limit's sales beside a new limit", async () => {
  const {server} = await renderCategoryRanks();
  server.suspendRoute(ESTIMATES_ROUTE);

  await fillField('Books', '2000000');

  expect(screen.queryByText('About 1,200 sales a month')).toBeNull();
});

it('reports a failure to estimate sales', async () => {
  const {server} = await renderCategoryRanks();
  server.failRoute(ESTIMATES_ROUTE);

  await fillField('Books', '2000000');

  expect(
    screen.getByText(/^Couldn't load the sales estimates/),
  ).toBeOnTheScreen();
});

it("saves a category's limit beside the others", async () => {
  const {server} = await renderCategoryRanks();

  await fillField('Books', '2000000');

  expect(server.data.parameters.maxRankByCategory).toEqual({
    Books: 2_000_000,
    Grocery: 50_000,
  });
});

it('removes a limit when its field is cleared', async () => {
  const {server} = await renderCategoryRanks();

  await fillField('Grocery', '');

  expect(server.data.parameters.maxRankByCategory).toEqual({});
});

it('saves a limit when the user goes back with the field still focused', async () => {
  const {server} = await renderCategoryRanks();
  await typeText('Grocery', '75000');

  await pressControl('Back');

  expect(server.data.parameters.maxRankByCategory).toEqual({Grocery: 75_000});
});

it('loads the categories on Retry', async () => {
  const {server} = await renderTab('Settings');
  server.setHandler(ESTIMATES_ROUTE, () => ({estimates: []}));
  const restoreRoute = server.failRoute('GET /categories');
  await pressControl('Rank by category');
  restoreRoute();

  await pressControl('Retry');

  expect(getField('Books')).toBeOnTheScreen();
});

it.each([
  [{'Toys & Games': 10_000}, 'Rank is over your 10,000 maximum'],
  [{'Toys & Games': 200_000}, 'Meets your targets'],
  [{Books: 200_000}, 'Rank is over your 100,000 maximum'],
])(
  'the limits %j give a toy at rank 150,000 "%s"',
  async (maxRankByCategory, expectedText) => {
    await renderProductDetail({
      parameters: buildParameters({maxRankByCategory}),
      products: [buildProductDetail({currentRank: 150_000})],
    });

    await typeText('Buy cost', '10');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
