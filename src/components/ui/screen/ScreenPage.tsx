import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
} from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import {useColors} from '../../../context/appearance.context';
import {radius, size, spacing} from '../../../theme/layout';
import {useScreenLayout} from './ScreenFrame';

const CollapseDistanceContext = createContext(0);

interface ScreenPageProps extends PropsWithChildren {
  /** How far the page's top edge moves up over the header on scroll. */
  collapseDistance?: number;
}

/**
 * The rounded page below a header. On scroll, the page is translated up and its
 * content down by the same distance, so that only the clipping edge moves. A
 * scroll view that moved during a drag would jitter.
 */
export function ScreenPage({collapseDistance = 0, children}: ScreenPageProps) {
  const colors = useColors();
  const {scrollOffset} = useScreenLayout();
  const coveredHeight = useDerivedValue(() =>
    clamp(scrollOffset.get(), 0, collapseDistance),
  );
  const edgeStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -coveredHeight.get()}],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{translateY: coveredHeight.get()}],
  }));
  const pageStyle = {
    backgroundColor: colors.background,
    marginBottom: -collapseDistance,
  };
  const insetStyle = {
    marginTop: -collapseDistance,
    paddingTop: collapseDistance,
    marginBottom: collapseDistance,
  };

  return (
    <Animated.View style={[styles.page, pageStyle, edgeStyle]}>
      <Animated.View style={[styles.content, insetStyle, contentStyle]}>
        <CollapseDistanceContext value={collapseDistance}>
          {children}
        </CollapseDistanceContext>
      </Animated.View>
    </Animated.View>
  );
}

/**
 * Connects the scroll view at the top of a `ScreenPage` to the page's edge. The
 * view extends up under the header, and its content is padded by as much.
 */
export function usePageScroll() {
  const collapseDistance = useContext(CollapseDistanceContext);
  const {bottomInset, scrollOffset} = useScreenLayout();

  useEffect(() => () => scrollOffset.set(0), [scrollOffset]);

  return {
    collapseDistance,
    viewportStyle: {flex: 1, marginTop: -collapseDistance},
    paddingStyle: {
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.gutter + collapseDistance,
      paddingBottom: spacing.gutter + bottomInset,
    },
    onScroll: ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) =>
      scrollOffset.set(nativeEvent.contentOffset.y),
  };
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    marginTop: -size.pageOverlap,
    borderTopLeftRadius: radius.page,
    borderTopRightRadius: radius.page,
    overflow: 'hidden',
  },
  content: {flex: 1},
});
