import {screen} from '@testing-library/react-native';

import {
  buildAccount,
  buildItem,
  buildList,
  buildProduct,
} from '../../testing/factories';
import {UNAUTHORIZED} from '../../testing/fakeApi';
import {WRITE_ROUTE} from '../../testing/fakeRecordRoutes';
import {
  enterBarcode,
  openTab,
  pressControl,
  renderApp,
  type RenderedApp,
} from '../../testing/renderApp';
import {
  editItemField,
  openDefaultList,
  renderProductDetail,
  signIn,
} from '../../testing/userFlows';

describe('a 401 response', () => {
  it('is repeated with a refreshed Bearer token', async () => {
    const {server} = await renderApp();
    server.setHandler('GET /products/by-upc/*', ({authorization}) =>
      /^Bearer .+refresh-2$/.test(String(authorization))
        ? {products: [buildProduct()]}
        : UNAUTHORIZED,
    );

    await enterBarcode();

    expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
  });

  it('returns to sign-in after one refresh', async () => {
    const {server} = await renderApp();
    server.failRoute('GET /products/by-upc/*', UNAUTHORIZED);

    await enterBarcode();

    expect(screen.getByText(/^Your sign-in expired/)).toBeOnTheScreen();
    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });
});

describe('a session that expired with a scan and an unsent edit', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderProductDetail({
      lists: [buildList()],
      items: [buildItem()],
    });
    await pressControl('Scan next');
    await openDefaultList();
    const restoreRoute = app.server.failRoute(WRITE_ROUTE, UNAUTHORIZED);
    await editItemField('Quantity', '5');
    restoreRoute();
  });

  async function signInSecondUser() {
    app.server.data.account = buildAccount({id: 'user-2'});
    app.server.data.lists.length = 0;
    app.server.data.items.length = 0;
    await signIn(app);
  }

  it('sends the edit when the same user signs in', async () => {
    await signIn(app);

    expect(app.server.data.items).toMatchObject([{quantity: 5}]);
  });

  it('does not send the edit when a second user signs in', async () => {
    const earlierRequests = app.server.listRequests(WRITE_ROUTE);

    await signInSecondUser();

    expect(app.server.listRequests(WRITE_ROUTE)).toEqual(earlierRequests);
  });

  it('shows a second user no scans', async () => {
    await signInSecondUser();

    expect(screen.getByLabelText('Barcode')).toBeOnTheScreen();
    expect(screen.queryByText('Recent scans')).toBeNull();
  });

  it('shows a second user no lists', async () => {
    await signInSecondUser();

    await openTab('Buy Lists');

    expect(screen.getByText('No buy lists yet')).toBeOnTheScreen();
  });
});
