import {fireEvent, screen, within} from '@testing-library/react-native';

import {setAppState, setOnline} from '../../testing/deviceEvents';
import {
  buildAccount,
  buildItem,
  buildList,
  CANADIAN_SELLER,
} from '../../testing/factories';
import {type FakeServer, installFakeServer} from '../../testing/fakeServer';
import {buildExportedItem} from '../../testing/purchaseFactories';
import {
  advanceTime,
  fillField,
  getBottomSheet,
  getField,
  openTab,
  pressControl,
  typeText,
} from '../../testing/renderApp';
import {
  renderListDetail,
  renderPendingLookup,
  renderTab,
} from '../../testing/userFlows';
import {type BuyItem} from '../../types/api';

function renderLists(items: BuyItem[]) {
  return renderTab('Buy Lists', {lists: [buildList()], items});
}

function getListRow() {
  return within(screen.getByRole('button', {name: 'Friday clearance'}));
}

async function openListMenu(): Promise<void> {
  fireEvent(
    screen.getByRole('button', {name: 'Friday clearance'}),
    'longPress',
  );
  await advanceTime();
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

describe('a pending purchase', () => {
  beforeEach(async () => {
    await renderPendingLookup();
    await pressControl(/^Record purchase/);
    await fillField('Buy cost', '4.50');
    await pressControl('Save');
    await openTab('Buy Lists');
  });

  it('is shown apart from the totals', () => {
    expect(
      screen.getByRole('button', {name: '1 purchase needs a listing'}),
    ).toHaveTextContent(/\$4\.50, not in these totals yet/);
  });

  it("is named in its list's delete confirmation", async () => {
    await openListMenu();

    await pressControl('Delete');

    expect(
      getBottomSheet().getByText(/^Not deleted: 1 purchase/),
    ).toBeOnTheScreen();
  });
});

describe('creating', () => {
  async function createList(name: string) {
    await pressControl('Create a list');
    await typeText('List name', name);
    await pressControl('Create');
  }

  it('shows the new list without a network', async () => {
    const app = await renderTab('Buy Lists');
    await setOnline(app, false);

    await createList('Saturday run');

    expect(screen.getByText('Saturday run')).toBeOnTheScreen();
  });

  it("gives the list the marketplace's currency", async () => {
    const {server} = await renderTab('Buy Lists', {
      account: buildAccount({sellerLink: CANADIAN_SELLER}),
    });

    await createList('Saturday run');

    expect(server.data.lists).toMatchObject([
      {name: 'Saturday run', currency: 'CAD'},
    ]);
  });

  it.each([
    ['a blank name', '  ', 'Enter a name for the list'],
    ['61 characters', 'a'.repeat(61), 'Use 60 characters or fewer'],
  ])('refuses %s', async (_case, name, expectedError) => {
    const {server} = await renderTab('Buy Lists');

    await createList(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(server.data.lists).toEqual([]);
  });
});

describe("a list's options", () => {
  let server: FakeServer;

  beforeEach(async () => {
    ({server} = await renderLists([buildItem()]));
    await openListMenu();
  });

  it('renames it', async () => {
    await pressControl('Rename');
    await typeText('List name', 'Shipment 12');

    await pressControl('Save');

    expect(screen.getByText('Shipment 12')).toBeOnTheScreen();
  });

  it('moves it to Archived', async () => {
    await pressControl('Archive');
    expect(screen.getByText('No open lists')).toBeOnTheScreen();

    await pressControl('Archived · 1', 'radio');

    expect(screen.getByText('Friday clearance')).toBeOnTheScreen();
  });

  it("keeps an archived list's purchases in the month's total", async () => {
    await pressControl('Archive');

    expect(screen.getByText('$10.00')).toBeOnTheScreen();
  });

  it('archives it from the delete confirmation', async () => {
    await pressControl('Delete');

    await pressControl('Archive instead');

    expect(server.data.lists).toMatchObject([{archived: true, deleted: false}]);
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    await pressControl('Delete');

    await pressControl('Cancel');

    expect(server.data.lists).toMatchObject([{deleted: false}]);
  });

  it('deletes it with its items after confirmation', async () => {
    await pressControl('Delete');

    await pressControl('Delete list');

    expect(screen.getByText('No buy lists yet')).toBeOnTheScreen();
    expect(server.data.items).toMatchObject([{deleted: true}]);
  });
});

it('does not delete a list on a double tap of Delete', async () => {
  const {server} = await renderListDetail();
  await pressControl('List options');
  fireEvent.press(getBottomSheet().getByText('Delete'));

  await pressControl('Delete list');

  expect(server.data.lists).toMatchObject([{deleted: false}]);
});
