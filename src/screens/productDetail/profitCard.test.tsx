import {screen} from '@testing-library/react-native';

import {showKeyboard} from '../../testing/deviceEvents';
import {buildParameters, buildProductDetail} from '../../testing/factories';
import {
  fillField,
  getField,
  pressControl,
  typeText,
} from '../../testing/renderApp';
import {renderProductDetail} from '../../testing/userFlows';

const GREEN_OUTLINE = {borderColor: '#10B981'};
const AMBER_OUTLINE = {borderColor: '#F59E0B'};

function getProfitCard() {
  return screen.getByTestId('profit-card');
}

describe('before a cost is typed', () => {
  it('shows "Pay up to" above a neutral card', async () => {
    await renderProductDetail();

    expect(screen.getByLabelText('Pay up to $13.07')).toBeOnTheScreen();
    expect(getProfitCard()).not.toHaveStyle(GREEN_OUTLINE);
    expect(getProfitCard()).not.toHaveStyle(AMBER_OUTLINE);
  });

  it('is amber when the rank has already failed', async () => {
    await renderProductDetail({
      products: [buildProductDetail({currentRank: 150_000})],
    });

    expect(getProfitCard()).toHaveStyle(AMBER_OUTLINE);
  });

  it('says when no cost can meet the targets', async () => {
    await renderProductDetail({
      parameters: buildParameters({minProfit: '20.00'}),
    });

    expect(screen.getByText('No cost meets your targets')).toBeOnTheScreen();
  });
});

describe('figures', () => {
  beforeEach(() => renderProductDetail());

  it('shows the profit, ROI and margin on the keystroke', async () => {
    await typeText('Buy cost', '10');

    expect(screen.getByText('$7.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('ROI 70%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Margin 28%')).toBeOnTheScreen();
  });

  it('shows the total for the quantity', async () => {
    await typeText('Buy cost', '10');

    await pressControl('Increase quantity');
    await pressControl('Breakdown');

    expect(getProfitCard()).toHaveTextContent(/Profit for 2\$14\.00/);
  });

  it('names a loss, with no minus sign', async () => {
    await typeText('Buy cost', '18');

    expect(getProfitCard()).toHaveTextContent(/targets\$1\.00loss each/);
  });

  it('shows a dash as the ROI of a zero cost', async () => {
    await typeText('Buy cost', '0');

    expect(screen.getByText('$17.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('ROI —')).toBeOnTheScreen();
  });
});

describe('thresholds', () => {
  it('is green at exactly the "Pay up to" cost', async () => {
    await renderProductDetail();

    await typeText('Buy cost', '13.07');

    expect(screen.getByText('Meets your targets')).toBeOnTheScreen();
    expect(getProfitCard()).toHaveStyle(GREEN_OUTLINE);
  });

  it('is amber one cent above it, with an ROI that is not rounded up to the minimum', async () => {
    await renderProductDetail();

    await typeText('Buy cost', '13.08');

    expect(screen.getByLabelText('ROI 29.9%')).toBeOnTheScreen();
    expect(getProfitCard()).toHaveStyle(AMBER_OUTLINE);
  });

  it('lists each failed threshold', async () => {
    await renderProductDetail({
      products: [buildProductDetail({currentRank: 150_000})],
    });

    await typeText('Buy cost', '15');

    expect(
      screen.getByText('Profit is under your $3.00 minimum'),
    ).toBeOnTheScreen();
    expect(screen.getByText('ROI is under your 30% minimum')).toBeOnTheScreen();
    expect(
      screen.getByText('Rank is over your 100,000 maximum'),
    ).toBeOnTheScreen();
  });

  it.each([
    [{currentRank: null}, 'No rank to compare with your 100,000 maximum'],
    [{price: null}, 'Enter a sell price'],
    [{weightLb: null}, 'Enter the weight'],
    [{feeEstimate: null}, 'fees unavailable'],
  ])('is not green for %j, and says "%s"', async (fields, expectedText) => {
    await renderProductDetail({products: [buildProductDetail(fields)]});

    await fillField('Buy cost', '1');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getProfitCard()).not.toHaveStyle(GREEN_OUTLINE);
  });
});

describe('inputs', () => {
  it.each([
    ['2,55', '$2.55'],
    ['1.299,99', '$1,299.99'],
  ])('reads the cost "%s" as %s', async (text, expectedCost) => {
    await renderProductDetail();

    await fillField('Buy cost', text);

    expect(getField('Buy cost')).toHaveDisplayValue(expectedCost);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['Buy cost', '1.2.3', 'Enter an amount like 12.50'],
    ['Sell price', '$0.00', 'Enter a price above zero'],
    ['Quantity', '0', 'Enter 1 to 9,999'],
  ])(
    'keeps %s "%s" with the error "%s"',
    async (label, text, expectedError) => {
      await renderProductDetail();

      await fillField(label, text);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
      expect(getField(label)).toHaveDisplayValue(text);
    },
  );

  it("returns to Amazon's price when the sell price is left blank", async () => {
    await renderProductDetail();
    await fillField('Sell price', '30');

    await fillField('Sell price', '');

    expect(getField('Sell price')).toHaveDisplayValue('$25.00');
  });

  it('uses a typed weight when the listing has none', async () => {
    await renderProductDetail({
      products: [buildProductDetail({weightLb: null})],
    });
    await typeText('Buy cost', '10');

    await typeText('Weight in lb', '3');

    expect(screen.getByText('$6.50')).toBeOnTheScreen();
  });

  it('opens the decimal pad with the cost selected', async () => {
    await renderProductDetail();

    expect(getField('Buy cost')).toHaveProp('keyboardType', 'decimal-pad');
    expect(getField('Buy cost')).toHaveProp('selectTextOnFocus', true);
  });

  it('offers Done while the keyboard is open', async () => {
    await renderProductDetail();

    await showKeyboard();

    expect(screen.getByRole('button', {name: 'Done'})).toBeOnTheScreen();
  });
});
