import {screen} from '@testing-library/react-native';

import {setOnline} from '../../testing/deviceEvents';
import {buildItem, buildList} from '../../testing/factories';
import {
  fillField,
  getBottomSheet,
  pressControl,
  type RenderedApp,
} from '../../testing/renderApp';
import {renderTab} from '../../testing/userFlows';

let app: RenderedApp;

beforeEach(async () => {
  app = await renderTab('Settings', {
    lists: [buildList()],
    items: [buildItem()],
  });
});

describe.each([
  ['Sign out', 'Sign out', 'POST /auth/sign-out'],
  ['Delete account', 'Delete everything', 'DELETE /account'],
])('"%s"', (label, confirmLabel, route) => {
  beforeEach(() => pressControl(label));

  it('does nothing when the confirmation is cancelled', async () => {
    await pressControl('Cancel');

    expect(screen.getByText('reseller@example.com')).toBeOnTheScreen();
    expect(app.server.listRequests(route)).toEqual([]);
  });

  it(`sends ${route}`, async () => {
    await pressControl(confirmLabel);

    expect(app.server.listRequests(route)).toHaveLength(1);
  });

  it('returns to sign-in with no expiry notice', async () => {
    await pressControl(confirmLabel);

    expect(screen.getByText('Continue with Google')).toBeOnTheScreen();
    expect(screen.queryByText(/^Your sign-in expired/)).toBeNull();
  });

  it('removes the last shared export', async () => {
    await pressControl(confirmLabel);

    expect(app.platform.removeSharedFiles).toHaveBeenCalledTimes(1);
  });

  it("erases the user's data from the phone", async () => {
    await pressControl(confirmLabel);

    expect(await app.platform.storage.getAllKeys()).toEqual([]);
    expect(await app.platform.keychain.getSecret()).toBeNull();
  });
});

describe('offline', () => {
  beforeEach(() => setOnline(app, false));

  it('warns of unsynced changes before signing out', async () => {
    await fillField('Minimum profit', '5');

    await pressControl('Sign out');

    expect(
      screen.getByText(/^You'll lose 1 unsynced change/),
    ).toBeOnTheScreen();
  });

  it('can sign out', async () => {
    await pressControl('Sign out');

    await pressControl('Sign out');

    expect(screen.getByText('Continue with Google')).toBeOnTheScreen();
  });

  it('reports that the account cannot be deleted, and stays signed in', async () => {
    await pressControl('Delete account');

    await pressControl('Delete everything');

    expect(
      getBottomSheet().getByText(/^Can't reach Aisleworth/),
    ).toBeOnTheScreen();
    expect(screen.getByText('reseller@example.com')).toBeOnTheScreen();
  });
});
