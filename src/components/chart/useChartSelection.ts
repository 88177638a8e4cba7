import {useRef, useState} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';

import {findNearestIndex} from './chartScale';

/**
 * Selects one of the points at `xCoordinates`, by touch or by a screen reader's
 * swipe. The selection remains after the touch ends. A single point starts selected.
 */
export function useChartSelection(xCoordinates: readonly number[]) {
  const [selectedIndex, setSelectedIndex] = useState(
    xCoordinates.length === 1 ? 0 : null,
  );
  const originPageX = useRef(0);
  const lastIndex = xCoordinates.length - 1;

  function selectTouchedPoint({nativeEvent}: GestureResponderEvent): void {
    const touchX = nativeEvent.pageX - originPageX.current;
    setSelectedIndex(findNearestIndex(xCoordinates, touchX));
  }

  function moveSelection(step: number): void {
    const nextIndex = (selectedIndex ?? lastIndex) + step;
    setSelectedIndex(Math.min(Math.max(nextIndex, 0), lastIndex));
  }

  const selectionProps: ViewProps = {
    accessible: true,
    // iOS does not derive the adjustable trait from role="slider".
    accessibilityRole: 'adjustable',
    accessibilityActions: [{name: 'increment'}, {name: 'decrement'}],
    onAccessibilityAction: ({nativeEvent}) =>
      moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1),
    onStartShouldSetResponder: () => true,
    onResponderGrant: event => {
      // During a move, Android's locationX is relative to the view under the finger.
      const {pageX, locationX} = event.nativeEvent;
      originPageX.current = pageX - locationX;
      selectTouchedPoint(event);
    },
    onResponderMove: selectTouchedPoint,
  };

  // `xCoordinates` can become shorter than it was at the selection.
  const isInRange = selectedIndex !== null && selectedIndex <= lastIndex;
  return {selectedIndex: isInRange ? selectedIndex : null, selectionProps};
}
