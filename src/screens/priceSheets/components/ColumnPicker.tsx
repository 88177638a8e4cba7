import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {OptionList} from '../../../components/forms/OptionList';
import {
  type ColumnField,
  getColumnName,
} from '../../../models/priceSheets/priceSheetColumns';

export const COLUMN_FIELD_LABELS: Record<ColumnField, string> = {
  codeIndex: 'Barcode or ASIN',
  costIndex: 'Cost',
  casePackIndex: 'Units per case',
};

const NO_COST_OPTION = {
  value: null,
  label: 'No cost',
  description: 'Results show the most you can pay',
};

interface ColumnPickerProps {
  field: ColumnField;
  headers: string[];
  sampleCells: string[];
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

export function ColumnPicker({
  field,
  headers,
  sampleCells,
  selectedIndex,
  onSelect,
}: ColumnPickerProps) {
  const options = headers.map((_, index) => ({
    value: index,
    label: getColumnName(headers, index),
    description: sampleCells[index] || undefined,
  }));
  return (
    <BottomSheet
      title={COLUMN_FIELD_LABELS[field]}
      subtitle="Choose the column that holds it">
      <OptionList
        label="Column"
        options={field === 'costIndex' ? [...options, NO_COST_OPTION] : options}
        value={selectedIndex}
        onChange={onSelect}
      />
    </BottomSheet>
  );
}
