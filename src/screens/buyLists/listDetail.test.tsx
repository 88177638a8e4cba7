import {FlashList} from '@shopify/flash-list';
import {fireEvent, screen} from '@testing-library/react-native';
import {type ReactNode} from 'react';

import {failStorage, setOnline} from '../../testing/deviceEvents';
import {
  buildFeeEstimate,
  buildItem,
  buildList,
  buildParameters,
} from '../../testing/factories';
import {buildCostBasis} from '../../testing/purchaseFactories';
import {
  advanceTime,
  fillField,
  getBottomSheet,
  getField,
  pressControl,
  type RenderedApp,
  typeText,
} from '../../testing/renderApp';
import {editItemField, renderListDetail} from '../../testing/userFlows';

// Reanimated cannot measure views in Jest, so the real component never opens.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => (props: {renderRightActions: () => ReactNode; children: ReactNode}) => (
    <>
      {props.renderRightActions()}
      {props.children}
    </>
  ),
);

function renderTwoItems() {
  const creamer = buildItem({
    id: 'item-2',
    title: 'Coffee Creamer',
    supplier: 'Café Depot',
  });
  return renderListDetail({items: [buildItem({quantity: 3}), creamer]});
}

function getRow(title: string) {
  return screen.getByRole('button', {name: title});
}

function swipeRow(title: string): void {
  fireEvent(getRow(title), 'swipeableOpenStartDrag');
}

it('asks for a scan when the list is empty', async () => {
  await renderListDetail({items: []});

  expect(screen.getByText('Scan a product to add it.')).toBeOnTheScreen();
});

it('shows the total cost and projected profit', async () => {
  await renderTwoItems();

  expect(screen.getByText('$40.00')).toBeOnTheScreen();
  expect(screen.getByText('$28.00')).toBeOnTheScreen();
});

it.each([
  ['2027-03-01', /Expires Mar 1/],
  ['2027-01-07', /Expired Jan 7/],
])(
  'marks an item that expires on %s with %s',
  async (expirationDate, expectedText) => {
    await renderListDetail({items: [buildItem({expirationDate})]});

    expect(getRow('Magnetic Tiles')).toHaveTextContent(expectedText);
  },
);

it('sorts the items in the chosen order', async () => {
  await renderTwoItems();
  await pressControl('Newest first');

  await pressControl('Title A to Z', 'radio');

  expect(
    screen.UNSAFE_getAllByType(FlashList).at(-1)?.props.data,
  ).toMatchObject([{title: 'Coffee Creamer'}, {title: 'Magnetic Tiles'}]);
});

it('reopens an archived list', async () => {
  const {server} = await renderListDetail();
  await pressControl('List options');
  await pressControl('Archive');

  await pressControl('Reopen');

  expect(server.data.lists).toMatchObject([{archived: false}]);
});

