import { useState } from 'react';

import { type Confirmation, useConfirm } from './ConfirmDialog';
import { showErrorToast, showToast } from './Toast';

export interface ConfirmedAction extends Confirmation {
  run: () => Promise<unknown>;
  successMessage: string;
}

/** Asks for confirmation, runs the action and reports its result in a toast. */
export function useConfirmedAction({ run, successMessage, ...confirmation }: ConfirmedAction): {
  startAction: () => void;
  isRunning: boolean;
} {
  const confirm = useConfirm();
  const [isRunning, setIsRunning] = useState(false);

  async function confirmAndRun(): Promise<void> {
    if (!(await confirm(confirmation))) return;
    setIsRunning(true);
    await run().then(() => showToast({ message: successMessage }), showErrorToast);
    setIsRunning(false);
  }

  return { startAction: () => void confirmAndRun(), isRunning };
}
