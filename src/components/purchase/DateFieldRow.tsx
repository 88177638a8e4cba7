import {type PropsWithChildren, useState} from 'react';
import {Keyboard} from 'react-native';

import {useAppearance} from '../../context/appearance.context';
import {usePlatform} from '../../context/platform.context';
import {
  formatShortDate,
  getToday,
  toCalendarDate,
  toLocalDate,
} from '../../utils/calendarDate';
import {ScrollTarget} from '../forms/FormScrollView';
import {SelectField} from '../forms/SelectField';
import {Row} from '../ui/Row';
import type {PurchaseForm} from './usePurchaseForm';

interface DateFieldRowProps extends PropsWithChildren {
  form: PurchaseForm;
  name: 'purchaseDate' | 'expirationDate';
  label: string;
}

/** Shows a date field after `children` in one row. Its picker opens below the row. */
export function DateFieldRow({form, name, label, children}: DateFieldRowProps) {
  const {DatePicker} = usePlatform();
  const {colors, colorScheme} = useAppearance();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {value, error, onChange} = form.getFieldProps(name);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <Row align="flex-start">
        {children}
        <SelectField
          label={label}
          icon="calendar-outline"
          isWide
          valueText={value && formatShortDate(value)}
          error={error}
          isExpanded={isPickerOpen}
          onPress={togglePicker}
        />
      </Row>
      {isPickerOpen && (
        <ScrollTarget>
          <DatePicker
            value={toLocalDate(value ?? getToday())}
            colorScheme={colorScheme}
            accentColor={colors.accent}
            onChange={date => onChange(toCalendarDate(date))}
            onClose={() => setIsPickerOpen(false)}
          />
        </ScrollTarget>
      )}
    </>
  );
}
