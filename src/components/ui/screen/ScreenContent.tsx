import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../../theme/layout';
import {
  FormScrollView,
  type FormScrollViewProps,
} from '../../forms/FormScrollView';

/** A screen's scrolling body, with the standard gutter and gaps. */
export function ScreenScrollView(props: FormScrollViewProps) {
  const paddingStyle = useContentPadding();
  return (
    <FormScrollView
      contentContainerStyle={[styles.scrollContent, paddingStyle]}
      {...props}
    />
  );
}

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** Like `ScreenScrollView`, for a list of any length. */
export function ScreenList<Item>({
  header,
  footer,
  ...listProps
}: ScreenListProps<Item>) {
  const paddingStyle = useContentPadding();
  const hasRows = Boolean(listProps.data?.length);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // New rows arrive at the top, where the user must see them.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={paddingStyle}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={hasRows && styles.footer}>{footer}</View> : null
      }
      {...listProps}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

function useContentPadding() {
  const {bottom} = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gap,
    paddingBottom: spacing.gap + bottom,
  };
}

const styles = StyleSheet.create({
  scrollContent: {flexGrow: 1, gap: spacing.gap},
  header: {gap: spacing.gap, paddingBottom: spacing.gap},
  footer: {paddingTop: spacing.gap},
  separator: {height: spacing.gap},
});
