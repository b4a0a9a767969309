import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastTone } from '../components/Toast';
import { createRequiredContext } from '../components/create-required-context';

type ShowToast = (message: string, tone?: ToastTone) => void;

const DURATIONS_MS: Record<ToastTone, number> = { success: 1500, warning: 6000, danger: 6000 };

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');

export { useToast };

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    // The timeout can fire after a newer toast is requested and before that toast is rendered.
    const hideIfCurrent = (): void => setToast((current) => (current === toast ? null : current));
    const timeoutId = setTimeout(hideIfCurrent, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
