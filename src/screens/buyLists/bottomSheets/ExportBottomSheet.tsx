import {sortBy} from 'es-toolkit';
import {useState} from 'react';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {ExportButtons} from '../../../components/export/ExportButtons';
import {OptionList} from '../../../components/forms/OptionList';
import {PendingPurchasesNotice} from '../../../components/purchase/PendingPurchasesNotice';
import {AppText} from '../../../components/ui/AppText';
import {Notice} from '../../../components/ui/feedback/Notice';
import {useSavePreferences} from '../../../hooks/useSavePreferences';
import {
  buildBuyListFiles,
  type ExportFormat,
  INVENTORY_LAB_ROWS_PER_FILE,
  isValidForInventoryLab,
} from '../../../models/buyLists/buyListExport';
import {markItemsExported} from '../../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectPreferences} from '../../../store/profile.slice';
import type {BuyItem, BuyList} from '../../../types/api';
import {formatCount} from '../../../utils/number';

const FORMAT_OPTIONS = [
  {
    value: 'standard',
    label: 'Standard CSV',
    description: 'For any spreadsheet or shipment tool',
  },
  {
    value: 'inventoryLab',
    label: 'InventoryLab',
    description: `Ready to import, ${INVENTORY_LAB_ROWS_PER_FILE} rows a file`,
  },
] as const;

interface ExportBottomSheetProps {
  list: BuyList;
  items: BuyItem[];
  onClose: () => void;
}

export function ExportBottomSheet({
  list,
  items: currentItems,
  onClose,
}: ExportBottomSheetProps) {
  const dispatch = useAppDispatch();
  const savePreferences = useSavePreferences();
  const {exportFormat} = useAppSelector(selectPreferences);
  // A snapshot, so that exactly the items in the file are marked as exported.
  const [items] = useState(() => sortBy(currentItems, ['createdAt']));
  const newItems = items.filter(item => item.exportedAt === null);
  const wasExportedBefore = newItems.length < items.length;
  const [isNewOnly, setIsNewOnly] = useState(wasExportedBefore);

  const exportedItems = isNewOnly ? newItems : items;
  const invalidItems =
    exportFormat === 'inventoryLab'
      ? exportedItems.filter(item => !isValidForInventoryLab(item))
      : [];

  function selectFormat(format: ExportFormat): void {
    savePreferences({exportFormat: format});
  }

  async function finishExport(): Promise<void> {
    await dispatch(markItemsExported(newItems.map(item => item.id)));
    onClose();
  }

  return (
    <BottomSheet
      title="Export"
      subtitle={`${list.name} · ${formatCount(items.length, 'item')}`}
      footer={
        <ExportButtons
          title={list.name}
          buildFiles={() =>
            buildBuyListFiles(list.name, exportedItems, exportFormat)
          }
          isDisabled={exportedItems.length === 0 || invalidItems.length > 0}
          onExported={finishExport}
        />
      }>
      <PendingPurchasesNotice listId={list.id} />
      {invalidItems[0] && (
        <Notice
          tone="warning"
          text={`InventoryLab needs a list price. Add one to ${formatCount(invalidItems.length, 'item')}, starting with “${invalidItems[0].title}”.`}
        />
      )}
      <AppText variant="label" color="textMuted">
        Format
      </AppText>
      <OptionList
        label="Format"
        options={FORMAT_OPTIONS}
        value={exportFormat}
        onChange={selectFormat}
      />
      {wasExportedBefore && (
        <>
          <AppText variant="label" color="textMuted">
            Items
          </AppText>
          <OptionList
            label="Items"
            options={[
              {
                value: true,
                label: 'New since last export',
                description:
                  newItems.length === 0
                    ? 'Nothing new to export'
                    : formatCount(newItems.length, 'item'),
              },
              {
                value: false,
                label: 'All items',
                description: `${formatCount(items.length, 'item')}, with those already exported`,
              },
            ]}
            value={isNewOnly}
            onChange={setIsNewOnly}
          />
        </>
      )}
    </BottomSheet>
  );
}
