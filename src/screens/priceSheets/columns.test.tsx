import {screen} from '@testing-library/react-native';

import {buildAccount, UNLINKED_SELLER} from '../../testing/factories';
import {
  COLUMN_MAPPING,
  type PriceSheetOptions,
  renderPriceSheetDetail,
} from '../../testing/priceSheets';
import {pressControl} from '../../testing/renderApp';

function renderDraft(options: PriceSheetOptions = {}) {
  return renderPriceSheetDetail({
    sheet: {status: 'draft', processedRowCount: 0},
    ...options,
  });
}

it('shows the first rows as they will be read', async () => {
  await renderDraft();

  expect(screen.getByText('Row 2 · Tile set')).toBeOnTheScreen();
  expect(screen.getByText('036000291452')).toBeOnTheScreen();
  expect(screen.getByText('$10.00')).toBeOnTheScreen();
});

it('starts the sheet with a changed column', async () => {
  const {server} = await renderDraft();

  await pressControl('Cost: Dealer Price');
  await pressControl(/MSRP/, 'radio');
  await pressControl('Check 1 row');

  expect(server.listRequests('POST /price-sheets/*/start')).toMatchObject([
    {body: {...COLUMN_MAPPING, costIndex: 2}},
  ]);
});

it('needs a case pack column for a cost per case', async () => {
  await renderDraft();

  await pressControl('Case', 'radio');

  expect(screen.getByText('Choose a column')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Check 1 row'})).toBeDisabled();
});

it('previews an ambiguous cost in the number format that the user picks', async () => {
  const {server} = await renderDraft({preview: {ambiguousCost: '1.250'}});

  await pressControl('Like 1.234,50', 'radio');

  const requests = server.listRequests('POST /price-sheets/*/preview');
  expect(requests.map(({body}) => body.decimalSeparator)).toEqual([null, ',']);
});

it('warns that costs in another currency are not converted', async () => {
  await renderDraft({preview: {sampleCells: ['036000291452', '2,55 €', '']}});

  expect(screen.getByText(/in €\. They'll count as USD/)).toBeOnTheScreen();
});

it('offers the seller link instead of starting when unlinked', async () => {
  await renderDraft({account: buildAccount({sellerLink: UNLINKED_SELLER})});

  expect(screen.getByRole('button', {name: 'Check 1 row'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Link account'})).toBeEnabled();
});
