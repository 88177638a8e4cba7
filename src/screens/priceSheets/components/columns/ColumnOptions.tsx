import {OptionList} from '../../../../components/forms/OptionList';
import {
  assignColumn,
  type ColumnField,
} from '../../../../models/priceSheets/priceSheetColumns';
import type {ColumnMappingState} from '../../hooks/useColumnMapping';
import {
  COLUMN_FIELD_LABELS,
  formatSampleCells,
  getColumnName,
} from '../../priceSheetText';

const NO_COLUMN_OPTIONS = {
  codeIndex: [],
  casePackIndex: [{value: null, label: 'None'}],
  unitOfMeasureIndex: [
    {
      value: null,
      label: 'None',
      description: 'No column says “EA” or “CS” for each cost',
    },
  ],
  descriptionIndex: [],
  itemNumberIndex: [],
};

interface ColumnOptionsProps {
  field: Exclude<ColumnField, 'costIndex'>;
  headers: string[];
  columns: ColumnMappingState;
  /** The columns to offer. With none, every column is offered. */
  candidateIndexes?: number[];
  onSelected?: () => void;
}

/** A choice of the column for `field`, with sample values of each. */
export function ColumnOptions({
  field,
  headers,
  columns: {mapping, previewQuery, openQuestion, updateMapping},
  candidateIndexes = [],
  onSelected,
}: ColumnOptionsProps) {
  const indexes =
    candidateIndexes.length > 0 ? candidateIndexes : [...headers.keys()];
  const options = indexes.map(index => ({
    value: index,
    label: getColumnName(headers, index),
    description: formatSampleCells(
      previewQuery.data?.columns[index]?.sampleCells,
    ),
  }));
  return (
    <OptionList
      label={COLUMN_FIELD_LABELS[field]}
      options={[...options, ...NO_COLUMN_OPTIONS[field]]}
      value={openQuestion === field ? undefined : mapping[field]}
      onChange={index => {
        updateMapping(assignColumn(mapping, field, index ?? null));
        onSelected?.();
      }}
    />
  );
}
