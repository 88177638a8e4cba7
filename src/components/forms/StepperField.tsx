import {clamp} from 'es-toolkit';
import {StyleSheet} from 'react-native';

import {useIsTextLong} from '../../hooks/useFontScale';
import {parseDecimal} from '../../utils/number';
import {Icon} from '../ui/Icon';
import type {IconAction} from '../ui/IconButton';
import {Touchable} from '../ui/Touchable';
import {TextField, type TextFieldProps} from './TextField';

const MAX_FULL_SIZE_LENGTH = 3;
const BUTTON_HIT_SLOP = {left: 7, right: 7};

interface StepperFieldProps extends TextFieldProps {
  minValue?: number;
  maxValue: number;
}

/** A whole number from `minValue` to `maxValue`, typed or stepped. */
export function StepperField({
  minValue = 1,
  maxValue,
  ...fieldProps
}: StepperFieldProps) {
  const {label, value, onChange} = fieldProps;
  const isLong = value.length > MAX_FULL_SIZE_LENGTH;
  const isLongIfScaled = useIsTextLong(value, MAX_FULL_SIZE_LENGTH);

  function stepValue(step: number): void {
    const count = parseDecimal(value, 0)?.toNumber() ?? 0;
    onChange(String(clamp(count + step, minValue, maxValue)));
  }

  return (
    <TextField
      keyboardType="number-pad"
      selectTextOnFocus
      allowFontScaling={!isLongIfScaled}
      style={[styles.input, isLong && styles.long]}
      leading={
        <StepButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          onPress={() => stepValue(-1)}
        />
      }
      trailing={
        <StepButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          onPress={() => stepValue(1)}
        />
      }
      {...fieldProps}
    />
  );
}

function StepButton({icon, label, onPress}: IconAction) {
  return (
    <Touchable
      aria-label={label}
      hitSlop={BUTTON_HIT_SLOP}
      onPress={onPress}
      style={styles.button}>
      <Icon name={icon} size={18} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  input: {paddingHorizontal: 0, textAlign: 'center'},
  long: {fontSize: 12},
  button: {
    width: '28%',
    minWidth: 30,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
