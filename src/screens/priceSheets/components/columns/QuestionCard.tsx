import {StyleSheet} from 'react-native';

import {Card} from '../../../../components/ui/Card';
import {SummaryRow} from '../../../../components/ui/SummaryRow';
import type {OpenQuestion} from '../../../../models/priceSheets/priceSheetColumns';
import {spacing} from '../../../../theme/layout';
import type {ColumnMappingState} from '../../hooks/useColumnMapping';
import {ColumnOptions} from './ColumnOptions';
import {CostChoices} from './CostChoices';
import {NumberFormatOptions} from './NumberFormatOptions';

const QUESTION_TEXTS: Record<OpenQuestion, string> = {
  codeIndex: 'Which column has the barcode or ASIN?',
  costIndex: 'Which is your cost?',
  casePackIndex: 'Which column has the units per case?',
  decimalSeparator: 'How does this supplier write numbers?',
};

interface QuestionCardProps {
  headers: string[];
  columns: ColumnMappingState;
}

/** Asks for the first part of the column mapping that the file leaves uncertain. */
export function QuestionCard({headers, columns}: QuestionCardProps) {
  const {openQuestion, previewQuery} = columns;
  if (openQuestion === null) {
    return null;
  }
  const preview = previewQuery.data;
  return (
    <Card aria-live="polite" style={styles.card}>
      <SummaryRow
        icon="help"
        tone="warning"
        title={QUESTION_TEXTS[openQuestion]}
        maxTitleLines={2}
        subtitle="The file doesn't make it certain"
      />
      {openQuestion === 'codeIndex' && (
        <ColumnOptions field="codeIndex" headers={headers} columns={columns} />
      )}
      {openQuestion === 'costIndex' && (
        <CostChoices
          headers={headers}
          columns={columns}
          candidateIndexes={preview?.costCandidateIndexes}
        />
      )}
      {openQuestion === 'casePackIndex' && (
        <ColumnOptions
          field="casePackIndex"
          headers={headers}
          columns={columns}
          candidateIndexes={preview?.casePackCandidateIndexes}
        />
      )}
      {openQuestion === 'decimalSeparator' && (
        <NumberFormatOptions columns={columns} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.gap},
});
