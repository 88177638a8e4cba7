import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import type {PropsWithChildren, ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../theme/layout';
import {
  FormScrollView,
  type FormScrollViewProps,
} from '../../forms/FormScrollView';
import {GroupedCell} from '../GroupedCard';
import {usePageScroll} from './ScreenPage';

/** A screen's scrolling body, with the standard gutter and gaps. */
export function ScreenScrollView(props: Omit<FormScrollViewProps, 'onScroll'>) {
  const {viewportStyle, paddingStyle, onScroll} = usePageScroll();
  return (
    <FormScrollView
      style={viewportStyle}
      contentContainerStyle={[styles.scrollContent, paddingStyle]}
      onScroll={onScroll}
      {...props}
    />
  );
}

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onScroll'> {
  ref?: Ref<FlashListRef<Item>>;
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Draws adjacent rows as one card, with hairlines between them. */
  isGrouped?: boolean;
  /** Identifies the items of a grouped list that go between its cards. */
  isSectionTitle?: (item: Item) => boolean;
}

/** Like `ScreenScrollView`, for a list of any length. */
export function ScreenList<Item>({
  header,
  footer,
  isGrouped,
  isSectionTitle,
  data,
  renderItem,
  ...listProps
}: ScreenListProps<Item>) {
  const {collapseDistance, viewportStyle, paddingStyle, onScroll} =
    usePageScroll();
  const hasRows = Boolean(data?.length);

  function isCardRow(index: number): boolean {
    const item = data?.[index];
    return item !== undefined && !isSectionTitle?.(item);
  }

  function renderGroupedItem(info: ListRenderItemInfo<Item>) {
    const {index} = info;
    if (!isCardRow(index)) {
      return (
        <View style={[styles.title, isCardRow(index - 1) && styles.afterRows]}>
          {renderItem?.(info)}
        </View>
      );
    }
    return (
      <GroupedCell
        isFirst={!isCardRow(index - 1)}
        isLast={!isCardRow(index + 1)}>
        {renderItem?.(info)}
      </GroupedCell>
    );
  }

  return (
    <View style={viewportStyle}>
      <FlashList
        data={data}
        renderItem={isGrouped ? renderGroupedItem : renderItem}
        keyboardShouldPersistTaps="handled"
        // New rows arrive at the top, where the user must see them.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={paddingStyle}
        progressViewOffset={collapseDistance}
        onScroll={onScroll}
        ItemSeparatorComponent={isGrouped ? null : Separator}
        ListHeaderComponent={header ? <ListHeader>{header}</ListHeader> : null}
        ListFooterComponent={
          footer ? (
            <View style={[styles.footer, hasRows && styles.afterRows]}>
              {footer}
            </View>
          ) : null
        }
        {...listProps}
      />
    </View>
  );
}

/** Ends in a gap instead of padding, so that it has no height when `children` render nothing. */
function ListHeader({children}: PropsWithChildren) {
  return (
    <View style={styles.header}>
      {children}
      <View />
    </View>
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  scrollContent: {flexGrow: 1, gap: spacing.tightGap},
  header: {gap: spacing.tightGap},
  title: {paddingBottom: spacing.tightGap},
  footer: {gap: spacing.tightGap},
  afterRows: {paddingTop: spacing.tightGap},
  separator: {height: spacing.tightGap},
});
