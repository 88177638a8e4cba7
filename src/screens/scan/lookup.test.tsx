import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  buildProductDetail,
  buildSecondProduct,
  SECOND_UPC,
  TEST_UPC,
  UNKNOWN_UPC,
} from '../../testing/factories';
import {RATE_LIMITED} from '../../testing/fakeApi';
import {type FakeServer} from '../../testing/fakeServer';
import {
  advanceTime,
  enterBarcode,
  getField,
  openTab,
  pressControl,
  renderApp,
  typeText,
} from '../../testing/renderApp';

const LOOKUP_ROUTE = 'GET /products/by-upc/*';

describe('manual field', () => {
  it('opens Product Detail for a code with one match', async () => {
    await renderApp();
    await typeText('Barcode', TEST_UPC);

    await pressControl('Look up');

    expect(screen.getByTestId('product-detail')).toBeOnTheScreen();
    expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
  });

  it.each(['036000291453', '12345', 'tiles'])(
    'refuses "%s" without a request',
    async code => {
      const {server} = await renderApp();

      await enterBarcode(code);

      expect(screen.getByText('Unreadable code, try again.')).toBeOnTheScreen();
      expect(server.listRequests(LOOKUP_ROUTE)).toEqual([]);
    },
  );

  it('keeps an unreadable code for correction', async () => {
    await renderApp();

    await enterBarcode('036000291453');

    expect(getField('Barcode')).toHaveDisplayValue('036000291453');
  });

  it('clears the error when the code is edited', async () => {
    await renderApp();
    await enterBarcode('036000291453');

    await typeText('Barcode', '03600029145');

    expect(screen.queryByText('Unreadable code, try again.')).toBeNull();
  });

  it('handles one press of Enter once, although Android reports it twice', async () => {
    const {platform} = await renderApp();
    await enterBarcode(UNKNOWN_UPC);
    jest.mocked(platform.triggerHaptic).mockClear();

    fireEvent(getField('Barcode'), 'submitEditing', {
      nativeEvent: {text: UNKNOWN_UPC},
    });

    expect(platform.triggerHaptic).not.toHaveBeenCalled();
  });

  it.each(['078073003501', '07807300350111111', '078073003501 22222'])(
    'asks for the ISBN, and records no scan, for the paperback code %s',
    async code => {
      await renderApp();

      await enterBarcode(code);

      expect(screen.getByText(/ISBN inside the cover/)).toBeOnTheScreen();
      expect(screen.queryByText('Recent scans')).toBeNull();
    },
  );

  it("offers an ISBN's final X, which the number pad lacks", async () => {
    await renderApp();
    await typeText('Barcode', '080442957');

    await pressControl('Add X');

    expect(getField('Barcode')).toHaveDisplayValue('080442957X');
  });
});

describe('while a lookup runs', () => {
  let resumeRoute: () => void;

  beforeEach(async () => {
    const {server} = await renderApp({
      products: [buildProductDetail(), buildSecondProduct()],
    });
    resumeRoute = server.suspendRoute(LOOKUP_ROUTE);
    await enterBarcode();
  });

  it('says that it is looking up', () => {
    expect(screen.getByLabelText('Looking up')).toBeOnTheScreen();
  });

  it("leaves the field empty and focused for a hardware scanner's next code", () => {
    expect(getField('Barcode')).toHaveDisplayValue('');
    expect(getField('Barcode')).toHaveProp('submitBehavior', 'submit');
  });

  it('does not lose a second code', async () => {
    await enterBarcode(SECOND_UPC);
    resumeRoute();
    await advanceTime();

    await pressControl('Scan next');

    expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
    expect(screen.getByText('Coffee Creamer')).toBeOnTheScreen();
  });

  it('does not open the result over a tab that the user moved to', async () => {
    await openTab('Search');

    resumeRoute();
    await advanceTime();

    expect(screen.getByRole('heading', {name: 'Search'})).toBeOnTheScreen();
  });
});

describe('no match', () => {
  it('names the code', async () => {
    await renderApp();

    await enterBarcode(UNKNOWN_UPC);

    expect(screen.getByText('No listing for 012345678905')).toBeOnTheScreen();
  });

  it('plays a warning haptic', async () => {
    const {platform} = await renderApp();

    await enterBarcode(UNKNOWN_UPC);

    expect(platform.triggerHaptic).toHaveBeenLastCalledWith('warning');
  });

  it('offers the title search', async () => {
    await renderApp();
    await enterBarcode(UNKNOWN_UPC);

    await pressControl('Search by title');

    expect(screen.getByRole('tab', {name: 'Search'})).toBeSelected();
  });

  it.each([
    ['a store label with prefix 2', '212345678909'],
    ['a store label with prefix 4', '412345678903'],
    ['a coupon', '512345678900'],
  ])("asks for the maker's barcode after %s", async (_kind, code) => {
    await renderApp();

    await enterBarcode(code);

    expect(screen.getByText(/Scan the maker's barcode/)).toBeOnTheScreen();
  });
});

describe('a busy server', () => {
  let server: FakeServer;
  let restoreRoute: () => void;

  beforeEach(async () => {
    ({server} = await renderApp());
    restoreRoute = server.failRoute(LOOKUP_ROUTE, RATE_LIMITED);
    await enterBarcode();
  });

  it('is not asked again before 2 s', async () => {
    await advanceTime(1600);

    expect(server.listRequests(LOOKUP_ROUTE)).toHaveLength(1);
  });

  it('is asked again after 2 s', async () => {
    restoreRoute();

    await advanceTime(1800);

    expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
  });

  it('shows "Busy, try again" after one retry', async () => {
    await advanceTime(3000);

    expect(screen.getByText('Busy, try again')).toBeOnTheScreen();
    expect(server.listRequests(LOOKUP_ROUTE)).toHaveLength(2);
  });

  it('keeps the scan as a pending lookup', async () => {
    await advanceTime(3000);

    expect(screen.getByText('Pending lookups · 1')).toBeOnTheScreen();
  });

  it('opens the product on Retry', async () => {
    await advanceTime(2000);
    restoreRoute();

    await pressControl('Retry');

    expect(screen.getByTestId('product-detail')).toBeOnTheScreen();
  });

  it('sends one more request when Retry is pressed twice before a render', async () => {
    await advanceTime(2000);
    restoreRoute();

    act(() => {
      fireEvent.press(screen.getByText('Retry'));
      fireEvent.press(screen.getByText('Retry'));
    });
    await advanceTime();

    expect(server.listRequests(LOOKUP_ROUTE)).toHaveLength(3);
  });
});
