import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Whether the phone has a network. The server may still be unreachable over it. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}
