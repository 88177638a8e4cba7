import {scaleLinear} from 'd3-scale';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {useColors} from '../../context/appearance.context';
import {spacing} from '../../theme/layout';
import {typography} from '../../theme/typography';
import {Placeholder} from '../ui/feedback/Placeholder';
import {Row} from '../ui/Row';
import {
  type AxisOptions,
  createYAxis,
  HORIZONTAL_INSET,
  PLOT_HEIGHT,
  VERTICAL_INSET,
  XAxis,
  YAxis,
} from './ChartAxes';
import type {Scale} from './chartScale';
import {type ChartPoint, ChartTooltip} from './ChartTooltip';
import {useChartSelection} from './useChartSelection';

export interface Plot {
  /** Converts a point's `position` to a coordinate. */
  scaleX: Scale;
  /** Converts a value of the left axis to a coordinate. */
  scaleY: Scale;
  /** Converts a value of the right axis, if there is one, to a coordinate. */
  scaleRightY: Scale | undefined;
  topY: number;
  bottomY: number;
  points: ChartPoint[];
  selectedPoint: ChartPoint | undefined;
}

export interface ChartLayoutProps {
  /** Names the chart for screen readers. */
  label: string;
  /** From left to right. */
  points: ChartPoint[];
  xLabels: string[];
}

interface ChartProps extends ChartLayoutProps, AxisOptions {
  rightAxis?: AxisOptions;
  /** Returns the SVG elements to draw over the grid. */
  renderPlot: (plot: Plot) => ReactNode;
}

/** Draws the axes, grid and tooltip of a chart, and lets the user select a point. */
export function Chart({
  label,
  points,
  xLabels,
  rightAxis: rightAxisOptions,
  renderPlot,
  ...leftAxisOptions
}: ChartProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const leftAxis = createYAxis(leftAxisOptions);
  const rightAxis = rightAxisOptions && createYAxis(rightAxisOptions);
  const scaleX = scaleLinear([HORIZONTAL_INSET, width - HORIZONTAL_INSET]);
  const {selectedIndex, selectionProps} = useChartSelection(
    points.map(point => scaleX(point.position)),
  );
  const selectedPoint =
    selectedIndex === null ? undefined : points[selectedIndex];
  const plot = {
    scaleX,
    scaleY: leftAxis.scale,
    scaleRightY: rightAxis?.scale,
    topY: VERTICAL_INSET,
    bottomY: PLOT_HEIGHT - VERTICAL_INSET,
    points,
    selectedPoint,
  };

  return (
    <Row gap={spacing.tiny} align="flex-start" style={styles.chart}>
      <YAxis axis={leftAxis} />
      <View style={styles.fill}>
        <View
          aria-label={label}
          aria-valuetext={(selectedPoint ?? points.at(-1))?.text}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.plot}
          {...selectionProps}>
          {width > 0 && (
            <Svg width={width} height={PLOT_HEIGHT}>
              {[plot.topY, PLOT_HEIGHT / 2, plot.bottomY].map(y => (
                <Line
                  key={y}
                  x1={scaleX(0)}
                  x2={scaleX(1)}
                  y1={y}
                  y2={y}
                  stroke={colors.border}
                />
              ))}
              {renderPlot(plot)}
            </Svg>
          )}
        </View>
        <XAxis labels={xLabels} />
      </View>
      {rightAxis && <YAxis axis={rightAxis} />}
      {selectedPoint && <ChartTooltip {...selectedPoint} />}
    </Row>
  );
}

/** A loading state with exactly the height of a `Chart`. */
export function ChartPlaceholder() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading chart"
      style={styles.chart}>
      <Placeholder height={PLOT_HEIGHT + typography.label.lineHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  // This margin and the parent's gap leave space for the tooltip.
  chart: {marginTop: spacing.small},
  fill: {flex: 1},
  plot: {height: PLOT_HEIGHT, pointerEvents: 'box-only'},
});
