import DateTimePicker from '@react-native-community/datetimepicker';
import {StyleSheet, Text, TouchableOpacity, View} from 'react-native';

import type {DatePickerProps} from '../platform';

/**
 * The inline calendar of iOS. It stays open until Done, because it also reports
 * a date when the user only changes the month or year.
 */
export function DatePicker({
  value,
  colorScheme,
  accentColor,
  onChange,
  onClose,
}: DatePickerProps) {
  // A tap on the day that is already selected reports nothing.
  function confirmDate() {
    onChange(value);
    onClose();
  }

  return (
    <View>
      <DateTimePicker
        testID="calendar"
        mode="date"
        display="inline"
        value={value}
        themeVariant={colorScheme}
        accentColor={accentColor}
        onValueChange={(_event, date) => onChange(date)}
        style={styles.calendar}
      />
      <TouchableOpacity
        accessibilityRole="button"
        onPress={confirmDate}
        style={styles.button}>
        <Text style={[styles.buttonLabel, {color: accentColor}]}>Done</Text>
      </TouchableOpacity>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center'},
  button: {
    alignSelf: 'flex-end',
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 16,
  },
  buttonLabel: {fontSize: 17, fontWeight: '600'},
});
