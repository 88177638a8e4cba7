import {useId} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {ColorsProvider} from '../../context/appearance.context';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {type GradientName, gradients} from '../../theme/gradients';
import {TRANSITION_DURATION_MS} from '../../theme/layout';

const FADE_IN = FadeIn.duration(TRANSITION_DURATION_MS);

interface GradientViewProps extends ViewProps {
  gradient: GradientName;
  /** Fades from one gradient to the next. Unsuitable for a recycled list row. */
  hasFade?: boolean;
}

/** A view with a gradient background. Its children get the gradient's palette. */
export function GradientView({
  gradient,
  hasFade,
  style,
  children,
  ...viewProps
}: GradientViewProps) {
  const Fill = hasFade ? FadingGradientFill : GradientFill;
  return (
    <View style={[styles.view, style]} {...viewProps}>
      <Fill gradient={gradient} />
      <ColorsProvider value={gradients[gradient].contentColors}>
        {children}
      </ColorsProvider>
    </View>
  );
}

/** Draws the previous gradient under `gradient` until the fade has ended. */
function FadingGradientFill({gradient}: {gradient: GradientName}) {
  const previousGradient = useDebouncedValue(gradient, TRANSITION_DURATION_MS);
  return (
    <>
      <GradientFill gradient={previousGradient} />
      {gradient !== previousGradient && (
        <Animated.View key={gradient} entering={FADE_IN} style={styles.fill}>
          <GradientFill gradient={gradient} />
        </Animated.View>
      )}
    </>
  );
}

function GradientFill({gradient}: {gradient: GradientName}) {
  const gradientId = useId();
  const {startColor, endColor} = gradients[gradient];
  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {overflow: 'hidden'},
  fill: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
