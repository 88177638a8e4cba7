import {fireEvent, screen} from '@testing-library/react-native';

export const CHART_WIDTH = 300;
const CHART_PAGE_X = 50;

/** Returns the last chart, which is the one in the open bottom sheet if there is one. */
export function getChart() {
  return screen.getAllByRole('adjustable').reduce((_previous, chart) => chart);
}

/** A chart draws nothing until it has a width. */
export function layOutChart(): void {
  fireEvent(getChart(), 'layout', {
    nativeEvent: {layout: {width: CHART_WIDTH}},
  });
}

/** `x` is measured from the chart's left edge. */
export function touchChart(x: number): void {
  fireEvent(getChart(), 'responderGrant', {
    nativeEvent: {pageX: CHART_PAGE_X + x, locationX: x},
  });
}

/** Moves the touch that `touchChart` started. */
export function dragOnChart(x: number): void {
  fireEvent(getChart(), 'responderMove', {
    nativeEvent: {pageX: CHART_PAGE_X + x},
  });
}

export function adjustChart(actionName: 'increment' | 'decrement'): void {
  fireEvent(getChart(), 'accessibilityAction', {nativeEvent: {actionName}});
}
