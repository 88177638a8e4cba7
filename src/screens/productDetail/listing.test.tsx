import {screen} from '@testing-library/react-native';
import {Image} from 'react-native';

import {buildHistorySummary, buildProductDetail} from '../../testing/factories';
import {getBottomSheet, pressControl} from '../../testing/renderApp';
import {renderProductDetail} from '../../testing/userFlows';
import {type ProductDetail} from '../../types/api';

function renderListing(fields: Partial<ProductDetail>) {
  return renderProductDetail({products: [buildProductDetail(fields)]});
}

it('shows the title, ASIN, category, rank, sales estimate and buy box', async () => {
  await renderProductDetail();

  expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
  expect(screen.getByText('B0TEST0001 · Toys & Games')).toBeOnTheScreen();
  expect(screen.getByText('#18,420')).toBeOnTheScreen();
  expect(screen.getByText('360')).toBeOnTheScreen();
  expect(screen.getByText('approx. 180–380')).toBeOnTheScreen();
  expect(screen.getByTestId('product-detail')).toHaveTextContent(
    /Buy box\$25\.009 offers · 5 FBA/,
  );
});

it.each<[Partial<ProductDetail>, string]>([
  [{currentRank: 100_001}, 'Over your max'],
  [{currentRank: null}, 'No rank'],
  [{currentRank: 12_345_678}, '#12,345,678'],
  [{salesEstimate: null}, 'No estimate'],
  [{price: null, priceSource: null}, 'No new offers'],
  [{isRankShared: true}, 'all variations'],
  [
    {history: buildHistorySummary({rankDayCount: 7, averageRank: 21_000})},
    '7-day #21,000',
  ],
  [
    {history: buildHistorySummary({rankDayCount: 6, averageRank: 21_000})},
    'Current',
  ],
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

describe('a 200-character title', () => {
  const title = 'Tiles'.repeat(40);

  beforeEach(() => renderListing({title}));

  it('is limited to two lines', () => {
    expect(screen.getByText(title)).toHaveProp('numberOfLines', 2);
  });

  it('is shown in full when it is tapped', async () => {
    await pressControl(title);

    expect(screen.getByText(title).props.numberOfLines).toBeUndefined();
  });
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

describe('the link to Amazon', () => {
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

it('opens the history at Keepa', async () => {
  const {platform} = await renderProductDetail();

  await pressControl('Keepa');

  expect(platform.openUrl).toHaveBeenCalledWith(
    'https://keepa.com/#!product/1-B0TEST0001',
  );
});

describe('variations', () => {
  beforeEach(async () => {
    const products = [
      buildProductDetail({
        isRankShared: true,
        variation: {size: 'M', color: 'Teal', style: null},
      }),
      buildProductDetail({
        asin: 'B0TEST0004',
        upc: [],
        isRankShared: true,
        price: '30.00',
        offerCount: 2,
        variation: {size: 'L', color: 'Red', style: 'Red'},
      }),
    ];
    const {server} = await renderProductDetail({products});
    server.setHandler('GET /products/*/variations', () => ({
      products,
      totalCount: 2,
      nextPageToken: null,
    }));
    await pressControl('Variations');
  });

  it('lists each with its size, color, price, offers and verdict', () => {
    expect(
      getBottomSheet().getByRole('button', {name: 'L · Red'}),
    ).toHaveTextContent(/\$30\.00 · 2 offers.*Check/);
  });

  it('opens the one that is tapped', async () => {
    await pressControl('L · Red');

    expect(screen.getByText('B0TEST0004 · Toys & Games')).toBeOnTheScreen();
  });
});

it('shows no chart legend for a product without history', async () => {
  await renderProductDetail();

  expect(screen.getByText(/^No history yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Price')).toBeNull();
});
