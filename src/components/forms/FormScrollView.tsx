import {
  type ComponentRef,
  createContext,
  type PropsWithChildren,
  type RefObject,
  useCallback,
  useRef,
} from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

import {useRequiredContext} from '../../context/useRequiredContext';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {spacing} from '../../theme/layout';

export type ViewHandle = ComponentRef<typeof View>;
type RevealView = (view: Pick<ViewHandle, 'measureLayout'> | null) => void;

const RevealViewContext = createContext<RevealView | null>(null);

export interface FormScrollViewProps extends ScrollViewProps {
  /** The view to keep visible instead of the focused field, if it fits. */
  keyboardTargetRef?: RefObject<ViewHandle | null>;
}

/**
 * Scrolls `keyboardTargetRef` or the focused field into view when the keyboard
 * shrinks this view. `KeyboardAwareScrollView` would reveal only the caret.
 */
export function FormScrollView({
  keyboardTargetRef,
  contentContainerStyle,
  onScroll,
  children,
  ...scrollViewProps
}: FormScrollViewProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewHandle>(null);
  const viewport = useRef({offset: 0, height: 0});
  const isKeyboardVisible = useIsKeyboardVisible();

  const revealView = useCallback<RevealView>(view => {
    if (!contentRef.current) {
      return;
    }
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottomAlignedOffset =
        top + height + spacing.gap - viewport.current.height;
      const offset = Math.max(viewport.current.offset, bottomAlignedOffset);
      scrollViewRef.current?.scrollTo({y: Math.min(offset, top)});
    });
  }, []);

  function handleLayout({nativeEvent}: LayoutChangeEvent): void {
    viewport.current.height = nativeEvent.layout.height;
    revealKeyboardTarget();
  }

  function revealKeyboardTarget(): void {
    if (!isKeyboardVisible) {
      return;
    }
    const focusedInput = TextInput.State.currentlyFocusedInput();
    const target = keyboardTargetRef?.current;
    if (target) {
      target.measure((_left, _top, _width, height) =>
        revealView(height <= viewport.current.height ? target : focusedInput),
      );
    } else {
      revealView(focusedInput);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={handleLayout}
      onContentSizeChange={revealKeyboardTarget}
      scrollEventThrottle={16}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...scrollViewProps}>
      <View ref={contentRef} style={contentContainerStyle}>
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </ScrollView>
  );
}

/** Scrolls the enclosing `FormScrollView` to `children` when they appear. */
export function ScrollTarget({children}: PropsWithChildren) {
  const revealView = useRequiredContext(RevealViewContext, 'FormScrollView');
  const viewRef = useRef<ViewHandle>(null);
  return (
    <View ref={viewRef} onLayout={() => revealView(viewRef.current)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
