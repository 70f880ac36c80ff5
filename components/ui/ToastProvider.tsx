import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastOptions } from './Toast';

type ShowToast = (options: ToastOptions) => void;

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a toast at the top of the screen, replacing the current one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast must be called inside UiProvider');
  }
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions>();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(undefined)} />}
    </ToastContext>
  );
}