describe('search', () => {
  beforeEach(async () => {
    await renderTwoItems();
    await pressControl('Search this list');
  });

  it('shows only the matching item', async () => {
    await fillField('Search this list', 'creamer');

    expect(screen.getByText('Coffee Creamer')).toBeOnTheScreen();
    expect(screen.queryByText('Magnetic Tiles')).toBeNull();
  });

  it('says when no item matches', async () => {
    await fillField('Search this list', 'kettle');

    expect(screen.getByText('No items match')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it("opens from a swipe, with the item's values", async () => {
    await renderTwoItems();
    swipeRow('Coffee Creamer');

    await pressControl('Edit');

    expect(getField('Supplier')).toHaveDisplayValue('Café Depot');
  });

  it('does not call the item a duplicate of itself', async () => {
    await renderListDetail();

    await pressControl('Magnetic Tiles');

    expect(getBottomSheet().queryByText(/^Already recorded/)).toBeNull();
  });

  it("keeps another phone's list price when the buy cost is changed", async () => {
    const {server} = await renderListDetail();
    server.data.items[0] = buildItem({listPrice: '40.00'});

    await editItemField('Buy cost', '7');

    expect(screen.getByText('+$22.75')).toBeOnTheScreen();
  });

  it.each([
    ['Buy cost', '8', '+$9.00'],
    ['List price', '30', '+$11.25'],
  ])(
    "recalculates offline from the item's own fees and costs when %s changes",
    async (label, text, expectedProfit) => {
      const app = await renderListDetail({
        parameters: buildParameters({prepCostPerUnit: '5.00'}),
      });
      await setOnline(app, false);

      await editItemField(label, text);

      expect(screen.getByText(expectedProfit)).toBeOnTheScreen();
    },
  );

  it("applies the item's discount and tax once to a corrected tag price", async () => {
    const costBasis = buildCostBasis({
      shelfPrice: '30.00',
      discountPercent: '50',
      salesTaxPercent: '8.25',
    });
    const {server} = await renderListDetail({
      parameters: buildParameters({salesTaxPercent: '6'}),
      items: [buildItem({buyCost: '16.24', costBasis})],
    });

    await editItemField('Tag price', '20');

    expect(server.data.items).toMatchObject([{buyCost: '10.83'}]);
  });

  it('recalculates the profit for a corrected weight', async () => {
    await renderListDetail();
    await pressControl('Magnetic Tiles');
    await pressControl('More details');
    await fillField('Weight in lb', '6');

    await pressControl('Save');

    expect(screen.getByText('+$5.00')).toBeOnTheScreen();
  });

  it('uses the other channel\'s fees and the typed postage for "I ship"', async () => {
    const {server} = await renderListDetail();
    server.setHandler('GET /products/*/fees', () => ({
      feeEstimate: buildFeeEstimate({
        fulfillmentChannel: 'merchant',
        lines: [{type: 'ReferralFee', amount: '3.75'}],
      }),
    }));
    await pressControl('Magnetic Tiles');
    await pressControl('More details');
    await pressControl('I ship', 'radio');
    await fillField('Postage', '4.50');

    await pressControl('Save');

    expect(getRow('Magnetic Tiles')).toHaveTextContent(/You ship\+\$5\.75/);
  });

  it('moves the item to another list', async () => {
    const {server} = await renderListDetail({
      lists: [buildList(), buildList({id: 'list-2', name: 'Shipment 12'})],
    });
    await pressControl('Magnetic Tiles');
    await pressControl('Shipment 12', 'radio');

    await pressControl('Save');

    expect(server.data.items).toMatchObject([{listId: 'list-2'}]);
  });

  it('leads back to the product', async () => {
    await renderListDetail();
    await pressControl('Magnetic Tiles');

    await pressControl('View product');

    expect(screen.getByText('#18,420')).toBeOnTheScreen();
  });

  it('does not lose typed text to "View product"', async () => {
    await renderListDetail();
    await pressControl('Magnetic Tiles');
    await typeText('Supplier', 'Toy Barn');

    await pressControl('View product');

    expect(getField('Supplier')).toHaveDisplayValue('Toy Barn');
  });
});

describe('deleting', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderTwoItems();
  });

  async function deleteBySwipe() {
    swipeRow('Magnetic Tiles');
    await pressControl('Delete');
  }

  it('removes the swiped item', async () => {
    await deleteBySwipe();

    expect(screen.queryByText('Magnetic Tiles')).toBeNull();
    expect(app.server.data.items).toMatchObject([
      {deleted: true},
      {deleted: false},
    ]);
  });

  it('is reversed by Undo', async () => {
    await deleteBySwipe();

    await pressControl('Undo');

    expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
    expect(app.server.data.items).toMatchObject([
      {deleted: false},
      {deleted: false},
    ]);
  });

  it('offers Undo for each of two deletions', async () => {
    await deleteBySwipe();
    swipeRow('Coffee Creamer');
    await pressControl('Delete');

    await pressControl('Undo');
    await pressControl('Undo');

    expect(app.server.data.items).toMatchObject([
      {deleted: false},
      {deleted: false},
    ]);
  });

  it('is an accessibility action', async () => {
    fireEvent(getRow('Magnetic Tiles'), 'accessibilityAction', {
      nativeEvent: {actionName: 'Delete'},
    });
    await advanceTime();

    expect(screen.queryByText('Magnetic Tiles')).toBeNull();
  });

  it('reports a failed storage write and keeps the item', async () => {
    failStorage(app, 'setMany');

    await deleteBySwipe();

    expect(screen.getByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
  });
});

it('leaves no other row swiped open when a swiped row is deleted', async () => {
  // Only a list that is longer than the screen reuses the deleted row's view.
  const items = Array.from({length: 30}, (_, index) =>
    buildItem({id: `item-${index}`, title: `Product ${index}`}),
  );
  await renderListDetail({items});
  swipeRow('Product 0');

  await pressControl('Delete');

  expect(screen.queryByText('Product 0')).toBeNull();
  expect(screen.queryByLabelText('Delete')).not.toBeOnTheScreen();
});
