import Papa from 'papaparse';

import type {EvaluatedRow} from '../../models/priceSheets/priceSheetResults';
import {buildMatch, evaluateRow} from '../../testing/priceSheetFactories';
import {buildPriceSheetCsv} from './priceSheetExport';

function exportRow(row: EvaluatedRow) {
  const {content} = buildPriceSheetCsv({title: 'March', supplier: 'Acme'}, [
    row,
  ]);
  return Papa.parse(content, {header: true, skipEmptyLines: true}).data;
}

it('exports the verdict and its figures', () => {
  expect(exportRow(evaluateRow())).toMatchObject([
    {Verdict: 'Buy', Profit: '7.00', 'ROI %': '70.0', 'Pay Up To': '13.07'},
  ]);
});

it('exports what an order needs', () => {
  const row = evaluateRow({itemNumber: 'A-17', casePack: 6, caseCost: '59.99'});

  expect(exportRow(row)).toMatchObject([
    {
      Supplier: 'Acme',
      'Item Number': 'A-17',
      'Case Pack': '6',
      'Case Cost': '59.99',
    },
  ]);
});

it("uses and names the product's saved pack size and weight", () => {
  const row = evaluateRow({}, {unitsPerListing: 2, weightLb: '4'});

  expect(exportRow(row)).toMatchObject([
    {
      'Buy Cost': '20.00',
      Profit: '-4.00',
      'Your Values': expect.stringMatching(/2.*4 lb/),
    },
  ]);
});

it('exports no Buy for a code with several listings', () => {
  const row = evaluateRow({
    matches: [buildMatch({}, 'restricted'), buildMatch()],
  });

  expect(exportRow(row)).toMatchObject([{Verdict: 'Check'}, {Verdict: 'Skip'}]);
});

it('leaves the profit empty when fees are unknown', () => {
  const row = evaluateRow({matches: [buildMatch({feeEstimate: null})]});

  expect(exportRow(row)).toMatchObject([{Verdict: 'Check', Profit: ''}]);
});
