import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {useAppearance} from '../../context/appearance.context';
import {usePlatform} from '../../context/platform.context';
import {
  hasShortShelfLife,
  MIN_SHELF_LIFE_DAYS,
} from '../../models/buyLists/buyItem';
import {
  formatShortDate,
  getToday,
  toCalendarDate,
  toLocalDate,
} from '../../utils/calendarDate';
import {ScrollTarget} from '../forms/FormScrollView';
import {SelectField} from '../forms/SelectField';
import {Notice} from '../ui/feedback/Notice';
import {Row} from '../ui/Row';
import {TextButton} from '../ui/TextButton';
import type {PurchaseForm} from './usePurchaseForm';

const DATE_FIELDS = [
  {name: 'purchaseDate', label: 'Purchase date'},
  {name: 'expirationDate', label: 'Expiration date'},
] as const;

type DateFieldName = (typeof DATE_FIELDS)[number]['name'];

export function DateFields({form}: {form: PurchaseForm}) {
  const {DatePicker} = usePlatform();
  const {colors, colorScheme} = useAppearance();
  const [openFieldName, setOpenFieldName] = useState<DateFieldName | null>(
    null,
  );
  const {expirationDate} = form.values;

  function togglePicker(name: DateFieldName): void {
    Keyboard.dismiss();
    setOpenFieldName(name === openFieldName ? null : name);
  }

  function removeExpirationDate(): void {
    setOpenFieldName(null);
    form.setValues({expirationDate: null});
  }

  return (
    <>
      <Row align="flex-start">
        {DATE_FIELDS.map(({name, label}) => {
          const {value, error} = form.getFieldProps(name);
          return (
            <SelectField
              key={name}
              label={label}
              icon="calendar-outline"
              isWide
              valueText={value && formatShortDate(value)}
              error={error}
              isExpanded={name === openFieldName}
              onPress={() => togglePicker(name)}
            />
          );
        })}
      </Row>
      {openFieldName && (
        <ScrollTarget key={openFieldName}>
          <DatePicker
            value={toLocalDate(form.values[openFieldName] ?? getToday())}
            colorScheme={colorScheme}
            accentColor={colors.accent}
            onChange={date =>
              form.setValues({[openFieldName]: toCalendarDate(date)})
            }
            onClose={() => setOpenFieldName(null)}
          />
        </ScrollTarget>
      )}
      {expirationDate !== null && (
        <View style={styles.removeButton}>
          <TextButton
            label="Remove expiration date"
            onPress={removeExpirationDate}
          />
        </View>
      )}
      {expirationDate !== null &&
        hasShortShelfLife(expirationDate, getToday()) && (
          <Notice
            tone="warning"
            text={`Under ${MIN_SHELF_LIFE_DAYS} days of shelf life left. FBA may refuse it.`}
          />
        )}
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: {alignSelf: 'flex-end'},
});
