// Writes are stamped with the server's time, because a phone's clock can be wrong.
import {clamp} from 'es-toolkit';

import type {OutboxEntry} from './outbox';

/** The error that drift and network delay can cause. A larger change of the offset is a changed clock. */
const MAX_CLOCK_ERROR_MS = 5000;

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
 * Restamps the `entries` that were made after the phone's clock was changed. The
 * moment of that change is unknown, so an entry has two possible times: its own,
 * and that plus `offsetChangeMs`. It takes the latest that is not after the next
 * entry, and that leaves room for the uptime that has passed since the edit.
 */
export function correctEntryTimes(
  entries: OutboxEntry[],
  offsetChangeMs: number,
  now: {serverTimeMs: number; uptimeMs: number},
): OutboxEntry[] {
  if (Math.abs(offsetChangeMs) < MAX_CLOCK_ERROR_MS) {
    return entries;
  }
  const correctedEntries = [];
  let nextTimeMs = now.serverTimeMs;
  for (const entry of [...entries].reverse()) {
    const {createdAtMs, uptimeMs = now.uptimeMs} = entry;
    const minAgeMs = now.uptimeMs - uptimeMs - MAX_CLOCK_ERROR_MS;
    const maxTimeMs = Math.min(nextTimeMs, now.serverTimeMs - minAgeMs);
    const possibleTimesMs = [createdAtMs, createdAtMs + offsetChangeMs].filter(
      possibleTimeMs => possibleTimeMs <= maxTimeMs,
    );
    const timeMs =
      possibleTimesMs.length > 0 ? Math.max(...possibleTimesMs) : maxTimeMs - 1;
    correctedEntries.push(
      timeMs === createdAtMs ? entry : restampEntry(entry, timeMs),
    );
    nextTimeMs = timeMs;
  }
  return correctedEntries.reverse();
}

function restampEntry(entry: OutboxEntry, createdAtMs: number): OutboxEntry {
  const updatedAt = new Date(createdAtMs).toISOString();
  return {...entry, createdAtMs, stamp: {...entry.stamp, updatedAt}};
}
