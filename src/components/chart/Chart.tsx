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
  VERTICAL_INSET,
  XAxis,
  YAxis,
} from './ChartAxes';
import type {Scale} from './chartScale';
import {type ChartPoint, ChartTooltip} from './ChartTooltip';
import {useChartSelection} from './useChartSelection';

const DEFAULT_PLOT_HEIGHT = 128;

export interface Plot<Point> {
  /** Converts a point's `position` to a coordinate. */
  scaleX: Scale;
  /** Converts a value of the left axis to a coordinate. */
  scaleY: Scale;
  /** Converts a value of the right axis, if there is one, to a coordinate. */
  scaleRightY: Scale | undefined;
  topY: number;
  bottomY: number;
  points: Point[];
  selectedPoint: Point | undefined;
}

export interface ChartLayoutProps<Point> {
  /** Names the chart for screen readers. */
  label: string;
  /** From left to right. */
  points: Point[];
  xLabels: string[];
  /** The height of the plot, without `xLabels`. */
  height?: number;
}

interface ChartProps<Point> extends ChartLayoutProps<Point>, AxisOptions {
  rightAxis?: AxisOptions;
  /** Returns the SVG elements to draw over the grid. */
  renderPlot: (plot: Plot<Point>) => ReactNode;
}

/** Draws the axes, grid and tooltip of a chart, and lets the user select a point. */
export function Chart<Point extends ChartPoint>({
  label,
  points,
  xLabels,
  height = DEFAULT_PLOT_HEIGHT,
  rightAxis: rightAxisOptions,
  renderPlot,
  ...leftAxisOptions
}: ChartProps<Point>) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const leftAxis = createYAxis(leftAxisOptions, height);
  const rightAxis = rightAxisOptions && createYAxis(rightAxisOptions, height);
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
    bottomY: height - VERTICAL_INSET,
    points,
    selectedPoint,
  };

  return (
    <Row gap={spacing.tiny} align="flex-start" style={styles.chart}>
      <YAxis axis={leftAxis} height={height} />
      <View style={styles.fill}>
        <View
          aria-label={label}
          aria-valuetext={(selectedPoint ?? points.at(-1))?.text}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={[styles.plot, {height}]}
          {...selectionProps}>
          {width > 0 && (
            <Svg width={width} height={height}>
              {[plot.topY, height / 2, plot.bottomY].map(y => (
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
      {rightAxis && <YAxis axis={rightAxis} height={height} />}
      {selectedPoint && <ChartTooltip {...selectedPoint} />}
    </Row>
  );
}

/** A loading state with exactly the height of a `Chart`. */
export function ChartPlaceholder({
  height = DEFAULT_PLOT_HEIGHT,
}: {
  height?: number;
}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading chart"
      style={styles.chart}>
      <Placeholder height={height + typography.label.lineHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  // This margin and the parent's gap leave space for the tooltip.
  chart: {marginTop: spacing.small},
  fill: {flex: 1},
  plot: {pointerEvents: 'box-only'},
});
