import {screen} from '@testing-library/react-native';

import {PercentBar} from '../../../components/ui/PercentBar';
import {CHART_WIDTH, layOutChart, touchChart} from '../../../testing/charts';
import {sendLiveUpdate, setOnline} from '../../../testing/deviceEvents';
import {
  buildAccount,
  buildItem,
  buildList,
  CANADIAN_SELLER,
} from '../../../testing/factories';
import {installFakeServer} from '../../../testing/fakeServer';
import {
  openTab,
  pressControl,
  renderApp,
  type RenderOptions,
} from '../../../testing/renderApp';
import {renderAddBottomSheet} from '../../../testing/userFlows';

const LISTS = [
  buildList(),
  buildList({id: 'list-2', name: 'Toronto', currency: 'CAD'}),
];
const JANUARY_ITEM = buildItem({
  quantity: 3,
  buyCost: '10.00',
});
const LAST_YEAR_ITEM = buildItem({
  id: 'item-2',
  purchaseDate: '2026-11-20',
  buyCost: '4.25',
});
const CANADIAN_ITEM = buildItem({
  id: 'item-3',
  listId: 'list-2',
  buyCost: '55.00',
});
const ITEMS = [JANUARY_ITEM, LAST_YEAR_ITEM, CANADIAN_ITEM];

async function openReport(): Promise<void> {
  await openTab('Reports');
  await pressControl('Spending', 'radio');
}

async function renderReport(options?: RenderOptions) {
  const app = await renderApp({
    lists: LISTS,
    items: ITEMS,
    ...options,
  });
  await openReport();
  return app;
}

/** Fails unless the breakdown has exactly one row. */
function getBreakdownRow() {
  return screen.getByRole('listitem');
}

describe('breakdown', () => {
  it("shows the cost, units and profit of this year's months, in one currency", async () => {
    await renderReport();

    expect(getBreakdownRow()).toHaveTextContent(
      ['January', '$30.00', '3 units · $21.00 projected profit'].join(''),
    );
  });

  it('groups by supplier', async () => {
    await renderReport();

    await pressControl('By supplier');

    expect(getBreakdownRow()).toHaveTextContent(/^Northgate Mart\$30\.00/);
  });

  it('switches to another year', async () => {
    await renderReport();

    await pressControl(/^Spent in 2027/);
    await pressControl('2026', 'radio');

    expect(getBreakdownRow()).toHaveTextContent(/^November\$4\.25/);
  });

  it('switches to another currency', async () => {
    await renderReport();

    await pressControl(/^Spent in 2027/);
    await pressControl('CAD', 'radio');
    await pressControl('2027', 'radio');

    expect(getBreakdownRow()).toHaveTextContent(/^JanuaryCA\$55\.00/);
  });

  it("starts in the marketplace's currency", async () => {
    await renderReport({account: buildAccount({sellerLink: CANADIAN_SELLER})});

    expect(getBreakdownRow()).toHaveTextContent(/^JanuaryCA\$55\.00/);
  });

  it('starts in the latest year with purchases when this year has none', async () => {
    await renderReport({items: [LAST_YEAR_ITEM]});

    expect(screen.getByText('Spent in 2026')).toBeOnTheScreen();
  });

  it('offers no currency choice when all purchases share one', async () => {
    await renderReport({items: [JANUARY_ITEM]});

    await pressControl(/^Spent in 2027/);

    expect(screen.queryByRole('radio', {name: 'USD'})).toBeNull();
  });

  it('calls a negative profit a loss', async () => {
    await renderReport({items: [buildItem({buyCost: '18.00'})]});

    expect(getBreakdownRow()).toHaveTextContent(
      /1 unit · \$1\.00 projected loss$/,
    );
  });

  it('fills the bar of the highest amount, and scales the others to it', async () => {
    await renderReport({
      items: [
        JANUARY_ITEM,
        buildItem({id: 'item-2', supplier: 'Toy Barn', buyCost: '15.00'}),
      ],
    });

    await pressControl('By supplier');

    expect(
      screen.UNSAFE_getAllByType(PercentBar).map(bar => bar.props.percent),
    ).toEqual([100, 50]);
  });

  it('does not show an unknown profit as zero', async () => {
    await renderReport({
      items: [buildItem({feeEstimate: null})],
      // With no listing, the app cannot backfill the profit.
      products: [],
    });

    expect(getBreakdownRow()).toHaveTextContent(
      /1 unit · 1 item with no profit figure$/,
    );
  });

  it('includes a purchase that arrives from another phone', async () => {
    const {server} = await renderReport();
    server.data.items.push(
      buildItem({id: 'item-4', buyCost: '2.50', revision: 2}),
    );

    await sendLiveUpdate('buy_lists');

    expect(getBreakdownRow()).toHaveTextContent(/^January\$32\.50/);
  });
});

it.each([
  [0, 'January · $30.00'],
  [CHART_WIDTH, 'December · $0.00'],
])('reads a touch on the chart at x=%d as "%s"', async (x, expected) => {
  await renderReport();
  layOutChart();

  touchChart(x);

  expect(
    screen.getByText(expected, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

describe('states', () => {
  it('leads to the Scan tab when there are no purchases', async () => {
    await renderReport({items: []});

    await pressControl('Start scanning');

    expect(screen.getByRole('tab', {name: 'Scan'})).toBeSelected();
  });

  it('shows a placeholder until the items have loaded', async () => {
    const server = installFakeServer({lists: LISTS, items: ITEMS});
    server.suspendRoute('GET /items');

    await renderReport({server});

    expect(
      screen.getByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  });

  it('offers no partial export when the stored items cannot be read', async () => {
    const app = await renderAddBottomSheet({items: [JANUARY_ITEM]});
    await setOnline(app, false);
    await pressControl('Save');
    const {storage} = app.platform;
    const {getMany} = storage;
    storage.getMany = keys =>
      keys.some(key => key.endsWith(JANUARY_ITEM.id))
        ? Promise.reject(new Error('Storage failed: method=getMany'))
        : getMany(keys);
    await app.restartApp();

    await openReport();

    expect(screen.getByText("Couldn't load your lists")).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Export/})).toBeNull();
  });

  it('works after a restart with no network', async () => {
    const app = await renderReport();
    await setOnline(app, false);
    await app.restartApp();

    await openReport();

    expect(getBreakdownRow()).toHaveTextContent(/^January\$30\.00/);
  });
});
