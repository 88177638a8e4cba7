import {
  buildDailyHistory,
  buildFlatHistory,
} from '../../testing/researchFactories';
import {buildHistorySeries, splitAtGaps} from './historySeries';

describe('buildHistorySeries', () => {
  it('positions points by date, so that a gap keeps its width', () => {
    const history = buildDailyHistory([
      {},
      null,
      {},
      null,
      null,
      null,
      null,
      null,
      {},
    ]);

    const {points} = buildHistorySeries(history, 'rank');

    expect(points.map(point => point.position)).toEqual([0, 0.25, 1]);
  });

  it('labels the first, middle and last day', () => {
    const {dayLabels} = buildHistorySeries(buildFlatHistory(90), 'rank');

    expect(dayLabels).toEqual(['Oct 11', 'Nov 24', 'Today']);
  });

  it('spans a week when the history is shorter', () => {
    const {dayLabels} = buildHistorySeries(buildFlatHistory(1), 'rank');

    expect(dayLabels).toEqual(['Jan 2', 'Jan 5', 'Today']);
  });

  it('labels endDate "Today" when UTC is a day ahead of the phone', () => {
    jest.setSystemTime(new Date(2027, 0, 7, 23));

    const {dayLabels} = buildHistorySeries(buildFlatHistory(7), 'rank');

    expect(dayLabels.at(-1)).toBe('Today');
  });

  it('labels an endDate that has passed with its date', () => {
    jest.setSystemTime(new Date(2027, 0, 9, 1));

    const {dayLabels} = buildHistorySeries(buildFlatHistory(7), 'rank');

    expect(dayLabels.at(-1)).toBe('Jan 8');
  });

  it('leaves a day with no price out of the price series', () => {
    const history = buildDailyHistory([
      {price: '24.50'},
      {price: null},
      {price: '26.00'},
    ]);

    const {points} = buildHistorySeries(history, 'price');

    expect(points.map(point => point.text)).toEqual([
      'Jan 6 · $24.50',
      'Today · $26.00',
    ]);
  });

  it("formats prices in the history's currency", () => {
    const history = buildFlatHistory(1, {
      currency: 'CAD',
      averagePrice: '25.50',
      minPrice: '24.00',
      maxPrice: '27.00',
    });

    expect(buildHistorySeries(history, 'price')).toMatchObject({
      averageText: 'CA$25.50',
      minText: 'CA$24.00',
      maxText: 'CA$27.00',
      tickPrefix: 'CA$',
      points: [{text: 'Today · CA$25.00'}],
    });
  });

  it.each([
    {dayCount: 0, expected: false},
    {dayCount: 1, expected: true},
    {dayCount: 6, expected: true},
    {dayCount: 7, expected: false},
  ])(
    'sets isLimited to $expected for $dayCount days',
    ({dayCount, expected}) => {
      const {isLimited} = buildHistorySeries(
        buildFlatHistory(dayCount),
        'rank',
      );

      expect(isLimited).toBe(expected);
    },
  );
});

describe('splitAtGaps', () => {
  it('starts a new run after a missing day', () => {
    const points = [0, 1, 3, 7, 8].map(dayIndex => ({dayIndex}));

    const runs = splitAtGaps(points);

    expect(runs.map(run => run.map(point => point.dayIndex))).toEqual([
      [0, 1],
      [3],
      [7, 8],
    ]);
  });
});
