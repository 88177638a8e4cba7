import {StyleSheet, View} from 'react-native';

import {useColors} from '../../context/appearance.context';
import {spacing} from '../../theme/layout';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {Row} from '../ui/Row';
import {Touchable} from '../ui/Touchable';

interface OptionListProps<Value> {
  label: string;
  options: readonly {value: Value; label: string; description?: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among rows, for use in a bottom sheet. */
export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}>
            <Card
              isInset
              style={isSelected && {backgroundColor: colors.accentTint}}>
              <Row gap={spacing.gap}>
                <View style={styles.text}>
                  <AppText variant="bodyStrong">{option.label}</AppText>
                  {option.description !== undefined && (
                    <AppText variant="caption" color="textMuted">
                      {option.description}
                    </AppText>
                  )}
                </View>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? 'accent' : 'neutral'}
                />
              </Row>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.small},
  text: {flex: 1, gap: 1},
});
