import {StyleSheet} from 'react-native';

import {AppText} from '../../../../components/ui/AppText';
import {Chevron} from '../../../../components/ui/Icon';
import {ListRow} from '../../../../components/ui/ListRow';
import type {ColorName} from '../../../../theme/colors';

interface ChoiceRowProps {
  label: string;
  valueText: string;
  valueColor: ColorName;
  onPress: () => void;
}

/** A label and its current value, which the user changes in a bottom sheet. */
export function ChoiceRow({
  label,
  valueText,
  valueColor,
  onPress,
}: ChoiceRowProps) {
  return (
    <ListRow
      title={label}
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}>
      <AppText
        color={valueColor}
        align="right"
        numberOfLines={2}
        style={styles.value}>
        {valueText}
      </AppText>
      <Chevron />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  value: {maxWidth: '48%'},
});
