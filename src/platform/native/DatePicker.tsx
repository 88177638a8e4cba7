import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import type {DatePickerProps} from '../platform';

/**
 * Android's date dialog. iOS resolves DatePicker.ios.tsx. The library's own
 * component resets the user's selection whenever a callback prop changes.
 */
export function DatePicker({value, onSelect, onCancel}: DatePickerProps) {
  const selectDate = useEffectEvent(onSelect);
  const cancelSelection = useEffectEvent(onCancel);
  const valueMs = value.getTime();

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(valueMs),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [valueMs]);

  return null;
}
