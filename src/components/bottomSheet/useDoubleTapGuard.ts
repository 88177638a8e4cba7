import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns true for `DOUBLE_TAP_INTERVAL_MS` after mount. A destructive button is
 * disabled meanwhile, so that the double tap that opened it does not confirm it.
 */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isGuarded;
}
