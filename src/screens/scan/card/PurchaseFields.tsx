import {useRef} from 'react';
import type * as v from 'valibot';

import {FieldError} from '../../../components/forms/Field';
import {MoneyField} from '../../../components/forms/MoneyField';
import {StepperField} from '../../../components/forms/StepperField';
import type {TextInputHandle} from '../../../components/forms/TextField';
import {
  getCostLabel,
  getQuantityLabel,
} from '../../../components/product/costText';
import {DuplicateNotice} from '../../../components/purchase/DuplicateNotice';
import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {Row} from '../../../components/ui/Row';
import {usePlatform} from '../../../context/platform.context';
import {useChangeEffect} from '../../../hooks/useChangeEffect';
import {useForm} from '../../../hooks/useForm';
import {useShowError} from '../../../hooks/useShowError';
import {isPackUnconfirmed} from '../../../models/pricing/evaluation';
import {formatMoneyInput} from '../../../models/pricing/money';
import {getScanAsin, type ScanInputs} from '../../../models/scans/scan';
import type {Verdict} from '../../../models/verdict/verdict';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import type {ScanResult} from '../../../store/products/verdicts.selectors';
import {selectCurrency} from '../../../store/profile.slice';
import {
  recordPendingPurchase,
  recordPurchase,
} from '../../../store/purchases.thunks';
import {updateScanInputs} from '../../../store/scans/scans.thunks';
import {getToday} from '../../../utils/calendarDate';
import {MAX_QUANTITY, parseField} from '../../../validations/fields.validation';
import {createCardFormSchema} from '../../../validations/scan.validation';
import {useDefaultList} from '../useDefaultList';

export interface PurchaseFieldsProps {
  result: ScanResult;
  onAdded: (purchaseId: string) => void;
}

/** The cost and quantity of a scan, which are saved as they are typed, and Add. */
export function PurchaseFields({result, onAdded}: PurchaseFieldsProps) {
  const {scan, verdict} = result;
  const {triggerHaptic} = usePlatform();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const currency = useAppSelector(selectCurrency);
  const list = useDefaultList();
  const costInputRef = useRef<TextInputHandle>(null);
  const match = getConfirmedMatch(result);
  const adjustment = match?.evaluation.costAdjustment ?? {
    ...scan.inputs,
    unitsPerListing: 1,
  };
  // The displayed profit multiplies the cost by an unconfirmed pack size too.
  const costLabel = getCostLabel(
    verdict?.evaluation.costAdjustment ?? adjustment,
  );
  const schema = createCardFormSchema(adjustment);
  const form = useForm({
    schema,
    initialValues: {
      shelfPrice: formatMoneyInput(scan.inputs.shelfPrice, currency),
      quantity: String(scan.inputs.quantity),
    },
    onSubmit: addPurchase,
  });
  const {error: costError, ...costProps} = form.getFieldProps('shelfPrice');
  const {error: quantityError, ...quantityProps} =
    form.getFieldProps('quantity');

  useChangeEffect(
    parseField(schema.entries.shelfPrice, costProps.value),
    shelfPrice => saveInputs({shelfPrice}),
  );
  useChangeEffect(
    parseField(schema.entries.quantity, quantityProps.value),
    quantity => saveInputs({quantity: quantity ?? 1}),
  );

  function saveInputs(changes: Partial<ScanInputs>): void {
    dispatch(updateScanInputs(scan.id, changes)).catch(showError);
  }

  async function addPurchase({
    shelfPrice,
    quantity,
  }: v.InferOutput<typeof schema>): Promise<void> {
    if (shelfPrice === null) {
      costInputRef.current?.focus();
      return;
    }
    const amounts = {shelfPrice, quantity};
    const {id} = await dispatch(
      match
        ? recordPurchase(match, amounts)
        : recordPendingPurchase(scan, amounts),
    );
    triggerHaptic('success');
    onAdded(id);
  }

  return (
    <>
      <Row align="stretch">
        <MoneyField
          ref={costInputRef}
          label={costLabel}
          placeholder={costLabel}
          currency={currency}
          isLabelHidden
          isWide
          isInvalid={costError !== undefined}
          {...costProps}
        />
        <StepperField
          label={getQuantityLabel(adjustment)}
          maxValue={MAX_QUANTITY}
          isLabelHidden
          isWide
          isInvalid={quantityError !== undefined}
          {...quantityProps}
        />
        <Button
          label="Add"
          icon="add"
          isWide
          isCompact
          onPress={form.submitForm}
        />
      </Row>
      <FieldError error={costError ?? quantityError} />
      <ErrorNotice error={form.submitError} />
      {adjustment.unitsPerListing > 1 && (
        <AppText variant="footnote" color="textMuted">
          {`The price is for one unit. The quantity counts packs of ${adjustment.unitsPerListing}.`}
        </AppText>
      )}
      {!form.isSubmitting && (
        <DuplicateNotice
          product={{asin: getScanAsin(scan), gtins: scan.gtins}}
          listId={list?.id ?? null}
          purchaseDate={getToday()}
          isCompact
        />
      )}
    </>
  );
}

/** Returns the scan's only listing, or null while the listing or its pack size is unconfirmed. */
function getConfirmedMatch({scan, verdict}: ScanResult): Verdict | null {
  if (verdict === null || getScanAsin(scan) === null) {
    return null;
  }
  return isPackUnconfirmed(verdict.listing.product, verdict.inputs)
    ? null
    : verdict;
}
