import {useId} from 'react';
import {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
} from 'react-native-svg';

import {useColors} from '../../context/appearance.context';
import type {ColorName} from '../../theme/colors';
import {Chart, type ChartLayoutProps, type Plot} from './Chart';
import type {AxisOptions} from './ChartAxes';
import type {Scale} from './chartScale';
import {
  formatVertices,
  insertStepCorners,
  splitIntoSegments,
  type Vertex,
} from './linePath';

export interface LineSeries extends Omit<AxisOptions, 'values'> {
  /** One for each of the chart's `points`. Null leaves a gap in the line. */
  values: (number | null)[];
  color: ColorName;
  shape: 'area' | 'step';
}

interface LineChartProps extends ChartLayoutProps {
  series: LineSeries;
  rightSeries?: LineSeries;
}

/** Draws one or two series, each on its own axis. A series with no value is omitted. */
export function LineChart({
  series,
  rightSeries,
  ...layoutProps
}: LineChartProps) {
  const [left, right] = [series, rightSeries].filter(candidate =>
    candidate?.values.some(value => value !== null),
  );
  if (!left) {
    return null;
  }
  return (
    <Chart
      {...layoutProps}
      {...getAxisOptions(left)}
      rightAxis={right && getAxisOptions(right)}
      renderPlot={plot => (
        <>
          <SelectionLine plot={plot} />
          <SeriesLine series={left} scaleY={plot.scaleY} plot={plot} />
          {right && plot.scaleRightY && (
            <SeriesLine series={right} scaleY={plot.scaleRightY} plot={plot} />
          )}
        </>
      )}
    />
  );
}

function getAxisOptions({
  values,
  tickPrefix,
  isInverted,
}: LineSeries): AxisOptions {
  return {
    values: values.filter(value => value !== null),
    tickPrefix,
    isInverted,
  };
}

interface SeriesLineProps {
  series: LineSeries;
  scaleY: Scale;
  plot: Plot;
}

function SeriesLine({series, scaleY, plot}: SeriesLineProps) {
  const colors = useColors();
  const color = colors[series.color];
  const {points, selectedPoint, scaleX} = plot;
  const vertices = points.map(({position}, index) => {
    const value = series.values[index] ?? null;
    return value === null ? null : {x: scaleX(position), y: scaleY(value)};
  });
  const segments = splitIntoSegments(vertices);
  const lines = segments.filter(segment => segment.length > 1);
  const isolatedVertices = segments
    .filter(segment => segment.length === 1)
    .flat();
  const selectedVertex =
    selectedPoint && vertices[points.indexOf(selectedPoint)];

  return (
    <G>
      {series.shape === 'area' && (
        <Areas lines={lines} color={color} plot={plot} />
      )}
      {lines.map((line, index) => (
        <Polyline
          key={index}
          testID="chart-line"
          points={formatVertices(
            series.shape === 'step' ? insertStepCorners(line) : line,
          )}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {isolatedVertices.map(({x, y}) => (
        <Circle
          key={x}
          testID="chart-marker"
          cx={x}
          cy={y}
          r={3}
          fill={color}
        />
      ))}
      {selectedVertex && (
        <Circle
          cx={selectedVertex.x}
          cy={selectedVertex.y}
          r={5.5}
          fill={color}
          stroke={colors.surface}
          strokeWidth={2.5}
        />
      )}
    </G>
  );
}

interface AreasProps {
  lines: Vertex[][];
  color: string;
  plot: Plot;
}

/** Fills the area under each of `lines` with a gradient that fades downward. */
function Areas({lines, color, plot: {topY, bottomY}}: AreasProps) {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={topY}
          y2={bottomY}>
          <Stop offset={0} stopColor={color} stopOpacity={0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {lines.map((line, index) => {
        const baseline = line.map(({x}) => ({x, y: bottomY})).reverse();
        return (
          <Polygon
            key={index}
            points={formatVertices([...line, ...baseline])}
            fill={`url(#${gradientId})`}
          />
        );
      })}
    </G>
  );
}

function SelectionLine({plot}: {plot: Plot}) {
  const colors = useColors();
  if (!plot.selectedPoint) {
    return null;
  }
  const x = plot.scaleX(plot.selectedPoint.position);
  return (
    <Line
      x1={x}
      x2={x}
      y1={0}
      y2={plot.bottomY}
      stroke={colors.neutralOutline}
    />
  );
}
