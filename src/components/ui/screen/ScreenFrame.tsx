import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useMemo,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColors} from '../../../context/appearance.context';
import {useRequiredContext} from '../../../context/useRequiredContext';
import {useBottomPadding} from '../../../hooks/useBottomPadding';
import {spacing} from '../../../theme/layout';
import {ToastHost} from '../feedback/ToastHost';
import {Row} from '../Row';

interface ScreenLayout {
  /** The height of the page that the home bar covers: 0 above a footer or tab bar. */
  bottomInset: number;
  /** The offset of the page's scroll view. */
  scrollOffset: SharedValue<number>;
}

const ScreenLayoutContext = createContext<ScreenLayout | null>(null);

export function useScreenLayout(): ScreenLayout {
  return useRequiredContext(ScreenLayoutContext, 'ScreenFrame');
}

export interface ScreenFrameProps extends PropsWithChildren {
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A full-width bar that stays at the bottom, above `footer`. */
  bottomBar?: ReactNode;
}

/** Lays out a screen above the keyboard, with toasts above its bottom bars. */
export function ScreenFrame({footer, bottomBar, children}: ScreenFrameProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = footer || hasTabBar ? 0 : insets.bottom;
  const scrollOffset = useSharedValue(0);
  const layout = useMemo(
    () => ({bottomInset, scrollOffset}),
    [bottomInset, scrollOffset],
  );
  const frameStyle = {
    backgroundColor: colors.background,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, frameStyle]}>
      <View style={styles.body}>
        <ScreenLayoutContext value={layout}>{children}</ScreenLayoutContext>
        {isFocused && <ToastHost bottomInset={bottomInset} />}
      </View>
      {bottomBar}
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

function Footer({children}: PropsWithChildren) {
  const colors = useColors();
  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: useBottomPadding(),
  };
  return (
    <Row align="stretch" style={[styles.footer, footerStyle]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  body: {flex: 1, overflow: 'hidden'},
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.tightGap,
    borderTopWidth: 1,
  },
});
