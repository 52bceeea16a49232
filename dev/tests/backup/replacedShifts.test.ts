import { commitDeletions, deleteShift } from 'src/features/records/recordsThunks';
import { createTestAccount } from 'src/testing/backup/testAccount';
import { createShift } from 'src/testing/timebookFixtures';

import { setUpInspectableServer } from '../../testing/inspectableServer';

const server = setUpInspectableServer();

test('a shift logged again during its undo period survives a sync of another phone', async () => {
  const original = createShift({ id: '10000000-0000-4000-8000-000000000000' });
  const replacement = { ...original, id: '20000000-0000-4000-8000-000000000000' };
  const account = await createTestAccount(server);
  const first = await account.createUnlockedPhone();
  await first.saveShifts(original);
  await first.runSync();
  await first.dispatch(deleteShift(original.id));
  await first.saveShifts(replacement);
  await first.runSync();

  const second = await account.createUnlockedPhone();
  await first.dispatch(commitDeletions([original.id]));
  await first.runSync();
  await second.runSync();

  expect([first.shifts, second.shifts]).toEqual([[replacement], [replacement]]);
});
