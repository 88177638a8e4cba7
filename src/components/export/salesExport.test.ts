import {buildItem} from '../../testing/factories';
import {buildLedgerEntry} from '../../testing/salesFactories';
import type {LedgerEntry} from '../../types/api';
import {buildSalesFile} from './salesExport';

function exportEntry(fields: Partial<LedgerEntry>): string[] {
  const item = buildItem();
  const {content} = buildSalesFile({
    title: 'Sales',
    currency: 'USD',
    entries: [buildLedgerEntry(fields)],
    itemsById: {[item.id]: item},
  });
  return content.split('\r\n');
}

it('writes a sale with its costs and purchase', () => {
  expect(exportEntry({})).toEqual([
    '\ufeffDate,Type,Order ID,SKU,ASIN,Title,Quantity,Revenue,Selling Fees,Net Proceeds,Buy Cost,Own Costs,Profit,Supplier,Purchase Date,Currency',
    '2027-01-05,sale,111-1,TILES-1,B0TEST0001,Magnetic Tiles,1,25.00,6.00,19.00,10.00,2.00,7.00,Northgate Mart,2027-01-02,USD',
  ]);
});

it('leaves an unknown cost empty', () => {
  const [, row] = exportEntry({
    itemId: null,
    buyCost: null,
    ownCosts: '0.00',
    profit: null,
  });

  expect(row).toMatch(/,19\.00,,,,,,USD$/);
});
