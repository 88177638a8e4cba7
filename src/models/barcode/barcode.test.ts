import {formatGtin, isStoreOrCouponCode, parseBarcode} from './barcode';

describe('parseBarcode', () => {
  it.each([
    ['a UPC-A', '036000291452', '00036000291452'],
    ['an EAN-13', '4001234000046', '04001234000046'],
    ['an EAN-8', '40123455', '00000040123455'],
    ['a GTIN-14', '10036000291459', '10036000291459'],
    ['spaces and hyphens', ' 0-36000 29145-2 ', '00036000291452'],
    ['groups that end like an add-on', '0 360002 91452', '00036000291452'],
    ['an ISBN-10', '1999123409', '09781999123406'],
    ['an ISBN-10 that ends in x', '199912345x', '09781999123451'],
    ['a 2-digit add-on', '036000291452+07', '00036000291452'],
    ['a 5-digit add-on', '9781999123406 51699', '09781999123406'],
    ['an add-on with no separator', '978199912340651699', '09781999123406'],
  ])('reads %s', (_description, input, expectedGtin) => {
    expect(parseBarcode(input)).toEqual([expectedGtin]);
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

  it('returns both readings of typed digits that are a UPC-E and an EAN-8', () => {
    expect(parseBarcode('01234572')).toEqual([
      '00012345000072',
      '00000001234572',
    ]);
  });

  it('uses the symbology to choose between those readings', () => {
    expect(parseBarcode('01234572', 'ean-8')).toEqual(['00000001234572']);
  });

  it.each([
    ['a wrong check digit', '036000291453'],
    ['a wrong ISBN-10 check digit', '1999123408'],
    ['11 digits', '36000291452'],
    ['letters', '03600029145A'],
    ['only zeros', '000000000000'],
    ['empty text', ''],
  ])('returns no candidate for %s', (_description, input) => {
    expect(parseBarcode(input)).toEqual([]);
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
