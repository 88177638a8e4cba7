import {useEffect, useState} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';

import {TRANSITION_DURATION_MS} from '../theme/layout';

const TIMING = {
  duration: TRANSITION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

/**
 * Animates `progress` to 1 while `value` is present and to 0 once it is null.
 * `visibleValue` keeps the last value until the exit animation has ended.
 * Reanimated skips the motion when the system asks for reduced motion.
 */
export function usePresence<Value>(value: Value | null) {
  const isPresent = value !== null;
  const progress = useSharedValue(0);
  const [lastValue, setLastValue] = useState(value);
  if (isPresent && value !== lastValue) {
    setLastValue(value);
  }

  const visibleValue = value ?? lastValue;
  const isExiting = !isPresent && visibleValue !== null;
  useEffect(() => {
    progress.set(withTiming(isPresent ? 1 : 0, TIMING));
    if (!isExiting) {
      return;
    }
    const timer = setTimeout(() => setLastValue(null), TIMING.duration);
    return () => clearTimeout(timer);
  }, [isPresent, isExiting, progress]);

  return {visibleValue, progress};
}
