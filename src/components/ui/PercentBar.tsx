import {StyleSheet, View, type ViewProps} from 'react-native';

import {useColors} from '../../context/appearance.context';
import type {ColorName} from '../../theme/colors';
import {radius} from '../../theme/layout';

interface PercentBarProps extends Omit<ViewProps, 'style' | 'children'> {
  /** From 0 to 100. */
  percent: number;
  color: ColorName;
}

export function PercentBar({percent, color, ...viewProps}: PercentBarProps) {
  const colors = useColors();
  return (
    <View
      style={[styles.bar, {backgroundColor: colors.controlBorder}]}
      {...viewProps}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: radius.pill},
});
