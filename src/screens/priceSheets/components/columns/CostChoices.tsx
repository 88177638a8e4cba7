import {OptionList} from '../../../../components/forms/OptionList';
import {
  assignCost,
  type CostChoice,
  isCostChoiceSelected,
  listCostChoices,
} from '../../../../models/priceSheets/priceSheetColumns';
import type {ColumnMapping, ColumnPreview} from '../../../../types/api';
import type {ColumnMappingState} from '../../hooks/useColumnMapping';
import {
  COLUMN_FIELD_LABELS,
  describeCostBasis,
  describeExampleCost,
  formatSampleCells,
  getCostName,
} from '../../priceSheetText';

interface ChoiceOption {
  value: CostChoice | null;
  label: string;
  description: string;
}

const NO_COST_OPTION: ChoiceOption = {
  value: null,
  label: 'No cost',
  description: 'Results show the most you can pay',
};

interface CostChoicesProps {
  headers: string[];
  columns: ColumnMappingState;
  /** The columns to offer. By default, every column is offered. */
  candidateIndexes?: number[];
  onSelected?: () => void;
}

/** A choice of the cost column, with an option for each way to read it. */
export function CostChoices({
  headers,
  columns: {mapping, previewQuery, openQuestion, updateMapping},
  candidateIndexes = [...headers.keys()],
  onSelected,
}: CostChoicesProps) {
  const options = [
    ...candidateIndexes.flatMap(index => {
      const column = previewQuery.data?.columns[index];
      return column ? listColumnOptions(headers, mapping, index, column) : [];
    }),
    NO_COST_OPTION,
  ];
  const selectedIndex = options.findIndex(({value}) =>
    isCostChoiceSelected(mapping, value),
  );
  return (
    <OptionList
      label={COLUMN_FIELD_LABELS.costIndex}
      options={options.map((option, index) => ({...option, value: index}))}
      value={openQuestion === 'costIndex' ? -1 : selectedIndex}
      onChange={index => {
        updateMapping(assignCost(mapping, options[index]?.value ?? null));
        onSelected?.();
      }}
    />
  );
}

function listColumnOptions(
  headers: string[],
  mapping: ColumnMapping,
  costIndex: number,
  {costOptions, costReadings, sampleCells}: ColumnPreview,
): ChoiceOption[] {
  const describeChoice = (choice: CostChoice) =>
    `${getCostName(headers, choice)}, ${describeCostBasis(headers, choice)}`;

  if (costReadings.length === 0) {
    const choices = listCostChoices(mapping, {...costOptions, costIndex});
    const samples = formatSampleCells(sampleCells);
    return choices.map(value => ({
      value,
      label:
        choices.length > 1
          ? describeChoice(value)
          : getCostName(headers, value),
      description:
        value.discountIndex === null
          ? samples
          : `Before the discount: ${samples}`,
    }));
  }
  return costReadings.map(reading => {
    const value = {...reading.costOptions, costIndex};
    return {
      value,
      label: describeChoice(value),
      description: describeExampleCost(reading.exampleRow),
    };
  });
}
