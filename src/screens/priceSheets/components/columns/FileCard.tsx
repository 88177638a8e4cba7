import {useState} from 'react';

import {BottomSheet} from '../../../../components/bottomSheet/BottomSheet';
import {BottomSheetModal} from '../../../../components/bottomSheet/BottomSheetModal';
import {OptionList} from '../../../../components/forms/OptionList';
import {Notice} from '../../../../components/ui/feedback/Notice';
import {GroupedCard} from '../../../../components/ui/GroupedCard';
import {ListRow} from '../../../../components/ui/ListRow';
import {useShowError} from '../../../../hooks/useShowError';
import type {PriceSheet} from '../../../../types/api';
import {formatCount} from '../../../../utils/number';
import {usePriceSheetMutation} from '../../hooks/usePriceSheetApi';
import {SupplierBottomSheet} from '../SupplierBottomSheet';
import {ChoiceRow} from './ChoiceRow';

/** The uploaded file, with its supplier and, in a draft, a choice of worksheet. */
export function FileCard({priceSheet}: {priceSheet: PriceSheet}) {
  const showError = useShowError();
  const [modal, setModal] = useState<'supplier' | 'worksheet' | null>(null);
  const worksheetChange = usePriceSheetMutation(
    (api, worksheetIndex: number) =>
      api.updatePriceSheet(priceSheet.id, {worksheetIndex}),
    priceSheet.id,
  );
  const {supplier, worksheetName, workbook} = priceSheet;
  const worksheetCount = workbook.worksheets.length;
  const rowCountText = formatCount(priceSheet.rowCount, 'row');

  function selectWorksheet(index: number): void {
    setModal(null);
    worksheetChange.mutate(index, {onError: showError});
  }

  return (
    <>
      <GroupedCard>
        <ListRow
          icon="document-text-outline"
          title={priceSheet.fileName}
          subtitle={
            worksheetCount > 1
              ? `${rowCountText} in one of ${worksheetCount} tabs`
              : rowCountText
          }
        />
        {priceSheet.status === 'draft' && worksheetName !== null && (
          <ChoiceRow
            label="Tab"
            valueText={worksheetChange.isPending ? 'Opening…' : worksheetName}
            valueColor="accent"
            onPress={() => setModal('worksheet')}
          />
        )}
        <ChoiceRow
          label="Supplier"
          valueText={supplier ?? 'Add a name'}
          valueColor={supplier ? 'accent' : 'textMuted'}
          onPress={() => setModal('supplier')}
        />
      </GroupedCard>
      {workbook.oversizedWorksheetNames.map(name => (
        <Notice
          key={name}
          tone="warning"
          text={`The “${name}” tab has over 20,000 rows or 200 columns, so it wasn't read.`}
        />
      ))}
      <BottomSheetModal isOpen={modal !== null} onClose={() => setModal(null)}>
        {modal === 'supplier' && (
          <SupplierBottomSheet
            priceSheet={priceSheet}
            onSaved={() => setModal(null)}
          />
        )}
        {modal === 'worksheet' && (
          <BottomSheet title="Tab" subtitle="One tab is checked at a time">
            <OptionList
              label="Tab"
              options={workbook.worksheets.map(({name, rowCount}, index) => ({
                value: index,
                label: name ?? priceSheet.fileName,
                description: formatCount(rowCount, 'row'),
              }))}
              value={priceSheet.worksheetIndex}
              onChange={selectWorksheet}
            />
          </BottomSheet>
        )}
      </BottomSheetModal>
    </>
  );
}
