import {useState} from 'react';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {ExportButtons} from '../../../components/export/ExportButtons';
import {OptionList} from '../../../components/forms/OptionList';
import {buildPriceSheetCsv} from '../../../models/priceSheets/priceSheetExport';
import type {EvaluatedMatch} from '../../../models/priceSheets/priceSheetResults';
import type {CsvFile} from '../../../platform/platform';
import type {PriceSheet} from '../../../types/api';
import {formatCount} from '../../../utils/number';
import type {RowResults} from '../hooks/useRowResults';

// With its suffix, the title stays within the limit of an email's subject.
const MAX_FILE_STEM_LENGTH = 80;

interface ExportOptionsProps {
  sheet: PriceSheet;
  results: RowResults;
  visibleMatches: EvaluatedMatch[];
  onExported: () => void;
}

export function ExportOptions({
  sheet,
  results,
  visibleMatches,
  onExported,
}: ExportOptionsProps) {
  const [scope, setScope] = useState<'all' | 'visible'>('all');
  const fileStem = Array.from(sheet.fileName.replace(/\.\w+$/, ''));
  const title = `${fileStem.slice(0, MAX_FILE_STEM_LENGTH).join('')} results`;
  const hasAllRows = results.loadedRowCount === sheet.rowCount;

  function buildFiles(): CsvFile[] {
    if (scope === 'visible') {
      return [buildPriceSheetCsv(title, visibleMatches)];
    }
    const {unmatched, unreadable} = results.rowsByOutcome;
    const otherLines = [...unmatched, ...unreadable].map(row => ({row}));
    const lines = [...results.matches, ...otherLines].sort(
      (first, second) => first.row.rowNumber - second.row.rowNumber,
    );
    return [buildPriceSheetCsv(title, lines)];
  }

  return (
    <BottomSheet
      title="Export results"
      subtitle={sheet.fileName}
      footer={
        <ExportButtons
          title={title}
          buildFiles={buildFiles}
          isDisabled={scope === 'visible' && visibleMatches.length === 0}
          onExported={onExported}
        />
      }>
      <OptionList
        label="Rows to export"
        options={[
          {
            value: 'all',
            label: hasAllRows ? 'Every row' : 'Every row so far',
            description: `${formatCount(results.loadedRowCount, 'row')}, in the file's order`,
          },
          {
            value: 'visible',
            label: 'Matched listings',
            description: `${formatCount(visibleMatches.length, 'listing')}, with your filters and sort`,
          },
        ]}
        value={scope}
        onChange={setScope}
      />
    </BottomSheet>
  );
}
