import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import * as v from 'valibot';

import {FieldError} from '../../../components/forms/Field';
import {TextField} from '../../../components/forms/TextField';
import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {CardRow} from '../../../components/ui/GroupedCard';
import {
  SummaryRow,
  type SummaryRowProps,
} from '../../../components/ui/SummaryRow';
import {useShowToast} from '../../../context/toast.context';
import {useChangeEffect} from '../../../hooks/useChangeEffect';
import {useFontScale} from '../../../hooks/useFontScale';
import {useForm} from '../../../hooks/useForm';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {spacing} from '../../../theme/layout';
import type {FieldSchema} from '../../../validations/fields.validation';
import {useSettingIcon} from '../useSettingIcon';

const INPUT_TYPES = {
  decimal: {keyboardType: 'decimal-pad', width: 92},
  rank: {keyboardType: 'number-pad', width: 112},
  text: {keyboardType: 'default', width: 132},
} as const;

interface SettingRowProps<Value> extends Pick<
  SummaryRowProps,
  'icon' | 'tone' | 'subtitle'
> {
  label: string;
  inputType?: keyof typeof INPUT_TYPES;
  placeholder?: string;
  value: Value;
  schema: FieldSchema<Value>;
  formatValue: (value: Value) => string;
  onSave: (value: Value) => Promise<void>;
}

/** One setting, which is saved when its field loses focus. */
export function SettingRow<Value>({
  label,
  icon,
  value,
  schema,
  formatValue,
  onSave,
  inputType = 'decimal',
  placeholder,
  ...rowProps
}: SettingRowProps<Value>) {
  const {keyboardType, width} = INPUT_TYPES[inputType];
  const fontScale = useFontScale();
  const visibleIcon = useSettingIcon(icon);
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const form = useForm({
    schema: v.object({text: schema}),
    initialValues: {text: formatValue(value)},
    enableReinitialize: true,
    onSubmit: async ({text: newValue}) => {
      if (newValue !== value) {
        await onSave(newValue);
        showToast({text: `Saved: ${label}`});
      }
      form.setValues({text: formatValue(newValue)});
    },
  });
  const {error, ...fieldProps} = form.getFieldProps('text');

  // Android's back button hides the keyboard without a blur event.
  useChangeEffect(useIsKeyboardVisible(), isVisible => {
    if (!isVisible && form.isDirty) {
      form.submitForm();
    }
  });

  // Leaving the screen unmounts the field without a blur event.
  useEffect(
    () => navigation.addListener('beforeRemove', form.submitForm),
    [navigation, form.submitForm],
  );

  return (
    <CardRow style={styles.row}>
      <SummaryRow
        title={label}
        icon={visibleIcon}
        maxTitleLines={2}
        {...rowProps}>
        <View style={{width: width * fontScale}}>
          <TextField
            {...fieldProps}
            label={label}
            isLabelHidden
            isCompact
            isInvalid={error !== undefined}
            keyboardType={keyboardType}
            placeholder={placeholder}
            selectTextOnFocus
            onBlur={form.submitForm}
            style={styles.input}
          />
        </View>
      </SummaryRow>
      <FieldError error={error} />
      <ErrorNotice error={form.submitError} onRetry={form.submitForm} />
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.tiny, paddingVertical: spacing.small},
  input: {paddingLeft: 0, textAlign: 'right'},
});
