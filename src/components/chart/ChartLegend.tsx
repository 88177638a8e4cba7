import {StyleSheet, View} from 'react-native';

import {useColors} from '../../context/appearance.context';
import type {ColorName} from '../../theme/colors';
import {radius, spacing} from '../../theme/layout';
import {AppText} from '../ui/AppText';
import {Row} from '../ui/Row';

interface ChartLegendProps {
  entries: readonly {label: string; color: ColorName}[];
}

export function ChartLegend({entries}: ChartLegendProps) {
  return (
    <Row gap={spacing.tightGap}>
      {entries.map(({label, color}) => (
        <Row key={label} gap={spacing.tiny}>
          <LegendSwatch color={color} />
          <AppText variant="footnote" color="textMuted">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

export function LegendSwatch({color}: {color: ColorName}) {
  const colors = useColors();
  return <View style={[styles.swatch, {backgroundColor: colors[color]}]} />;
}

const styles = StyleSheet.create({
  swatch: {width: 8, height: 8, borderRadius: radius.pill},
});
