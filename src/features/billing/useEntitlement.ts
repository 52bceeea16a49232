import type { Entitlement } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { selectLockedShiftCount } from 'src/features/backup/backupSlice';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { usePricedShifts } from 'src/features/timebook/usePricedShifts';
import { useAppSelector } from 'src/hooks/redux';
import { useNow } from 'src/hooks/useNow';

import { entitlementEndpoint, selectEntitlement } from './entitlementState';
import { calculateShiftAllowance, type ShiftAllowance } from './shiftAllowance';

/** Fetches the entitlement and keeps it for offline use. */
export function useEntitlementQuery(): QueryState<Entitlement> {
  return useCachedQuery(entitlementEndpoint, undefined);
}

/** Reads the stored entitlement only, so it never waits for the network. */
export function useShiftAllowance(): ShiftAllowance {
  const entitlement = useAppSelector(selectEntitlement);
  const shiftCount = usePricedShifts().length + useAppSelector(selectLockedShiftCount);
  return calculateShiftAllowance(entitlement, shiftCount, useNow(60_000));
}
