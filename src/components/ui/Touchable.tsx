import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {opacity} from '../../theme/layout';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable that is dimmed while it is pressed or disabled. */
export function Touchable({
  style,
  disabled,
  ...pressableProps
}: TouchableProps) {
  const isDimmed = disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDimmed && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: opacity.pressed},
  disabled: {opacity: opacity.disabled},
});
