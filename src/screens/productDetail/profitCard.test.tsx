import {screen} from '@testing-library/react-native';

import {enterBarcode, fillField, renderApp} from '../../testing/renderApp';

it('shows the profit for the typed cost', async () => {
  await renderApp();
  await enterBarcode();

  await fillField('Buy cost', '10');

  expect(screen.getByText('$7.00')).toBeOnTheScreen();
});
