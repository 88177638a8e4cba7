import {type HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';

import type {HapticType} from '../platform';

const FEEDBACK_TYPES: Record<HapticType, keyof typeof HapticFeedbackTypes> = {
  light: 'impactLight',
  heavy: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export function triggerHaptic(type: HapticType) {
  // Without this option, Android plays no haptic while the ringer is silent.
  trigger(FEEDBACK_TYPES[type], {ignoreAndroidSystemSettings: true});
}
