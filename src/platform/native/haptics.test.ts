import {trigger} from 'react-native-haptic-feedback';

import {triggerHaptic} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

describe('triggerHaptic', () => {
  it.each([
    ['light', 'impactLight'],
    ['heavy', 'impactHeavy'],
    ['success', 'notificationSuccess'],
    ['warning', 'notificationWarning'],
    ['error', 'notificationError'],
  ] as const)(
    'plays %s as %s, even with a silent ringer',
    (type, expectedFeedbackType) => {
      triggerHaptic(type);

      expect(trigger).toHaveBeenCalledWith(expectedFeedbackType, {
        ignoreAndroidSystemSettings: true,
      });
    },
  );
});
