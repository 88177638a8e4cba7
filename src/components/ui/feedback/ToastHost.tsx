import {StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';

import {ColorsProvider} from '../../../context/appearance.context';
import {type Toast, useToastStack} from '../../../context/toast.context';
import {colorsByScheme} from '../../../theme/colors';
import {
  radius,
  shadow,
  size,
  spacing,
  TRANSITION_DURATION_MS,
} from '../../../theme/layout';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {TextButton} from '../TextButton';

const SLIDE_IN = FadeInDown.duration(TRANSITION_DURATION_MS);

/** Stacks the visible toasts `bottomInset` above the bottom of its parent. */
export function ToastHost({bottomInset}: {bottomInset: number}) {
  const {toasts, dismissToast} = useToastStack();
  return (
    <View style={[styles.stack, {bottom: bottomInset + spacing.tightGap}]}>
      <ColorsProvider value={colorsByScheme.dark}>
        {toasts.map(toast => (
          <ToastCard
            key={toast.id}
            toast={toast}
            onDismiss={() => dismissToast(toast.id)}
          />
        ))}
      </ColorsProvider>
    </View>
  );
}

interface ToastCardProps {
  toast: Toast;
  onDismiss: () => void;
}

function ToastCard({
  toast: {text, isError, action},
  onDismiss,
}: ToastCardProps) {
  return (
    <Animated.View
      role="alert"
      entering={SLIDE_IN}
      style={[styles.toast, !action && styles.passive]}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'danger' : 'success'}
      />
      <AppText variant="captionStrong" numberOfLines={3} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    gap: 6,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tightGap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radius.button,
    backgroundColor: colorsByScheme.dark.surfaceRaised,
    boxShadow: shadow.floating,
  },
  passive: {pointerEvents: 'none'},
  text: {flex: 1},
});
