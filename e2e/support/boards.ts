import { addDays } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import type { TestServer } from '../../dev/testing/testServer';

/** Publishes the same job as the Day board of today and tomorrow, one of which Dispatch shows. */
export async function publishDayBoard(server: TestServer, vesselName: string): Promise<void> {
  const { token } = await server.createSession({ isEditor: true });
  const job = { terminal: 'P-4', vesselName, jobCode: 'STRAD', headcount: 7, startTime: '08:00' };
  for (const dayOffset of [0, 1]) {
    const date = addDays(getPortDate(Date.now()), dayOffset);
    const body = { date, session: 'Day', kind: 'final', jobs: [job] };
    await server.sendRequest('POST', '/boards', { token, body });
  }
}
