import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {OptionList} from '../../../components/forms/OptionList';
import {CONDITION_OPTIONS} from '../../../components/product/conditionText';
import {formatMoney} from '../../../models/pricing/money';
import {getKnownValue} from '../../../models/product/remoteData';
import type {ScanInputs} from '../../../models/scans/scan';
import type {Verdict} from '../../../models/verdict/verdict';
import type {Condition} from '../../../types/api';
import {useAlternativeVerdict} from './useAlternativeVerdict';

interface ConditionBottomSheetProps {
  verdict: Verdict;
  inputs: ScanInputs;
  onSelect: (condition: Condition) => void;
}

export function ConditionBottomSheet({
  verdict,
  inputs,
  onSelect,
}: ConditionBottomSheetProps) {
  const {asin, isBook} = verdict.listing.product;
  const isNew = inputs.condition === 'new';
  // Amazon has one list of new offers, and one for all used grades.
  const otherVerdict = useAlternativeVerdict(asin, inputs, {
    condition: isNew ? 'used_good' : 'new',
  });
  const [newVerdict, usedVerdict] = isNew
    ? [verdict, otherVerdict]
    : [otherVerdict, verdict];
  const options = CONDITION_OPTIONS.map(option => ({
    ...option,
    description: describeLowestOffer(
      option.value,
      option.value === 'new' ? newVerdict : usedVerdict,
    ),
  }));

  return (
    <BottomSheet
      title="Condition"
      subtitle={
        isBook
          ? 'Remembered for the next book.'
          : 'The price, offers and restriction follow it.'
      }>
      <OptionList
        label="Condition"
        options={options}
        value={inputs.condition}
        onChange={onSelect}
      />
    </BottomSheet>
  );
}

function describeLowestOffer(
  condition: Condition,
  verdict: Verdict | null,
): string {
  const summary = verdict && getKnownValue(verdict.listing.offers);
  if (!summary) {
    return verdict?.listing.offers.status === 'failed'
      ? 'Offers not loaded'
      : 'Checking offers…';
  }
  const lowestOffer = summary.offers.find(
    offer => offer.condition === condition,
  );
  return lowestOffer
    ? `From ${formatMoney(lowestOffer.price, verdict.listing.product.currency)}`
    : 'No offers listed';
}
