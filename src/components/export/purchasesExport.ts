import type Big from 'big.js';
import {sortBy} from 'es-toolkit';

import {addLineCosts} from '../../models/buyLists/purchaseCost';
import type {
  AnnualPurchases,
  ReportScope,
} from '../../models/buyLists/spending';
import {serializeMoney} from '../../models/pricing/money';
import type {CsvFile} from '../../platform/platform';
import type {BuyItem} from '../../types/api';
import {buildCsvFile, type CsvColumn} from '../../utils/csv';
import {STANDARD_COLUMNS} from './buyListExport';

export function formatExportTitle({year, currency}: ReportScope): string {
  return `Purchases ${year} ${currency}`;
}

/** Builds the standard export with each row's total, the oldest purchase first. */
export function buildPurchasesFile(purchases: AnnualPurchases): CsvFile {
  const columns: CsvColumn<BuyItem & {lineCost: Big}>[] = [
    ...STANDARD_COLUMNS,
    {
      header: 'Total Cost',
      getValue: item => serializeMoney(item.lineCost),
    },
    {header: 'Currency', getValue: () => purchases.currency},
  ];
  const sortedItems = sortBy(purchases.items, ['purchaseDate']);
  return buildCsvFile(
    formatExportTitle(purchases),
    columns,
    addLineCosts(sortedItems),
  );
}
