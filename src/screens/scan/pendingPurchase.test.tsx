import {screen} from '@testing-library/react-native';

import {setOnline} from '../../testing/deviceEvents';
import {
  buildAmbiguousMatches,
  buildParameters,
  buildProductDetail,
  buildSecondProduct,
} from '../../testing/factories';
import {
  enterBarcode,
  pressControl,
  type RenderOptions,
  typeText,
} from '../../testing/renderApp';
import {renderPendingLookup, searchByTitle} from '../../testing/userFlows';

async function renderRecordedPurchase(options?: RenderOptions) {
  const app = await renderPendingLookup(options);
  await pressControl('Record purchase');
  await typeText('Quantity', '3');
  await typeText('Buy cost', '10');
  await pressControl('Save');
  return app;
}

it('survives a restart', async () => {
  const {restartApp} = await renderRecordedPurchase();

  await restartApp();

  expect(screen.getByText('Bought 3 × $10.00')).toBeOnTheScreen();
});

it('survives another scan of its code', async () => {
  await renderRecordedPurchase();

  await enterBarcode();

  expect(screen.getByText('Bought 3 × $10.00')).toBeOnTheScreen();
});

it('is restored by Undo after its lookup was removed', async () => {
  await renderRecordedPurchase();
  await pressControl('Remove 036000291452');

  await pressControl('Undo');

  expect(screen.getByText('Bought 3 × $10.00')).toBeOnTheScreen();
});

it('is listed beside an earlier purchase of the same code', async () => {
  await renderRecordedPurchase();
  await pressControl('Record purchase');
  await typeText('Quantity', '2');
  await typeText('Buy cost', '4');

  await pressControl('Save');

  expect(screen.getByText('Bought 3 × $10.00')).toBeOnTheScreen();
  expect(screen.getByText('Bought 2 × $4.00')).toBeOnTheScreen();
});

it('can be deleted without its scan', async () => {
  await renderRecordedPurchase();
  await pressControl(/^Bought/);

  await pressControl('Delete purchase');

  expect(screen.queryByText(/^Bought/)).toBeNull();
  expect(screen.getByText('Pending lookups · 1')).toBeOnTheScreen();
});

it('becomes an item with a profit when the lookup finds one listing', async () => {
  const app = await renderRecordedPurchase();

  await setOnline(app, true);

  expect(app.server.data.items).toMatchObject([
    {
      asin: 'B0TEST0001',
      listId: 'list-1',
      quantity: 3,
      buyCost: '10.00',
      profitPerUnit: '7.00',
    },
  ]);
});

it.each([
  ['no listing', []],
  ['several listings', buildAmbiguousMatches()],
])(
  'stays as "Needs a listing" when the lookup finds %s',
  async (_result, products) => {
    const app = await renderRecordedPurchase({products});

    await setOnline(app, true);

    expect(screen.getByText('Needs a listing')).toBeOnTheScreen();
    expect(app.server.data.items).toEqual([]);
  },
);

it('becomes an item of the match that the user picks', async () => {
  const app = await renderRecordedPurchase({
    products: buildAmbiguousMatches(),
  });
  await setOnline(app, true);
  await pressControl('Choose a listing');

  await pressControl('Magnetic Tiles');

  expect(app.server.data.items).toMatchObject([
    {asin: 'B0TEST0001', quantity: 3},
  ]);
});

it('becomes an item of a listing that the user finds by title', async () => {
  const app = await renderRecordedPurchase({
    products: [buildSecondProduct()],
  });
  await setOnline(app, true);
  await pressControl('Choose a listing');
  await searchByTitle('creamer');

  await pressControl('Coffee Creamer');

  expect(app.server.data.items).toMatchObject([
    {asin: 'B0TEST0002', quantity: 3},
  ]);
});

it.each([
  ['Quantity', '2', 'Bought 2 × $4.33'],
  ['Tag price', '5', 'Bought 1 × $5.41'],
])(
  'is taxed exactly once after an edit of %s',
  async (label, text, expectedText) => {
    await renderPendingLookup({
      parameters: buildParameters({salesTaxPercent: '8.25'}),
    });
    await pressControl('Record purchase');
    await typeText('Tag price', '4');
    await pressControl('Save');

    await pressControl(/^Bought/);
    await typeText(label, text);
    await pressControl('Save');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('waits for the user when its one listing is a multipack', async () => {
  const app = await renderRecordedPurchase({
    products: [buildProductDetail({packSize: 3})],
  });

  await setOnline(app, true);

  expect(screen.getByText('Listed as a multipack')).toBeOnTheScreen();
  expect(app.server.data.items).toEqual([]);
});

it.each([
  ['Single units', {quantity: 1, buyCost: '30.00'}],
  ['Whole packs', {quantity: 3, buyCost: '10.00'}],
])(
  'as "%s" of a 3-pack becomes the item %j',
  async (choice, expectedFields) => {
    const app = await renderRecordedPurchase({
      products: [buildProductDetail({packSize: 3})],
    });
    await setOnline(app, true);
    await pressControl('Check the pack size');
    await pressControl('Magnetic Tiles');
    await pressControl(choice, 'radio');

    await pressControl('Add to buy list');

    expect(app.server.data.items).toMatchObject([expectedFields]);
  },
);
