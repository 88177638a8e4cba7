import {useState} from 'react';
import {Keyboard} from 'react-native';

import {useRestriction} from '../../hooks/useRestriction';
import {
  CONDITION_LABELS,
  CONDITION_OPTIONS,
} from '../../models/product/condition';
import type {Condition} from '../../types/api';
import {ChipGroup} from '../forms/ChipGroup';
import {SelectField} from '../forms/SelectField';
import {TextField} from '../forms/TextField';
import {RestrictionNotice} from '../product/RestrictionNotice';
import {Notice} from '../ui/feedback/Notice';
import {Row} from '../ui/Row';
import type {PurchaseForm} from './usePurchaseForm';

interface SourceFieldsProps {
  form: PurchaseForm;
  asin: string | null;
}

/** The supplier and the condition, with the restriction for that condition. */
export function SourceFields({form, asin}: SourceFieldsProps) {
  const {condition} = form.values;
  const [initialCondition] = useState(condition);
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
      <Row align="flex-start">
        <TextField
          label="Supplier"
          placeholder="Store or seller"
          autoCapitalize="words"
          isWide
          {...form.getFieldProps('supplier')}
        />
        <SelectField
          label="Condition"
          isWide
          valueText={CONDITION_LABELS[condition]}
          isExpanded={isPickerOpen}
          onPress={togglePicker}
        />
      </Row>
      {isPickerOpen && (
        <ChipGroup
          label="Condition"
          options={CONDITION_OPTIONS}
          value={condition}
          onChange={selectCondition}
        />
      )}
      {asin !== null && (
        <RestrictionCheck
          asin={asin}
          condition={condition}
          hasConditionChanged={condition !== initialCondition}
        />
      )}
    </>
  );
}

interface RestrictionCheckProps {
  asin: string;
  condition: Condition;
  hasConditionChanged: boolean;
}

function RestrictionCheck({
  asin,
  condition,
  hasConditionChanged,
}: RestrictionCheckProps) {
  const {restriction, isChecking, error, retryCheck} = useRestriction(
    asin,
    condition,
  );
  if (hasConditionChanged && isChecking) {
    return (
      <Notice
        tone="neutral"
        icon="time-outline"
        text="Checking that you can sell this condition…"
      />
    );
  }
  if (hasConditionChanged && error) {
    return (
      <Notice
        tone="warning"
        text="Couldn't check that you can sell this condition."
        action={{label: 'Retry', onPress: retryCheck}}
      />
    );
  }
  return <RestrictionNotice restriction={restriction} />;
}
