import {StyleSheet, View} from 'react-native';

import {useColors} from '../../../context/appearance.context';
import {radius} from '../../../theme/layout';
import type {PriceSheet} from '../../../types/api';
import {STATUS_BADGES} from '../statusBadges';

export function ProgressBar({sheet}: {sheet: PriceSheet}) {
  const colors = useColors();
  const percent = (100 * sheet.processedRowCount) / sheet.rowCount;
  const fillColor = colors[STATUS_BADGES[sheet.status].tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Rows checked"
      aria-valuemin={0}
      aria-valuemax={sheet.rowCount}
      aria-valuenow={sheet.processedRowCount}
      style={[styles.bar, {backgroundColor: colors.controlBorder}]}>
      <View
        style={[styles.bar, {width: `${percent}%`, backgroundColor: fillColor}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: radius.pill},
});
