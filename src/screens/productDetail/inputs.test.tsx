import {screen} from '@testing-library/react-native';

import {
  buildList,
  buildParameters,
  buildProductDetail,
} from '../../testing/factories';
import {type FakeServer} from '../../testing/fakeServer';
import {
  enterBarcode,
  fillField,
  getField,
  openTab,
  pressControl,
  typeText,
} from '../../testing/renderApp';
import {
  editItemField,
  openDefaultList,
  renderProductDetail,
  searchByTitle,
} from '../../testing/userFlows';

const NEXT_DAY = new Date(2027, 0, 9, 9);

function renderTaxedListing(packSize: number | null) {
  return renderProductDetail({
    lists: [buildList()],
    products: [buildProductDetail({packSize})],
    parameters: buildParameters({salesTaxPercent: '8.25'}),
  });
}

async function scanOnNextDay() {
  await pressControl('Scan next');
  jest.setSystemTime(NEXT_DAY);
  await enterBarcode();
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

it("labels a multipack's profit as per pack", async () => {
  await renderTaxedListing(3);

  await typeText('Tag price', '4');

  expect(screen.getByText('profit per pack')).toBeOnTheScreen();
});

it('multiplies by a unit count that the user sets', async () => {
  await renderProductDetail();
  await typeText('Buy cost', '4');

  await setUnitsPerListing('2');

  expect(screen.getByText('2 × $4.00 = $8.00 buy cost')).toBeOnTheScreen();
});

it('names a remembered whole pack beside "Pay up to"', async () => {
  await renderTaxedListing(3);
  await pressControl('Confirm');
  await pressControl('The whole pack', 'radio');
  await pressControl('Apply');

  await scanOnNextDay();

  expect(
    screen.getByLabelText('Pay up to, whole pack $12.07'),
  ).toBeOnTheScreen();
});

it('applies a discount for this product', async () => {
  await renderTaxedListing(null);
  await typeText('Tag price', '20');

  await pressControl('Discount and tax');
  await pressControl('50%', 'radio');
  await typeText('Then a further', '10');
  await pressControl('Apply');

  expect(
    screen.getByText('$20.00 − 50% − 10% + 8.25% tax = $9.74 buy cost'),
  ).toBeOnTheScreen();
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
    ['Packs', '2', {quantity: 2, buyCost: '12.99'}],
    ['List price', '30', {listPrice: '30.00', buyCost: '12.99'}],
    ['Tag price', '2', {buyCost: '6.50'}],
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

describe('a scan with typed inputs', () => {
  beforeEach(async () => {
    await renderProductDetail({
      products: [buildProductDetail({weightLb: null})],
    });
    await fillField('Buy cost', '12');
    await fillField('Sell price', '21');
    await fillField('Weight in lb', '6');
  });

  it('keeps them all on a rescan', async () => {
    await pressControl('Scan next');

    await enterBarcode();

    expect(screen.getByTestId('profit-card')).toHaveTextContent(
      /\$0\.40loss each/,
    );
  });

  it('passes only the weight to a scan on the next day', async () => {
    await scanOnNextDay();

    expect(getField('Buy cost')).toHaveDisplayValue('');
    expect(getField('Sell price')).toHaveDisplayValue('$25.00');
    expect(getField('Weight in lb')).toHaveDisplayValue('6');
  });

  it('keeps its cost when the product is opened from Search on the next day', async () => {
    await pressControl('Scan next');
    jest.setSystemTime(NEXT_DAY);
    await openTab('Search');
    await searchByTitle('tiles');
    await pressControl(/Magnetic Tiles/);
    await pressControl('Scan next');

    await pressControl('Scan history');
    await pressControl(/Magnetic Tiles/);

    expect(getField('Buy cost')).toHaveDisplayValue('$12.00');
  });
});
