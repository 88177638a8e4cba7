import {isValidIsbn10} from './barcode';

const BARE_ASIN_PATTERN = /^B0[A-Z0-9]{8}$/;
const PRODUCT_PATHS =
  'dp|gp/product|gp/aw/d|gp/offer-listing|exec/obidos/ASIN|o/ASIN';
const PRODUCT_LINK_PATTERN = new RegExp(
  `^(?:https?://)?(?:[\\w-]+\\.)*amazon\\.(?:com|ca)/(?:[^?#]*/)?(?:${PRODUCT_PATHS})/([A-Z0-9]{10})(?:[/?#]|$)`,
  'i',
);

/** Returns the ASIN in typed or shared text, which may hold a full Amazon link, or null. */
export function parseAsin(text: string): string | null {
  const words = splitIntoWords(text.toUpperCase());
  const [asin] = [
    ...words.flatMap(word => PRODUCT_LINK_PATTERN.exec(word)?.[1] ?? []),
    ...words.filter(word => BARE_ASIN_PATTERN.test(word)),
    // A book's ASIN is its ISBN-10.
    ...words.map(word => word.replace(/-/g, '')).filter(isValidIsbn10),
  ];
  return asin ?? null;
}

/** Splits `text` at spaces and before links, and removes the punctuation around each word. */
export function splitIntoWords(text: string): string[] {
  return text
    .replace(/([^=/])(https?:\/\/)/gi, '$1 $2')
    .split(/\s+/)
    .map(word => word.replace(/^\W+|\W+$/g, ''));
}
