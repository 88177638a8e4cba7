import {screen} from '@testing-library/react-native';

import {
  CHART_WIDTH,
  getChart,
  layOutChart,
  touchChart,
} from '../../testing/charts';
import {renderComponent} from '../../testing/renderComponent';
import {HeaderBarChart} from './HeaderBarChart';
import {LineChart} from './LineChart';

describe('LineChart', () => {
  function renderLineChart(
    ranks: (number | null)[],
    prices: (number | null)[],
  ) {
    renderComponent(
      <LineChart
        label="Rank and price"
        points={[0, 0.5, 1].map(position => ({position, text: ''}))}
        series={{
          values: ranks,
          color: 'accent',
          shape: 'area',
          tickPrefix: '#',
          isInverted: true,
        }}
        rightSeries={{
          values: prices,
          color: 'success',
          shape: 'step',
          tickPrefix: '$',
        }}
        xLabels={[]}
      />,
    );
    layOutChart();
  }

  function listTickLabels() {
    return screen
      .getAllByText(/^[#$]/, {includeHiddenElements: true})
      .map(label => label.props.children);
  }

  it('gives each series its own axis', () => {
    renderLineChart([10_000, 18_000, 30_000], [20, 25, 28]);

    expect(listTickLabels()).toEqual([
      '#10k',
      '#20k',
      '#30k',
      '$28',
      '$24',
      '$20',
    ]);
  });

  it('omits the axis of a series with no value', () => {
    renderLineChart([null, null, null], [20, 25, 28]);

    expect(listTickLabels()).toEqual(['$28', '$24', '$20']);
  });

  it('marks a value that has no neighbor', () => {
    renderLineChart([10_000, null, 30_000], [20, 25, 28]);

    expect(screen.getAllByTestId('chart-marker')).toHaveLength(2);
  });
});

describe('HeaderBarChart', () => {
  beforeEach(() => {
    const bars = [
      {value: 5, text: 'Mon · $5'},
      {value: 9, text: 'Tue · $9'},
      {value: -2, text: 'Wed · -$2'},
    ];
    renderComponent(
      <HeaderBarChart
        label="Profit"
        bars={bars}
        startLabel="Mon"
        endLabel="Wed"
      />,
    );
    layOutChart();
  });

  it('starts with the highest bar selected', () => {
    expect(getChart()).toHaveAccessibilityValue({text: 'Tue · $9'});
  });

  it('selects the touched bar', () => {
    touchChart(CHART_WIDTH);

    expect(getChart()).toHaveAccessibilityValue({text: 'Wed · -$2'});
  });
});
