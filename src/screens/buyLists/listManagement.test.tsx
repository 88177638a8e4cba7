import {fireEvent, screen} from '@testing-library/react-native';

import {setOnline} from '../../testing/deviceEvents';
import {
  buildAccount,
  buildItem,
  buildList,
  CANADIAN_SELLER,
} from '../../testing/factories';
import type {FakeServer} from '../../testing/fakeServer';
import {
  advanceTime,
  fillField,
  getBottomSheet,
  openTab,
  pressControl,
  typeText,
} from '../../testing/renderApp';
import {
  renderListDetail,
  renderPendingLookup,
  renderTab,
} from '../../testing/userFlows';

async function openListMenu(): Promise<void> {
  fireEvent(
    screen.getByRole('button', {name: 'Friday clearance'}),
    'longPress',
  );
  await advanceTime();
}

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
      getBottomSheet().getByText(/^1 purchase with no listing yet will stay/),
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
    ({server} = await renderTab('Buy Lists', {
      lists: [buildList()],
      items: [buildItem()],
    }));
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
