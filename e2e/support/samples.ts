/** Products of the fake Amazon, which dev/server/samples defines. */
import assert from 'node:assert';

import {parseBarcode} from '../../src/models/barcode/barcode';

/** Allowed. Rank 18,420, price 25.00, fees 6.00 and weight 2 lb. */
export const DEFAULT_PRODUCT = {
  code: '036000291452',
  asin: 'B0DEMO0001',
  title: 'Brightbuild Magnetic Tiles, 60-Piece Starter Set',
};

export const RESTRICTED_PRODUCT = {
  code: '071234000067',
  title: 'Castle Rush Board Game, 2 to 5 Players',
};

export const APPROVAL_PRODUCT = {
  code: '071234000111',
  title: 'Wavecrest Portable Bluetooth Speaker, Waterproof',
};

export const SEVERAL_MATCHES_CODE = '071234000043';
export const RANK_150000_CODE = '071234000074';
export const THREE_SNAPSHOTS_CODE = '071234000128';
/** 42.00 new and 28.00 in good condition. */
export const BOOK_CODE = '9781999123406';
export const USED_ONLY_BOOK_CODE = '9781999123451';

export const GENERATED_PRODUCT_COUNT = 10_000_000;

/** Each has one listing, and 3 of any 20 consecutive ones have no buy box. */
export function getGeneratedProduct(index: number) {
  const digits = String(index).padStart(7, '0');
  const code = [...'0123456789']
    .map(checkDigit => `0999${digits}${checkDigit}`)
    .find(candidate => parseBarcode(candidate).length > 0);
  assert(code);
  return {code, asin: `B0G${digits}`, titleSuffix: `Model ${index}`};
}
