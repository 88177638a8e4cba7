import {useState} from 'react';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {OptionList} from '../../../components/forms/OptionList';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {groupIntoPacks} from '../../../models/buyLists/purchaseCost';
import {formatMoney} from '../../../models/pricing/money';
import type {PendingPurchase} from '../../../models/scans/scan';
import type {Currency} from '../../../types/api';
import {formatCount} from '../../../utils/number';

interface PackQuestionBottomSheetProps {
  purchase: PendingPurchase;
  packSize: number;
  currency: Currency;
  onConfirm: (purchase: PendingPurchase) => void;
}

/** Asks whether a pending purchase of a multipack counted single units or packs. */
export function PackQuestionBottomSheet({
  purchase,
  packSize,
  currency,
  onConfirm,
}: PackQuestionBottomSheetProps) {
  const groupedPurchase = groupIntoPacks(purchase, packSize);
  const [isGrouped, setIsGrouped] = useState(groupedPurchase !== null);
  const chosenPurchase =
    isGrouped && groupedPurchase ? groupedPurchase : purchase;

  function describePacks({quantity, buyCost}: PendingPurchase): string {
    const text = `Adds ${formatCount(quantity, 'pack')} at ${formatMoney(buyCost, currency)}`;
    return quantity > 1 ? `${text} each` : text;
  }

  const spareUnitCount = purchase.quantity % packSize;
  const spareUnitsNote =
    spareUnitCount > 0
      ? `, which includes ${formatCount(spareUnitCount, 'spare unit')}`
      : '';
  const options = [
    {value: false, label: 'Whole packs', description: describePacks(purchase)},
  ];
  if (groupedPurchase) {
    options.unshift({
      value: true,
      label: 'Single units',
      description: `${describePacks(groupedPurchase)}${spareUnitsNote}`,
    });
  }

  return (
    <BottomSheet
      title="What did you buy?"
      subtitle={`You recorded ${purchase.quantity} × ${formatMoney(purchase.buyCost, currency)}.\nThis listing is a pack of ${packSize}.`}
      footer={
        <Button
          label="Add to buy list"
          onPress={() => onConfirm(chosenPurchase)}
        />
      }>
      <OptionList
        label="What you bought"
        options={options}
        value={isGrouped}
        onChange={setIsGrouped}
      />
      {!groupedPurchase && (
        <AppText variant="caption" color="textMuted">
          If you bought single units, they don't fill one pack. Search for the
          single listing instead.
        </AppText>
      )}
    </BottomSheet>
  );
}
