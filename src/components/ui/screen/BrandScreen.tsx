import type {PropsWithChildren} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColors} from '../../../context/appearance.context';
import {radius, size, spacing} from '../../../theme/layout';
import {AppText} from '../AppText';
import {ToastHost} from '../feedback/ToastHost';
import {GradientView} from '../GradientView';
import {Logo} from '../Logo';

/** A screen outside the navigator: the logo on a gradient, above `children`. */
export function BrandScreen({
  tagline,
  children,
}: PropsWithChildren<{tagline?: string}>) {
  const {background: backgroundColor} = useColors();
  const insets = useSafeAreaInsets();
  const pageStyle = {
    backgroundColor,
    paddingBottom: Math.max(insets.bottom, spacing.gutter),
    paddingLeft: insets.left + spacing.gutter,
    paddingRight: insets.right + spacing.gutter,
  };

  return (
    <ScrollView
      bounces={false}
      style={{backgroundColor}}
      contentContainerStyle={styles.content}>
      <StatusBar barStyle="light-content" />
      <GradientView
        gradient="brand"
        style={[styles.header, {paddingTop: insets.top + spacing.small}]}>
        <Logo fill="surfaceRaised" />
        <AppText role="heading" variant="display">
          Aisleworth
        </AppText>
        {tagline !== undefined && <AppText align="center">{tagline}</AppText>}
        <ToastHost bottomInset={size.pageOverlap} />
      </GradientView>
      <View style={[styles.page, pageStyle]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tightGap,
    paddingHorizontal: spacing.section,
    paddingBottom: spacing.gutter + size.pageOverlap,
  },
  page: {
    gap: spacing.tightGap,
    marginTop: -size.pageOverlap,
    paddingTop: spacing.gutter,
    borderTopLeftRadius: radius.page,
    borderTopRightRadius: radius.page,
  },
});
