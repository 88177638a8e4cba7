import {screen, within} from '@testing-library/react-native';

import {setAppState} from '../../testing/deviceEvents';
import {buildItem, buildList} from '../../testing/factories';
import {FakeErrorResponse} from '../../testing/fakeApi';
import {installFakeServer} from '../../testing/fakeServer';
import {buildExportedItem} from '../../testing/purchaseFactories';
import {
  fillField,
  getField,
  openTab,
  pressControl,
} from '../../testing/renderApp';
import {renderTab} from '../../testing/userFlows';
import {type BuyItem} from '../../types/api';

function renderLists(items: BuyItem[]) {
  return renderTab('Buy Lists', {lists: [buildList()], items});
}

function getListRow() {
  return within(screen.getByRole('button', {name: 'Friday clearance'}));
}

describe('loading', () => {
  it('shows the empty state for a new account', async () => {
    await renderTab('Buy Lists');

    expect(screen.getByText('No buy lists yet')).toBeOnTheScreen();
  });

  it('shows placeholders until the first pull ends', async () => {
    const server = installFakeServer();
    server.suspendRoute('GET /lists');

    await renderTab('Buy Lists', {server});

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows no month total until the first pull has reached its last page', async () => {
    const server = installFakeServer({lists: [buildList()]});
    server.setHandler('GET /items', ({params}) =>
      params.after === 0
        ? {items: [buildItem()], hasMore: true}
        : new FakeErrorResponse(500, 'internal_error'),
    );
    await renderTab('Buy Lists', {server});

    expect(screen.queryByText('$10.00')).toBeNull();
  });

  it('loads on Retry after a failed first pull', async () => {
    const server = installFakeServer({lists: [buildList()]});
    const restoreRoute = server.failRoute('GET /lists');
    await renderTab('Buy Lists', {server});
    restoreRoute();

    await pressControl('Retry');

    expect(screen.getByText('Friday clearance')).toBeOnTheScreen();
  });

  it('shows an error, and not an empty list, when the stored items cannot be read', async () => {
    const {
      platform: {storage},
      restartApp,
    } = await renderLists([buildItem()]);
    const {getMany} = storage;
    storage.getMany = keys =>
      keys.some(key => key.endsWith('item-1'))
        ? Promise.reject(new Error('Read failed'))
        : getMany(keys);

    await restartApp();
    await openTab('Buy Lists');

    expect(screen.getByText("Couldn't load your lists")).toBeOnTheScreen();
  });
});

describe('totals', () => {
  it('shows the item count, total cost and projected profit', async () => {
    await renderLists([
      buildItem({quantity: 3}),
      buildItem({id: 'item-2', buyCost: '18.00'}),
    ]);

    expect(getListRow().getByText(/^2 items/)).toBeOnTheScreen();
    expect(getListRow().getByText('$48.00')).toBeOnTheScreen();
    expect(getListRow().getByText('+$20.00 proj.')).toBeOnTheScreen();
  });

  it('says how many items have no profit figure', async () => {
    await renderLists([
      buildItem(),
      buildItem({id: 'item-2', asin: 'B0REMOVED1', feeEstimate: null}),
    ]);

    expect(
      getListRow().getByText('Profit leaves out 1 item'),
    ).toBeOnTheScreen();
  });

  it("uses the list's own currency", async () => {
    await renderTab('Buy Lists', {
      lists: [buildList({currency: 'CAD'})],
      items: [buildItem()],
    });

    expect(getListRow().getByText('CA$10.00')).toBeOnTheScreen();
  });
});

it("starts the month's total again when the app returns on February 1", async () => {
  await renderLists([buildItem()]);
  await setAppState('background');
  jest.setSystemTime(new Date(2027, 1, 1, 8));

  await setAppState('active');

  expect(screen.getByText('Spent in February')).toBeOnTheScreen();
  expect(screen.getAllByText('$0.00')).toHaveLength(2);
});

it.each([
  ['Not exported', [buildItem()]],
  ['Exported', [buildExportedItem()]],
  [
    '1 new, 1 changed since export',
    [{...buildExportedItem(), quantity: 5}, buildItem({id: 'item-2'})],
  ],
])('shows the export status "%s"', async (expectedText, items) => {
  await renderLists(items);

  expect(getListRow().getByText(expectedText)).toBeOnTheScreen();
});

it('finds an item of an archived list, and opens it', async () => {
  await renderTab('Buy Lists', {
    lists: [buildList({archived: true})],
    items: [buildItem()],
  });
  await pressControl('Search all lists');
  await fillField('Search all lists', 'tiles');

  await pressControl('Magnetic Tiles');

  expect(getField('Supplier')).toHaveDisplayValue('Northgate Mart');
});
