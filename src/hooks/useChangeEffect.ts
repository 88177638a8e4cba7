import {useEffect, useRef} from 'react';

/** Calls `onChange` after each change of `value`, and not on mount. */
export function useChangeEffect<Value>(
  value: Value,
  onChange: ((value: Value, previousValue: Value) => void) | undefined,
): void {
  const valueRef = useRef(value);
  useEffect(() => {
    const previousValue = valueRef.current;
    if (previousValue !== value) {
      valueRef.current = value;
      onChange?.(value, previousValue);
    }
  });
}
