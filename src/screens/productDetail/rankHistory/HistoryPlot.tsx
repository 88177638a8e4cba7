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

import type {Plot} from '../../../components/chart/Chart';
import {useColors} from '../../../context/appearance.context';
import {
  type HistoryPoint,
  splitAtGaps,
} from '../../../models/product/historySeries';
import {MIN_HISTORY_DAYS} from '../../../models/verdict/marketSignals';

const AREA_GRADIENT_ID = 'historyArea';

type HistoryPlotProps = {plot: Plot<HistoryPoint>};

/** Draws one line for each run of consecutive days, so that a gap stays empty. */
export function HistoryPlot({plot}: HistoryPlotProps) {
  const colors = useColors();
  const {points, selectedPoint, scaleX, scaleY} = plot;
  const runs = splitAtGaps(points);
  const isolatedPoints = runs.filter(run => run.length === 1).flat();
  // An isolated day has no line, and a short history has room for every marker.
  const markedPoints =
    points.length < MIN_HISTORY_DAYS ? points : isolatedPoints;

  return (
    <G>
      <Defs>
        <LinearGradient
          id={AREA_GRADIENT_ID}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={plot.topY}
          y2={plot.bottomY}>
          <Stop
            offset={0}
            stopColor={colors.accentOutline}
            stopOpacity={0.45}
          />
          <Stop offset={1} stopColor={colors.accentOutline} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {runs
        .filter(run => run.length > 1)
        .map((run, index) => (
          <RunLine key={index} run={run} plot={plot} />
        ))}
      {markedPoints.map(point => (
        <Circle
          key={point.dayIndex}
          testID="history-marker"
          cx={scaleX(point.position)}
          cy={scaleY(point.value)}
          r={3.5}
          fill={colors.accent}
        />
      ))}
      {selectedPoint && <Cursor point={selectedPoint} plot={plot} />}
    </G>
  );
}

function RunLine({run, plot}: HistoryPlotProps & {run: HistoryPoint[]}) {
  const colors = useColors();
  const {scaleX, scaleY, bottomY} = plot;
  const vertices = run.map(
    point => `${scaleX(point.position)},${scaleY(point.value)}`,
  );
  const baseVertices = run.map(point => `${scaleX(point.position)},${bottomY}`);

  return (
    <G>
      <Polygon
        points={[...vertices, ...baseVertices.reverse()].join(' ')}
        fill={`url(#${AREA_GRADIENT_ID})`}
      />
      <Polyline
        testID="history-line"
        points={vertices.join(' ')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

function Cursor({point, plot}: HistoryPlotProps & {point: HistoryPoint}) {
  const colors = useColors();
  const x = plot.scaleX(point.position);
  return (
    <G>
      <Line
        x1={x}
        x2={x}
        y1={0}
        y2={plot.bottomY}
        stroke={colors.neutralOutline}
      />
      <Circle
        cx={x}
        cy={plot.scaleY(point.value)}
        r={5.5}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={2.5}
      />
    </G>
  );
}
