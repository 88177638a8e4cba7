import {parseAsin, splitIntoWords} from './asin';
import {parseBarcode} from './barcode';

export const MIN_TITLE_LENGTH = 3;
const MAX_TITLE_LENGTH = 200;
const SHORT_LINK_PATTERN =
  /^(?:https?:\/\/)?(?:www\.)?((?:a\.co|amzn\.to)\/[\w/-]+)/i;

export type SearchTerm =
  | {type: 'asin'; asin: string}
  | {type: 'shortLink'; url: string}
  | {type: 'barcode'; gtins: string[]}
  | {type: 'title'; title: string};

export type SearchTermError = 'tooShort' | 'unreadableBarcode' | 'unknownLink';

/** Classifies what the user typed or pasted into a search field. */
export function parseSearchTerm(
  text: string,
): SearchTerm | {type: 'error'; error: SearchTermError} {
  const asin = parseAsin(text);
  if (asin !== null) {
    return {type: 'asin', asin};
  }
  const words = splitIntoWords(text);
  const [shortLink] = words.flatMap(
    word => SHORT_LINK_PATTERN.exec(word)?.[1] ?? [],
  );
  if (shortLink !== undefined) {
    return {type: 'shortLink', url: `https://${shortLink}`};
  }
  // Inside other text, a shorter number is more likely a model number.
  const gtins = parseBarcode(
    words.find(word => /^\d{12,14}$/.test(word)) ?? text,
  );
  if (gtins.length > 0) {
    return {type: 'barcode', gtins};
  }
  const title = text.trim();
  if (/^\d{12,14}$/.test(title)) {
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
