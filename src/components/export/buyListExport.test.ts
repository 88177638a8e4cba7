import Papa from 'papaparse';

import type {ExportFormat} from '../../models/preferences';
import {buildItem} from '../../testing/factories';
import {buildBuyListFiles, hasNoListPrice} from './buyListExport';

function exportLines(overrides: object, format: ExportFormat = 'standard') {
  return buildBuyListFiles(
    'List',
    [buildItem(overrides)],
    format,
  )[0].content.split('\r\n');
}

function exportRow(overrides: object, format: ExportFormat = 'standard') {
  const content = exportLines(overrides, format).join('\r\n');
  return Papa.parse<Record<string, string>>(content, {header: true}).data[0];
}

const FULL_ITEM = {
  sku: 'TILES-1',
  quantity: 3,
  expirationDate: '2027-03-01',
  notes: 'End cap',
};

describe('standard format', () => {
  it('writes a header and a row with ISO dates', () => {
    expect(exportLines(FULL_ITEM)).toEqual([
      '\ufeffASIN,SKU,Quantity,Cost,Purchase Date,Expiration Date,Supplier,Title,List Price,Condition,Profit Per Unit,Notes',
      'B0TEST0001,TILES-1,3,10.00,2027-01-02,2027-03-01,Northgate Mart,Magnetic Tiles,25.00,New,7.00,End cap',
    ]);
  });

  it.each([
    '=SUM(1,2)',
    '+1+1',
    '-1+1',
    '@A1',
    '\t=1',
    ' =1+1',
    '=1+1\nsecond line',
  ])('makes the text %j inert', text => {
    expect(exportRow({supplier: text, notes: text})).toMatchObject({
      Supplier: `'${text}`,
      Notes: `'${text}`,
    });
  });

  it('keeps a negative profit a number', () => {
    expect(exportRow({buyCost: '18.00'})['Profit Per Unit']).toBe('-1.00');
  });

  it('keeps the leading zeros of an ASIN', () => {
    expect(exportRow({asin: '0007269706'}).ASIN).toBe('0007269706');
  });

  it('keeps quotes, commas and accents in a title', () => {
    const title = '"Früchte" Müsli, Crème';

    expect(exportRow({title}).Title).toBe(title);
  });

  it('leaves an unknown profit empty', () => {
    expect(exportRow({listPrice: '60.00'})['Profit Per Unit']).toBe('');
  });
});

describe('InventoryLab format', () => {
  it('writes a header and a row with US dates and no notes', () => {
    expect(exportLines(FULL_ITEM, 'inventoryLab')).toEqual([
      'ASIN,TITLE,COSTUNIT,LISTPRICE,QUANTITY,PURCHASEDDATE,SUPPLIER,CONDITION,MSKU,SALESTAX,DISCOUNT,EXPIRATIONDATE,NOTES,TAXCODE,MINPRICE,MAXPRICE,MFN SHIPPING TEMPLATE',
      'B0TEST0001,Magnetic Tiles,10.00,25.00,3,01/02/2027,Northgate Mart,NEW,TILES-1,,,03/01/2027,,,,,',
    ]);
  });

  it('spells a used grade as one word', () => {
    expect(
      exportRow({condition: 'used_very_good'}, 'inventoryLab').CONDITION,
    ).toBe('UsedVeryGood');
  });

  it('writes a file for each fulfillment channel', () => {
    const items = [
      buildItem({asin: 'B0TEST0002', fulfillmentChannel: 'merchant'}),
      buildItem(),
    ];

    const files = buildBuyListFiles('Run', items, 'inventoryLab');

    expect(
      files.map(file => [file.name, file.content.match(/^B0\w+/gm)]),
    ).toEqual([
      ['run-inventorylab-2027-01-08-094100.csv', ['B0TEST0001']],
      ['run-inventorylab-merchant-2027-01-08-094100.csv', ['B0TEST0002']],
    ]);
  });

  it('splits 201 items into files of 200 rows', () => {
    const files = buildBuyListFiles(
      'Run',
      Array(201).fill(buildItem()),
      'inventoryLab',
    );

    expect(
      files.map(file => [file.name, file.content.split('\r\n').length - 1]),
    ).toEqual([
      ['run-inventorylab-part-1-2027-01-08-094100.csv', 200],
      ['run-inventorylab-part-2-2027-01-08-094100.csv', 1],
    ]);
  });

  it.each([
    ['25.00', false],
    ['0.00', true],
    [null, true],
  ])('counts the list price %s as missing: %s', (listPrice, expected) => {
    expect(hasNoListPrice(buildItem({listPrice}))).toBe(expected);
  });
});
