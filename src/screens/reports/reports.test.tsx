import {fireEvent, screen} from '@testing-library/react-native';

import {sendLiveUpdate, setOnline} from '../../testing/deviceEvents';
import {
  buildAccount,
  buildItem,
  buildList,
  UNLINKED_SELLER,
} from '../../testing/factories';
import {installFakeServer} from '../../testing/fakeServer';
import {
  advanceTime,
  fillField,
  openTab,
  pressControl,
} from '../../testing/renderApp';
import {
  buildFirstImport,
  buildProductSales,
  buildSalesImport,
  buildSalesSummary,
  buildSkuSales,
  type SalesData,
  setSalesHandlers,
} from '../../testing/salesFactories';
import {renderTab} from '../../testing/userFlows';

const UNCOSTED_SUMMARY = buildSalesSummary({
  uncostedUnitCount: 3,
  skus: [buildSkuSales()],
  accountCharges: '-39.99',
});

function createServer(salesData?: SalesData) {
  const server = installFakeServer({
    lists: [buildList()],
    items: [buildItem()],
  });
  setSalesHandlers(server, salesData);
  return server;
}

function renderReports(salesData?: SalesData) {
  return renderTab('Reports', {server: createServer(salesData)});
}

function getHeaderProfitButton() {
  return screen.getByRole('button', {name: /^Last 30 days/});
}

describe('before the first import has completed', () => {
  it('offers an unlinked user the link', async () => {
    await renderTab('Reports', {
      account: buildAccount({sellerLink: UNLINKED_SELLER}),
    });

    await pressControl('Link Amazon');

    expect(
      screen.getByRole('button', {name: 'Continue to Amazon'}),
    ).toBeOnTheScreen();
  });

  it('polls the progress', async () => {
    const {server} = await renderReports({salesImport: buildFirstImport()});
    setSalesHandlers(server, {
      salesImport: buildFirstImport({
        progressPercent: 43,
        transactionCount: 1500,
      }),
    });

    await advanceTime(2000);

    expect(screen.getByText('43% · 1,500 transactions')).toBeOnTheScreen();
  });

  it('retries a failed load', async () => {
    const server = createServer();
    const restoreRoute = server.failRoute('GET /sales/products');
    await renderTab('Reports', {server});
    restoreRoute();

    await pressControl('Retry');

    expect(screen.getByText('Sales, less refunds')).toBeOnTheScreen();
  });
});

it.each(['Profit', 'Stock'])(
  'starts an import on pull to refresh in %s',
  async viewName => {
    const {server} = await renderReports();
    await pressControl(viewName, 'radio');

    // The event bubbles from the footer to its list.
    fireEvent(screen.getByText(/^From Amazon/), 'refresh');
    await advanceTime();

    expect(server.listRequests('POST /sales/import')).toHaveLength(1);
  },
);

describe('Profit', () => {
  it("compares a store's profit with its projection", async () => {
    await renderReports();

    expect(screen.getByRole('listitem')).toHaveTextContent(
      ['Northgate Mart', '$12.60', '2 units · 90% of what you projected'].join(
        '',
      ),
    );
  });

  it('requests the chosen period and currency', async () => {
    const {server} = await renderReports({currencies: ['USD', 'CAD']});

    await pressControl(/^Last 30 days/);
    await pressControl('CAD', 'radio');
    await pressControl('Last month', 'radio');

    expect(server.listRequests('GET /sales/summary').at(-1)?.params).toEqual({
      from: '2026-12-01',
      to: '2026-12-31',
      currency: 'CAD',
    });
  });

  it('follows a live update', async () => {
    const {server} = await renderReports();
    setSalesHandlers(server, {summary: buildSalesSummary({profit: '99.00'})});

    await sendLiveUpdate('sales');

    expect(getHeaderProfitButton()).toHaveTextContent(/\$99\.00$/);
  });

  it('shows the last 30 days after a restart with no network', async () => {
    const app = await renderReports();
    await setOnline(app, false);
    await app.restartApp();

    await openTab('Reports');

    expect(getHeaderProfitButton()).toHaveTextContent(/\$12\.60$/);
  });

  it('says how many units the profit covers', async () => {
    await renderReports({summary: UNCOSTED_SUMMARY});

    expect(screen.getByText('Last 30 days, on 2 of 5 units')).toBeOnTheScreen();
  });

  it('excludes the account charges while a sale has no cost', async () => {
    await renderReports({summary: UNCOSTED_SUMMARY});

    expect(screen.getByText('Not in this profit')).toBeOnTheScreen();
  });

  it('keeps a typed cost when saving it fails', async () => {
    const {server} = await renderReports({summary: UNCOSTED_SUMMARY});
    server.failRoute('PUT /sales/sku-cost');
    await pressControl(/3 sales have no cost/);
    await pressControl(/Box Kite/);
    await fillField('Cost of one unit', '4.5');

    await pressControl('Save');

    expect(screen.getByDisplayValue('$4.50')).toBeOnTheScreen();
  });

  it('exports every month of the chosen year', async () => {
    await renderReports();

    await pressControl('Export');
    await pressControl('2026', 'radio');

    expect(screen.getByText('12 rows')).toBeOnTheScreen();
  });
});

describe('Stock', () => {
  it('opens a product to buy again', async () => {
    await renderReports();
    await pressControl('Stock', 'radio');

    await pressControl(/5 days left · Northgate Mart/);

    expect(
      screen.getByRole('button', {name: 'Add to buy list'}),
    ).toBeOnTheScreen();
  });

  it('shows the rest of a section after "See all"', async () => {
    await renderReports({
      products: ['A', 'B', 'C', 'D'].map(asin => buildProductSales({asin})),
    });
    await pressControl('Stock', 'radio');

    await pressControl('See all 4');

    expect(screen.getAllByText('30 a month')).toHaveLength(4);
  });

  it('shows no figures for stock that Amazon never reported', async () => {
    await renderReports({
      salesImport: buildSalesImport({inventoryImportedAt: null}),
    });

    await pressControl('Stock', 'radio');

    expect(screen.getByText("Couldn't load your stock")).toBeOnTheScreen();
  });
});
