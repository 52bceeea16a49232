import { X } from 'lucide-react';
import { type ReactNode, useId, useLayoutEffect, useRef } from 'react';

import { IconButton } from './Button';

interface DialogProps {
  title: string;
  size?: 'small' | 'medium' | 'drawer';
  /** Called for the close button, Escape and a click outside. Without it the dialog cannot be dismissed. */
  onClose?: () => void;
  children: ReactNode;
}

/** A modal dialog, open for as long as it is rendered. */
export function Dialog({ title, size = 'medium', onClose, children }: DialogProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    dialog?.querySelector<HTMLElement>('.control')?.focus();
    // Closing returns the focus to the control that opened the dialog.
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      className="dialog"
      data-size={size}
      // eslint-disable-next-line react/no-unknown-property -- The rule predates this attribute.
      closedby={onClose ? 'any' : 'none'}
      aria-labelledby={titleId}
      onCancel={(event) => {
        // A nested dialog and a dismissed file chooser raise this event too.
        if (event.target !== event.currentTarget) return;
        event.preventDefault();
        onClose?.();
      }}
      onClose={({ currentTarget: dialog }) => {
        // Chromium closes on a second Escape even if `cancel` was prevented.
        if (dialog.isConnected && !dialog.open) dialog.showModal();
      }}
    >
      <div className="dialog-header">
        <h2 id={titleId}>{title}</h2>
        {onClose && <IconButton icon={X} label="Close" onClick={onClose} />}
      </div>
      <div className="dialog-body">{children}</div>
    </dialog>
  );
}
