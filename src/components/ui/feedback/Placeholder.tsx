import {useEffect} from 'react';
import type {DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {useColors} from '../../../context/appearance.context';
import {radius} from '../../../theme/layout';

const PULSE_DURATION_MS = 800;

interface PlaceholderProps {
  width?: DimensionValue;
  height?: number;
}

/** A pulsing block in the shape of content that is still loading. */
export function Placeholder({width = '100%', height = 14}: PlaceholderProps) {
  const colors = useColors();
  const opacity = useSharedValue(0.6);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    const fade = withTiming(0.3, {duration: PULSE_DURATION_MS});
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  const blockStyle = {
    width,
    height,
    borderRadius: Math.min(height / 2.5, radius.input),
    backgroundColor: colors.neutralOutline,
  };
  return <Animated.View style={[blockStyle, pulseStyle]} />;
}
