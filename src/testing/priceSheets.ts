import type {PriceSheet, PriceSheetPreview, RowResult} from '../types/api';
import {installFakeServer, type ServerData} from './fakeServer';
import {buildPriceSheet, buildRowResult} from './priceSheetFactories';
import {openTab, pressControl, renderApp} from './renderApp';

export {
  buildMatch,
  buildRowResult,
  COLUMN_MAPPING,
} from './priceSheetFactories';

const RESULT_PAGE_SIZE = 2;

export interface PriceSheetOptions extends Partial<ServerData> {
  sheet?: Partial<PriceSheet>;
  preview?: Partial<PriceSheetPreview>;
  rows?: RowResult[];
}

/** Opens the list of sheets on a server that holds one, acme.csv. */
export async function renderPriceSheets({
  sheet: sheetOverrides,
  preview,
  rows = [buildRowResult()],
  ...serverData
}: PriceSheetOptions = {}) {
  const sheet = buildPriceSheet({
    headers: ['UPC', 'Dealer Price', 'MSRP'],
    rowCount: rows.length,
    processedRowCount: rows.length,
    ...sheetOverrides,
  });
  const priceSheets = [sheet];
  const server = installFakeServer(serverData);
  server.setHandler('GET /price-sheets', () => ({priceSheets}));
  server.setHandler('POST /price-sheets', () => sheet);
  server.setHandler('DELETE /price-sheets/*', () => priceSheets.pop());
  server.setHandler('POST /price-sheets/*/preview', () => ({
    firstRows: rows,
    sampleCells: ['036000291452', '10.00', '29.99'],
    unreadableRowCount: 0,
    ambiguousCost: null,
    ...preview,
  }));
  server.setHandler('GET /price-sheets/*/results', ({params}) => ({
    rows: rows
      .slice(0, sheet.processedRowCount)
      .filter(row => row.rowNumber > Number(params.after))
      .slice(0, RESULT_PAGE_SIZE),
  }));
  const statusByAction = {
    start: 'queued',
    cancel: 'cancelled',
    resume: 'queued',
  };
  for (const [action, status] of Object.entries(statusByAction)) {
    server.setHandler(`POST /price-sheets/*/${action}`, () =>
      Object.assign(sheet, {status}),
    );
  }

  const {platform} = await renderApp({server});
  await openTab('Search');
  await pressControl(/Check a price sheet/);
  return {platform, server, sheet};
}

export async function renderPriceSheetDetail(options?: PriceSheetOptions) {
  const rendered = await renderPriceSheets(options);
  await pressControl(/acme\.csv/);
  return rendered;
}
