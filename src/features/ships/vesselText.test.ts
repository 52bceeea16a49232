import { createVessel, SHIP_FIXTURE_TIME } from 'src/testing/shipFixtures';

import { formatVesselDetail, formatVesselTime } from './vesselText';

const NOW_MS = Date.parse(SHIP_FIXTURE_TIME);
const THIS_MORNING = '2027-01-12T03:10:00-08:00';

test.each([
  [{}, 'ETA 2:00 PM'],
  [{ isEtaEstimated: true }, 'ETA about 2:00 PM'],
  [{ eta: '2027-01-19T05:00:00-08:00' }, 'ETA Jan 19, 5:00 AM'],
  [{ eta: null, isAtAnchor: true }, 'Waiting'],
  [{ status: 'at_berth' }, 'ETD Thu 4:00 AM'],
  [{ status: 'at_berth', etd: THIS_MORNING }, 'ETD was 3:10 AM'],
  [{ status: 'at_berth', etd: null }, 'No ETD yet'],
  [{ status: 'outbound', etd: THIS_MORNING }, 'Left 3:10 AM'],
  [{ status: 'outbound', etd: THIS_MORNING, isConfirmed: false }, 'ETD was 3:10 AM'],
] as const)('the time of %j is "%s"', (fields, expectedText) => {
  expect(formatVesselTime(createVessel(fields), NOW_MS)).toBe(expectedText);
});

test.each([
  [{}, 'PCT · 14 kn · 31 nm out'],
  [{ isAtAnchor: true }, 'PCT · At anchor'],
  [{ positionAt: '2027-01-12T10:00:00-08:00' }, 'PCT · seen 2 h ago'],
  [{ status: 'at_berth' }, 'PCT · Containers'],
] as const)('the detail of %j is "%s"', (fields, expectedText) => {
  expect(formatVesselDetail(createVessel(fields), 'PCT', NOW_MS)).toBe(expectedText);
});
