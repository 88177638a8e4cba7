import {fireEvent, screen} from '@testing-library/react-native';

import {sendLiveUpdate} from '../../testing/deviceEvents';
import {buildAccount, buildSellerLink} from '../../testing/factories';
import {FakeErrorResponse} from '../../testing/fakeApi';
import {buildPriceSheet} from '../../testing/priceSheetFactories';
import {
  renderPriceSheetDetail,
  renderPriceSheets,
} from '../../testing/priceSheets';
import {advanceTime, pressControl} from '../../testing/renderApp';

const RUNNING = {status: 'running', rowCount: 1000} as const;

it('shows the progress and the time left', async () => {
  await renderPriceSheetDetail({
    priceSheet: {...RUNNING, remainingSeconds: 200},
  });

  expect(screen.getByText('1 of 1,000 rows')).toBeOnTheScreen();
  expect(screen.getByText('Getting prices · 4 min left')).toBeOnTheScreen();
});

it('adds results when the server publishes progress', async () => {
  const {priceSheet} = await renderPriceSheetDetail({
    priceSheet: {...RUNNING, resultRevision: 0},
  });

  priceSheet.resultRevision = 1;
  await sendLiveUpdate('price_sheets');

  expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
});

it('does not fetch loaded results again', async () => {
  const {server} = await renderPriceSheetDetail({priceSheet: RUNNING});

  await sendLiveUpdate('price_sheets');

  expect(server.listRequests('GET /price-sheets/*/results')).toHaveLength(1);
});

it('waits for Retry after results fail to load', async () => {
  const {server} = await renderPriceSheets({priceSheet: RUNNING});
  server.setHandler(
    'GET /price-sheets/*/results',
    () => new FakeErrorResponse(500, 'internal_error'),
  );

  await pressControl(/acme\.csv/);
  await pressControl('Retry');

  expect(server.listRequests('GET /price-sheets/*/results')).toHaveLength(2);
});

it('loads the results on reconnect', async () => {
  const {server} = await renderPriceSheets({priceSheet: RUNNING});
  server.setReachable(false);
  await pressControl(/acme\.csv/);

  server.setReachable(true);
  await sendLiveUpdate('price_sheets');

  expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
});

it('cancels a running lookup', async () => {
  await renderPriceSheetDetail({priceSheet: RUNNING});

  await pressControl('Cancel');

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

it('resumes a failed lookup', async () => {
  await renderPriceSheetDetail({
    priceSheet: {status: 'failed', rowCount: 1000},
  });

  await pressControl('Resume');

  expect(screen.getByText('Getting prices')).toBeOnTheScreen();
});

it('does not cancel on the second tap of a double tap on Resume', async () => {
  const {server} = await renderPriceSheetDetail({
    priceSheet: {status: 'cancelled', rowCount: 1000},
  });

  fireEvent.press(screen.getByRole('button', {name: 'Resume'}));
  await advanceTime(150);
  await pressControl('Cancel');

  expect(server.listRequests('POST /price-sheets/*/cancel')).toEqual([]);
});

it('names the price sheet that a queued one is waiting for', async () => {
  const {server, priceSheet} = await renderPriceSheetDetail({
    priceSheet: {status: 'queued', rowCount: 1000},
  });
  const other = buildPriceSheet({...RUNNING, id: 'other', supplier: 'Globex'});

  server.setHandler('GET /price-sheets', () => ({
    priceSheets: [priceSheet, other],
  }));
  await sendLiveUpdate('price_sheets');

  expect(screen.getByText('Waiting for Globex')).toBeOnTheScreen();
});

it('asks for a relink before a paused lookup can resume', async () => {
  await renderPriceSheetDetail({
    priceSheet: {status: 'link_required', rowCount: 1000},
    account: buildAccount({sellerLink: buildSellerLink({status: 'expired'})}),
  });

  expect(screen.getByRole('button', {name: 'Resume'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Relink'})).toBeEnabled();
});

it('says so when another device deletes the open price sheet', async () => {
  const {server} = await renderPriceSheetDetail();

  server.setHandler('GET /price-sheets', () => ({priceSheets: []}));
  await sendLiveUpdate('price_sheets');

  expect(screen.getByText('This sheet was deleted')).toBeOnTheScreen();
});
