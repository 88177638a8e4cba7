import {StyleSheet, View} from 'react-native';

import {spacing} from '../../../theme/layout';
import {Card} from '../Card';
import {Row} from '../Row';
import {Placeholder} from './Placeholder';

interface PlaceholderRowsProps {
  rowCount: number;
  imageSize?: number;
}

export function PlaceholderRows({
  rowCount,
  imageSize = 48,
}: PlaceholderRowsProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.rows}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index}>
          <Row gap={spacing.gap}>
            <Placeholder width={imageSize} height={imageSize} />
            <View style={styles.lines}>
              <Placeholder />
              <Placeholder width="60%" />
            </View>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: spacing.gap},
  lines: {flex: 1, gap: 10},
});
