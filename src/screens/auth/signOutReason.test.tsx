import {screen} from '@testing-library/react-native';

import {buildAccount, buildList} from '../../testing/factories';
import {UNAUTHORIZED} from '../../testing/fakeApi';
import {
  enterBarcode,
  renderApp,
  type RenderedApp,
} from '../../testing/renderApp';

const DELETION_STATUS_ROUTE = 'POST /account/deletion-status';

let app: RenderedApp;

beforeEach(async () => {
  app = await renderApp({
    account: buildAccount({identityProvider: 'apple'}),
    lists: [buildList()],
  });
});

async function rejectSignIn() {
  app.server.failRoute('GET /products/by-upc/*', UNAUTHORIZED);
  await enterBarcode();
}

describe('an account that was deleted on another phone', () => {
  beforeEach(() =>
    app.server.setHandler(DELETION_STATUS_ROUTE, () => ({isDeleted: true})),
  );

  it('is erased from this phone, with a notice', async () => {
    await rejectSignIn();

    expect(await app.platform.storage.getAllKeys()).toEqual([]);
    expect(screen.getByText(/^Your account was deleted/)).toBeOnTheScreen();
  });

  it('is erased at the next launch if the first check fails', async () => {
    const restoreRoute = app.server.failRoute(DELETION_STATUS_ROUTE);
    await rejectSignIn();
    restoreRoute();

    await app.restartApp();

    expect(await app.platform.storage.getAllKeys()).toEqual([]);
  });
});

describe('a sign-in that the server does not know', () => {
  it('keeps its data on the phone', async () => {
    await rejectSignIn();

    expect(await app.platform.storage.getAllKeys()).toContainEqual(
      expect.stringContaining(':lists:'),
    );
  });

  it('names its provider, also after a restart', async () => {
    await rejectSignIn();

    await app.restartApp();

    expect(
      screen.getByText(/^Your sign-in expired. Continue with Apple/),
    ).toBeOnTheScreen();
  });
});
