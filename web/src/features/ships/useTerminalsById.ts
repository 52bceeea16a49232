import { useMemo } from 'react';

import { type Terminal, useListTerminalsQuery } from 'src/api/generated';

/** From the public route, since a guest cannot read the reference data. */
export function useTerminalsById(): ReadonlyMap<string | null, Terminal> {
  const { currentData: terminals } = useListTerminalsQuery();
  return useMemo(() => new Map(terminals?.map((terminal) => [terminal.id, terminal])), [terminals]);
}
