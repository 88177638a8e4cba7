import type {Symbology} from '../../platform/platform';

const GTIN_14_LENGTH = 14;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;
// Hardware scanners can prefix a code with its symbology, such as "]E0".
const SYMBOLOGY_PREFIX_PATTERN = /^\][A-Z]\d/;
// They can also be set to omit the check digit of a UPC-E.
const SHORT_UPC_E_PATTERN = /^0(?!0{6})\d{6}$/;
const SEPARATED_ADD_ON_PATTERN = /[\s+]+(\d{2}|\d{5})$/;
// Hardware scanners send a UPC-A or EAN-13 and its add-on as one run of digits.
const JOINED_ADD_ON_PATTERN = /^(?:(\d{12,13})\d{5}|(\d{13})\d{2})$/;

// GS1 prefixes that never identify a manufacturer's product, as GTIN-14.
const STORE_OR_COUPON_PATTERNS = [
  /^00[245]/, // UPC-A: in-store (2, 4) and coupons (5)
  /^02/, // EAN-13: in-store
  /^09[89]/, // EAN-13: receipts and coupons
  /^0000002/, // EAN-8: in-store
];

/**
 * Returns the GTIN-14 candidates for `input`: none for an unreadable code, and
 * two for typed digits that are valid both as UPC-E and as EAN-8.
 */
export function parseBarcode(
  input: string,
  symbology?: Symbology | null,
): string[] {
  const text = input.trim().toUpperCase().replace(SYMBOLOGY_PREFIX_PATTERN, '');
  if (SHORT_UPC_E_PATTERN.test(text)) {
    const payload = expandUpcE(text);
    return parseMainCode(`${payload}${calculateCheckDigit(payload)}`);
  }
  // The add-on goes first, because a code and its add-on can also be valid as one longer code.
  const gtins = parseMainCode(removeAddOn(text), symbology);
  return gtins.length > 0 ? gtins : parseMainCode(text, symbology);
}

/** Returns `gtin` with as many digits as its label shows. */
export function formatGtin(gtin: string): string {
  return gtin.replace(/^(0{6}|0{1,2})/, '');
}

export function isStoreOrCouponCode(gtin: string): boolean {
  return STORE_OR_COUPON_PATTERNS.some(pattern => pattern.test(gtin));
}

function removeAddOn(text: string): string {
  return text
    .replace(SEPARATED_ADD_ON_PATTERN, '')
    .replace(JOINED_ADD_ON_PATTERN, '$1$2');
}

function parseMainCode(text: string, symbology?: Symbology | null): string[] {
  return listCandidates(text.replace(SEPARATOR_PATTERN, ''), symbology)
    .filter(hasValidCheckDigit)
    .map(candidate => candidate.padStart(GTIN_14_LENGTH, '0'));
}

function listCandidates(code: string, symbology?: Symbology | null): string[] {
  if (/^0+$/.test(code)) {
    return [];
  }
  if (/^\d{12,14}$/.test(code)) {
    return [code];
  }
  if (isValidIsbn10(code)) {
    return [convertIsbn10ToEan13(code)];
  }
  if (/^\d{8}$/.test(code)) {
    return listEightDigitCandidates(code, symbology);
  }
  return [];
}

function listEightDigitCandidates(
  code: string,
  symbology?: Symbology | null,
): string[] {
  const candidates = [];
  if (symbology !== 'ean-8' && /^[01]/.test(code)) {
    candidates.push(expandUpcE(code));
  }
  if (symbology !== 'upc-e') {
    candidates.push(code);
  }
  return candidates;
}

/** Expands a UPC-E to its UPC-A. The seventh digit says where the zeros were removed. */
function expandUpcE(code: string): string {
  const modeDigit = code.charAt(6);
  const checkDigit = code.charAt(7);
  switch (modeDigit) {
    case '0':
    case '1':
    case '2':
      return `${code.slice(0, 3)}${modeDigit}0000${code.slice(3, 6)}${checkDigit}`;
    case '3':
      return `${code.slice(0, 4)}00000${code.slice(4, 6)}${checkDigit}`;
    case '4':
      return `${code.slice(0, 5)}00000${code.slice(5, 6)}${checkDigit}`;
    default:
      return `${code.slice(0, 6)}0000${modeDigit}${checkDigit}`;
  }
}

function calculateCheckDigit(payload: string): number {
  const weightedSum = [...payload]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 ? 1 : 3),
      0,
    );
  return (10 - (weightedSum % 10)) % 10;
}

function hasValidCheckDigit(gtin: string): boolean {
  return calculateCheckDigit(gtin.slice(0, -1)) === Number(gtin.slice(-1));
}

export function isValidIsbn10(isbn: string): boolean {
  const weightedSum = [...isbn]
    .map(character => (character === 'X' ? 10 : Number(character)))
    .reduce((sum, value, index) => sum + value * (10 - index), 0);
  return /^\d{9}[\dX]$/.test(isbn) && weightedSum % 11 === 0;
}

function convertIsbn10ToEan13(isbn: string): string {
  const payload = `978${isbn.slice(0, 9)}`;
  return `${payload}${calculateCheckDigit(payload)}`;
}
