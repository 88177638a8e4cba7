import {
  type ComponentRef,
  createContext,
  useContext,
  useEffect,
  useRef,
} from 'react';
import type {TextInput} from 'react-native';

/** False while the enclosing modal is still opening. */
export const CanAutoFocusContext = createContext(true);

/**
 * Returns a ref whose input is focused, if `isEnabled`, once its modal is open.
 * `TextInput`'s own `autoFocus` runs before an Android modal's window has the
 * focus, and so does not open the keyboard.
 */
export function useAutoFocus(isEnabled: boolean) {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const canAutoFocus = useContext(CanAutoFocusContext);

  useEffect(() => {
    if (isEnabled && canAutoFocus) {
      inputRef.current?.focus();
    }
  }, [isEnabled, canAutoFocus]);

  return inputRef;
}
