import {useEffect} from 'react';
import {StyleSheet, type TextInputProps, View} from 'react-native';
import * as v from 'valibot';

import {FieldError} from '../../../components/forms/Field';
import {TextField} from '../../../components/forms/TextField';
import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {AppText} from '../../../components/ui/AppText';
import {Row} from '../../../components/ui/Row';
import {useShowToast} from '../../../context/toast.context';
import {useChangeEffect} from '../../../hooks/useChangeEffect';
import {useForm} from '../../../hooks/useForm';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {FieldSchema} from '../../../validations/fields.validation';

interface SettingRowProps<Value> extends Pick<
  TextInputProps,
  'keyboardType' | 'placeholder'
> {
  label: string;
  value: Value;
  schema: FieldSchema<Value>;
  formatValue: (value: Value) => string;
  onSave: (value: Value) => Promise<void>;
}

/** One setting, which is saved when its field loses focus. */
export function SettingRow<Value>({
  label,
  value,
  schema,
  formatValue,
  onSave,
  keyboardType = 'decimal-pad',
  placeholder,
}: SettingRowProps<Value>) {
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
    <View style={styles.setting}>
      <Row>
        <AppText aria-hidden style={styles.label}>
          {label}
        </AppText>
        <View
          style={
            keyboardType === 'default' ? styles.textField : styles.numberField
          }>
          <TextField
            {...fieldProps}
            label={label}
            isLabelHidden
            // Outlines the field. The message needs the row's full width.
            error={error && ''}
            keyboardType={keyboardType}
            placeholder={placeholder}
            selectTextOnFocus
            onBlur={form.submitForm}
            style={styles.input}
          />
        </View>
      </Row>
      <FieldError error={error} />
      <ErrorNotice error={form.submitError} onRetry={form.submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  setting: {gap: 2},
  label: {flex: 1, fontWeight: '600'},
  numberField: {width: 118},
  textField: {width: '55%'},
  input: {textAlign: 'right'},
});
