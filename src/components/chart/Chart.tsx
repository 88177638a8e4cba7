import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {useColors} from '../../context/appearance.context';
import {spacing} from '../../theme/layout';
import {MAX_FONT_SCALE, typography} from '../../theme/typography';
import {AppText} from '../ui/AppText';
import {Placeholder} from '../ui/feedback/Placeholder';
import {Row} from '../ui/Row';
import {
  calculateTicks,
  createLinearScale,
  formatTick,
  type Scale,
} from './chartScale';
import {type ChartPoint, ChartTooltip} from './ChartTooltip';
import {useChartSelection} from './useChartSelection';

const PLOT_HEIGHT = 168;
const TICK_LABEL_HEIGHT = typography.footnote.lineHeight * MAX_FONT_SCALE;
const TOP_Y = TICK_LABEL_HEIGHT / 2;
const BOTTOM_Y = PLOT_HEIGHT - TOP_Y;
/** Keeps a marker at either end of the plot from being clipped. */
const HORIZONTAL_INSET = 7;

export interface Plot<Point> {
  /** Converts a point's `position` to a coordinate. */
  scaleX: Scale;
  /** Converts a value to a coordinate. */
  scaleY: Scale;
  topY: number;
  bottomY: number;
  points: Point[];
  selectedPoint: Point | undefined;
}

interface ChartProps<Point> {
  label: string;
  /** From left to right. */
  points: Point[];
  /** The values that the vertical axis must enclose. */
  values: number[];
  tickPrefix: string;
  /** Puts the lowest value on top. */
  isInverted?: boolean;
  xLabels: string[];
  /** Centers `xLabels` in equal columns instead of spreading them edge to edge. */
  hasColumns?: boolean;
  /** Returns the SVG elements to draw over the grid. */
  renderPlot: (plot: Plot<Point>) => ReactNode;
}

/** The axes, grid and tooltip of a chart whose points can be read one by one. */
export function Chart<Point extends ChartPoint>({
  label,
  points,
  values,
  tickPrefix,
  isInverted,
  xLabels,
  hasColumns = false,
  renderPlot,
}: ChartProps<Point>) {
  const [width, setWidth] = useState(0);
  const ticks = calculateTicks(values);
  const scaleX = createLinearScale(
    [0, 1],
    [HORIZONTAL_INSET, width - HORIZONTAL_INSET],
  );
  const scaleY = createLinearScale(
    [Math.min(...ticks), Math.max(...ticks)],
    isInverted ? [TOP_Y, BOTTOM_Y] : [BOTTOM_Y, TOP_Y],
  );
  const {selectedIndex, selectionProps} = useChartSelection(
    points.map(point => scaleX(point.position)),
  );
  const selectedPoint =
    selectedIndex === null ? undefined : points[selectedIndex];
  const plot = {
    scaleX,
    scaleY,
    topY: TOP_Y,
    bottomY: BOTTOM_Y,
    points,
    selectedPoint,
  };

  return (
    <Row gap={spacing.tiny} align="flex-start" style={styles.chart}>
      <YAxis
        ticks={isInverted ? ticks : [...ticks].reverse()}
        prefix={tickPrefix}
      />
      <View style={styles.fill}>
        <View
          aria-label={label}
          aria-valuetext={(selectedPoint ?? points.at(-1))?.text}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.plot}
          {...selectionProps}>
          {width > 0 && (
            <Svg width={width} height={PLOT_HEIGHT}>
              {ticks.map(tick => (
                <GridLine key={tick} y={scaleY(tick)} scaleX={scaleX} />
              ))}
              {renderPlot(plot)}
            </Svg>
          )}
        </View>
        <XAxis labels={xLabels} hasColumns={hasColumns} />
      </View>
      {selectedPoint && <ChartTooltip {...selectedPoint} />}
    </Row>
  );
}

/** Takes exactly the height of a `Chart`. */
export function ChartPlaceholder() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading chart"
      style={styles.chart}>
      <Placeholder height={PLOT_HEIGHT + typography.footnote.lineHeight} />
    </View>
  );
}

function GridLine({y, scaleX}: {y: number; scaleX: Scale}) {
  const colors = useColors();
  return (
    <Line
      x1={scaleX(0)}
      x2={scaleX(1)}
      y1={y}
      y2={y}
      stroke={colors.controlBorder}
      strokeDasharray="3 4"
    />
  );
}

/** `ticks` run from top to bottom. */
function YAxis({ticks, prefix}: {ticks: number[]; prefix: string}) {
  return (
    <View aria-hidden style={styles.yAxis}>
      {ticks.map(tick => (
        <View key={tick} style={styles.tickLabel}>
          <AppText variant="footnote" color="textMuted">
            {formatTick(tick, prefix)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function XAxis({labels, hasColumns}: {labels: string[]; hasColumns: boolean}) {
  return (
    <Row aria-hidden gap={0} style={styles.xAxis}>
      {labels.map((text, index) => (
        <AppText
          key={index}
          variant="footnote"
          color="textMuted"
          align="center"
          style={hasColumns && styles.fill}>
          {text}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // With the gap above the chart, this leaves room for the tooltip.
  chart: {marginTop: spacing.small},
  fill: {flex: 1},
  plot: {height: PLOT_HEIGHT, pointerEvents: 'box-only'},
  yAxis: {height: PLOT_HEIGHT, justifyContent: 'space-between'},
  tickLabel: {height: TICK_LABEL_HEIGHT, justifyContent: 'center'},
  xAxis: {justifyContent: 'space-between', paddingHorizontal: HORIZONTAL_INSET},
});
