import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {opacity, TRANSITION_DURATION_MS} from '../../theme/layout';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable that dims at once when touched and fades back on release. */
export function Touchable({
  style,
  disabled,
  ...pressableProps
}: TouchableProps) {
  const isDimmed = disabled && !pressableProps['aria-busy'];
  const pressOpacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isDimmed ? opacity.disabled : pressOpacity.get(),
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressOpacity.set(opacity.pressed)}
      onPressOut={() =>
        pressOpacity.set(withTiming(1, {duration: TRANSITION_DURATION_MS}))
      }
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
