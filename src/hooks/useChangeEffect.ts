import {useEffect, useRef} from 'react';

/** Calls `onChange` after each change of `value`, and not on mount. */
export function useChangeEffect<Value>(
  value: Value,
  onChange: ((value: Value) => void) | undefined,
): void {
  const previousValue = useRef(value);
  useEffect(() => {
    if (previousValue.current !== value) {
      previousValue.current = value;
      onChange?.(value);
    }
  });
}
