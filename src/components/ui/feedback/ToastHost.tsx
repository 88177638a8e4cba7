import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColors} from '../../../context/appearance.context';
import {useCurrentToast, useShowToast} from '../../../context/toast.context';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {usePresence} from '../../../hooks/usePresence';
import {radius, shadow, size, spacing} from '../../../theme/layout';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {TextButton} from '../TextButton';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 74;
const SLIDE_DISTANCE = 16;

export function ToastHost() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const showToast = useShowToast();
  const currentToast = useCurrentToast();
  const {visibleValue: toast, progress} = usePresence(currentToast);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * SLIDE_DISTANCE}],
  }));
  useAnnouncement(currentToast?.text);

  if (toast === null) {
    return null;
  }
  const {text, isError, action} = toast;
  const tone = isError ? 'danger' : 'success';
  const frameStyle = {
    bottom: Math.max(insets.bottom, spacing.gap) + BOTTOM_OFFSET,
    backgroundColor: colors.surfaceFloating,
    borderColor: colors.controlBorder,
    borderLeftColor: colors[tone],
  };

  return (
    <Animated.View
      role="alert"
      style={[styles.toast, !action && styles.passive, frameStyle, slideStyle]}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        size={22}
        color={tone}
      />
      <AppText variant="bodyStrong" numberOfLines={3} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
    borderRadius: radius.button,
    borderWidth: 1,
    borderLeftWidth: 5,
    boxShadow: shadow.floating,
  },
  passive: {pointerEvents: 'none'},
  text: {flex: 1},
});
