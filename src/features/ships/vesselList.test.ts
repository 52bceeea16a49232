import { createVessel } from 'src/testing/shipFixtures';

import { groupVesselsByDay } from './vesselList';

test('ships that are late or at berth stand under today, inbound first', () => {
  const days = groupVesselsByDay(
    [
      createVessel({ id: 'tomorrow', status: 'scheduled', eta: '2027-01-13T01:00:00-08:00' }),
      createVessel({ id: 'berthed', status: 'at_berth', eta: null }),
      createVessel({ id: 'late', eta: '2027-01-11T23:00:00-08:00' }),
    ],
    '2027-01-12',
  );

  expect(days).toMatchObject([
    { date: '2027-01-12', vessels: [{ id: 'late' }, { id: 'berthed' }] },
    { date: '2027-01-13', vessels: [{ id: 'tomorrow' }] },
  ]);
});
