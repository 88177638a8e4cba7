import {FlashList} from '@shopify/flash-list';
import {fireEvent, screen} from '@testing-library/react-native';
import {type ReactNode} from 'react';

import {failStorage} from '../../testing/deviceEvents';
import {buildItem} from '../../testing/factories';
import {
  advanceTime,
  fillField,
  getField,
  pressControl,
  type RenderedApp,
} from '../../testing/renderApp';
import {renderListDetail} from '../../testing/userFlows';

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

it("opens the edit form from a swipe, with the item's values", async () => {
  await renderTwoItems();
  swipeRow('Coffee Creamer');

  await pressControl('Edit');

  expect(getField('Supplier')).toHaveDisplayValue('Café Depot');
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
