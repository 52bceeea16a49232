import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppDispatch } from 'src/hooks/redux';
import { useServices } from 'src/hooks/useServices';
import { UserFacingError } from 'src/services/apiError';
import type { AppThunk } from 'src/store/types';

import type { ReportProgress } from './types';

export type CreatePassphraseThunk = (
  passphrase: string,
  onProgress: ReportProgress,
) => AppThunk<Promise<void>>;

interface PassphraseTask {
  /** Null unless the task is running. */
  fraction: number | null;
  error: unknown;
  clearError(): void;
  /** Resolves to true on success. Does nothing while the task is running. */
  runTask(passphrase: string): Promise<boolean>;
}

/** The progress and the error of a thunk that derives a key, which takes seconds on a phone. */
export function usePassphraseTask(createThunk: CreatePassphraseThunk): PassphraseTask {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const [fraction, setFraction] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const isRunningRef = useRef(false);

  async function runTask(passphrase: string): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    Keyboard.dismiss();
    setError(null);
    setFraction(0);
    try {
      await dispatch(createThunk(passphrase, setFraction));
      return true;
    } catch (taskError) {
      if (!(taskError instanceof UserFacingError)) crashReporter.captureException(taskError);
      setError(taskError);
      return false;
    } finally {
      isRunningRef.current = false;
      setFraction(null);
    }
  }

  return { fraction, error, clearError: () => setError(null), runTask };
}
