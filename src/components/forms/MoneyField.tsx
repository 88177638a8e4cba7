import {StyleSheet} from 'react-native';

import {useIsTextLong} from '../../hooks/useFontScale';
import type {CURRENCIES} from '../../models/marketplace';
import {formatMoney, parseMoney} from '../../models/pricing/money';
import {spacing} from '../../theme/layout';
import {TextField, type TextFieldProps} from './TextField';

/** Longer text gets a smaller font, to fit a third of a small phone's width. */
const MAX_FULL_SIZE_LENGTH = 7;

interface MoneyFieldProps extends TextFieldProps {
  currency: (typeof CURRENCIES)[number];
}

/** A field for an amount of money. On blur, it formats the parsed amount. */
export function MoneyField({currency, onBlur, ...fieldProps}: MoneyFieldProps) {
  const {
    value,
    onChange,
    placeholder = formatMoney('0', currency),
  } = fieldProps;
  const isLong = value.length > MAX_FULL_SIZE_LENGTH;
  const isLongIfScaled = useIsTextLong(
    value || placeholder,
    MAX_FULL_SIZE_LENGTH,
  );

  function handleBlur(): void {
    const amount = parseMoney(value);
    const formattedText = amount ? formatMoney(amount, currency) : value;
    if (formattedText !== value) {
      onChange(formattedText);
    }
    onBlur?.();
  }

  return (
    <TextField
      keyboardType="decimal-pad"
      selectTextOnFocus
      allowFontScaling={!isLongIfScaled}
      placeholder={placeholder}
      onBlur={handleBlur}
      style={[styles.input, isLong && styles.long]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {paddingRight: 0},
  long: {fontSize: 13, paddingLeft: spacing.small},
});
