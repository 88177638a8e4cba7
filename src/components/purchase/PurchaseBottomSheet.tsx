import type {PropsWithChildren, ReactNode} from 'react';

import {findMissingShippingInput} from '../../models/buyLists/itemShipping';
import {BottomSheet} from '../bottomSheet/BottomSheet';
import {TextField} from '../forms/TextField';
import {ErrorNotice} from '../sync/ErrorNotice';
import {Button} from '../ui/Button';
import {Notice} from '../ui/feedback/Notice';
import {AmountFields} from './AmountFields';
import {DateFieldRow} from './DateFieldRow';
import {DuplicateNotice} from './DuplicateNotice';
import {ExpirationNotice} from './ExpirationNotice';
import {ListField} from './ListField';
import {MoreDetails} from './MoreDetails';
import {PurchaseTotals} from './PurchaseTotals';
import {RestrictionCheck} from './RestrictionCheck';
import {ShippingFields} from './ShippingFields';
import type {ProductIdentity} from './usePendingPurchases';
import {type PurchaseFormOptions, usePurchaseForm} from './usePurchaseForm';

interface PurchaseBottomSheetProps
  extends PurchaseFormOptions, PropsWithChildren {
  title: string;
  subtitle: string;
  /** Set for a new purchase: the form then warns if this product is already recorded. */
  duplicateCheck?: ProductIdentity;
  /** Buttons below the fields. `children` are shown above them. */
  actions?: ReactNode;
}

/** The form that adds an item, edits one, or records a pending purchase. */
export function PurchaseBottomSheet({
  title,
  subtitle,
  duplicateCheck,
  actions,
  children,
  ...formOptions
}: PurchaseBottomSheetProps) {
  const {asin, currency} = formOptions;
  const {form, sellingCosts, totals, isLoadingFees} =
    usePurchaseForm(formOptions);
  const {values} = form;
  const hasListing = formOptions.calculateShippingCosts !== undefined;
  const missingInput = hasListing
    ? findMissingShippingInput(sellingCosts, values.fulfillmentChannel)
    : null;
  // A purchase that is being saved would otherwise be reported as its own duplicate.
  const isSaving = form.isSubmitting || form.isSubmitted;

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
              missingInput={missingInput}
              isLoadingFees={isLoadingFees}
            />
          )}
          <ErrorNotice error={form.submitError} />
          <Button
            label="Save"
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }>
      {children}
      {asin !== null && (
        <RestrictionCheck asin={asin} condition={values.condition} />
      )}
      <ListField form={form} currency={currency} />
      {duplicateCheck && !isSaving && (
        <DuplicateNotice
          product={duplicateCheck}
          listId={values.listId}
          purchaseDate={values.purchaseDate}
        />
      )}
      <AmountFields form={form} currency={currency} />
      <DateFieldRow form={form} name="expirationDate" label="Expiration date">
        <TextField
          label="Supplier"
          placeholder="Store or seller"
          autoCapitalize="words"
          isWide
          {...form.getFieldProps('supplier')}
        />
      </DateFieldRow>
      <ExpirationNotice form={form} />
      <MoreDetails form={form} isInitiallyExpanded={missingInput !== null}>
        <ShippingFields
          form={form}
          currency={currency}
          shippingCosts={hasListing ? sellingCosts : null}
        />
      </MoreDetails>
      {actions}
    </BottomSheet>
  );
}
