import {type ComponentRef, type RefObject, useRef} from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {spacing} from '../theme/layout';

export type ViewHandle = ComponentRef<typeof View>;

export interface FormScrollViewProps extends ScrollViewProps {
  /** What to keep in sight in place of the focused field. */
  keyboardTargetRef?: RefObject<ViewHandle | null>;
}

/**
 * Scrolls the focused field back into view when the keyboard shrinks this view.
 * The system does so only at focus, before the keyboard has taken its space.
 */
export function FormScrollView({
  keyboardTargetRef,
  contentContainerStyle,
  children,
  ...scrollViewProps
}: FormScrollViewProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewHandle>(null);
  const scrollOffset = useRef(0);
  const isKeyboardVisible = useIsKeyboardVisible();

  function revealTarget({nativeEvent}: LayoutChangeEvent): void {
    if (!isKeyboardVisible || !contentRef.current) {
      return;
    }
    const viewportHeight = nativeEvent.layout.height;
    const target =
      keyboardTargetRef?.current ?? TextInput.State.currentlyFocusedInput();
    target?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const bottomAlignedOffset = top + height + spacing.gap - viewportHeight;
      const offset = Math.max(scrollOffset.current, bottomAlignedOffset);
      scrollViewRef.current?.scrollTo({y: Math.min(offset, top)});
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={revealTarget}
      onScroll={({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      {...scrollViewProps}>
      <View ref={contentRef} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
