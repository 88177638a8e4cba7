import Papa from 'papaparse';

import {buildItem} from '../../testing/factories';
import type {BuyItem} from '../../types/api';
import {buildPurchasesFile} from './purchasesExport';

function exportItems(items: Partial<BuyItem>[]) {
  return buildPurchasesFile({
    year: '2027',
    currency: 'USD',
    items: items.map(item => buildItem(item)),
  });
}

function parseRows(content: string) {
  return Papa.parse<Record<string, string>>(content, {header: true}).data;
}

it('names the file after the year and the currency', () => {
  expect(exportItems([{}]).name).toBe(
    'purchases-2027-usd-2027-01-08-094100.csv',
  );
});

it("writes each row's total cost and currency", () => {
  const {content} = exportItems([{quantity: 3, buyCost: '1299.90'}]);

  expect(parseRows(content)).toMatchObject([
    {
      Quantity: '3',
      Cost: '1299.90',
      'Total Cost': '3899.70',
      Currency: 'USD',
    },
  ]);
});

it('writes the oldest purchase first', () => {
  const {content} = exportItems([
    {purchaseDate: '2027-11-02'},
    {purchaseDate: '2027-02-11'},
  ]);

  expect(parseRows(content).map(row => row['Purchase Date'])).toEqual([
    '2027-02-11',
    '2027-11-02',
  ]);
});

it('writes a supplier that looks like a formula as text', () => {
  const {content} = exportItems([{supplier: '=SUM(1,2)'}]);

  expect(parseRows(content)).toMatchObject([{Supplier: "'=SUM(1,2)"}]);
});
