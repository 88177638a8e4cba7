import dayjs from 'dayjs';
import {chunk, partition} from 'es-toolkit';

import {calculateItemProfit} from '../../models/buyLists/itemProfit';
import type {ExportFormat} from '../../models/preferences';
import type {CsvFile} from '../../platform/platform';
import type {BuyItem, Condition} from '../../types/api';
import {
  buildCsvFile,
  type CsvColumn,
  needsFormulaEscape,
} from '../../utils/csv';
import {toBigOrNull} from '../../utils/number';
import {CONDITION_LABELS} from '../product/conditionText';

export const INVENTORY_LAB_ROWS_PER_FILE = 200;

const INVENTORY_LAB_CONDITIONS: Record<Condition, string> = {
  new: 'NEW',
  used_like_new: 'UsedLikeNew',
  used_very_good: 'UsedVeryGood',
  used_good: 'UsedGood',
  used_acceptable: 'UsedAcceptable',
};

export const STANDARD_COLUMNS: CsvColumn<BuyItem>[] = [
  {header: 'ASIN', getValue: item => item.asin},
  {header: 'SKU', getValue: item => item.sku},
  {header: 'Quantity', getValue: item => item.quantity},
  {header: 'Cost', getValue: item => item.buyCost},
  {header: 'Purchase Date', getValue: item => item.purchaseDate},
  {header: 'Expiration Date', getValue: item => item.expirationDate},
  {header: 'Supplier', getValue: item => item.supplier},
  {header: 'Title', getValue: item => item.title},
  {header: 'List Price', getValue: item => item.listPrice},
  {header: 'Condition', getValue: item => CONDITION_LABELS[item.condition]},
  {
    header: 'Profit Per Unit',
    getValue: item => calculateItemProfit(item)?.toFixed(2) ?? null,
  },
  {header: 'Notes', getValue: item => item.notes},
];

const INVENTORY_LAB_COLUMNS: CsvColumn<BuyItem>[] = [
  {header: 'ASIN', getValue: item => item.asin},
  {header: 'TITLE', getValue: item => item.title},
  {header: 'COSTUNIT', getValue: item => item.buyCost},
  {header: 'LISTPRICE', getValue: item => item.listPrice},
  {header: 'QUANTITY', getValue: item => item.quantity},
  {header: 'PURCHASEDDATE', getValue: item => formatUsDate(item.purchaseDate)},
  {header: 'SUPPLIER', getValue: item => item.supplier},
  {
    header: 'CONDITION',
    getValue: item => INVENTORY_LAB_CONDITIONS[item.condition],
  },
  {header: 'MSKU', getValue: item => item.sku},
  // COSTUNIT already includes sales tax and any discount.
  createEmptyColumn('SALESTAX'),
  createEmptyColumn('DISCOUNT'),
  {
    header: 'EXPIRATIONDATE',
    getValue: item => item.expirationDate && formatUsDate(item.expirationDate),
  },
  // InventoryLab may show NOTES to shoppers, and the user's notes are private.
  createEmptyColumn('NOTES'),
  createEmptyColumn('TAXCODE'),
  createEmptyColumn('MINPRICE'),
  createEmptyColumn('MAXPRICE'),
  createEmptyColumn('MFN SHIPPING TEMPLATE'),
];

/** Builds one standard CSV, or InventoryLab files split by channel and row limit. */
export function buildBuyListFiles(
  title: string,
  items: readonly BuyItem[],
  format: ExportFormat,
): CsvFile[] {
  if (format === 'standard') {
    return [buildCsvFile(title, STANDARD_COLUMNS, items)];
  }
  // An InventoryLab batch has one fulfillment channel.
  const [amazonItems, merchantItems] = partition(
    items,
    item => item.fulfillmentChannel === 'amazon',
  );
  return [
    ...buildInventoryLabFiles(`${title} InventoryLab`, amazonItems),
    ...buildInventoryLabFiles(`${title} InventoryLab merchant`, merchantItems),
  ];
}

/** Returns true unless the item has a list price above zero, which InventoryLab requires. */
export function hasNoListPrice({listPrice}: BuyItem): boolean {
  return !toBigOrNull(listPrice)?.gt(0);
}

/** Returns true if an export would alter the item's SKU. */
export function hasEscapedSku({sku}: BuyItem): boolean {
  return sku !== null && needsFormulaEscape(sku);
}

function buildInventoryLabFiles(
  title: string,
  items: readonly BuyItem[],
): CsvFile[] {
  const parts = chunk(items, INVENTORY_LAB_ROWS_PER_FILE);
  return parts.map((partItems, index) =>
    buildCsvFile(
      parts.length > 1 ? `${title} part ${index + 1}` : title,
      INVENTORY_LAB_COLUMNS,
      partItems,
      // An importer can read a byte order mark as part of the first header.
      {hasByteOrderMark: false},
    ),
  );
}

function createEmptyColumn(header: string): CsvColumn<BuyItem> {
  return {header, getValue: () => null};
}

function formatUsDate(calendarDate: string): string {
  return dayjs(calendarDate).format('MM/DD/YYYY');
}
