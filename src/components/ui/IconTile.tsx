import {StyleSheet, View} from 'react-native';

import {useColors} from '../../context/appearance.context';
import type {Tone} from '../../theme/colors';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({icon, tone = 'accent', size = 36}: IconTileProps) {
  const colors = useColors();
  const shape = {width: size, height: size, borderRadius: size * 0.3};
  return (
    <View
      style={[styles.tile, shape, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
