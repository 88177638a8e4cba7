import {screen} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';

import {setAppState, setOnline} from '../../testing/deviceEvents';
import {
  buildAmbiguousMatches,
  buildProductDetail,
  SECOND_UPC,
  UNKNOWN_UPC,
} from '../../testing/factories';
import {
  enterBarcode,
  fillField,
  getField,
  pressControl,
} from '../../testing/renderApp';
import {getCard, renderContinuousScan} from '../../testing/scanFlows';

const DAY_MS = 24 * 3_600_000;

describe('the card', () => {
  it('shows the verdict, "Pay up to", rank, sales and price', async () => {
    await renderContinuousScan();

    await enterBarcode();

    for (const text of ['Buy', '$13.07', '#18,420', '360', '$25.00']) {
      expect(getCard().getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the profit and ROI of a typed cost', async () => {
    await renderContinuousScan();
    await enterBarcode();

    await fillField('Buy cost', '10');

    expect(
      getCard().getByLabelText('70% ROI · Profit each $7.00'),
    ).toBeOnTheScreen();
    expect(getCard().getByText('Pay up to $13.07')).toBeOnTheScreen();
  });

  it("shows a multipack's profit per pack for one unit's tag price", async () => {
    await renderContinuousScan({products: [buildProductDetail({packSize: 2})]});
    await enterBarcode();

    await fillField('Tag price', '5');

    expect(
      getCard().getByLabelText('70% ROI · Profit per pack $7.00'),
    ).toBeOnTheScreen();
    expect(
      getCard().getByText('Pay up to $6.53 · each of 2'),
    ).toBeOnTheScreen();
  });

  it('does not round a missed ROI up to the minimum', async () => {
    await renderContinuousScan();
    await enterBarcode();

    await fillField('Buy cost', '13.08');

    expect(getCard().getByText(/^29\.9% ROI/)).toBeOnTheScreen();
  });

  it('shows a cost that was typed on Product Detail', async () => {
    await renderContinuousScan();
    await enterBarcode();
    await pressControl('Magnetic Tiles');
    await fillField('Buy cost', '9');

    await pressControl('Scan next');

    expect(getField('Buy cost')).toHaveDisplayValue('$9.00');
  });

  it('opens Product Detail in the field that a reason asks for', async () => {
    await renderContinuousScan({
      products: [buildProductDetail({weightLb: null})],
    });
    await enterBarcode();
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();

    await pressControl(/Enter weight/);

    expect(focus.mock.contexts.map(input => input.props['aria-label'])).toEqual(
      ['Weight in lb'],
    );
  });

  it('opens Product Results when several listings match', async () => {
    const {platform} = await renderContinuousScan({
      products: buildAmbiguousMatches(),
    });
    await enterBarcode();

    await pressControl('Choose');

    expect(platform.crashReporter.recordNavigation).toHaveBeenLastCalledWith(
      'ProductResults',
    );
  });

  it.each([
    ['no listing', UNKNOWN_UPC],
    ["a paperback's shared UPC", '078073003501'],
  ])('drops the last verdict for a code with %s', async (_kind, code) => {
    await renderContinuousScan();
    await enterBarcode();

    await enterBarcode(code);

    expect(screen.queryByTestId('verdict')).toBeNull();
  });

  it('is not replaced by a store label', async () => {
    await renderContinuousScan();
    await enterBarcode();

    await enterBarcode('212345678909');

    expect(getCard().getByText('Magnetic Tiles')).toBeOnTheScreen();
  });

  it('is scrolled into view for a new code', async () => {
    await renderContinuousScan();
    const {scrollTo} = screen.UNSAFE_getByType(ScrollView).instance;
    scrollTo.mockClear();

    await enterBarcode();

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({y: 0}));
  });

  it('is gone on the next day', async () => {
    await renderContinuousScan();
    await enterBarcode();
    await setAppState('background');
    jest.setSystemTime(Date.now() + DAY_MS);

    await setAppState('active');

    expect(screen.queryByTestId('scan-card')).toBeNull();
  });

  it('shows a pending code again on a rescan', async () => {
    await setOnline(await renderContinuousScan(), false);
    await enterBarcode();
    await enterBarcode(SECOND_UPC);

    await enterBarcode();

    expect(getCard().getByText('036000291452')).toBeOnTheScreen();
  });

  it('shows saved figures and their age while offline', async () => {
    const app = await renderContinuousScan();
    await enterBarcode();
    await setOnline(app, false);
    jest.setSystemTime(Date.now() + 2 * DAY_MS);

    await enterBarcode();

    expect(getCard().getByText('$25.00')).toBeOnTheScreen();
    expect(getCard().getByText(/offline, from Jan/)).toBeOnTheScreen();
  });
});
