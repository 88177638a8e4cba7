import {StyleSheet} from 'react-native';

import {spacing} from '../../theme/layout';
import {AppText} from './AppText';
import {Row} from './Row';
import {type Action, TextButton} from './TextButton';

interface SectionTitleProps {
  title: string;
  action?: Action;
}

export function SectionTitle({title, action}: SectionTitleProps) {
  return (
    <Row style={styles.row}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.tiny, paddingTop: 2},
  title: {flex: 1},
});
