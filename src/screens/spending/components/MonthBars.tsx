import {G, Line, Rect} from 'react-native-svg';

import type {Plot} from '../../../components/chart/Chart';
import type {Scale} from '../../../components/chart/chartScale';
import type {ChartPoint} from '../../../components/chart/ChartTooltip';
import {useColors} from '../../../context/appearance.context';
import type {ColorName} from '../../../theme/colors';

const BAR_WIDTH_RATIO = 0.34;
const BAR_GAP = 1.5;
/** Keeps a small amount visible beside a large one. */
const MIN_BAR_HEIGHT = 2;

export const BAR_COLORS = {
  cost: 'accentOutline',
  profit: 'successOutline',
  loss: 'dangerOutline',
} as const;

export interface MonthPoint extends ChartPoint {
  cost: number;
  /** Zero if unknown, which draws no bar. */
  profit: number;
}

/** Draws each month's cost beside its profit. A loss extends below the zero line. */
export function MonthBars({plot}: {plot: Plot<MonthPoint>}) {
  const colors = useColors();
  const {points, selectedPoint, scaleX, scaleY, topY, bottomY} = plot;
  const columnWidth = (scaleX(1) - scaleX(0)) / points.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;

  return (
    <G>
      {selectedPoint && (
        <Rect
          x={scaleX(selectedPoint.position) - columnWidth / 2}
          y={topY}
          width={columnWidth}
          height={bottomY - topY}
          rx={4}
          fill={colors.surfaceRaised}
        />
      )}
      <Line
        x1={scaleX(0)}
        x2={scaleX(1)}
        y1={scaleY(0)}
        y2={scaleY(0)}
        stroke={colors.neutralOutline}
      />
      {points.map(({position, cost, profit}) => (
        <G key={position}>
          <Bar
            x={scaleX(position) - BAR_GAP / 2 - barWidth}
            width={barWidth}
            amount={cost}
            color={BAR_COLORS.cost}
            scaleY={scaleY}
          />
          <Bar
            x={scaleX(position) + BAR_GAP / 2}
            width={barWidth}
            amount={profit}
            color={profit < 0 ? BAR_COLORS.loss : BAR_COLORS.profit}
            scaleY={scaleY}
          />
        </G>
      ))}
    </G>
  );
}

interface BarProps {
  x: number;
  width: number;
  amount: number;
  color: ColorName;
  scaleY: Scale;
}

function Bar({x, width, amount, color, scaleY}: BarProps) {
  const colors = useColors();
  if (amount === 0) {
    return null;
  }
  const zeroY = scaleY(0);
  const height = Math.max(Math.abs(scaleY(amount) - zeroY), MIN_BAR_HEIGHT);
  return (
    <Rect
      testID="month-bar"
      x={x}
      y={amount > 0 ? zeroY - height : zeroY}
      width={width}
      height={height}
      rx={2}
      fill={colors[color]}
    />
  );
}
