// Writes are stamped with the server's time, because a phone's clock can be wrong.
import {clamp} from 'es-toolkit';

export interface Timestamped {
  updatedAt: string;
}

/** A server time, and the phone's times around the request that returned it. */
interface ClockSample {
  sentAtMs: number;
  serverTimeMs: number;
  receivedAtMs: number;
}

/**
 * Returns the server's time minus the phone's. A sample only bounds the offset,
 * so `previousOffsetMs` moves no further than those bounds require. A slow
 * response therefore cannot spoil a correct offset.
 */
export function calculateClockOffset(
  previousOffsetMs: number,
  {sentAtMs, serverTimeMs, receivedAtMs}: ClockSample,
): number {
  return clamp(
    previousOffsetMs,
    serverTimeMs - receivedAtMs,
    serverTimeMs - sentAtMs,
  );
}

/**
 * Returns the later of `serverTimeMs` and 1 ms past the newest of `records`, so
 * that an edit always wins over the values that the user saw.
 */
export function calculateWriteTimestamp(
  records: Timestamped[],
  serverTimeMs: number,
): string {
  const timestampMs = records.reduce(
    (latestMs, {updatedAt}) => Math.max(latestMs, Date.parse(updatedAt) + 1),
    serverTimeMs,
  );
  return new Date(timestampMs).toISOString();
}

/**
 * Corrects a `timestamp` that is in the future because it was calculated with an
 * offset that has since changed by `offsetChangeMs`. Returns any other unchanged.
 */
export function correctFutureTimestamp(
  timestamp: string,
  offsetChangeMs: number,
  serverTimeMs: number,
): string {
  const timestampMs = Date.parse(timestamp);
  const correctedMs = timestampMs + offsetChangeMs;
  return timestampMs > serverTimeMs && correctedMs <= serverTimeMs
    ? new Date(correctedMs).toISOString()
    : timestamp;
}
