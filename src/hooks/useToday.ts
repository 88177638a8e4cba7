import {focusManager} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {useSyncExternalStore} from 'react';

import {getToday} from '../utils/calendarDate';

/** Returns today's calendar date, and renders again when the date changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}

/**
 * Calls `listener` at each midnight. Timers do not run in the background, so it
 * also calls it and restarts the timer when the app returns to the foreground.
 */
function subscribeToDateChange(listener: () => void): () => void {
  let timer = startMidnightTimer();

  function startMidnightTimer() {
    const nextMidnight = dayjs().add(1, 'day').startOf('day');
    return setTimeout(notifyListener, nextMidnight.diff());
  }

  function notifyListener(): void {
    clearTimeout(timer);
    timer = startMidnightTimer();
    listener();
  }

  const unsubscribeFromFocus = focusManager.subscribe(notifyListener);
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}
