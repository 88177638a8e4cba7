import {screen, within} from '@testing-library/react-native';

import {getCamera} from '../../testing/deviceEvents';
import {
  buildProductDetail,
  buildSecondProduct,
  SECOND_UPC,
  TEST_UPC,
} from '../../testing/factories';
import {
  enterBarcode,
  fillField,
  getField,
  pressControl,
  renderApp,
  type RenderedApp,
} from '../../testing/renderApp';
import {renderProductDetail} from '../../testing/userFlows';

it('leads from an empty history back to the camera', async () => {
  await renderApp();
  await pressControl('Scan history');

  await pressControl('Start scanning');

  expect(getCamera()).toHaveProp('isActive', true);
});

describe('with two scans', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    app = await renderProductDetail({
      products: [buildProductDetail(), buildSecondProduct()],
    });
    await fillField('Buy cost', '10');
    await pressControl('Scan next');
    await enterBarcode(SECOND_UPC);
    await pressControl('Scan next');
  });

  function listTitles(): string[] {
    return screen
      .queryAllByText(/^(Magnetic Tiles|Coffee Creamer)$/)
      .map(title => title.props.children);
  }

  it('lists the newest first', async () => {
    await pressControl('Scan history');

    expect(listTitles()).toEqual(['Coffee Creamer', 'Magnetic Tiles']);
  });

  it('moves a product that is scanned again to the top', async () => {
    await enterBarcode(TEST_UPC);
    await pressControl('Scan next');

    await pressControl('Scan history');

    expect(listTitles()).toEqual(['Magnetic Tiles', 'Coffee Creamer']);
  });

  it('filters by verdict', async () => {
    await enterBarcode(SECOND_UPC);
    await fillField('Buy cost', '99');
    await pressControl('Scan next');
    await pressControl('Scan history');

    await pressControl('Skip 1', 'radio');

    expect(listTitles()).toEqual(['Coffee Creamer']);
  });

  it.each([
    ['title', 'creamer'],
    ['hyphenated barcode', '0-50000-46391-6'],
  ])('finds a scan by its %s', async (_field, searchText) => {
    await pressControl('Scan history');

    await pressControl('Search your scans');
    await fillField('Search your scans', searchText);

    expect(listTitles()).toEqual(['Coffee Creamer']);
  });

  it('says when no scan matches the search', async () => {
    await pressControl('Scan history');

    await pressControl('Search your scans');
    await fillField('Search your scans', 'kettle');

    expect(screen.getByText('No scans match')).toBeOnTheScreen();
  });

  it('reopens a product with the cost that was typed', async () => {
    await pressControl('Scan history');

    await pressControl(/Magnetic Tiles/);

    expect(getField('Buy cost')).toHaveDisplayValue('$10.00');
  });

  it('shows the scan number, cost and profit after a restart with no network', async () => {
    app.server.setReachable(false);
    await app.restartApp();

    await pressControl('Scan history');

    const row = within(screen.getByRole('button', {name: /Magnetic Tiles/}));
    expect(row.getByText('Scan 1 · Cost $10.00 · #18,420')).toBeOnTheScreen();
    expect(row.getByText('+$7.00')).toBeOnTheScreen();
  });
});
