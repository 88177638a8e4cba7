import {scaleLinear} from 'd3-scale';
import {StyleSheet, View} from 'react-native';

import {MAX_FONT_SCALE, typography} from '../../theme/typography';
import {AppText} from '../ui/AppText';
import {Row} from '../ui/Row';
import {calculateTicks, formatTick, type Scale} from './chartScale';

/** The height of a chart without its x-axis labels. */
export const PLOT_HEIGHT = 128;
const TICK_LABEL_HEIGHT = typography.footnote.lineHeight * MAX_FONT_SCALE;
/** Centers the top and bottom grid lines on their tick labels. */
export const VERTICAL_INSET = TICK_LABEL_HEIGHT / 2;
/** Keeps a marker at either end of the plot from being clipped. */
export const HORIZONTAL_INSET = 7;

export interface AxisOptions {
  /** The values that the axis must enclose. At least one. */
  values: number[];
  tickPrefix: string;
  /** Puts the lowest value on top. */
  isInverted?: boolean;
}

interface Axis {
  /** From top to bottom. */
  tickLabels: string[];
  scale: Scale;
}

/** Builds the tick labels and scale of a vertical axis. */
export function createYAxis({
  values,
  tickPrefix,
  isInverted,
}: AxisOptions): Axis {
  const [low, middle, high] = calculateTicks(values);
  const [top, bottom] = isInverted ? [low, high] : [high, low];
  return {
    tickLabels: [top, middle, bottom].map(tick => formatTick(tick, tickPrefix)),
    scale: scaleLinear(
      [top, bottom],
      [VERTICAL_INSET, PLOT_HEIGHT - VERTICAL_INSET],
    ),
  };
}

export function YAxis({axis}: {axis: Axis}) {
  return (
    <View aria-hidden style={styles.yAxis}>
      {axis.tickLabels.map(text => (
        <View key={text} style={styles.tickLabel}>
          <AppText variant="label" color="textMuted">
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function XAxis({labels}: {labels: string[]}) {
  return (
    <Row aria-hidden gap={0} style={styles.xAxis}>
      {labels.map((text, index) => (
        <AppText key={index} variant="label" color="textMuted" align="center">
          {text}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  yAxis: {height: PLOT_HEIGHT, justifyContent: 'space-between'},
  tickLabel: {height: TICK_LABEL_HEIGHT, justifyContent: 'center'},
  xAxis: {justifyContent: 'space-between', paddingHorizontal: HORIZONTAL_INSET},
});
