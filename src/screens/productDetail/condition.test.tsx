import {screen} from '@testing-library/react-native';

import {
  buildList,
  buildOffer,
  buildProductDetail,
  buildRestriction,
  buildSecondProduct,
  SECOND_UPC,
  TEST_UPC,
} from '../../testing/factories';
import {type FakeServer} from '../../testing/fakeServer';
import {
  advanceTime,
  enterBarcode,
  getBottomSheet,
  getField,
  pressControl,
  renderApp,
  typeText,
} from '../../testing/renderApp';

/** The listing costs 25.00 and is allowed when new, and 22.00 and restricted when used. */
async function renderListingIn(category: string) {
  const isBook = category === 'Books';
  const app = await renderApp({
    lists: [buildList()],
    products: [
      buildProductDetail({category, isBook}),
      buildProductDetail({
        category,
        isBook,
        upc: [],
        condition: 'used_good',
        price: '22.00',
        priceCondition: 'used_very_good',
        offerSummary: {
          offerCount: 1,
          fbaOfferCount: 1,
          isSoldByAmazon: false,
          offers: [buildOffer({price: '22.00', condition: 'used_very_good'})],
        },
      }),
      buildSecondProduct({category: 'Books', isBook: true}),
    ],
  });
  app.server.setHandler('GET /products/*/restriction', ({params}) =>
    params.condition === 'new'
      ? buildRestriction()
      : buildRestriction({
          status: 'restricted',
          reasonText: 'Used copies are gated.',
        }),
  );
  await enterBarcode();
  return app;
}

async function selectUsedCondition() {
  await pressControl('Condition: New');
  await pressControl('Used, good', 'radio');
}

async function scanNext(code: string) {
  await pressControl('Scan next');
  await enterBarcode(code);
}

describe('a used grade on Product Detail', () => {
  beforeEach(async () => {
    await renderListingIn('Toys & Games');
    await selectUsedCondition();
  });

  it('sets the price', () => {
    expect(getField('Sell price')).toHaveDisplayValue('$22.00');
  });

  it('names the grade that its price belongs to', () => {
    expect(screen.getByTestId('product-detail')).toHaveTextContent(
      /Buy box\$22\.00Used, very good/,
    );
  });

  it('changes to the grade of a tapped offer', async () => {
    await pressControl('$22.00');

    expect(
      screen.getByLabelText('Condition: Used, very good'),
    ).toBeOnTheScreen();
  });

  it('sets the restriction', () => {
    expect(screen.getByText('Restricted')).toBeOnTheScreen();
  });

  it('prefills the purchase form', async () => {
    await pressControl('Add to buy list');
    await pressControl('More details');

    expect(
      getBottomSheet().getByLabelText('Condition: Used, good'),
    ).toBeOnTheScreen();
    expect(getField('List price')).toHaveDisplayValue('$22.00');
  });
});

it('gives the lowest offer of each condition', async () => {
  await renderListingIn('Books');

  await pressControl('Condition: New');

  expect(
    screen.getByRole('radio', {name: 'Used, very good'}),
  ).toHaveTextContent(/From \$22\.00/);
  expect(screen.getByRole('radio', {name: 'Used, good'})).toHaveTextContent(
    /No offers listed/,
  );
});

it('shows neither the New price nor its offers while a used grade loads', async () => {
  const {server} = await renderListingIn('Books');
  server.suspendRoute('GET /products/*');

  await selectUsedCondition();

  expect(getField('Sell price')).toHaveDisplayValue('');
  expect(screen.queryByText(/\$25\.00|9 offers/)).toBeNull();
});

describe('a used grade in the purchase form', () => {
  let server: FakeServer;

  beforeEach(async () => {
    ({server} = await renderListingIn('Books'));
    await typeText('Buy cost', '10');
    await pressControl('Add to buy list');
    await pressControl('More details');
    await selectUsedCondition();
  });

  it('checks the restriction again', () => {
    expect(
      getBottomSheet().getByText('Used copies are gated.'),
    ).toBeOnTheScreen();
  });

  it('is dropped by Discard', async () => {
    await pressControl('Close');
    await advanceTime(1000);

    await pressControl('Discard');

    expect(screen.getByLabelText('Condition: New')).toBeOnTheScreen();
    expect(getField('Sell price')).toHaveDisplayValue('$25.00');
  });

  it('saves the item at the used price', async () => {
    await pressControl('Save');

    expect(server.data.items).toMatchObject([
      {condition: 'used_good', listPrice: '22.00', profitPerUnit: '4.45'},
    ]);
  });
});

describe('the next product', () => {
  it.each([
    ['Books', 'Condition: Used, good'],
    ['Toys & Games', 'Condition: New'],
  ])(
    'after a used grade in %s, a book opens with "%s"',
    async (category, expectedLabel) => {
      await renderListingIn(category);
      await selectUsedCondition();

      await scanNext(SECOND_UPC);

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it('after a used book, a toy opens as New', async () => {
    await renderListingIn('Toys & Games');
    await scanNext(SECOND_UPC);
    await selectUsedCondition();

    await scanNext(TEST_UPC);

    expect(screen.getByLabelText('Condition: New')).toBeOnTheScreen();
  });
});
