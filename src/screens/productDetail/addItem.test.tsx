import {fireEvent, screen} from '@testing-library/react-native';

import {failStorage, setOnline} from '../../testing/deviceEvents';
import {
  buildItem,
  buildList,
  buildParameters,
  buildProductDetail,
} from '../../testing/factories';
import {
  enterBarcode,
  fillField,
  getBottomSheet,
  getField,
  pressControl,
  typeText,
} from '../../testing/renderApp';
import {
  renderAddBottomSheet,
  renderPendingLookup,
  renderProductDetail,
} from '../../testing/userFlows';

describe('saving', () => {
  it("takes two taps and stores the profit card's figures", async () => {
    const {server} = await renderProductDetail({
      lists: [buildList()],
      products: [
        buildProductDetail({imageUrl: 'https://images.test/tiles.jpg'}),
      ],
    });
    await typeText('Buy cost', '10');
    await typeText('Quantity', '3');

    await pressControl('Add to buy list');
    await pressControl('Save');

    expect(server.data.items).toMatchObject([
      {
        asin: 'B0TEST0001',
        imageUrl: 'https://images.test/tiles.jpg',
        quantity: 3,
        buyCost: '10.00',
        listPrice: '25.00',
        profitPerUnit: '7.00',
        feeEstimate: {total: '6.00'},
        unitCosts: {inboundShipping: '1.00', prep: '1.00', misc: '0.00'},
        purchaseDate: '2027-01-08',
      },
    ]);
  });

  it('closes the bottom sheet with a toast', async () => {
    await renderAddBottomSheet();

    await pressControl('Save');

    expect(screen.getByText('Added to Friday clearance')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Save')).toBeNull();
  });

  it('stores the supplier, condition, SKU and notes', async () => {
    const {server} = await renderAddBottomSheet();
    await typeText('Supplier', 'Corner Outlet');
    await pressControl('More details');
    await typeText('SKU', 'TILES-01');
    await typeText('Notes', 'Dented box');
    await pressControl('Condition: New');
    await pressControl('Used, very good', 'radio');

    await pressControl('Save');

    expect(server.data.items).toMatchObject([
      {
        supplier: 'Corner Outlet',
        condition: 'used_very_good',
        sku: 'TILES-01',
        notes: 'Dented box',
      },
    ]);
  });

  it('makes one item for a double tap', async () => {
    const {server} = await renderAddBottomSheet();

    fireEvent.press(screen.getByLabelText('Save'));
    await pressControl('Save');

    expect(server.data.items).toHaveLength(1);
  });

  it('stores no profit figure without exact fees', async () => {
    const {server} = await renderAddBottomSheet();
    server.failRoute('GET /products/*/fees');
    await typeText('List price', '60');

    await pressControl('Save');

    expect(server.data.items).toMatchObject([
      {listPrice: '60.00', profitPerUnit: null},
    ]);
  });

  it('reports a failed storage write and keeps the input', async () => {
    const app = await renderAddBottomSheet();
    await typeText('Supplier', 'Toy Barn');
    failStorage(app, 'setMany');

    await pressControl('Save');

    expect(
      getBottomSheet().getByText(/^Couldn't save on this phone/),
    ).toBeOnTheScreen();
    expect(getField('Supplier')).toHaveDisplayValue('Toy Barn');
  });

  it('works offline and syncs after a restart', async () => {
    const app = await renderAddBottomSheet({lists: []});
    await setOnline(app, false);
    await pressControl('Save');
    await app.restartApp();

    await setOnline(app, true);

    expect(app.server.data.items).toMatchObject([
      {buyCost: '10.00', profitPerUnit: '7.00'},
    ]);
  });
});

describe('a product that is already recorded', () => {
  it('has a warning if it is in the list', async () => {
    await renderAddBottomSheet({items: [buildItem()]});

    expect(
      screen.getByText(/^Already recorded: 1 unit in this list/),
    ).toBeOnTheScreen();
  });

  it('is saved as another item', async () => {
    const {server} = await renderAddBottomSheet({
      items: [buildItem({quantity: 4})],
    });

    await pressControl('Save');

    expect(server.data.items).toMatchObject([{quantity: 4}, {quantity: 1}]);
  });

  it('has a warning if it has a pending purchase', async () => {
    const app = await renderPendingLookup({
      products: [buildProductDetail({packSize: 3})],
    });
    await pressControl(/^Record purchase/);
    await fillField('Quantity', '6');
    await fillField('Buy cost', '4');
    await pressControl('Save');
    await setOnline(app, true);
    await enterBarcode();

    await pressControl('Add to buy list');

    expect(
      screen.getByText(/^Already recorded: 6 units waiting for a listing/),
    ).toBeOnTheScreen();
  });
});

it.each([
  [null, 'Corner Outlet'],
  ['Harbor Wholesale', 'Harbor Wholesale'],
])(
  'with defaultSupplier=%s prefills "%s" after a purchase at Corner Outlet',
  async (defaultSupplier, expectedSupplier) => {
    await renderAddBottomSheet({
      parameters: buildParameters({defaultSupplier}),
    });
    await typeText('Supplier', 'Corner Outlet');
    await pressControl('Save');

    await pressControl('Add to buy list');

    expect(getField('Supplier')).toHaveDisplayValue(expectedSupplier);
  },
);
