import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * True just after mount. A destructive button can appear under the finger that
 * asked for it, and must not take the second tap of a double tap.
 */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isGuarded;
}
