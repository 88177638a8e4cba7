import {type PropsWithChildren, useRef, useState} from 'react';
import {type AccessibilityActionEvent, StyleSheet} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {AppText} from '../../../components/ui/AppText';
import {Icon} from '../../../components/ui/Icon';
import type {IconAction} from '../../../components/ui/IconButton';
import {Row} from '../../../components/ui/Row';
import {useColors} from '../../../context/appearance.context';
import type {Tone} from '../../../theme/colors';
import {opacity, radius, spacing} from '../../../theme/layout';

interface SwipeRowProps extends PropsWithChildren {
  onPress: () => void;
  onLongPress?: () => void;
  actions: (IconAction & {tone: Tone})[];
}

/** A row that reveals `actions` when swiped, and offers them to screen readers. */
export function SwipeRow({
  onPress,
  onLongPress,
  actions,
  children,
}: SwipeRowProps) {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function runAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const action = actions.find(({label}) => label === nativeEvent.actionName);
    (action?.onPress ?? onPress)();
  }

  function renderActions() {
    return (
      <Row
        aria-hidden={!isRevealed}
        align="stretch"
        gap={6}
        style={[styles.actions, !isRevealed && styles.hidden]}>
        {actions.map(action => (
          <Pressable
            key={action.label}
            accessibilityRole="button"
            accessibilityLabel={action.label}
            onPress={() => {
              swipeableRef.current?.close();
              action.onPress();
            }}
            style={({pressed}) => [
              styles.action,
              {backgroundColor: colors[`${action.tone}Tint`]},
              pressed && styles.pressed,
            ]}>
            <Icon name={action.icon} color={action.tone} />
            <AppText variant="footnoteStrong" color={action.tone}>
              {action.label}
            </AppText>
          </Pressable>
        ))}
      </Row>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={{backgroundColor: colors.surface}}>
      <Pressable
        accessibilityRole="button"
        accessibilityActions={[
          {name: 'activate'},
          ...actions.map(({label}) => ({name: label, label})),
        ]}
        onAccessibilityAction={runAccessibilityAction}
        onPress={isRevealed ? undefined : onPress}
        onLongPress={isRevealed ? undefined : onLongPress}
        style={({pressed}) => pressed && !isRevealed && styles.pressed}>
        {children}
      </Pressable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: {padding: spacing.small, paddingLeft: 0},
  hidden: {opacity: 0},
  action: {
    minWidth: 64,
    paddingHorizontal: spacing.small,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.input,
  },
  pressed: {opacity: opacity.pressed},
});
