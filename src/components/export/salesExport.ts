import Big from 'big.js';

import {serializeMoney} from '../../models/pricing/money';
import type {CsvFile} from '../../platform/platform';
import type {BuyItem, Currency, LedgerEntry} from '../../types/api';
import {buildCsvFile, type CsvColumn} from '../../utils/csv';

interface SalesExport {
  title: string;
  currency: Currency;
  entries: readonly LedgerEntry[];
  itemsById: Record<string, BuyItem>;
}

/** Builds a CSV with one row for each ledger entry. An unknown cost is an empty cell. */
export function buildSalesFile({
  title,
  currency,
  entries,
  itemsById,
}: SalesExport): CsvFile {
  const findItem = ({itemId}: LedgerEntry) =>
    itemId ? itemsById[itemId] : undefined;
  const columns: CsvColumn<LedgerEntry>[] = [
    {header: 'Date', getValue: entry => entry.date},
    {header: 'Type', getValue: entry => entry.kind},
    {header: 'Order ID', getValue: entry => entry.orderId},
    {header: 'SKU', getValue: entry => entry.sku},
    {header: 'ASIN', getValue: entry => entry.asin},
    {header: 'Title', getValue: entry => entry.title},
    {header: 'Quantity', getValue: entry => entry.unitCount},
    {header: 'Revenue', getValue: entry => entry.revenue},
    {header: 'Selling Fees', getValue: calculateSellingFees},
    {header: 'Net Proceeds', getValue: entry => entry.netProceeds},
    {header: 'Buy Cost', getValue: entry => entry.buyCost},
    {
      header: 'Own Costs',
      getValue: entry => (entry.buyCost === null ? null : entry.ownCosts),
    },
    {header: 'Profit', getValue: entry => entry.profit},
    {header: 'Supplier', getValue: entry => findItem(entry)?.supplier ?? null},
    {
      header: 'Purchase Date',
      getValue: entry => findItem(entry)?.purchaseDate ?? null,
    },
    {header: 'Currency', getValue: () => currency},
  ];
  return buildCsvFile(title, columns, entries);
}

function calculateSellingFees({
  kind,
  revenue,
  netProceeds,
}: LedgerEntry): string | null {
  const isSale = kind === 'sale' || kind === 'refund';
  return isSale ? serializeMoney(new Big(revenue).minus(netProceeds)) : null;
}
