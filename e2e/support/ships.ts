import type { Vessel, VesselList } from 'src/api/generated';

import type { TestServer } from '../../dev/testing/testServer';

/** A sample ship, chosen by what it is doing now, since the ships move with the clock. */
export async function findVessel(
  server: TestServer,
  isMatch: (vessel: Vessel) => boolean,
): Promise<Vessel> {
  const { vessels } = await server.sendRequest<VesselList>('GET', '/vessels');
  const vessel = vessels.find(isMatch);
  if (!vessel) throw new Error(`None of the ${vessels.length} vessels matches ${isMatch}`);
  return vessel;
}
