import {screen} from '@testing-library/react-native';

import {setOnline} from '../../testing/deviceEvents';
import {
  buildFeeEstimate,
  buildItem,
  buildList,
  buildParameters,
  buildProductDetail,
} from '../../testing/factories';
import {buildCostBasis} from '../../testing/purchaseFactories';
import {
  fillField,
  getBottomSheet,
  getField,
  pressControl,
  typeText,
} from '../../testing/renderApp';
import {editItemField, renderListDetail} from '../../testing/userFlows';

it('does not call the item a duplicate of itself', async () => {
  await renderListDetail();

  await pressControl('Magnetic Tiles');

  expect(getBottomSheet().queryByText(/^Already recorded/)).toBeNull();
});

it("keeps another phone's list price when the buy cost is changed", async () => {
  const {server} = await renderListDetail();
  server.data.items[0] = buildItem({listPrice: '40.00'});

  await editItemField('Buy cost', '7');

  expect(screen.getByText('+$22.75')).toBeOnTheScreen();
});

it.each([
  ['Buy cost', '8', '+$9.00'],
  ['List price', '30', '+$11.25'],
])(
  "recalculates offline from the item's own fees and costs when %s changes",
  async (label, text, expectedProfit) => {
    const app = await renderListDetail({
      parameters: buildParameters({prepCostPerUnit: '5.00'}),
    });
    await setOnline(app, false);

    await editItemField(label, text);

    expect(screen.getByText(expectedProfit)).toBeOnTheScreen();
  },
);

it("applies the item's discount and tax once to a corrected tag price", async () => {
  const costBasis = buildCostBasis({
    shelfPrice: '30.00',
    discountPercent: '50',
    salesTaxPercent: '8.25',
  });
  const {server} = await renderListDetail({
    parameters: buildParameters({salesTaxPercent: '6'}),
    items: [buildItem({buyCost: '16.24', costBasis})],
  });

  await editItemField('Tag price', '20');

  expect(server.data.items).toMatchObject([{buyCost: '10.83'}]);
});

it('recalculates the profit for a corrected weight', async () => {
  await renderListDetail();
  await pressControl('Magnetic Tiles');
  await pressControl('More details');
  await fillField('Weight in lb', '6');

  await pressControl('Save');

  expect(screen.getByText('+$5.00')).toBeOnTheScreen();
});

it('gives an item its profit once the missing weight is typed', async () => {
  await renderListDetail({
    items: [buildItem({unitCosts: null, weightLb: null})],
    products: [buildProductDetail({weightLb: null})],
  });

  await editItemField('Weight in lb', '2');

  expect(screen.getByText('+$7.00')).toBeOnTheScreen();
});

it('uses the other channel\'s fees and the typed postage for "I ship"', async () => {
  const {server} = await renderListDetail();
  server.setHandler('GET /products/*/fees', () => ({
    feeEstimate: buildFeeEstimate({
      fulfillmentChannel: 'merchant',
      lines: [{type: 'ReferralFee', amount: '3.75'}],
    }),
  }));
  await pressControl('Magnetic Tiles');
  await pressControl('More details');
  await pressControl('I ship', 'radio');
  await fillField('Postage', '4.50');

  await pressControl('Save');

  expect(
    screen.getByRole('button', {name: 'Magnetic Tiles'}),
  ).toHaveTextContent(/You ship\+\$5\.75/);
});

it('moves the item to another list', async () => {
  const {server} = await renderListDetail({
    lists: [buildList(), buildList({id: 'list-2', name: 'Shipment 12'})],
  });
  await pressControl('Magnetic Tiles');
  await pressControl('Shipment 12', 'radio');

  await pressControl('Save');

  expect(server.data.items).toMatchObject([{listId: 'list-2'}]);
});

it('leads back to the product', async () => {
  await renderListDetail();
  await pressControl('Magnetic Tiles');

  await pressControl('View product');

  expect(screen.getByText('#18,420')).toBeOnTheScreen();
});

it('does not lose typed text to "View product"', async () => {
  await renderListDetail();
  await pressControl('Magnetic Tiles');
  await typeText('Supplier', 'Toy Barn');

  await pressControl('View product');

  expect(getField('Supplier')).toHaveDisplayValue('Toy Barn');
});
