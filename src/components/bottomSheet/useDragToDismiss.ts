import {useRef} from 'react';
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
} from 'react-native';
import {useSharedValue, withTiming} from 'react-native-reanimated';

const DISMISS_DISTANCE = 80;

/** Returns touch handlers that follow a downward drag and dismiss at its end. */
export function useDragToDismiss(onDismiss: () => void) {
  const dragOffset = useSharedValue(0);
  const startY = useRef(0);

  function getDragDistance({nativeEvent}: GestureResponderEvent): number {
    return Math.max(0, nativeEvent.pageY - startY.current);
  }

  const dragHandlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({nativeEvent}) => {
      startY.current = nativeEvent.pageY;
    },
    onResponderMove: event => dragOffset.set(getDragDistance(event)),
    onResponderTerminate: () => dragOffset.set(withTiming(0)),
    onResponderRelease: event => {
      dragOffset.set(withTiming(0));
      if (getDragDistance(event) > DISMISS_DISTANCE) {
        onDismiss();
      }
    },
  };

  return {dragOffset, dragHandlers};
}
