import {compact} from 'es-toolkit';
import {useState} from 'react';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {
  buildBuyListFiles,
  hasEscapedSku,
  hasNoListPrice,
  INVENTORY_LAB_ROWS_PER_FILE,
} from '../../../components/export/buyListExport';
import {ExportButtons} from '../../../components/export/ExportButtons';
import {OptionList} from '../../../components/forms/OptionList';
import {SegmentedControl} from '../../../components/forms/SegmentedControl';
import {PendingPurchasesNotice} from '../../../components/purchase/PendingPurchasesNotice';
import {AppText} from '../../../components/ui/AppText';
import {Notice} from '../../../components/ui/feedback/Notice';
import {useSavePreferences} from '../../../hooks/useSavePreferences';
import {
  groupByExportStatus,
  isRemovedSinceExport,
  wasExportedFromAnotherList,
} from '../../../models/buyLists/exportStatus';
import {sortItems} from '../../../models/buyLists/itemOrder';
import type {ExportFormat} from '../../../models/preferences';
import {recordExport} from '../../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectPreferences} from '../../../store/profile.slice';
import type {BuyItem, BuyList} from '../../../types/api';
import {formatCount, formatNumber} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {useListItems} from '../useListItems';
import {ChangedItems, RemovedItems} from './ChangedItems';

const FORMAT_OPTIONS = [
  {value: 'standard', label: 'Standard CSV'},
  {value: 'inventoryLab', label: 'InventoryLab'},
] as const;

const FORMAT_DESCRIPTIONS: Record<ExportFormat, string> = {
  standard: 'One file, for any spreadsheet or shipment tool.',
  inventoryLab: `Ready to import, ${INVENTORY_LAB_ROWS_PER_FILE} rows a file. Items that you ship yourself get their own file.`,
};

type ExportScope = 'newAndChanged' | 'new' | 'all';

interface ScopeOption {
  value: ExportScope;
  label: string;
  description: string;
}

interface ExportBottomSheetProps {
  list: BuyList;
  onClose: () => void;
}

export function ExportBottomSheet({list, onClose}: ExportBottomSheetProps) {
  const dispatch = useAppDispatch();
  const savePreferences = useSavePreferences();
  const {exportFormat} = useAppSelector(selectPreferences);
  const {items: currentItems, removedItems} = useListItems(list.id);
  // A snapshot, so that exactly the values in the file are recorded as exported.
  const [items] = useState(currentItems);
  const {newItems, changedItems} = groupByExportStatus(items);
  const [scope, setScope] = useState<ExportScope>(
    changedItems.length > 0 ? 'newAndChanged' : 'new',
  );

  const chosenItems = {
    newAndChanged: [...newItems, ...changedItems],
    new: newItems,
    all: items,
  }[scope];
  const movedItems = chosenItems.filter(wasExportedFromAnotherList);
  const problemText =
    exportFormat === 'inventoryLab'
      ? describeInventoryLabProblem(chosenItems)
      : null;

  async function finishExport(): Promise<void> {
    const outdatedItems =
      scope === 'new' ? newItems : [...newItems, ...changedItems];
    await dispatch(recordExport(outdatedItems));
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
            buildBuyListFiles(
              list.name,
              sortItems(chosenItems, 'oldest'),
              exportFormat,
            )
          }
          isDisabled={chosenItems.length === 0 || problemText !== null}
          onExported={finishExport}
        />
      }>
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={exportFormat}
        onChange={format => savePreferences({exportFormat: format})}
      />
      <AppText variant="caption" color="textMuted">
        {FORMAT_DESCRIPTIONS[exportFormat]}
      </AppText>
      {problemText !== null && <Notice tone="warning" text={problemText} />}
      <PendingPurchasesNotice listId={list.id} />
      {movedItems.length > 0 && (
        <Notice
          tone="accent"
          icon="information-circle"
          text={describeMovedItems(movedItems)}
        />
      )}
      {newItems.length < items.length && (
        <OptionList
          label="Items"
          options={buildScopeOptions(
            newItems.length,
            changedItems.length,
            items.length,
          )}
          value={scope}
          onChange={setScope}
        />
      )}
      {/* The key restarts the double-tap guard when other items are listed. */}
      <RemovedItems
        key={removedItems.length}
        items={removedItems}
        currency={list.currency}
      />
      <ChangedItems items={changedItems} currency={list.currency} />
    </BottomSheet>
  );
}

function buildScopeOptions(
  newCount: number,
  changedCount: number,
  itemCount: number,
) {
  const hasOnlyChanges = changedCount > 0 && newCount === 0;
  return compact<ScopeOption | false>([
    changedCount > 0 && {
      value: 'newAndChanged',
      label: 'New and changed',
      description: `${formatNumber(newCount)} new, ${formatNumber(changedCount)} changed since export`,
    },
    !hasOnlyChanges && {
      value: 'new',
      label: 'New since last export',
      description: joinDetails([
        newCount > 0 ? formatCount(newCount, 'item') : 'Nothing new to export',
        changedCount > 0 && `Leaves out ${formatNumber(changedCount)} changed`,
      ]),
    },
    {
      value: 'all',
      label: 'All items',
      description: `${formatCount(itemCount, 'item')}, with those already exported`,
    },
  ]);
}

/** Describes `items` that another list exported. After this export, that list no longer shows them as removed. */
function describeMovedItems(items: BuyItem[]): string {
  const text = `Includes ${formatCount(items.length, 'item')} that you exported before, from another list.`;
  const rowCount = items.filter(isRemovedSinceExport).length;
  return rowCount > 0
    ? `${text} Remove ${formatCount(rowCount, 'earlier row')} in your shipment tool.`
    : text;
}

/** Returns null if InventoryLab can import all of `items`. */
function describeInventoryLabProblem(items: BuyItem[]): string | null {
  const unpricedItems = items.filter(hasNoListPrice);
  if (unpricedItems[0]) {
    return `InventoryLab needs a list price. Add one to ${formatCount(unpricedItems.length, 'item')}, starting with “${unpricedItems[0].title}”.`;
  }
  const invalidItem = items.find(hasEscapedSku);
  return invalidItem
    ? `A SKU can't start with -, +, = or @. Change the SKU of “${invalidItem.title}”.`
    : null;
}
