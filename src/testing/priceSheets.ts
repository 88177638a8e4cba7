import type {PriceSheet, PriceSheetPreview, RowResult} from '../types/api';
import {installFakeServer, type ServerData} from './fakeServer';
import {
  buildPreview,
  buildPriceSheet,
  buildRowResult,
} from './priceSheetFactories';
import {openTab, pressControl, renderApp} from './renderApp';

const RESULT_PAGE_SIZE = 2;
const STATUSES_BY_ACTION = {
  start: 'queued',
  restart: 'queued',
  cancel: 'cancelled',
  resume: 'queued',
};

export interface PriceSheetOptions extends Partial<ServerData> {
  priceSheet?: Partial<PriceSheet>;
  preview?: Partial<PriceSheetPreview>;
  /** In the order of their revisions, which count from 1. */
  rows?: RowResult[];
}

/** Opens the list of price sheets on a server that holds one, acme.csv. */
export async function renderPriceSheets({
  priceSheet: overrides,
  preview,
  rows = [buildRowResult()],
  ...serverData
}: PriceSheetOptions = {}) {
  const priceSheet = buildPriceSheet({
    rowCount: rows.length,
    processedRowCount: rows.length,
    resultRevision: rows.length,
    ...overrides,
  });
  const priceSheets = [priceSheet];
  const server = installFakeServer(serverData);
  server.setHandler('GET /price-sheets', () => ({priceSheets}));
  server.setHandler('POST /price-sheets', () => priceSheet);
  server.setHandler('PATCH /price-sheets/*', ({body}) =>
    Object.assign(priceSheet, body),
  );
  server.setHandler('DELETE /price-sheets/*', () => priceSheets.pop());
  server.setHandler('POST /price-sheets/*/preview', () =>
    buildPreview({firstRows: rows, ...preview}),
  );
  server.setHandler('GET /price-sheets/*/results', ({params}) => {
    const afterRevision = Number(params.afterRevision);
    const revision = Math.min(
      afterRevision + RESULT_PAGE_SIZE,
      priceSheet.resultRevision,
    );
    return {rows: rows.slice(afterRevision, revision), revision};
  });
  for (const [action, status] of Object.entries(STATUSES_BY_ACTION)) {
    server.setHandler(`POST /price-sheets/*/${action}`, () =>
      Object.assign(priceSheet, {status}),
    );
  }

  const {platform} = await renderApp({server});
  await openTab('Search');
  await pressControl(/Check a price sheet/);
  return {platform, server, priceSheet};
}

export async function renderPriceSheetDetail(options?: PriceSheetOptions) {
  const rendered = await renderPriceSheets(options);
  await pressControl(/acme/i);
  return rendered;
}
