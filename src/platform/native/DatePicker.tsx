import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import type {DatePickerProps} from '../platform';

/**
 * Android's date dialog. iOS resolves DatePicker.ios.tsx. The library's own
 * component resets the user's selection whenever a callback prop changes.
 */
export function DatePicker({value, onChange, onClose}: DatePickerProps) {
  const selectDate = useEffectEvent((date: Date) => {
    onClose();
    onChange(date);
  });
  const closePicker = useEffectEvent(onClose);
  const valueMs = value.getTime();

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(valueMs),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => closePicker(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [valueMs]);

  return null;
}
