import { useEffect } from 'react';

import { useAppDispatch } from 'src/hooks/redux';
import { useIsForeground } from 'src/hooks/useIsForeground';
import { useIsOnline } from 'src/hooks/useIsOnline';
import { useServices } from 'src/hooks/useServices';

import { sendSessionRevocations } from './sessionRevocation';

/** Finishes sign-outs that did not reach the server: at start, in the foreground and online. */
export function useSessionRevocations(): void {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isForeground && isOnline) {
      dispatch(sendSessionRevocations()).catch(crashReporter.captureException);
    }
  }, [dispatch, crashReporter, isForeground, isOnline]);
}
