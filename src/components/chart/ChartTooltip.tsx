import {StyleSheet, View} from 'react-native';

import {useColors} from '../../context/appearance.context';
import {radius, spacing} from '../../theme/layout';
import {AppText} from '../ui/AppText';
import {Row} from '../ui/Row';

export interface ChartPoint {
  /** From 0 at the plot's left edge to 1 at its right edge. */
  position: number;
  /** What the tooltip and a screen reader say about the point. */
  text: string;
}

/** Overlaps the chart's top edge. Spacers keep it near `position` and in view. */
export function ChartTooltip({position, text}: ChartPoint) {
  const colors = useColors();
  return (
    <Row aria-hidden gap={0} style={styles.track}>
      <View style={{flexGrow: position}} />
      <View style={[styles.tooltip, {backgroundColor: colors.surfaceRaised}]}>
        <AppText variant="footnoteStrong" align="center">
          {text}
        </AppText>
      </View>
      <View style={{flexGrow: 1 - position}} />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    transform: [{translateY: spacing.tiny}],
    pointerEvents: 'none',
  },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radius.badge,
  },
});
