import {OptionList} from '../../../components/OptionList';
import {Sheet} from '../../../components/sheet/Sheet';
import {CONDITION_OPTIONS, isBook} from '../../../models/condition';
import type {Condition, Product} from '../../../types/api';

interface ConditionSheetProps {
  product: Product;
  condition: Condition;
  onSelect: (condition: Condition) => void;
}

export function ConditionSheet({
  product,
  condition,
  onSelect,
}: ConditionSheetProps) {
  return (
    <Sheet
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
    </Sheet>
  );
}
