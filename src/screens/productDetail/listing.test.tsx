import {screen} from '@testing-library/react-native';
import {Image} from 'react-native';

import {buildProductDetail, buildRankHistory} from '../../testing/factories';
import {enterBarcode, pressControl, renderApp} from '../../testing/renderApp';
import {renderProductDetail} from '../../testing/userFlows';
import {type ProductDetail, type RankHistory} from '../../types/api';

function renderListing(fields: Partial<ProductDetail>) {
  return renderProductDetail({products: [buildProductDetail(fields)]});
}

async function renderWithResponse(pattern: string, response: object) {
  const {server} = await renderApp();
  server.setHandler(pattern, () => response);
  await enterBarcode();
}

function renderWithHistory(fields: Partial<RankHistory>) {
  return renderWithResponse(
    'GET /products/*/rank-history',
    buildRankHistory(fields),
  );
}

it('shows the title, ASIN, category, rank, sales estimate and buy box', async () => {
  await renderProductDetail();

  expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
  expect(screen.getByText('B0TEST0001 · Toys & Games')).toBeOnTheScreen();
  expect(screen.getByText('#18,420')).toBeOnTheScreen();
  expect(screen.getByText('360')).toBeOnTheScreen();
  expect(screen.getByText('approx.')).toBeOnTheScreen();
  expect(screen.getByText('Buy box')).toBeOnTheScreen();
  expect(screen.getByText('$25.00')).toBeOnTheScreen();
});

it.each<[Partial<ProductDetail>, string]>([
  [{currentRank: 100_001}, 'Over your max'],
  [{currentRank: null}, 'No rank'],
  [{currentRank: 12_345_678}, '#12,345,678'],
  [{salesEstimate: null}, 'No estimate'],
  [{price: null, priceSource: null}, 'No new offers'],
  [{priceSource: 'lowest'}, 'Lowest'],
  [{price: '1299.99'}, '$1,299.99'],
])('shows %j as "%s"', async (fields, expectedText) => {
  await renderListing(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('does not flag a rank that equals the maximum', async () => {
  await renderListing({currentRank: 100_000});

  expect(screen.getByText('#100,000')).toBeOnTheScreen();
  expect(screen.queryByText('Over your max')).toBeNull();
});

it('limits a 200-character title to two lines until it is tapped', async () => {
  const title = 'Tiles'.repeat(40);
  await renderListing({title});
  expect(screen.getByText(title)).toHaveProp('numberOfLines', 2);

  await pressControl(title);

  expect(screen.getByText(title).props.numberOfLines).toBeUndefined();
});

it.each([
  ['https://images.test/tiles.jpg', {uri: 'https://images.test/tiles.jpg'}],
  [null, undefined],
])(
  'gives imageUrl=%s the image source %j',
  async (imageUrl, expectedSource) => {
    await renderListing({imageUrl});

    expect(screen.UNSAFE_queryAllByType(Image).at(-1)?.props.source).toEqual(
      expectedSource,
    );
  },
);

describe("the header's link", () => {
  it('opens the listing', async () => {
    const {platform} = await renderProductDetail();

    await pressControl('Open on Amazon');

    expect(platform.openUrl).toHaveBeenCalledWith(
      'https://www.amazon.com/dp/B0TEST0001',
    );
  });

  it('refuses a URL that is not https', async () => {
    const {platform} = await renderListing({
      listingUrl: 'http://listing.test/',
    });

    await pressControl('Open on Amazon');

    expect(screen.getByText("Couldn't open that link.")).toBeOnTheScreen();
    expect(platform.openUrl).not.toHaveBeenCalled();
  });
});

describe('the average rank', () => {
  it('names its real span from 7 days of history', async () => {
    await renderWithHistory({dayCount: 7, spanDays: 12, averageRank: 21_000});

    expect(screen.getByText('12-day #21,000')).toBeOnTheScreen();
  });

  it('is not shown for 6 days of history', async () => {
    await renderWithHistory({dayCount: 6, spanDays: 12, averageRank: 21_000});

    expect(screen.queryByText(/#21,000/)).toBeNull();
  });
});

describe('alerts', () => {
  it('shows none for an ordinary listing', async () => {
    await renderProductDetail();

    expect(
      screen.queryByText(/FBA won't accept|variations|average/),
    ).toBeNull();
  });

  it('gives the reason when FBA will not accept the item', async () => {
    await renderWithResponse('GET /products/*/eligibility', {
      isEligible: false,
      reasons: ['It is a hazardous material.'],
    });

    expect(
      screen.getByText(
        "FBA won't accept this item. It is a hazardous material.",
      ),
    ).toBeOnTheScreen();
  });

  it('says when variations share the rank', async () => {
    await renderListing({isRankShared: true});

    expect(screen.getByText(/shared by all variations/)).toBeOnTheScreen();
  });

  it('warns of a price more than 25% above its average', async () => {
    await renderWithHistory({priceDayCount: 7, averagePrice: '19.00'});

    expect(
      screen.getByText(/32% above its \$19\.00 average/),
    ).toBeOnTheScreen();
  });

  it.each([
    [
      'exactly 25% above its average',
      {priceDayCount: 7, averagePrice: '20.00'},
    ],
    ['with 6 days of history', {priceDayCount: 6, averagePrice: '10.00'}],
  ])('does not warn of a price %s', async (_case, history) => {
    await renderWithHistory(history);

    expect(screen.queryByText(/above its/)).toBeNull();
  });
});
