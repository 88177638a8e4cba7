import {type PropsWithChildren, type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../../context/appearance.context';
import {useBottomPadding} from '../../hooks/useBottomPadding';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {radius, spacing} from '../../theme/layout';
import {FormScrollView} from '../forms/FormScrollView';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {Notice} from '../ui/feedback/Notice';
import {RoundButton} from '../ui/IconButton';
import {Row} from '../ui/Row';
import {useBottomSheetControls} from './BottomSheetModal';
import {useDoubleTapGuard} from './useDoubleTapGuard';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays in view below the scrolling body. */
  footer?: ReactNode;
  hasUnsavedInput?: boolean;
}

/** The content of a `BottomSheetModal`. */
export function BottomSheet({
  title,
  subtitle,
  footer,
  hasUnsavedInput = false,
  children,
}: BottomSheetProps) {
  const colors = useColors();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom = useBottomPadding();
  const {
    dragHandlers,
    isDiscardPromptVisible,
    requestClose,
    setHasUnsavedInput,
  } = useBottomSheetControls();

  useEffect(
    () => setHasUnsavedInput(hasUnsavedInput),
    [hasUnsavedInput, setHasUnsavedInput],
  );

  return (
    <View style={styles.content}>
      <View style={styles.header} {...dragHandlers}>
        <View
          style={[styles.handle, {backgroundColor: colors.neutralOutline}]}
        />
        <Row gap={spacing.gap}>
          <View style={styles.titles}>
            <AppText role="heading" variant="title" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle !== undefined && !isKeyboardVisible && (
              <AppText variant="caption" color="textMuted" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          <RoundButton icon="close" label="Close" onPress={requestClose} />
        </Row>
      </View>
      <FormScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={[styles.body, !footer && {paddingBottom}]}>
        {children}
      </FormScrollView>
      {footer && (
        <View style={[styles.footer, {paddingBottom}]}>
          {isDiscardPromptVisible ? <DiscardPrompt /> : footer}
        </View>
      )}
    </View>
  );
}

function DiscardPrompt() {
  const {confirmDiscard, cancelDiscard} = useBottomSheetControls();
  const isGuarded = useDoubleTapGuard();
  return (
    <>
      <Notice tone="warning" text="Discard what you entered?" />
      <Row>
        <Button
          label="Discard"
          variant="secondaryDestructive"
          isWide
          isDisabled={isGuarded}
          onPress={confirmDiscard}
        />
        <Button label="Keep editing" isWide onPress={cancelDiscard} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexShrink: 1, gap: spacing.gap},
  header: {
    gap: spacing.gap,
    paddingHorizontal: spacing.bottomSheetGutter,
    paddingTop: 10,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.pill,
  },
  titles: {flex: 1},
  body: {gap: spacing.gap, paddingHorizontal: spacing.bottomSheetGutter},
  footer: {gap: spacing.gap, paddingHorizontal: spacing.bottomSheetGutter},
});
