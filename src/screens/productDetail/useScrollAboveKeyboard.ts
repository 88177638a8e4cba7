import {useRef} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {ScrollViewHandle} from '../../components/ScreenContent';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {spacing} from '../../theme/layout';

/**
 * Keeps a child of a scroll view in sight while the keyboard is open. The
 * system would reveal only the focused field, and not the figure above it.
 */
export function useScrollAboveKeyboard() {
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollViewRef = useRef<ScrollViewHandle>(null);
  const target = useRef({y: 0, height: 0});

  function handleViewportLayout({nativeEvent}: LayoutChangeEvent): void {
    if (isKeyboardVisible) {
      const {y, height} = target.current;
      const bottomAlignedY =
        y + height + spacing.gap - nativeEvent.layout.height;
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, Math.min(y, bottomAlignedY)),
      });
    }
  }

  function handleTargetLayout({nativeEvent}: LayoutChangeEvent): void {
    target.current = nativeEvent.layout;
  }

  return {
    scrollViewProps: {ref: scrollViewRef, onLayout: handleViewportLayout},
    onTargetLayout: handleTargetLayout,
  };
}
