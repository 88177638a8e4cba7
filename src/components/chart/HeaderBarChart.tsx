import {scaleLinear} from 'd3-scale';
import {maxBy} from 'es-toolkit';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {useColors} from '../../context/appearance.context';
import type {ColorName} from '../../theme/colors';
import {spacing} from '../../theme/layout';
import {typography} from '../../theme/typography';
import {AppText} from '../ui/AppText';
import {Row} from '../ui/Row';
import {LegendSwatch} from './ChartLegend';
import {useChartSelection} from './useChartSelection';

const PLOT_HEIGHT = 64;
export const HEADER_CHART_HEIGHT =
  PLOT_HEIGHT + spacing.tiny + typography.label.lineHeight;
const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 28;
/** Keeps the bar of a zero or a small value visible. */
const MIN_BAR_HEIGHT = 2;
const UNSELECTED_OPACITY = 0.45;
/** The loss color has less contrast with the header than white has. */
const UNSELECTED_LOSS_OPACITY = 0.7;

interface Bar {
  value: number;
  /** Shown below the chart and read aloud while the bar is selected. */
  text: string;
}

interface HeaderBarChartProps {
  /** Names the chart for screen readers. */
  label: string;
  bars: Bar[];
  startLabel: string;
  endLabel: string;
}

/** A bar chart without axes, for a header. The highest bar starts selected. */
export function HeaderBarChart({
  label,
  bars,
  startLabel,
  endLabel,
}: HeaderBarChartProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const values = bars.map(bar => bar.value);
  const scaleX = scaleLinear([-0.5, bars.length - 0.5], [0, width]);
  const scaleY = scaleLinear(
    [Math.min(0, ...values), Math.max(1, ...values)],
    [PLOT_HEIGHT - MIN_BAR_HEIGHT, 0],
  );
  const barWidth = Math.min(
    (width / bars.length) * BAR_WIDTH_RATIO,
    MAX_BAR_WIDTH,
  );
  const {selectedIndex, selectionProps} = useChartSelection(
    bars.map((_, index) => scaleX(index)),
  );
  const selectedBar =
    selectedIndex === null
      ? maxBy(bars, bar => bar.value)
      : bars[selectedIndex];

  function getBarColor(bar: Bar): ColorName {
    if (bar.value < 0) {
      return 'danger';
    }
    return bar === selectedBar ? 'success' : 'text';
  }

  function getBarOpacity(bar: Bar): number {
    if (bar === selectedBar) {
      return 1;
    }
    return bar.value < 0 ? UNSELECTED_LOSS_OPACITY : UNSELECTED_OPACITY;
  }

  return (
    <View style={styles.chart}>
      <View
        aria-label={label}
        aria-valuetext={selectedBar?.text}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
        {...selectionProps}>
        <Svg width={width} height={PLOT_HEIGHT}>
          {bars.map((bar, index) => (
            <Rect
              key={index}
              x={scaleX(index) - barWidth / 2}
              y={scaleY(Math.max(bar.value, 0))}
              width={barWidth}
              height={Math.abs(scaleY(bar.value) - scaleY(0)) + MIN_BAR_HEIGHT}
              rx={3}
              fill={colors[getBarColor(bar)]}
              opacity={getBarOpacity(bar)}
            />
          ))}
        </Svg>
      </View>
      <Row aria-hidden>
        <AppText variant="label">{startLabel}</AppText>
        <Row gap={spacing.tiny} style={styles.selection}>
          {selectedBar && <LegendSwatch color={getBarColor(selectedBar)} />}
          <AppText variant="label" isFitted style={styles.selectedText}>
            {selectedBar?.text}
          </AppText>
        </Row>
        <AppText variant="label">{endLabel}</AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: spacing.tiny},
  plot: {height: PLOT_HEIGHT, pointerEvents: 'box-only'},
  selection: {flex: 1, justifyContent: 'center'},
  selectedText: {flexShrink: 1},
});
