import { type ReactNode, useEffect } from 'react';
import { useBlocker } from 'react-router';

import { useAsyncAction } from 'web/hooks/useAsyncAction';

import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog shows the error if this rejects. The caller closes it on success. */
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { isWorking, error, runAction } = useAsyncAction();

  return (
    <Dialog title={title} size="small" onClose={() => !isWorking && onCancel()}>
      <p className="muted">{message}</p>
      <ErrorBanner error={error} />
      <div className="row end">
        <Button disabled={isWorking} onClick={onCancel}>
          {cancelLabel}
        </Button>
        <Button
          variant="danger"
          isWorking={isWorking}
          onClick={() => runAction(async () => onConfirm())}
        >
          {confirmLabel}
        </Button>
      </div>
    </Dialog>
  );
}

export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'onConfirm' | 'onCancel'>,
): ReactNode {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}

/** While rendered, asks before a navigation, a reload or closing the tab. */
export function LeavePrompt(): ReactNode {
  const blocker = useBlocker(true);

  useEffect(() => {
    const preventUnload = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', preventUnload);
    return () => removeEventListener('beforeunload', preventUnload);
  }, []);

  if (blocker.state !== 'blocked') return null;
  return <DiscardDialog onConfirm={blocker.proceed} onCancel={blocker.reset} />;
}
