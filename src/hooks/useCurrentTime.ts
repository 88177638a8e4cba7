import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the current time as an ISO timestamp that changes once a minute. */
export function useCurrentTime(): string {
  const [time, setTime] = useState(() => new Date().toISOString());

  useEffect(() => {
    const timer = setInterval(
      () => setTime(new Date().toISOString()),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return time;
}
