import {screen} from '@testing-library/react-native';

import {
  buildList,
  buildParameters,
  buildProductDetail,
} from '../../testing/factories';
import {type FakeServer} from '../../testing/fakeServer';
import {fillField, pressControl, typeText} from '../../testing/renderApp';
import {
  editItemField,
  openDefaultList,
  renderProductDetail,
} from '../../testing/userFlows';

function renderTaxedListing(packSize: number | null) {
  return renderProductDetail({
    lists: [buildList()],
    products: [buildProductDetail({packSize})],
    parameters: buildParameters({salesTaxPercent: '8.25'}),
  });
}

async function setUnitsPerListing(text: string) {
  await pressControl(/^Pack size/);
  await typeText('Shelf units in one listing', text);
  await pressControl('Apply');
}

it("shows the listing's pack size", async () => {
  await renderTaxedListing(3);

  expect(screen.getByText('3-pack')).toBeOnTheScreen();
});

it('shows how the shelf price becomes the buy cost', async () => {
  await renderTaxedListing(3);

  await typeText('Tag price', '4');

  expect(
    screen.getByText('3 × $4.00 + 8.25% tax = $12.99 buy cost'),
  ).toBeOnTheScreen();
});

it('calculates the profit from the buy cost', async () => {
  await renderTaxedListing(3);

  await typeText('Tag price', '4');

  expect(screen.getByText('$4.01')).toBeOnTheScreen();
});

it.each([
  [null, '$12.07'],
  [3, '$4.02'],
])(
  'with packSize=%s shows "Pay up to" as the shelf price %s',
  async (packSize, expectedPrice) => {
    await renderTaxedListing(packSize);

    expect(screen.getByText(expectedPrice)).toBeOnTheScreen();
  },
);

it('multiplies by a unit count that the user sets', async () => {
  await renderProductDetail();
  await typeText('Buy cost', '4');

  await setUnitsPerListing('2');

  expect(screen.getByText('2 × $4.00 = $8.00 buy cost')).toBeOnTheScreen();
});

it('does not multiply when the shop sells the whole pack', async () => {
  await renderTaxedListing(3);

  await setUnitsPerListing('1');

  expect(screen.getByText('$12.07')).toBeOnTheScreen();
});

it('refuses a unit count of zero', async () => {
  await renderProductDetail();

  await setUnitsPerListing('0');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 999');
});

describe('a saved item', () => {
  let server: FakeServer;

  beforeEach(async () => {
    ({server} = await renderTaxedListing(3));
    await typeText('Tag price', '4');
    await pressControl('Add to buy list');
    await pressControl('Save');
  });

  it('holds the final buy cost', () => {
    expect(server.data.items).toMatchObject([
      {buyCost: '12.99', profitPerUnit: '4.01'},
    ]);
  });

  it.each([
    ['Quantity', '2', {quantity: 2, buyCost: '12.99'}],
    ['List price', '30', {listPrice: '30.00', buyCost: '12.99'}],
    ['Buy cost', '12', {buyCost: '12.00'}],
  ])(
    'is not taxed again by an edit of %s',
    async (label, text, expectedFields) => {
      await pressControl('Scan next');
      await openDefaultList();

      await editItemField(label, text);

      expect(server.data.items).toMatchObject([expectedFields]);
    },
  );
});

it('counts a multipack in packs', async () => {
  await renderProductDetail({products: [buildProductDetail({packSize: 2})]});
  await fillField('Tag price', '5');

  await fillField('Packs', '3');

  expect(screen.getByText('per pack · $21.00 for 3')).toBeOnTheScreen();
});
