import {StyleSheet} from 'react-native';

import {useColors} from '../../context/appearance.context';
import type {ColorName} from '../../theme/colors';
import {radius, size} from '../../theme/layout';
import {Icon, type IconName} from './Icon';
import type {Action} from './TextButton';
import {Touchable} from './Touchable';

export interface IconAction extends Action {
  icon: IconName;
}

interface IconButtonProps extends IconAction {
  color?: ColorName;
  fill?: ColorName;
  width?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  width = size.touchTarget,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      hitSlop={Math.max(0, size.touchTarget - width) / 2}
      onPress={() => onPress()}
      style={[
        styles.button,
        {width, height: width, backgroundColor: fill && colors[fill]},
      ]}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

/** The filled icon button of a header or a bottom sheet. */
export function RoundButton(action: IconAction) {
  return (
    <IconButton color="text" fill="surfaceRaised" width={40} {...action} />
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
