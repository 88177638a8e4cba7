import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useState,
} from 'react';

import {useRequiredContext} from './useRequiredContext';

const TOAST_DURATION_MS = 2500;
const LONG_TOAST_DURATION_MS = 6000;

export interface ToastMessage {
  text: string;
  isError?: boolean;
  action?: {label: string; onPress: () => void};
}

/** Replaces the current toast. Null hides it. */
type ShowToast = (toast: ToastMessage | null) => void;

// Two contexts, so that showing a toast renders only the toast host.
const CurrentToastContext = createContext<ToastMessage | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({children}: PropsWithChildren) {
  const [toast, setToast] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const durationMs =
      toast.action || toast.isError
        ? LONG_TOAST_DURATION_MS
        : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ToastProvider');
}

export function useCurrentToast(): ToastMessage | null {
  return useContext(CurrentToastContext);
}
