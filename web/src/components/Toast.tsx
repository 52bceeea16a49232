import { CircleCheck } from 'lucide-react';
import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';

const TOAST_DURATION_MS = 5_000;

const ToastContext = createContext<(message: string) => void>(() => {});

/** Confirms a result. Errors belong beside the control that caused them. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // An object, so that the same message shown twice restarts the timer.
  const [toast, setToast] = useState<{ message: string }>();
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <div className="toast-region" role="status">
        {toast && (
          <div className="toast">
            <CircleCheck size={18} />
            {toast.message}
          </div>
        )}
      </div>
    </ToastContext>
  );
}
