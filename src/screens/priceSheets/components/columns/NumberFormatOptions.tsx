import {OptionList} from '../../../../components/forms/OptionList';
import type {DecimalSeparator} from '../../../../types/api';
import type {ColumnMappingState} from '../../hooks/useColumnMapping';
import {describeAmbiguousCost} from '../../priceSheetText';

export const NUMBER_FORMAT_LABELS: Record<DecimalSeparator, string> = {
  '.': 'Like 1,234.50',
  ',': 'Like 1.234,50',
};
const DECIMAL_SEPARATORS: DecimalSeparator[] = ['.', ','];

interface NumberFormatOptionsProps {
  columns: ColumnMappingState;
  onSelected?: () => void;
}

/** A choice of decimal separator, for a cost such as "1.250". */
export function NumberFormatOptions({
  columns: {mapping, previewQuery, updateMapping},
  onSelected,
}: NumberFormatOptionsProps) {
  const cost = previewQuery.data?.ambiguousCost;
  return (
    <OptionList
      label="Number format"
      options={DECIMAL_SEPARATORS.map(value => ({
        value,
        label: NUMBER_FORMAT_LABELS[value],
        description: cost ? describeAmbiguousCost(cost, value) : undefined,
      }))}
      value={mapping.decimalSeparator}
      onChange={decimalSeparator => {
        updateMapping({decimalSeparator});
        onSelected?.();
      }}
    />
  );
}
