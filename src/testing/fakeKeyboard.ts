import {useSyncExternalStore} from 'react';

interface KeyboardState {
  isVisible: boolean;
  height: number;
}

let state: KeyboardState = {isVisible: false, height: 0};
const listeners = new Set<() => void>();

export function setKeyboardVisible(isVisible: boolean, height = 300): void {
  state = {isVisible, height};
  listeners.forEach(listener => listener());
}

function subscribeToKeyboard(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Replaces the library's mock of this hook, whose state never changes. */
export function useKeyboardState<Value>(
  selector: (state: KeyboardState) => Value,
): Value {
  return useSyncExternalStore(subscribeToKeyboard, () => selector(state));
}
