import {type PropsWithChildren, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {size, spacing} from '../../theme/layout';
import type {Condition} from '../../types/api';
import {formatShortDate} from '../../utils/calendarDate';
import {joinDetails} from '../../utils/text';
import {ChipGroup} from '../forms/ChipGroup';
import {ScrollTarget} from '../forms/FormScrollView';
import {SelectField} from '../forms/SelectField';
import {TextField} from '../forms/TextField';
import {CONDITION_LABELS, CONDITION_OPTIONS} from '../product/conditionText';
import {CHANNEL_LABELS} from '../product/costText';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {Row} from '../ui/Row';
import {Touchable} from '../ui/Touchable';
import {DateFieldRow} from './DateFieldRow';
import type {PurchaseForm} from './usePurchaseForm';

const PERCENT_FIELDS = [
  {name: 'discountPercent', label: 'Discount %'},
  {name: 'extraDiscountPercent', label: 'Further %'},
  {name: 'salesTaxPercent', label: 'Sales tax %'},
] as const;

const VALIDATED_FIELD_NAMES = [
  ...PERCENT_FIELDS.map(field => field.name),
  'purchaseDate',
  'weightLb',
  'postage',
  'sku',
  'notes',
] as const;

interface MoreDetailsProps extends PropsWithChildren {
  form: PurchaseForm;
  isInitiallyExpanded: boolean;
}

/** The collapsible fields of the purchase form. They stay open while one has an error. */
export function MoreDetails({
  form,
  isInitiallyExpanded,
  children,
}: MoreDetailsProps) {
  const {purchaseDate, condition, fulfillmentChannel, sku, notes} = form.values;
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const hasError = VALIDATED_FIELD_NAMES.some(
    name => form.getFieldProps(name).error,
  );
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  const summary = joinDetails([
    formatShortDate(purchaseDate),
    CONDITION_LABELS[condition],
    fulfillmentChannel === 'merchant' && CHANNEL_LABELS.merchant,
    sku.trim() || 'SKU',
    notes.trim() || 'Notes',
  ]);

  return (
    <>
      <Touchable
        aria-label="More details"
        accessibilityHint={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}>
        <View style={styles.toggleText}>
          <AppText variant="bodyStrong" color="accent">
            More details
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {summary}
          </AppText>
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="accent"
        />
      </Touchable>
      {isExpanded && (
        <>
          <ConditionAndDateFields form={form} />
          {children}
          <Row align="flex-start">
            {PERCENT_FIELDS.map(({name, label}) => (
              <TextField
                key={name}
                label={label}
                placeholder="0"
                keyboardType="decimal-pad"
                selectTextOnFocus
                isWide
                {...form.getFieldProps(name)}
              />
            ))}
          </Row>
          <TextField
            label="SKU"
            placeholder="Optional"
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.getFieldProps('sku')}
          />
          <TextField
            label="Notes"
            placeholder="Only you see these"
            multiline
            returnKeyType="default"
            textAlignVertical="top"
            {...form.getFieldProps('notes')}
          />
        </>
      )}
    </>
  );
}

function ConditionAndDateFields({form}: {form: PurchaseForm}) {
  const {condition} = form.values;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectCondition(selectedCondition: Condition): void {
    form.setValues({condition: selectedCondition});
    setIsPickerOpen(false);
  }

  return (
    <>
      <DateFieldRow form={form} name="purchaseDate" label="Purchase date">
        <SelectField
          label="Condition"
          isWide
          valueText={CONDITION_LABELS[condition]}
          isExpanded={isPickerOpen}
          onPress={togglePicker}
        />
      </DateFieldRow>
      {isPickerOpen && (
        <ScrollTarget>
          <ChipGroup
            label="Condition"
            options={CONDITION_OPTIONS}
            value={condition}
            onChange={selectCondition}
          />
        </ScrollTarget>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  toggleText: {flex: 1, gap: 2},
});
