import {screen} from '@testing-library/react-native';

import {buildAccount, buildSellerLink} from '../../testing/factories';
import {FakeErrorResponse} from '../../testing/fakeApi';
import {FakeWebSocket} from '../../testing/fakeWebSocket';
import {
  renderPriceSheetDetail,
  renderPriceSheets,
} from '../../testing/priceSheets';
import {advanceTime, pressControl} from '../../testing/renderApp';

const RUNNING_SHEET = {status: 'running', rowCount: 1000} as const;

async function publishChange(): Promise<void> {
  FakeWebSocket.latestInstance.receiveTopic('price_sheets');
  await advanceTime();
}

it('shows the progress and the time left', async () => {
  await renderPriceSheetDetail({
    sheet: {...RUNNING_SHEET, remainingSeconds: 200},
  });

  expect(screen.getByText('1 of 1,000 rows')).toBeOnTheScreen();
  expect(screen.getByText('About 3 min left')).toBeOnTheScreen();
});

it('adds results when the server publishes progress', async () => {
  const {sheet} = await renderPriceSheetDetail({
    sheet: {...RUNNING_SHEET, processedRowCount: 0},
  });

  sheet.processedRowCount = 1;
  await publishChange();

  expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
});

it('does not fetch loaded results again', async () => {
  const {server} = await renderPriceSheetDetail({sheet: RUNNING_SHEET});

  await publishChange();

  expect(server.listRequests('GET /price-sheets/*/results')).toHaveLength(1);
});

it('waits for Retry after results fail to load', async () => {
  const {server} = await renderPriceSheets();
  server.setHandler(
    'GET /price-sheets/*/results',
    () => new FakeErrorResponse(500, 'internal_error'),
  );

  await pressControl(/acme\.csv/);
  await pressControl('Retry');

  expect(server.listRequests('GET /price-sheets/*/results')).toHaveLength(2);
});

it('loads the results on reconnect', async () => {
  const {server} = await renderPriceSheets();
  server.setReachable(false);
  await pressControl(/acme\.csv/);

  server.setReachable(true);
  await publishChange();

  expect(screen.getByText('Magnetic Tiles')).toBeOnTheScreen();
});

it('cancels a running sheet', async () => {
  await renderPriceSheetDetail({sheet: RUNNING_SHEET});

  await pressControl('Cancel');

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

it('resumes a failed sheet', async () => {
  await renderPriceSheetDetail({sheet: {status: 'failed', rowCount: 1000}});

  await pressControl('Resume');

  expect(screen.getByText('Waiting to start')).toBeOnTheScreen();
});

it('asks for a relink before a paused sheet can resume', async () => {
  await renderPriceSheetDetail({
    sheet: {status: 'link_required', rowCount: 1000},
    account: buildAccount({sellerLink: buildSellerLink({status: 'expired'})}),
  });

  expect(screen.getByRole('button', {name: 'Resume'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Relink'})).toBeEnabled();
});

it('says so when another device deletes the open sheet', async () => {
  const {server} = await renderPriceSheetDetail();

  server.setHandler('GET /price-sheets', () => ({priceSheets: []}));
  await publishChange();

  expect(screen.getByText('This sheet was deleted')).toBeOnTheScreen();
});
