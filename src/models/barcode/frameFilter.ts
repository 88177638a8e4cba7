import type {BarcodeRead} from '../../platform/platform';
import {isStoreOrCouponCode, parseBarcode} from './barcode';
import {isSharedPaperbackUpc} from './paperbackUpc';

/** Two reads further apart than this do not confirm each other. */
const CONFIRMATION_WINDOW_MS = 1000;
/** A code counts as out of view once no frame has held it for this long. */
const VISIBILITY_TIMEOUT_MS = 2500;

interface FrameFilter {
  /**
   * Returns the GTIN-14 candidates of a newly confirmed code (none if it is
   * unreadable), or null if the frame confirms nothing new.
   */
  readFrame: (reads: BarcodeRead[], nowMs: number) => string[] | null;
  /** Treats the codes of the last frame before a pause as still in view. */
  resumeReading: (nowMs: number) => void;
}

/**
 * Reduces the camera's frames to one event per barcode. A code is accepted when
 * two consecutive frames hold it. One that identifies no product, such as a
 * store label, is ignored while a product's code is in view.
 */
export function createFrameFilter(): FrameFilter {
  const lastSeenMsByAcceptedKey = new Map<string, number>();
  let latestAcceptedKey = '';
  let productLastSeenMs = -Infinity;
  let previousFrame = {keys: new Set<string>(), timeMs: 0};

  function readFrame(reads: BarcodeRead[], nowMs: number): string[] | null {
    const codes = reads.map(parseRead);
    const keys = new Set(codes.map(code => code.key));
    updateAcceptedKeys(keys, nowMs);
    if (codes.some(code => code.isProductCode)) {
      productLastSeenMs = nowMs;
    }
    const isProductInView = nowMs - productLastSeenMs <= VISIBILITY_TIMEOUT_MS;

    const confirmedCode = codes.find(
      ({key, isProductCode}) =>
        (isProductCode || !isProductInView) &&
        previousFrame.keys.has(key) &&
        nowMs - previousFrame.timeMs <= CONFIRMATION_WINDOW_MS &&
        !lastSeenMsByAcceptedKey.has(key),
    );
    previousFrame = {keys, timeMs: nowMs};
    if (!confirmedCode) {
      return null;
    }
    latestAcceptedKey = confirmedCode.key;
    lastSeenMsByAcceptedKey.set(confirmedCode.key, nowMs);
    return confirmedCode.gtins;
  }

  /** Expires the accepted codes that are out of view, and all of them once the latest is. */
  function updateAcceptedKeys(visibleKeys: Set<string>, nowMs: number): void {
    for (const [key, lastSeenMs] of lastSeenMsByAcceptedKey) {
      if (nowMs - lastSeenMs > VISIBILITY_TIMEOUT_MS) {
        lastSeenMsByAcceptedKey.delete(key);
      } else if (visibleKeys.has(key)) {
        lastSeenMsByAcceptedKey.set(key, nowMs);
      }
    }
    if (!lastSeenMsByAcceptedKey.has(latestAcceptedKey)) {
      lastSeenMsByAcceptedKey.clear();
    }
  }

  function resumeReading(nowMs: number): void {
    for (const key of lastSeenMsByAcceptedKey.keys()) {
      if (previousFrame.keys.has(key)) {
        lastSeenMsByAcceptedKey.set(key, nowMs);
      } else {
        lastSeenMsByAcceptedKey.delete(key);
      }
    }
  }

  return {readFrame, resumeReading};
}

function parseRead({value, symbology}: BarcodeRead) {
  const gtins = parseBarcode(value, symbology);
  return {
    key: gtins[0] ?? value,
    gtins,
    isProductCode: gtins.some(
      gtin => !isStoreOrCouponCode(gtin) && !isSharedPaperbackUpc(gtin),
    ),
  };
}
