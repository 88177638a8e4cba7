import {createContext, type PropsWithChildren, useState} from 'react';
import {
  type GestureResponderHandlers,
  Keyboard,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ColorsProvider, useAppearance} from '../../context/appearance.context';
import {useRequiredContext} from '../../context/useRequiredContext';
import {useChangeEffect} from '../../hooks/useChangeEffect';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {usePresence} from '../../hooks/usePresence';
import {fixedColors} from '../../theme/colors';
import {radius, spacing, TRANSITION_DURATION_MS} from '../../theme/layout';
import {CanAutoFocusContext} from '../forms/useAutoFocus';
import {useDragToDismiss} from './useDragToDismiss';

interface BottomSheetControls {
  dragHandlers: GestureResponderHandlers;
  hasUnsavedInput: boolean;
  isDiscardPromptVisible: boolean;
  setHasUnsavedInput: (hasUnsavedInput: boolean) => void;
  /** Closes the bottom sheet, or asks first if it has unsaved input. */
  requestClose: () => void;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
}

const BottomSheetControlsContext = createContext<BottomSheetControls | null>(
  null,
);

export function useBottomSheetControls(): BottomSheetControls {
  return useRequiredContext(BottomSheetControlsContext, 'BottomSheetModal');
}

interface BottomSheetModalProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
}

/**
 * Slides a `BottomSheet` up over the screen. To replace it with another, change
 * `children`: iOS cannot present a modal while another one closes.
 */
export function BottomSheetModal({
  isOpen,
  onClose,
  children,
}: BottomSheetModalProps) {
  const {visibleValue: content, progress} = usePresence(
    isOpen ? children : null,
  );
  if (content === null) {
    return null;
  }
  return (
    <VisibleBottomSheetModal
      isOpen={isOpen}
      onClose={onClose}
      progress={progress}>
      {content}
    </VisibleBottomSheetModal>
  );
}

function VisibleBottomSheetModal({
  isOpen,
  onClose,
  progress,
  children,
}: BottomSheetModalProps & {progress: SharedValue<number>}) {
  const {colors} = useAppearance();
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const [isDiscardPromptVisible, setIsDiscardPromptVisible] = useState(false);
  const {dragOffset, dragHandlers} = useDragToDismiss(requestClose);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isShown, setIsShown] = useState(false);
  const hasFinishedOpening = useDebouncedValue(isShown, TRANSITION_DURATION_MS);

  // Focusing a field again cancels the discard prompt.
  useChangeEffect(isKeyboardVisible, isVisible => {
    if (isVisible) {
      setIsDiscardPromptVisible(false);
    }
  });

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedInput) {
      setIsDiscardPromptVisible(true);
    } else {
      onClose();
    }
  }

  const controls: BottomSheetControls = {
    dragHandlers,
    hasUnsavedInput,
    isDiscardPromptVisible,
    setHasUnsavedInput,
    requestClose,
    confirmDiscard: onClose,
    cancelDiscard: () => setIsDiscardPromptVisible(false),
  };
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: (1 - progress.get()) * windowHeight + dragOffset.get()},
    ],
  }));
  const panelStyle = {
    backgroundColor: colors.surface,
    marginTop: insets.top + spacing.small,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, !isOpen && styles.closing]}>
        <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={isKeyboardVisible ? Keyboard.dismiss : requestClose}
            style={styles.scrim}
          />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={requestClose}
          style={[styles.panel, panelStyle, slideStyle]}>
          <BottomSheetControlsContext value={controls}>
            <ColorsProvider value={colors}>
              <CanAutoFocusContext value={hasFinishedOpening}>
                {children}
              </CanAutoFocusContext>
            </ColorsProvider>
          </BottomSheetControlsContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'},
  closing: {pointerEvents: 'none'},
  scrim: {flex: 1, backgroundColor: fixedColors.scrim},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.bottomSheet,
    borderTopRightRadius: radius.bottomSheet,
  },
});
