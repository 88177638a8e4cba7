import type {PropsWithChildren} from 'react';

import {BottomSheet} from '../bottomSheet/BottomSheet';
import {BottomSheetActions} from '../confirmation/BottomSheetActions';
import {TextField} from '../forms/TextField';
import {Notice} from '../ui/feedback/Notice';
import {AmountFields} from './AmountFields';
import {DateFields} from './DateFields';
import {ListField} from './ListField';
import {PurchaseTotals} from './PurchaseTotals';
import {SourceFields} from './SourceFields';
import {type PurchaseFormOptions, usePurchaseForm} from './usePurchaseForm';

interface PurchaseBottomSheetProps
  extends PurchaseFormOptions, PropsWithChildren {
  title: string;
  subtitle: string;
  /** An item that is being edited is no duplicate of itself. */
  isEditing?: boolean;
}

/** The form that adds an item, edits one, or records an offline purchase. */
export function PurchaseBottomSheet({
  title,
  subtitle,
  isEditing = false,
  children,
  ...formOptions
}: PurchaseBottomSheetProps) {
  const {asin, currency, costAdjustment, unitCosts} = formOptions;
  const {form, totals, isLoadingFees} = usePurchaseForm(formOptions);

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      hasUnsavedInput={form.isDirty}
      footer={
        <>
          {form.hasFieldErrors ? (
            <Notice tone="danger" text="Check the fields marked in red." />
          ) : (
            <PurchaseTotals
              totals={totals}
              currency={currency}
              isLoadingFees={isLoadingFees}
            />
          )}
          <BottomSheetActions
            label="Save"
            isLoading={form.isSubmitting}
            error={form.submitError}
            onPress={form.submitForm}
          />
        </>
      }>
      {children}
      <ListField
        form={form}
        currency={currency}
        asin={asin}
        isEditing={isEditing}
      />
      <AmountFields
        form={form}
        currency={currency}
        adjustment={costAdjustment}
      />
      {asin !== null && unitCosts === null && (
        <TextField
          label="Weight in lb"
          placeholder="Needed for a profit figure"
          keyboardType="decimal-pad"
          selectTextOnFocus
          {...form.getFieldProps('weightLb')}
        />
      )}
      <SourceFields form={form} asin={asin} />
      <DateFields form={form} />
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
    </BottomSheet>
  );
}
