import {OptionList} from '../../../../components/forms/OptionList';
import type {ColumnField} from '../../../../models/priceSheets/priceSheetColumns';
import {joinDetails} from '../../../../utils/text';
import type {ColumnMappingState} from '../../hooks/useColumnMapping';
import {COLUMN_FIELD_LABELS, getColumnName} from '../../priceSheetText';

const MAX_SAMPLE_LENGTH = 60;

const NO_COLUMN_OPTIONS = {
  codeIndex: [],
  costIndex: [
    {
      value: null,
      label: 'No cost',
      description: 'Results show the most you can pay',
    },
  ],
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
  field: ColumnField;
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
  columns: {mapping, previewQuery, openQuestion, selectColumn},
  candidateIndexes = [],
  onSelected,
}: ColumnOptionsProps) {
  const indexes =
    candidateIndexes.length > 0 ? candidateIndexes : [...headers.keys()];
  const options = indexes.map(index => ({
    value: index,
    label: getColumnName(headers, index),
    description: formatSample(previewQuery.data?.columns[index]?.sampleCells),
  }));
  return (
    <OptionList
      label={COLUMN_FIELD_LABELS[field]}
      options={[...options, ...NO_COLUMN_OPTIONS[field]]}
      value={openQuestion === field ? undefined : mapping[field]}
      onChange={index => {
        selectColumn(field, index ?? null);
        onSelected?.();
      }}
    />
  );
}

function formatSample(cells: string[] = []): string {
  const isLong = joinDetails(cells).length > MAX_SAMPLE_LENGTH;
  return joinDetails(isLong ? cells.slice(0, 1) : cells) || 'Empty';
}
