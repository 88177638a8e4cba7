import {delay} from 'es-toolkit';
import {useRef} from 'react';

import {usePlatform} from '../../../context/platform.context';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {
  isUnsellable,
  isWorthBuying,
  type Verdict,
} from '../../../models/verdict/verdict';
import type {HapticType, SoundName} from '../../../platform/platform';
import {useAppSelector} from '../../../store/hooks';
import {selectPreferences} from '../../../store/profile.slice';

/** Longer than the longest sound. */
const FEEDBACK_INTERVAL_MS = 400;

const HAPTICS: Record<SoundName, HapticType> = {
  buy: 'success',
  check: 'heavy',
  skip: 'warning',
  unsellable: 'error',
  unlisted: 'warning',
};

/**
 * Returns a function that plays a verdict's sound and haptic during a continuous
 * scan. Null stands for a code with no listing. Simultaneous verdicts play in turn.
 */
export function useVerdictFeedback() {
  const {triggerHaptic, playSound} = usePlatform();
  const {isContinuousScanEnabled, isSoundEnabled} =
    useAppSelector(selectPreferences);
  const navigation = useRootNavigation();
  const lastFeedback = useRef(Promise.resolve());

  return function playFeedback(verdict: Verdict | null): void {
    if (!isContinuousScanEnabled || !navigation.isFocused()) {
      return;
    }
    const soundName = getSoundName(verdict);
    lastFeedback.current = lastFeedback.current.then(() => {
      triggerHaptic(HAPTICS[soundName]);
      if (isSoundEnabled) {
        playSound(soundName);
      }
      return delay(FEEDBACK_INTERVAL_MS);
    });
  };
}

function getSoundName(verdict: Verdict | null): SoundName {
  if (verdict === null) {
    return 'unlisted';
  }
  if (verdict.status === 'skip') {
    return isUnsellable(verdict) ? 'unsellable' : 'skip';
  }
  return isWorthBuying(verdict) ? 'buy' : 'check';
}
