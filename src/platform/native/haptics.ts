import {type HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';

import type {HapticType} from '../platform';

const FEEDBACK_TYPES: Record<HapticType, keyof typeof HapticFeedbackTypes> = {
  light: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export function triggerHaptic(type: HapticType) {
  trigger(FEEDBACK_TYPES[type]);
}
