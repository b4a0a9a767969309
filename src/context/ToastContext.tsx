import { type PropsWithChildren, type ReactElement, useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastTone } from '../components/Toast';
import { useExpiringState } from '../components/useExpiringState';
import { createRequiredContext } from '../components/create-required-context';

interface ToastState {
  message: string;
  tone: ToastTone;
  durationMs: number;
}

type ShowToast = (message: string, tone?: ToastTone) => void;

const DURATIONS_MS: Record<ToastTone, number> = { success: 1500, warning: 6000, danger: 6000 };

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');

export { useToast };

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useExpiringState<ToastState>();

  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone, durationMs: DURATIONS_MS[tone] }),
    [setToast],
  );

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Toast message={toast.message} tone={toast.tone} onDismiss={() => setToast(null)} />
      )}
    </ToastContext>
  );
}
