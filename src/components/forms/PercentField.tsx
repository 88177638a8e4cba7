import {StyleSheet} from 'react-native';

import {spacing} from '../../theme/layout';
import {AppText} from '../ui/AppText';
import {TextField, type TextFieldProps} from './TextField';

export function PercentField(fieldProps: TextFieldProps) {
  return (
    <TextField
      isWide
      keyboardType="decimal-pad"
      placeholder="0"
      selectTextOnFocus
      trailing={
        <AppText aria-hidden color="textMuted" style={styles.percentSign}>
          %
        </AppText>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  percentSign: {paddingRight: spacing.gap},
});
