import {type PropsWithChildren, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Divider} from '../../../components/ui/Divider';

/** Heights that differ by no more than this are equal but for rounding. */
const HEIGHT_TOLERANCE = 2;

/** Scrolls the top of a card that has reached its maximum height. A hairline marks the clipped edge. */
export function SummaryScrollView({children}: PropsWithChildren) {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isClipped = contentHeight > viewportHeight + HEIGHT_TOLERANCE;

  return (
    <>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        bounces={false}
        scrollEnabled={isClipped}
        keyboardShouldPersistTaps="handled"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.scrollView}>
        {children}
      </ScrollView>
      {isClipped && <Divider />}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0},
});
