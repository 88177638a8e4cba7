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
import type {ColorName} from '../../../theme/colors';
import {opacity, radius, spacing} from '../../../theme/layout';

interface SwipeRowProps extends PropsWithChildren {
  onPress: () => void;
  actions: (IconAction & {fill: ColorName})[];
}

/** A row that reveals `actions` when swiped, and offers them to screen readers. */
export function SwipeRow({onPress, actions, children}: SwipeRowProps) {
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
              {backgroundColor: colors[action.fill]},
              pressed && styles.pressed,
            ]}>
            <Icon name={action.icon} color="onPrimary" />
            <AppText variant="footnoteStrong" color="onPrimary">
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
      containerStyle={styles.container}>
      <Pressable
        accessibilityRole="button"
        accessibilityActions={[
          {name: 'activate'},
          ...actions.map(({label}) => ({name: label, label})),
        ]}
        onAccessibilityAction={runAccessibilityAction}
        onPress={isRevealed ? undefined : onPress}
        style={({pressed}) => pressed && !isRevealed && styles.pressed}>
        {children}
      </Pressable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  // Lets a swiped row slide through the gutter to the screen's edge.
  container: {overflow: 'visible'},
  actions: {paddingLeft: spacing.small},
  hidden: {opacity: 0},
  action: {
    width: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.card,
  },
  pressed: {opacity: opacity.pressed},
});
