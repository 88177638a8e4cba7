import {StyleSheet, View} from 'react-native';

import {useColors} from '../../context/appearance.context';
import {AppText} from './AppText';
import {Row} from './Row';
import {type Action, TextButton} from './TextButton';

interface SectionTitleProps {
  title: string;
  action?: Action;
}

export function SectionTitle({title, action}: SectionTitleProps) {
  const colors = useColors();
  return (
    <Row>
      <View style={[styles.marker, {backgroundColor: colors.accentOutline}]} />
      <AppText role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {width: 4, height: 16, borderRadius: 2},
  title: {flex: 1},
});
