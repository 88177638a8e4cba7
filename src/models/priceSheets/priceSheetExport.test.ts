import Papa from 'papaparse';

import {
  buildParameters,
  buildProductDetail,
  buildRestriction,
  TEST_GTIN,
} from '../../testing/factories';
import type {ProductDetail} from '../../types/api';
import {buildPriceSheetCsv} from './priceSheetExport';
import {evaluateRows} from './priceSheetResults';

function exportProduct(product: Partial<ProductDetail>) {
  const matches = [
    {product: buildProductDetail(product), restriction: buildRestriction()},
  ];
  const row = {
    rowNumber: 2,
    description: '',
    code: TEST_GTIN,
    unitCost: '10.00',
    error: null,
    matches,
  };
  const {content} = buildPriceSheetCsv(
    'Acme',
    evaluateRows([row], buildParameters()),
  );
  return Papa.parse(content, {header: true}).data[0];
}

it('exports the figures of the profit model', () => {
  expect(exportProduct({})).toMatchObject({
    Profit: '7.00',
    'ROI %': '70.0',
    'Pay Up To': '13.07',
    'Meets Targets': 'Yes',
  });
});

it('multiplies the unit cost by the size of a multipack', () => {
  expect(exportProduct({packSize: 2})).toMatchObject({
    'Buy Cost': '20.00',
    Profit: '-3.00',
  });
});

it('leaves the profit empty when fees are unknown', () => {
  expect(exportProduct({feeEstimate: null})).toMatchObject({
    Profit: '',
    'Meets Targets': '',
  });
});
