import {
  adjustChart,
  CHART_WIDTH,
  dragOnChart,
  getChart,
  layOutChart,
  touchChart,
} from '../../../testing/charts';
import {setOnline} from '../../../testing/deviceEvents';
import {type FakeServer, installFakeServer} from '../../../testing/fakeServer';
import {
  advanceTime,
  getBottomSheet,
  pressControl,
} from '../../../testing/renderApp';
import {
  buildDailyHistory,
  buildFlatHistory,
  buildRankHistory,
} from '../../../testing/researchFactories';
import {renderProductDetail} from '../../../testing/userFlows';
import type {RankHistory} from '../../../types/api';

const HISTORY_ROUTE = 'GET /products/*/rank-history';

/** Jan 2 to Jan 8. */
const WEEK_HISTORY = buildDailyHistory(
  [1200, 1300, 1400, 1500, 1600, 1700, 1800].map(rank => ({rank})),
);

function installHistory(history: RankHistory): FakeServer {
  const server = installFakeServer();
  server.setHandler(HISTORY_ROUTE, () => history);
  return server;
}

async function renderBottomSheet(server: FakeServer) {
  const app = await renderProductDetail({server});
  await pressControl('90-day rank');
  return app;
}

async function renderChart(history: RankHistory) {
  const app = await renderBottomSheet(installHistory(history));
  layOutChart();
  return app;
}

async function showPrices(): Promise<void> {
  await pressControl('Price', 'radio');
  layOutChart();
}

/** Returns how far the second marker is drawn above the first. */
function measureMarkerRise(): number {
  const [first, second] = getBottomSheet().getAllByTestId('chart-marker');
  return first?.props.cy - second?.props.cy;
}

describe('figures', () => {
  it('shows the average, min, max and day count', async () => {
    await renderChart(
      buildFlatHistory(90, {
        averageRank: 21_305,
        minRank: 12_480,
        maxRank: 31_112,
      }),
    );

    expect(getBottomSheet().getByText('#21,305')).toBeOnTheScreen();
    expect(getBottomSheet().getByText('#12,480')).toBeOnTheScreen();
    expect(getBottomSheet().getByText('#31,112')).toBeOnTheScreen();
    expect(getBottomSheet().getByText('90')).toBeOnTheScreen();
  });

  it.each([
    [3, 'Limited history (3 days)'],
    [1, 'Limited history (1 day)'],
  ])('labels a day count of %d as "%s"', async (dayCount, expected) => {
    await renderChart(buildFlatHistory(dayCount));

    expect(getBottomSheet().getByText(expected)).toBeOnTheScreen();
  });

  it('does not label 7 days as limited', async () => {
    await renderChart(WEEK_HISTORY);

    expect(getBottomSheet().queryByText(/Limited history/)).toBeNull();
  });

  it('switches to the price figures', async () => {
    await renderChart(buildFlatHistory(7, {averagePrice: '25.90'}));

    await showPrices();

    expect(getBottomSheet().getByText('$25.90')).toBeOnTheScreen();
  });

  it('titles the price figures "90-day price"', async () => {
    await renderChart(WEEK_HISTORY);

    await showPrices();

    expect(getBottomSheet().getByText('90-day price')).toBeOnTheScreen();
  });
});

describe('chart', () => {
  it('draws a better rank higher', async () => {
    await renderChart(buildDailyHistory([{rank: 9000}, null, {rank: 1000}]));

    expect(measureMarkerRise()).toBeGreaterThan(0);
  });

  it('draws a higher price higher', async () => {
    await renderChart(
      buildDailyHistory([{price: '10.00'}, null, {price: '30.00'}]),
    );

    await showPrices();

    expect(measureMarkerRise()).toBeGreaterThan(0);
  });

  it('breaks the line at a gap', async () => {
    await renderChart(buildDailyHistory([{}, {}, null, {}, {}]));

    expect(getBottomSheet().getAllByTestId('chart-line')).toHaveLength(2);
  });

  it('shows the touched day in a tooltip', async () => {
    await renderChart(WEEK_HISTORY);

    touchChart(CHART_WIDTH / 2);

    expect(
      getBottomSheet().getByText('Jan 5 · #1,500 · $25.00', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });

  it('follows a drag past the edge to the first day', async () => {
    await renderChart(WEEK_HISTORY);
    touchChart(CHART_WIDTH / 2);

    dragOnChart(-20);

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Jan 2 · #1,200 · $25.00',
    });
  });

  it('lets a screen reader step back from the latest day', async () => {
    await renderChart(WEEK_HISTORY);

    adjustChart('decrement');

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Jan 7 · #1,700 · $25.00',
    });
  });

  it('stops a screen reader at the first day', async () => {
    await renderChart(WEEK_HISTORY);
    touchChart(0);

    adjustChart('decrement');

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Jan 2 · #1,200 · $25.00',
    });
  });
});

describe('states without a chart', () => {
  it('says that there is no rank history', async () => {
    await renderBottomSheet(installHistory(buildRankHistory()));

    expect(getBottomSheet().getByText('No rank history yet')).toBeOnTheScreen();
  });

  it('says that there is no price history', async () => {
    await renderChart(buildDailyHistory([{price: null}]));

    await pressControl('Price', 'radio');

    expect(
      getBottomSheet().getByText('No price history yet'),
    ).toBeOnTheScreen();
  });

  it('shows a placeholder while loading', async () => {
    const server = installHistory(WEEK_HISTORY);
    server.suspendRoute(HISTORY_ROUTE);

    await renderBottomSheet(server);

    expect(getBottomSheet().getByRole('progressbar')).toBeOnTheScreen();
  });

  it('loads the chart on Retry', async () => {
    const server = installHistory(WEEK_HISTORY);
    const restoreRoute = server.failRoute(HISTORY_ROUTE);
    await renderBottomSheet(server);
    restoreRoute();

    await pressControl('Retry');

    expect(getChart()).toHaveAccessibilityValue({
      text: 'Today · #1,800 · $25.00',
    });
  });
});

describe('offline', () => {
  it('says that the phone is offline when the history never arrived', async () => {
    const server = installHistory(WEEK_HISTORY);
    const resumeRoute = server.suspendRoute(HISTORY_ROUTE);
    const app = await renderBottomSheet(server);
    await setOnline(app, false);

    resumeRoute();
    await advanceTime();

    expect(getBottomSheet().getByText("You're offline")).toBeOnTheScreen();
  });

  it('keeps a loaded chart, with a warning', async () => {
    await setOnline(await renderChart(WEEK_HISTORY), false);

    expect(getChart()).toBeOnTheScreen();
    expect(
      getBottomSheet().getByText(/This may be out of date/),
    ).toBeOnTheScreen();
  });
});
