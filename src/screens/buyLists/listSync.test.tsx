import {fireEvent, screen} from '@testing-library/react-native';

import {
  sendLiveUpdate,
  setAppState,
  setOnline,
} from '../../testing/deviceEvents';
import {buildFeeEstimate, buildItem, buildList} from '../../testing/factories';
import {FakeErrorResponse} from '../../testing/fakeApi';
import {listSentWrites, WRITE_ROUTE} from '../../testing/fakeRecordRoutes';
import {
  advanceTime,
  getField,
  pressControl,
  type RenderedApp,
  typeText,
} from '../../testing/renderApp';
import {
  editItemField,
  openDefaultList,
  renderListDetail,
} from '../../testing/userFlows';

let app: RenderedApp;

beforeEach(async () => {
  app = await renderListDetail();
});

/** Stores an item on the server, as a second phone would. */
function addRemoteItem(): void {
  app.server.data.items.push(
    buildItem({id: 'item-2', title: 'Coffee Creamer', revision: 5000}),
  );
}

describe('an offline edit', () => {
  beforeEach(async () => {
    await setOnline(app, false);
    await editItemField('Quantity', '5');
  });

  it('is shown as waiting to sync', () => {
    expect(
      screen.getByText('1 change saved on this phone, waiting to sync'),
    ).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    await app.restartApp();
    await openDefaultList();

    expect(screen.getByText(/^5 × \$10\.00/)).toBeOnTheScreen();
  });

  it('is sent on reconnect', async () => {
    await setOnline(app, true);

    expect(app.server.data.items).toMatchObject([{quantity: 5}]);
    expect(screen.queryByText(/waiting to sync/)).toBeNull();
  });
});

describe('an offline list price outside the fee range', () => {
  beforeEach(async () => {
    await setOnline(app, false);
    await editItemField('List price', '60');
  });

  it('leaves the item without a profit figure', () => {
    expect(
      screen.getByText('1 item has no profit figure yet'),
    ).toBeOnTheScreen();
  });

  it('gets its profit once the fees can be fetched', async () => {
    app.server.setHandler('GET /products/*/fees', () => ({
      feeEstimate: buildFeeEstimate({maxPrice: '100.00'}),
    }));

    await setOnline(app, true);

    expect(screen.getByText('+$36.75')).toBeOnTheScreen();
  });
});

it('repeats the identical write when the app was killed while sending it', async () => {
  app.server.suspendRoute(WRITE_ROUTE);
  await editItemField('Quantity', '5');

  await app.restartApp();

  const [firstBody, ...laterBodies] = listSentWrites(app.server).map(
    ({body}) => body,
  );
  expect(firstBody).toMatchObject({quantity: 5});
  expect(laterBodies).toEqual([firstBody]);
});

describe("another phone's item", () => {
  it('appears on a live update', async () => {
    addRemoteItem();

    await sendLiveUpdate('buy_lists');

    expect(screen.getByText('Coffee Creamer')).toBeOnTheScreen();
  });

  it('appears when the app returns to the foreground', async () => {
    await setAppState('background');
    addRemoteItem();

    await setAppState('active');

    expect(screen.getByText('Coffee Creamer')).toBeOnTheScreen();
  });

  it('does not reset an open edit', async () => {
    await pressControl('Magnetic Tiles');
    await typeText('Supplier', 'Toy Barn');
    addRemoteItem();

    await sendLiveUpdate('buy_lists');

    expect(getField('Supplier')).toHaveDisplayValue('Toy Barn');
  });

  it('brings a deleted list back with only that item', async () => {
    await pressControl('List options');
    await pressControl('Delete');
    await pressControl('Delete list');
    addRemoteItem();

    await sendLiveUpdate('buy_lists');
    await pressControl('Friday clearance');

    expect(screen.getByText('Coffee Creamer')).toBeOnTheScreen();
    expect(screen.queryByText('Magnetic Tiles')).toBeNull();
  });
});

it('says when another phone has deleted the open list', async () => {
  const tombstone = {deleted: true, revision: 5000};
  app.server.data.lists[0] = buildList(tombstone);
  app.server.data.items[0] = buildItem(tombstone);

  await sendLiveUpdate('buy_lists');

  expect(screen.getByText('This list was deleted')).toBeOnTheScreen();
});

describe('an edit that the server refuses', () => {
  beforeEach(async () => {
    const restoreRoute = app.server.failRoute(
      WRITE_ROUTE,
      new FakeErrorResponse(422, 'validation_error'),
    );
    await editItemField('Quantity', '5');
    restoreRoute();
  });

  it('is reported', () => {
    expect(screen.getByText("1 change couldn't sync")).toBeOnTheScreen();
  });

  it('can be sent again', async () => {
    await pressControl('Review');

    await pressControl('Try again');

    expect(app.server.data.items).toMatchObject([{quantity: 5}]);
  });

  it('can be discarded', async () => {
    await pressControl('Review');

    await pressControl('Discard');

    expect(screen.queryByText("1 change couldn't sync")).toBeNull();
    expect(app.server.data.items).toMatchObject([{quantity: 1}]);
  });
});

it('discards only one of two refused edits on a double tap', async () => {
  app.server.failRoute(
    WRITE_ROUTE,
    new FakeErrorResponse(422, 'validation_error'),
  );
  await editItemField('Quantity', '5');
  await editItemField('Supplier', 'Toy Barn');
  await pressControl('Review');

  fireEvent.press(screen.getAllByRole('button', {name: 'Discard'})[0]);
  await advanceTime(150);
  await pressControl('Discard');

  expect(screen.getByText("1 change couldn't sync")).toBeOnTheScreen();
});
