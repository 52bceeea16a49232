import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { api, type Terminal, type VesselList } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { selectReferenceData } from 'src/features/referenceData/referenceDataSelectors';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { useAppSelector } from 'src/hooks/redux';
import { useIsForeground } from 'src/hooks/useIsForeground';

const REFRESH_INTERVAL_MS = 60_000;
/** How often texts such as "2 min ago" and the stale tag are brought up to date. */
export const CLOCK_INTERVAL_MS = 15_000;

/** Query options that refresh positions only while this screen is in view. */
export function usePositionPolling(): { pollingInterval: number } {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return { pollingInterval: isFocused && isForeground ? REFRESH_INTERVAL_MS : 0 };
}

export function useVesselList(): QueryState<VesselList> {
  return useCachedQuery(api.endpoints.listVessels, undefined, usePositionPolling());
}

/** Guests have no reference data, so this reads the public list. A null id finds nothing. */
export function useTerminalsById(): ReadonlyMap<string | null, Terminal> {
  const { currentData } = useCachedQuery(api.endpoints.listTerminals, undefined);
  const knownTerminals = useAppSelector((state) => selectReferenceData(state).terminals);
  const terminals = currentData ?? knownTerminals;
  return useMemo(() => new Map(terminals.map((terminal) => [terminal.id, terminal])), [terminals]);
}
