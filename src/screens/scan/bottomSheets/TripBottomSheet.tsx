import Big from 'big.js';
import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import * as v from 'valibot';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {ChipGroup} from '../../../components/forms/ChipGroup';
import {ScrollTarget} from '../../../components/forms/FormScrollView';
import {MoneyField} from '../../../components/forms/MoneyField';
import {SelectField} from '../../../components/forms/SelectField';
import {TextField} from '../../../components/forms/TextField';
import {
  CONDITION_LABELS,
  CONDITION_OPTIONS,
} from '../../../components/product/conditionText';
import {DiscountFields} from '../../../components/product/DiscountFields';
import {ListField} from '../../../components/purchase/ListField';
import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/feedback/Notice';
import {Row} from '../../../components/ui/Row';
import {formatMoney} from '../../../models/pricing/money';
import {
  calculateBuyCost,
  isDiscounted,
} from '../../../models/pricing/shelfPrice';
import {getTripInputs} from '../../../models/scans/trip';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import type {Condition} from '../../../types/api';
import {
  type TripFormValues,
  tripPricingSchema,
} from '../../../validations/scan.validation';
import {useDefaultList} from '../useDefaultList';
import {useTripForm} from './useTripForm';

const EXAMPLE_SHELF_PRICE = '20';
const TRIP_CONDITION_OPTIONS = [
  {value: null, label: 'My usual'},
  ...CONDITION_OPTIONS,
];

/** Starts, changes or ends the trip. */
export function TripBottomSheet({onClose}: {onClose: () => void}) {
  const currency = useAppSelector(selectCurrency);
  const hasOpenList = useDefaultList() !== undefined;
  const {form, trip, ending} = useTripForm(onClose);
  const [isConditionPickerOpen, setIsConditionPickerOpen] = useState(false);
  const {condition} = form.values;

  function toggleConditionPicker(): void {
    Keyboard.dismiss();
    setIsConditionPickerOpen(!isConditionPickerOpen);
  }

  function selectCondition(selectedCondition: Condition | null): void {
    form.setValues({condition: selectedCondition});
    setIsConditionPickerOpen(false);
  }

  return (
    <BottomSheet
      title="This trip"
      subtitle="For every scan today, until you end it"
      hasUnsavedInput={form.isDirty}
      footer={
        <>
          {form.hasFieldErrors ? (
            <Notice tone="danger" text="Check the fields marked in red." />
          ) : (
            <CostExample values={form.values} />
          )}
          <ErrorNotice error={form.submitError ?? ending.error} />
          <Row>
            {trip && (
              <Button
                label="End trip"
                variant="secondary"
                onPress={() => ending.mutate(trip)}
              />
            )}
            <Button
              label={trip ? 'Save' : 'Start trip'}
              isWide
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
          </Row>
        </>
      }>
      <TextField
        label="Store"
        placeholder="Where you're buying"
        autoCapitalize="words"
        {...form.getFieldProps('storeName')}
      />
      <View>
        {hasOpenList && (
          <AppText aria-hidden variant="label" color="textMuted">
            Buy list
          </AppText>
        )}
        <ListField form={form} currency={currency} />
      </View>
      <DiscountFields getFieldProps={form.getFieldProps} />
      <Row align="flex-start">
        <MoneyField
          label="Same price for all"
          placeholder="Optional"
          isWide
          currency={currency}
          {...form.getFieldProps('flatPrice')}
        />
        <SelectField
          label="Condition"
          isWide
          valueText={condition && CONDITION_LABELS[condition]}
          isExpanded={isConditionPickerOpen}
          onPress={toggleConditionPicker}
        />
      </Row>
      {isConditionPickerOpen && (
        <ScrollTarget>
          <ChipGroup
            label="Condition"
            options={TRIP_CONDITION_OPTIONS}
            value={condition}
            onChange={selectCondition}
          />
        </ScrollTarget>
      )}
    </BottomSheet>
  );
}

/** Shows the buy cost that `values` give the flat price, or else an example price. */
function CostExample({values}: {values: TripFormValues}) {
  const currency = useAppSelector(selectCurrency);
  const {success, output: pricing} = v.safeParse(tripPricingSchema, values);
  if (!success) {
    return null;
  }
  const shelfPrice = new Big(pricing.flatPrice ?? EXAMPLE_SHELF_PRICE);
  const buyCost = calculateBuyCost(shelfPrice, {
    ...getTripInputs(pricing),
    unitsPerListing: 1,
  });
  const subject =
    pricing.flatPrice === null
      ? `A ${formatMoney(shelfPrice, currency)} tag`
      : 'Each item';
  const isDiscountIgnored =
    pricing.flatPrice !== null &&
    isDiscounted({...pricing, unitsPerListing: 1});
  return (
    <Notice
      tone="accent"
      icon="pricetag"
      text={`${subject} costs you ${formatMoney(buyCost, currency)}${isDiscountIgnored ? ', with no discount' : ''}`}
    />
  );
}
