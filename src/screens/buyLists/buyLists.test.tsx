import {fireEvent, screen, within} from '@testing-library/react-native';

import {setOnline} from '../../testing/deviceEvents';
import {
  buildAccount,
  buildItem,
  buildList,
  CANADIAN_SELLER,
} from '../../testing/factories';
import {type FakeServer, installFakeServer} from '../../testing/fakeServer';
import {
  getBottomSheet,
  openTab,
  pressControl,
  typeText,
} from '../../testing/renderApp';
import {renderListDetail, renderTab} from '../../testing/userFlows';
import {type BuyItem} from '../../types/api';

function renderLists(items: BuyItem[]) {
  return renderTab('Buy Lists', {lists: [buildList()], items});
}

function getListCard() {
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

    expect(getListCard().getByText(/^2 items/)).toBeOnTheScreen();
    expect(getListCard().getByText('Cost $48.00')).toBeOnTheScreen();
    expect(getListCard().getByText('Profit $20.00')).toBeOnTheScreen();
  });

  it('says how many items have no profit figure', async () => {
    await renderLists([
      buildItem(),
      buildItem({id: 'item-2', asin: 'B0REMOVED1', feeEstimate: null}),
    ]);

    expect(
      getListCard().getByText('Profit leaves out 1 item with no figure'),
    ).toBeOnTheScreen();
  });

  it("uses the list's own currency", async () => {
    await renderTab('Buy Lists', {
      lists: [buildList({currency: 'CAD'})],
      items: [buildItem()],
    });

    expect(getListCard().getByText('Cost CA$10.00')).toBeOnTheScreen();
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
    await pressControl('Options for Friday clearance');
  });

  it('renames it', async () => {
    await pressControl('Rename');
    await typeText('List name', 'Shipment 12');

    await pressControl('Save');

    expect(screen.getByText('Shipment 12')).toBeOnTheScreen();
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
  fireEvent.press(getBottomSheet().getByLabelText('Delete'));

  await pressControl('Delete list');

  expect(server.listRequests('DELETE /lists/*')).toEqual([]);
});
