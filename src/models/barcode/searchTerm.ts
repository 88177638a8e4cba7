import {parseAsin, splitIntoWords} from './asin';
import {parseBarcode} from './barcode';
import {isSharedPaperbackUpc} from './paperbackUpc';

export const MIN_TITLE_LENGTH = 3;
const MAX_TITLE_LENGTH = 200;
const FULL_BARCODE_PATTERN = /^(?:\d-?){12,14}$/;
const SHORT_LINK_PATTERN =
  /^(?:https?:\/\/)?(?:www\.)?((?:a\.co|amzn\.to)\/[\w/-]+)/i;

export type SearchTerm =
  | {type: 'asin'; asin: string}
  | {type: 'shortLink'; url: string}
  | {type: 'barcode'; gtins: string[]}
  | {type: 'title'; title: string};

export type SearchTermError =
  'tooShort' | 'unreadableBarcode' | 'sharedUpc' | 'unknownLink';

/** Classifies what the user typed or pasted into a search field. */
export function parseSearchTerm(
  text: string,
): SearchTerm | {type: 'error'; error: SearchTermError} {
  const words = splitIntoWords(text);
  const [shortLink] = words.flatMap(
    word => SHORT_LINK_PATTERN.exec(word)?.[1] ?? [],
  );
  if (shortLink !== undefined) {
    return {type: 'shortLink', url: `https://${shortLink}`};
  }
  // After the short link, because a shared title can hold a part number that is a valid ISBN-10.
  const asin = parseAsin(text);
  if (asin !== null) {
    return {type: 'asin', asin};
  }
  // Inside other text, a shorter number is more likely a model number.
  const gtins = parseBarcode(
    words.find(word => FULL_BARCODE_PATTERN.test(word)) ?? text,
  );
  if (gtins.some(isSharedPaperbackUpc)) {
    return {type: 'error', error: 'sharedUpc'};
  }
  if (gtins.length > 0) {
    return {type: 'barcode', gtins};
  }
  const title = text.trim();
  if (FULL_BARCODE_PATTERN.test(title)) {
    return {type: 'error', error: 'unreadableBarcode'};
  }
  if (/https?:\/\//i.test(title)) {
    return {type: 'error', error: 'unknownLink'};
  }
  const characters = [...title];
  return characters.length < MIN_TITLE_LENGTH
    ? {type: 'error', error: 'tooShort'}
    : {type: 'title', title: characters.slice(0, MAX_TITLE_LENGTH).join('')};
}
