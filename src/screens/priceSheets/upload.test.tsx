import {screen} from '@testing-library/react-native';

import type {Platform} from '../../platform/platform';
import {FakeErrorResponse} from '../../testing/fakeApi';
import {renderPriceSheets} from '../../testing/priceSheets';
import {openTab, pressControl, renderApp} from '../../testing/renderApp';

async function chooseFile(platform: Platform, sizeBytes = 100): Promise<void> {
  jest
    .mocked(platform.pickSpreadsheet)
    .mockResolvedValueOnce({name: 'acme.csv', sizeBytes, appendTo: jest.fn()});
  await pressControl(/Choose a supplier's file/);
}

it('opens the column confirmation after an upload', async () => {
  const {platform} = await renderPriceSheets({priceSheet: {status: 'draft'}});

  await chooseFile(platform);

  expect(screen.getByText('Confirm columns')).toBeOnTheScreen();
});

it('sends nothing when the picker is cancelled', async () => {
  const {server} = await renderPriceSheets();

  await pressControl(/Choose a supplier's file/);

  expect(server.listRequests('POST /price-sheets')).toEqual([]);
});

it('refuses a file above 30 MB without sending it', async () => {
  const {platform, server} = await renderPriceSheets();

  await chooseFile(platform, 30 * 1024 * 1024 + 1);

  expect(screen.getByText(/over 30 MB/)).toBeOnTheScreen();
  expect(server.listRequests('POST /price-sheets')).toEqual([]);
});

it('names the cause of a refused upload', async () => {
  const {platform, server} = await renderPriceSheets();
  server.setHandler(
    'POST /price-sheets',
    () =>
      new FakeErrorResponse(
        422,
        'sheet_too_many_columns',
        'Row 7 has over 200 columns.',
      ),
  );

  await chooseFile(platform);

  expect(screen.getByText('Row 7 has over 200 columns.')).toBeOnTheScreen();
});

it('explains the steps when there is no price sheet', async () => {
  await renderApp();

  await openTab('Search');
  await pressControl(/Check a price sheet/);

  expect(screen.getByText('How it works')).toBeOnTheScreen();
});

it('shows an error, not an empty list, when the price sheets fail to load', async () => {
  const {server} = await renderApp();
  server.setHandler(
    'GET /price-sheets',
    () => new FakeErrorResponse(500, 'internal_error'),
  );

  await openTab('Search');
  await pressControl(/Check a price sheet/);

  expect(screen.getByText("Couldn't load your sheets")).toBeOnTheScreen();
});
