import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ChipGroup} from '../../../components/ChipGroup';
import {SelectField} from '../../../components/fields/SelectField';
import {IconTile} from '../../../components/IconTile';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {SummaryRow} from '../../../components/SummaryRow';
import {formatCount} from '../../../models/number';
import {
  type ColumnField,
  getColumnName,
  listMissingColumns,
} from '../../../models/priceSheetColumns';
import {joinDetails} from '../../../models/text';
import {spacing} from '../../../theme/layout';
import type {ColumnMapping, PriceSheet} from '../../../types/api';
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
