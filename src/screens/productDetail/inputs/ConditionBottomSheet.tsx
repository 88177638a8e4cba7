import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {OptionList} from '../../../components/forms/OptionList';
import {CONDITION_OPTIONS, isBook} from '../../../models/product/condition';
import type {Condition, Product} from '../../../types/api';

interface ConditionBottomSheetProps {
  product: Product;
  condition: Condition;
  onSelect: (condition: Condition) => void;
}

export function ConditionBottomSheet({
  product,
  condition,
  onSelect,
}: ConditionBottomSheetProps) {
  return (
    <BottomSheet
      title="Condition"
      subtitle={
        isBook(product)
          ? 'Your choice is remembered for the next book.'
          : 'The price, offers and restriction follow it.'
      }>
      <OptionList
        label="Condition"
        options={CONDITION_OPTIONS}
        value={condition}
        onChange={onSelect}
      />
    </BottomSheet>
  );
}
