import barcodeCases from '../../../server/tests/core/barcode_cases.json';
import {formatGtin, isStoreOrCouponCode, parseBarcode} from './barcode';

describe('parseBarcode', () => {
  // The server's tests run its parse_barcode on the same file.
  it.each(barcodeCases)('parses $description', ({input, gtins}) => {
    expect(parseBarcode(input)).toEqual(gtins);
  });

  it.each([
    ['01234505', '00012000003455'],
    ['01234531', '00012300000451'],
    ['01234543', '00012340000053'],
    ['01234572', '00012345000072'],
  ])('expands the UPC-E %s', (input, expectedGtin) => {
    expect(parseBarcode(input, 'upc-e')).toEqual([expectedGtin]);
  });

  it.each([
    ['050000463916', 'upc-a'],
    ['0050000463916', 'ean-13'],
  ] as const)('gives one GTIN for a label read as %s', (input, symbology) => {
    expect(parseBarcode(input, symbology)).toEqual(['00050000463916']);
  });

  it('reads a UPC-E that a scanner sent without its check digit', () => {
    expect(parseBarcode('0425261')).toEqual(['00042100005264']);
  });

  it('uses the symbology to choose between UPC-E and EAN-8', () => {
    expect(parseBarcode('01234572', 'ean-8')).toEqual(['00000001234572']);
  });
});

describe('formatGtin', () => {
  it.each([
    ['00036000291452', '036000291452'],
    ['04001234000046', '4001234000046'],
    ['00000040123455', '40123455'],
    ['10036000291459', '10036000291459'],
  ])('shows %s as %s', (gtin, expectedText) => {
    expect(formatGtin(gtin)).toBe(expectedText);
  });
});

describe('isStoreOrCouponCode', () => {
  it.each([
    ['00201234004998', true],
    ['00401234004992', true],
    ['00501234004999', true],
    ['02012340049981', true],
    ['09912340049981', true],
    ['00036000291452', false],
    ['04001234000046', false],
    ['09781999123406', false],
  ])('returns for %s: %s', (gtin, expected) => {
    expect(isStoreOrCouponCode(gtin)).toBe(expected);
  });
});
