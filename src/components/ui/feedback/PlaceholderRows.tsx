import {range} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../theme/layout';
import {CardRow, GroupedCard} from '../GroupedCard';
import {Row} from '../Row';
import {Placeholder} from './Placeholder';

interface PlaceholderRowsProps {
  rowCount: number;
  /** Zero for rows without an image. */
  imageSize?: number;
}

export function PlaceholderRows({
  rowCount,
  imageSize = 48,
}: PlaceholderRowsProps) {
  return (
    <GroupedCard accessible role="progressbar" aria-label="Loading">
      {range(rowCount).map(index => (
        <CardRow key={index}>
          <Row gap={spacing.gap}>
            {imageSize > 0 && (
              <Placeholder width={imageSize} height={imageSize} />
            )}
            <View style={styles.lines}>
              <Placeholder />
              <Placeholder width="60%" />
            </View>
          </Row>
        </CardRow>
      ))}
    </GroupedCard>
  );
}

const styles = StyleSheet.create({
  lines: {flex: 1, gap: spacing.tightGap},
});
