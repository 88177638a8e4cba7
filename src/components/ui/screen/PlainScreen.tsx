import type {PropsWithChildren} from 'react';
import {ScrollView, StatusBar, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppearance} from '../../../context/appearance.context';
import {spacing} from '../../../theme/layout';
import {ToastHost} from '../feedback/ToastHost';

/** A screen without a header, for use outside the navigator. */
export function PlainScreen({children}: PropsWithChildren) {
  const {colors, colorScheme} = useAppearance();
  const insets = useSafeAreaInsets();
  const paddingStyle = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, spacing.small) + spacing.small,
    paddingLeft: insets.left + spacing.section,
    paddingRight: insets.right + spacing.section,
  };
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={{backgroundColor: colors.background}}
        contentContainerStyle={[styles.content, paddingStyle]}>
        <StatusBar
          barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </ScrollView>
      <ToastHost bottomInset={insets.bottom} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.gap},
});
