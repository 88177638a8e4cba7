import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsTextLong} from '../../../hooks/useFontScale';
import type {GradientName} from '../../../theme/gradients';
import {size, spacing} from '../../../theme/layout';
import {AppText} from '../AppText';
import {GradientView} from '../GradientView';
import {type IconAction, RoundButton} from '../IconButton';
import {Row} from '../Row';
import {useScreenLayout} from './ScreenFrame';

/** A longer title gets a smaller font and two lines, to fit between buttons. */
const MAX_FULL_SIZE_TITLE_LENGTH = 16;

export interface HeaderProps {
  title: string;
  /** Replaces the text of `title`, and fills the row between the buttons. */
  titleContent?: ReactNode;
  gradient?: GradientName;
  onBack?: () => void;
  actions?: IconAction[];
  /** Stays visible below the title, for example a search field. */
  pinnedContent?: ReactNode;
  /** Totals or other details. They fade out on scroll and hide with the keyboard. */
  headerContent?: ReactNode;
}

interface ScreenHeaderProps extends HeaderProps {
  /** Hides `headerContent` without unmounting it. */
  isCollapsed: boolean;
  contentHeight: number;
  onContentHeightChange: (height: number) => void;
}

export function ScreenHeader({
  title,
  titleContent,
  gradient = 'brand',
  onBack,
  actions = [],
  pinnedContent,
  headerContent,
  isCollapsed,
  contentHeight,
  onContentHeightChange,
}: ScreenHeaderProps) {
  const {top} = useSafeAreaInsets();
  const {scrollOffset} = useScreenLayout();
  const isTitleCompact =
    useIsTextLong(title, MAX_FULL_SIZE_TITLE_LENGTH) && actions.length > 0;
  const fullSizeVariant = onBack ? 'title' : 'headline';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [0, contentHeight],
      [1, 0],
      'clamp',
    ),
  }));

  return (
    <GradientView
      gradient={gradient}
      hasFade
      style={[styles.header, {paddingTop: top + spacing.tiny}]}>
      <StatusBar
        barStyle={gradient === 'warning' ? 'dark-content' : 'light-content'}
      />
      <Row gap={spacing.tightGap} style={styles.titleRow}>
        {onBack && (
          <RoundButton icon="chevron-back" label="Back" onPress={onBack} />
        )}
        <View style={styles.title}>
          {titleContent ?? (
            <AppText
              role="heading"
              variant={isTitleCompact ? 'section' : fullSizeVariant}
              numberOfLines={2}>
              {title}
            </AppText>
          )}
        </View>
        {actions.map(action => (
          <RoundButton key={action.label} {...action} />
        ))}
      </Row>
      {pinnedContent && <View style={styles.content}>{pinnedContent}</View>}
      <View aria-hidden={isCollapsed} style={isCollapsed && styles.collapsed}>
        <Animated.View
          onLayout={event =>
            onContentHeightChange(event.nativeEvent.layout.height)
          }
          style={[Boolean(headerContent) && styles.content, fadeStyle]}>
          {headerContent}
        </Animated.View>
      </View>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gap + size.pageOverlap,
  },
  titleRow: {minHeight: size.touchTarget},
  title: {flex: 1},
  content: {
    gap: spacing.tightGap,
    paddingTop: spacing.small,
    paddingBottom: spacing.tiny,
  },
  collapsed: {height: 0, overflow: 'hidden'},
});
