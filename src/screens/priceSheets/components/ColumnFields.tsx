import {StyleSheet, View} from 'react-native';

import {ChipGroup} from '../../../components/forms/ChipGroup';
import {SelectField} from '../../../components/forms/SelectField';
import {AppText} from '../../../components/ui/AppText';
import {Card} from '../../../components/ui/Card';
import {Notice} from '../../../components/ui/feedback/Notice';
import {IconTile} from '../../../components/ui/IconTile';
import {Row} from '../../../components/ui/Row';
import {SummaryRow} from '../../../components/ui/SummaryRow';
import {
  type ColumnField,
  getColumnName,
  listMissingColumns,
} from '../../../models/priceSheets/priceSheetColumns';
import {spacing} from '../../../theme/layout';
import type {ColumnMapping, PriceSheet} from '../../../types/api';
import {formatCount} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {COLUMN_FIELD_LABELS} from './ColumnPicker';

const COST_BASIS_OPTIONS = [
  {value: false, label: 'Unit'},
  {value: true, label: 'Case'},
];

const DECIMAL_SEPARATOR_OPTIONS = [
  {value: '.', label: 'Like 1,234.50'},
  {value: ',', label: 'Like 1.234,50'},
] as const;

interface ColumnFieldsProps {
  sheet: PriceSheet;
  columnMapping: ColumnMapping;
  ambiguousCost: string | null;
  expandedField: ColumnField | null;
  onExpand: (field: ColumnField) => void;
  onChange: (columnMapping: ColumnMapping) => void;
}

export function ColumnFields({
  sheet,
  columnMapping,
  ambiguousCost,
  expandedField,
  onExpand,
  onChange,
}: ColumnFieldsProps) {
  function getFieldProps(field: ColumnField) {
    const index = columnMapping[field];
    const isMissing = listMissingColumns(columnMapping).includes(field);
    return {
      label: COLUMN_FIELD_LABELS[field],
      valueText: index === null ? 'None' : getColumnName(sheet.headers, index),
      error: isMissing ? 'Choose a column' : undefined,
      isExpanded: field === expandedField,
      onPress: () => onExpand(field),
    };
  }

  return (
    <Card style={styles.card}>
      <SummaryRow
        leading={<IconTile icon="document-text-outline" />}
        title={sheet.fileName}
        subtitle={joinDetails([
          formatCount(sheet.rowCount, 'row'),
          sheet.worksheetName && `Only the “${sheet.worksheetName}” tab`,
        ])}
      />
      <Row align="flex-start">
        <SelectField isWide {...getFieldProps('codeIndex')} />
        <SelectField isWide {...getFieldProps('costIndex')} />
      </Row>
      {columnMapping.costIndex !== null && (
        <Row align="flex-start">
          <View style={styles.costBasis}>
            <AppText aria-hidden variant="label" color="textMuted">
              Cost is per
            </AppText>
            <ChipGroup
              label="Cost is per"
              options={COST_BASIS_OPTIONS}
              value={columnMapping.isCostPerCase}
              onChange={isCostPerCase =>
                onChange({...columnMapping, isCostPerCase})
              }
            />
          </View>
          {columnMapping.isCostPerCase && (
            <SelectField isWide {...getFieldProps('casePackIndex')} />
          )}
        </Row>
      )}
      {ambiguousCost !== null && (
        <View style={styles.numberFormat}>
          <Notice
            tone={columnMapping.decimalSeparator ? 'accent' : 'warning'}
            icon="help-circle"
            text={`“${ambiguousCost}” can be read two ways. How does this supplier write numbers?`}
          />
          <ChipGroup
            label="Number format"
            options={DECIMAL_SEPARATOR_OPTIONS}
            value={columnMapping.decimalSeparator}
            onChange={decimalSeparator =>
              onChange({...columnMapping, decimalSeparator})
            }
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
  costBasis: {flex: 1, gap: 6},
  numberFormat: {gap: spacing.tiny},
});
