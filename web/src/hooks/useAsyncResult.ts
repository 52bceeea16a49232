import { useEffect, useState } from 'react';

export interface AsyncResult<Data> {
  /** While `isPending`, this is the result of an earlier `load`. */
  data?: Data;
  error?: unknown;
  isPending: boolean;
  retry: () => void;
}

type Load<Data> = () => Promise<Data>;

/** Calls `load` whenever it or `revision` changes, and ignores the results of superseded calls. */
export function useAsyncResult<Data>(load: Load<Data>, revision?: unknown): AsyncResult<Data> {
  const [attempt, setAttempt] = useState(0);
  const [settled, setSettled] = useState<{
    load: Load<Data>;
    attempt: number;
    data?: Data;
    error?: unknown;
  }>();

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (data) => isCurrent && setSettled({ load, attempt, data }),
      (error: unknown) => isCurrent && setSettled({ load, attempt, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attempt, revision]);

  const isPending = settled?.load !== load || settled.attempt !== attempt;
  return {
    data: settled?.data,
    error: isPending ? undefined : settled.error,
    isPending,
    retry: () => setAttempt(attempt + 1),
  };
}
