import fc from 'fast-check';

import { HOUR_MS, YEAR_MS } from 'src/testing/backup/clock';
import { ProcessKilledError, type SimulatedPhone } from 'src/testing/backup/simulatedPhone';
import { PHONE_COUNT, type Step, SyncSimulation } from 'src/testing/backup/syncSimulation';
import { createTestAccount } from 'src/testing/backup/testAccount';

import { setUpInspectableServer } from '../../testing/inspectableServer';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 15);
const SEED = Number(process.env.SYNC_SEED ?? 23);
const SEQUENCE_TIMEOUT_MS = 30_000;

const STEP_WEIGHTS: Record<Step['kind'], number> = {
  create: 5,
  createCopy: 1,
  edit: 6,
  delete: 1,
  deleteAndUndo: 1,
  deleteWithUndoOpen: 1,
  resolveDuplicate: 2,
  savePayStub: 2,
  sync: 7,
  syncWithDroppedResponse: 3,
  syncWithRestart: 3,
  syncWithConcurrentEdit: 3,
  syncWithConcurrentPush: 2,
  toggleNetwork: 2,
  changeClock: 1,
  snapshotServer: 1,
  restoreServer: 1,
};

const clockOffsetArbitrary = fc.constantFrom(0, HOUR_MS, -HOUR_MS, YEAR_MS, -YEAR_MS);

const stepArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind as Step['kind']),
      weight,
    })),
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  choice: fc.nat(999),
  clockOffsetMs: clockOffsetArbitrary,
});

const server = setUpInspectableServer();

function readTimebook({ shifts, state }: SimulatedPhone) {
  return {
    shifts,
    payStubs: [...state.records.payStubs].sort((a, b) => a.payday.localeCompare(b.payday)),
    waitingChangeCount: state.records.waitingChangeCount,
    failure: state.backup.failure,
  };
}

async function checkSequence(clockOffsetsMs: number[], steps: Step[]) {
  const account = await createTestAccount(server);
  const simulation = await SyncSimulation.start(account, clockOffsetsMs);
  for (const step of steps) await simulation.runStep(step);
  await simulation.syncUntilIdle();

  const cloudTimebook = readTimebook(await account.createUnlockedPhone());
  const finalIds = new Set(cloudTimebook.shifts.map(({ id }) => id));
  const returnedIds = [...simulation.deletedIds].filter((id) => finalIds.has(id));
  const vanishedShifts = simulation.savedVersions.filter(
    ({ id }) =>
      !finalIds.has(id) && !simulation.deletedIds.has(id) && !simulation.isCopyOfLowerId(id),
  );

  for (const phone of simulation.phones) {
    expect(readTimebook(phone)).toEqual(cloudTimebook);
    expect(phone.reportedErrors.filter((error) => !(error instanceof ProcessKilledError))).toEqual(
      [],
    );
  }
  expect(returnedIds).toEqual([]);
  expect(vanishedShifts).toEqual([]);
  for (const shift of cloudTimebook.shifts) {
    expect(simulation.savedVersions).toContainEqual(shift);
    expect(simulation.supersededVersions).not.toContainEqual(shift);
  }
  expect(cloudTimebook.payStubs.map(({ payday }) => payday)).toEqual(
    [...simulation.savedPaydays].sort(),
  );
}

test(
  'three phones converge, no deleted shift returns and no saved shift vanishes',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(clockOffsetArbitrary, { minLength: PHONE_COUNT, maxLength: PHONE_COUNT }),
        fc.array(stepArbitrary, { minLength: 20, maxLength: 50, size: 'max' }),
        checkSequence,
      ),
      { seed: SEED, numRuns: SEQUENCE_COUNT, unbiased: true, endOnFailure: true },
    ),
  SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS,
);
