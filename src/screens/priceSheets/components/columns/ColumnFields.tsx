import {isNil} from 'es-toolkit';
import {useState} from 'react';

import {BottomSheet} from '../../../../components/bottomSheet/BottomSheet';
import {BottomSheetModal} from '../../../../components/bottomSheet/BottomSheetModal';
import {SegmentedControl} from '../../../../components/forms/SegmentedControl';
import {GroupedCard} from '../../../../components/ui/GroupedCard';
import {ListRow} from '../../../../components/ui/ListRow';
import {SectionTitle} from '../../../../components/ui/SectionTitle';
import {
  assignCostBasis,
  type ColumnField,
} from '../../../../models/priceSheets/priceSheetColumns';
import type {ColumnMappingState} from '../../hooks/useColumnMapping';
import {
  COLUMN_FIELD_LABELS,
  getColumnName,
  getCostName,
} from '../../priceSheetText';
import {ChoiceRow} from './ChoiceRow';
import {ColumnOptions} from './ColumnOptions';
import {CostChoices} from './CostChoices';
import {NUMBER_FORMAT_LABELS, NumberFormatOptions} from './NumberFormatOptions';

const COST_BASIS_OPTIONS = [
  {value: false, label: 'Unit'},
  {value: true, label: 'Case'},
];

interface ColumnFieldsProps {
  headers: string[];
  columns: ColumnMappingState;
}

export function ColumnFields({headers, columns}: ColumnFieldsProps) {
  const {mapping, openQuestion, previewQuery, updateMapping} = columns;
  const [modal, setModal] = useState<ColumnField | 'numberFormat' | null>(null);
  const closeModal = () => setModal(null);
  const {unitOfMeasureIndex, unitsPerCost = 1} = mapping;
  const hasCost = mapping.costIndex !== null;
  const isPerUnitOrCase = isNil(unitOfMeasureIndex) && unitsPerCost === 1;

  function describeColumn(field: ColumnField) {
    const index = mapping[field] ?? null;
    if (index !== null) {
      const valueText =
        field === 'costIndex'
          ? getCostName(headers, {...mapping, costIndex: index})
          : getColumnName(headers, index);
      return {valueText, valueColor: 'accent'} as const;
    }
    return openQuestion === field
      ? ({valueText: 'Choose a column', valueColor: 'warning'} as const)
      : ({valueText: 'None', valueColor: 'textMuted'} as const);
  }

  function renderField(field: ColumnField) {
    return (
      <ChoiceRow
        label={COLUMN_FIELD_LABELS[field]}
        {...describeColumn(field)}
        onPress={() => setModal(field)}
      />
    );
  }

  return (
    <>
      <SectionTitle title="Columns" />
      <GroupedCard>
        {renderField('codeIndex')}
        {renderField('costIndex')}
        {hasCost && isPerUnitOrCase && (
          <ListRow title="Cost is per">
            <SegmentedControl
              label="Cost is per"
              isCompact
              options={COST_BASIS_OPTIONS}
              value={mapping.isCostPerCase}
              onChange={isCostPerCase =>
                updateMapping(assignCostBasis(mapping, isCostPerCase))
              }
            />
          </ListRow>
        )}
        {mapping.decimalSeparator && previewQuery.data?.ambiguousCost && (
          <ChoiceRow
            label="Number format"
            valueText={NUMBER_FORMAT_LABELS[mapping.decimalSeparator]}
            valueColor="accent"
            onPress={() => setModal('numberFormat')}
          />
        )}
        {renderField('casePackIndex')}
        {hasCost && renderField('unitOfMeasureIndex')}
        {renderField('descriptionIndex')}
        {renderField('itemNumberIndex')}
      </GroupedCard>
      <BottomSheetModal isOpen={modal !== null} onClose={closeModal}>
        {modal === 'numberFormat' && (
          <BottomSheet title="Number format">
            <NumberFormatOptions columns={columns} onSelected={closeModal} />
          </BottomSheet>
        )}
        {modal !== 'numberFormat' && modal !== null && (
          <BottomSheet
            title={COLUMN_FIELD_LABELS[modal]}
            subtitle="Choose the column that holds it">
            {modal === 'costIndex' ? (
              <CostChoices
                headers={headers}
                columns={columns}
                onSelected={closeModal}
              />
            ) : (
              <ColumnOptions
                field={modal}
                headers={headers}
                columns={columns}
                onSelected={closeModal}
              />
            )}
          </BottomSheet>
        )}
      </BottomSheetModal>
    </>
  );
}
