import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {StyleSheet, Text, TouchableOpacity, View} from 'react-native';

import type {DatePickerProps} from '../platform';

/**
 * The inline calendar also reports a date when the user only changes its month
 * or year, so the date is a draft until Done.
 */
export function DatePicker({
  value,
  colorScheme,
  accentColor,
  onSelect,
  onCancel,
}: DatePickerProps) {
  const [draftDate, setDraftDate] = useState(value);
  const labelStyle = [styles.buttonLabel, {color: accentColor}];

  return (
    <View>
      <DateTimePicker
        testID="calendar"
        mode="date"
        display="inline"
        value={draftDate}
        themeVariant={colorScheme}
        accentColor={accentColor}
        onValueChange={(_event, date) => setDraftDate(date)}
        style={styles.calendar}
      />
      <View style={styles.buttons}>
        <TouchableOpacity
          accessibilityRole="button"
          onPress={() => onCancel()}
          style={styles.button}>
          <Text style={labelStyle}>Cancel</Text>
        </TouchableOpacity>
        <TouchableOpacity
          accessibilityRole="button"
          onPress={() => onSelect(draftDate)}
          style={styles.button}>
          <Text style={labelStyle}>Done</Text>
        </TouchableOpacity>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center'},
  buttons: {flexDirection: 'row', justifyContent: 'flex-end'},
  button: {minHeight: 44, justifyContent: 'center', paddingHorizontal: 16},
  buttonLabel: {fontSize: 17, fontWeight: '600'},
});
