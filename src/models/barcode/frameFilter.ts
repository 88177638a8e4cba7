import type {BarcodeRead} from '../../platform/platform';
import {parseBarcode} from './barcode';

/** Two reads further apart than this do not confirm each other. */
const CONFIRMATION_WINDOW_MS = 1000;
/** An accepted code must be out of view this long before it is accepted again. */
const REPEAT_DELAY_MS = 2500;

export interface FrameFilter {
  /**
   * Returns the GTIN-14 candidates of a newly confirmed code (none if it is
   * unreadable), or null if the frame confirms nothing new.
   */
  readFrame: (reads: BarcodeRead[], nowMs: number) => string[] | null;
  /** Restarts the repeat delay, because a paused camera sees nothing leave. */
  resumeReading: (nowMs: number) => void;
}

/** Reduces the camera's stream of frames to one event per barcode. */
export function createFrameFilter(): FrameFilter {
  const lastSeenMsByAcceptedKey = new Map<string, number>();
  let previousFrame = {keys: new Set<string>(), timeMs: 0};

  function readFrame(reads: BarcodeRead[], nowMs: number): string[] | null {
    const codes = reads.map(({value, symbology}) => {
      const gtins = parseBarcode(value, symbology);
      return {key: gtins[0] ?? value, gtins};
    });
    const keys = new Set(codes.map(code => code.key));
    updateAcceptedKeys(keys, nowMs);

    const confirmedCode = codes.find(
      ({key}) =>
        previousFrame.keys.has(key) &&
        nowMs - previousFrame.timeMs <= CONFIRMATION_WINDOW_MS &&
        !lastSeenMsByAcceptedKey.has(key),
    );
    previousFrame = {keys, timeMs: nowMs};
    if (!confirmedCode) {
      return null;
    }
    lastSeenMsByAcceptedKey.set(confirmedCode.key, nowMs);
    return confirmedCode.gtins;
  }

  function updateAcceptedKeys(visibleKeys: Set<string>, nowMs: number): void {
    for (const [key, lastSeenMs] of lastSeenMsByAcceptedKey) {
      if (nowMs - lastSeenMs > REPEAT_DELAY_MS) {
        lastSeenMsByAcceptedKey.delete(key);
      } else if (visibleKeys.has(key)) {
        lastSeenMsByAcceptedKey.set(key, nowMs);
      }
    }
  }

  function resumeReading(nowMs: number): void {
    for (const key of lastSeenMsByAcceptedKey.keys()) {
      lastSeenMsByAcceptedKey.set(key, nowMs);
    }
  }

  return {readFrame, resumeReading};
}
