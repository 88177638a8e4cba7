import type {BarcodeRead, Symbology} from '../../src/platform/platform';

const FRAMES_PER_SCAN = 5;

function getSymbology(code: string): Symbology {
  switch (code.length) {
    case 8:
      return code.startsWith('0') ? 'upc-e' : 'ean-8';
    case 12:
      return 'upc-a';
    case 14:
      return 'itf-14';
    default:
      return 'ean-13';
  }
}

/** Returns the frames that a camera reports while `code` is briefly in view. */
export function buildScanFrames(code: string): BarcodeRead[][] {
  return Array.from({length: FRAMES_PER_SCAN}, () => [
    {value: code, symbology: getSymbology(code)},
  ]);
}
