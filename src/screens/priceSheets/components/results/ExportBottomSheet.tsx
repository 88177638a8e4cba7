import {useState} from 'react';

import {BottomSheet} from '../../../../components/bottomSheet/BottomSheet';
import {ExportButtons} from '../../../../components/export/ExportButtons';
import {OptionList} from '../../../../components/forms/OptionList';
import type {EvaluatedRow} from '../../../../models/priceSheets/priceSheetResults';
import type {PriceSheet} from '../../../../types/api';
import {formatCount} from '../../../../utils/number';
import {buildPriceSheetCsv} from '../../priceSheetExport';

// With its suffix, the title stays within the limit of an email's subject.
const MAX_FILE_STEM_LENGTH = 80;

interface ExportBottomSheetProps {
  priceSheet: PriceSheet;
  rows: EvaluatedRow[];
  visibleRows: EvaluatedRow[];
  onExported: () => void;
}

export function ExportBottomSheet({
  priceSheet: {fileName, supplier, rowCount},
  rows,
  visibleRows,
  onExported,
}: ExportBottomSheetProps) {
  const [scope, setScope] = useState<'all' | 'visible'>('all');
  const exportedRows = scope === 'all' ? rows : visibleRows;
  const fileStem = Array.from(fileName.replace(/\.\w+$/, ''));
  const title = `${fileStem.slice(0, MAX_FILE_STEM_LENGTH).join('')} results`;

  return (
    <BottomSheet
      title="Export results"
      subtitle="With item numbers and case costs"
      footer={
        <ExportButtons
          title={title}
          buildFiles={() => [
            buildPriceSheetCsv({title, supplier}, exportedRows),
          ]}
          isDisabled={exportedRows.length === 0}
          onExported={onExported}
        />
      }>
      <OptionList
        label="Rows to export"
        options={[
          {
            value: 'all',
            label: rows.length === rowCount ? 'Every row' : 'Every row so far',
            description: `${formatCount(rows.length, 'row')}, in the file's order`,
          },
          {
            value: 'visible',
            label: 'The rows shown',
            description: `${formatCount(visibleRows.length, 'row')}, with your filter and sort`,
          },
        ]}
        value={scope}
        onChange={setScope}
      />
    </BottomSheet>
  );
}
