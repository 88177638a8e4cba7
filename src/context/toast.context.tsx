import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useRequiredContext} from './useRequiredContext';

const TOAST_DURATION_MS = 2500;
const LONG_TOAST_DURATION_MS = 6000;

interface ToastMessage {
  text: string;
  isError?: boolean;
  action?: {label: string; onPress: () => void};
}

export interface Toast extends ToastMessage {
  id: number;
}

interface ToastStack {
  /** The oldest first. */
  toasts: Toast[];
  dismissToast: (toastId: number) => void;
}

type ShowToast = (message: ToastMessage) => void;

// Two contexts, so that showing a toast renders only the toast host.
const ToastStackContext = createContext<ToastStack | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

/**
 * Holds the visible toasts. A new toast replaces those without an `action`. One
 * with an `action` stays for its full duration, so each deletion can be undone.
 */
export function ToastProvider({children}: PropsWithChildren) {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const nextId = useRef(0);

  const dismissToast = useCallback((toastId: number) => {
    setToasts(current => current.filter(toast => toast.id !== toastId));
  }, []);

  const showToast = useCallback<ShowToast>(
    message => {
      const id = nextId.current++;
      const durationMs =
        message.action || message.isError
          ? LONG_TOAST_DURATION_MS
          : TOAST_DURATION_MS;
      setToasts(current => [
        ...current.filter(toast => toast.action),
        {...message, id},
      ]);
      setTimeout(() => dismissToast(id), durationMs);
      AccessibilityInfo.announceForAccessibility(message.text);
    },
    [dismissToast],
  );

  const stack = useMemo(() => ({toasts, dismissToast}), [toasts, dismissToast]);
  return (
    <ShowToastContext value={showToast}>
      <ToastStackContext value={stack}>{children}</ToastStackContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ToastProvider');
}

export function useToastStack(): ToastStack {
  return useRequiredContext(ToastStackContext, 'ToastProvider');
}
