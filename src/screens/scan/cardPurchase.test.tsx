import {fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';

import {setOnline} from '../../testing/deviceEvents';
import {buildProductDetail, UNKNOWN_UPC} from '../../testing/factories';
import {
  advanceTime,
  enterBarcode,
  fillField,
  pressControl,
} from '../../testing/renderApp';
import {getCard, renderContinuousScan} from '../../testing/scanFlows';

describe('Add', () => {
  async function addPurchase(): Promise<void> {
    await enterBarcode();
    await fillField('Buy cost', '10');
    await fillField('Quantity', '3');
    await pressControl('Add');
  }

  it('saves an item with its profit', async () => {
    const {server} = await renderContinuousScan();

    await addPurchase();

    expect(server.data.items).toMatchObject([
      {listId: 'list-1', quantity: 3, buyCost: '10.00', profitPerUnit: '7.00'},
    ]);
  });

  it('focuses the cost field when it is empty', async () => {
    const {server} = await renderContinuousScan();
    await enterBarcode();
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();

    await pressControl('Add');

    expect(focus.mock.contexts.map(input => input.props['aria-label'])).toEqual(
      ['Buy cost'],
    );
    expect(server.data.items).toEqual([]);
  });

  it('refuses a cost that is no amount', async () => {
    await renderContinuousScan();
    await enterBarcode();
    await fillField('Buy cost', '1.2.3');

    await pressControl('Add');

    expect(screen.getByText('Enter an amount like 12.50')).toBeOnTheScreen();
  });

  it.each([true, false])(
    'raises the running total when isOnline is %s',
    async isOnline => {
      await setOnline(await renderContinuousScan(), isOnline);

      await addPurchase();

      expect(screen.getByText('1 item · $30.00')).toBeOnTheScreen();
    },
  );

  it.each([true, false])(
    'is reversed by Undo when isOnline is %s',
    async isOnline => {
      await setOnline(await renderContinuousScan(), isOnline);
      await addPurchase();

      await pressControl('Undo');

      expect(screen.getByText('0 items · $0.00')).toBeOnTheScreen();
    },
  );

  it('keeps its confirmation after a double tap', async () => {
    await renderContinuousScan();
    await enterBarcode();
    await fillField('Buy cost', '10');
    fireEvent.press(getCard().getByRole('button', {name: 'Add'}));
    await advanceTime(100);

    await pressControl('Add more');

    expect(getCard().getByText('Added 1 × $10.00')).toBeOnTheScreen();
  });

  it('can be repeated after "Add more"', async () => {
    await renderContinuousScan();
    await addPurchase();
    await pressControl('Add more');

    await pressControl('Add');

    expect(screen.getByText('2 items · $60.00')).toBeOnTheScreen();
  });

  it('can be undone after the next scan', async () => {
    await renderContinuousScan();
    await addPurchase();
    await enterBarcode(UNKNOWN_UPC);

    await pressControl('Undo');

    expect(screen.getByText('0 items · $0.00')).toBeOnTheScreen();
  });

  it('warns of a product that is already in the list', async () => {
    await renderContinuousScan();
    await addPurchase();

    await enterBarcode();

    expect(getCard().getByText(/3 units in this list/)).toBeOnTheScreen();
  });

  it('takes one tap for a product that is already in the list', async () => {
    const {server} = await renderContinuousScan();
    await addPurchase();
    await enterBarcode();

    await pressControl('Add');

    expect(server.data.items).toHaveLength(2);
  });

  it('asks for the pack size before a multipack becomes an item', async () => {
    const {server} = await renderContinuousScan({
      products: [buildProductDetail({packSize: 3})],
    });
    await enterBarcode();
    await fillField('Tag price', '10');

    await pressControl('Add');

    expect(screen.getByText('Listed as a multipack')).toBeOnTheScreen();
    expect(server.data.items).toEqual([]);
  });
});
