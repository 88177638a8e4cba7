import {screen} from '@testing-library/react-native';

import {
  buildFeeEstimate,
  buildList,
  buildParameters,
} from '../../testing/factories';
import {installFakeServer} from '../../testing/fakeServer';
import {fillField, pressControl} from '../../testing/renderApp';
import {renderProductDetail} from '../../testing/userFlows';

const POSTAGE_RATES = {
  postageFirstLb: '6.00',
  postagePerAdditionalLb: '1.50',
};

async function renderWithCost(parameters = buildParameters()) {
  const server = installFakeServer({lists: [buildList()], parameters});
  server.setHandler('GET /products/*/fees', () => ({
    feeEstimate: buildFeeEstimate({
      fulfillmentChannel: 'merchant',
      total: '3.75',
      lines: [{type: 'ReferralFee', amount: '3.75'}],
    }),
  }));
  await renderProductDetail({server});
  await fillField('Buy cost', '10');
  return server;
}

it("shows its profit beside FBA's", async () => {
  await renderWithCost(buildParameters(POSTAGE_RATES));

  expect(
    screen.getByRole('button', {name: 'If you ship it yourself'}),
  ).toHaveTextContent(/Postage \$7\.50\+\$2\.7528% ROI/);
});

it('has no profit until the postage is entered', async () => {
  await renderWithCost();

  await pressControl('Shipping: FBA');
  await pressControl('I ship', 'radio');

  expect(screen.getByText('Enter the postage')).toBeOnTheScreen();
});

it('saves an item with its channel and typed postage', async () => {
  const server = await renderWithCost();
  await pressControl('If you ship it yourself');
  await fillField('Postage', '5');

  await pressControl('Add to buy list');
  await pressControl('Save');

  expect(server.data.items).toMatchObject([
    {
      fulfillmentChannel: 'merchant',
      unitCosts: {postage: '5.00'},
      profitPerUnit: '5.25',
    },
  ]);
});
