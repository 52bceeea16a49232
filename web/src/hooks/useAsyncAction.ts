import { useState } from 'react';

export interface AsyncAction {
  isWorking: boolean;
  /** What the last run rejected with. */
  error: unknown;
  /** Never rejects. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
}

export function useAsyncAction(): AsyncAction {
  const [isWorking, setIsWorking] = useState(false);
  const [error, setError] = useState<unknown>();

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    setIsWorking(true);
    setError(undefined);
    try {
      await action();
    } catch (actionError) {
      setError(actionError);
    } finally {
      setIsWorking(false);
    }
  }

  return { isWorking, error, runAction };
}
