import type { Shift, ShiftType } from 'src/features/records/types';
import { addDays, type PlainDate } from 'src/utils/plainDate';

const JOB_CODES = ['LASH', 'LASH', 'LASH', 'HUST', 'HUST', 'AUTO', 'STRAD', 'TOP', 'DOCK', 'CLERK'];
const TERMINAL_IDS = ['husky', 'husky', 'pierce-county', 'washington-united', 'tote', 'blair'];
const VESSEL_NAMES = ['YM Trillion', 'Ever Lucid', 'North Star', 'Midnight Sun', 'ONE Grus', null];
const NOTES = ['Rain, then wind', 'Reefers in bay 22', 'Sent home early', ...Array(9).fill(null)];

/** The share of dates that have a shift of each type. */
type ShiftFrequencies = Record<ShiftType, number>;

export const USUAL_FREQUENCIES: ShiftFrequencies = { Hoot: 0.05, Night: 0.15, Day: 0.55 };

/** Fits 10,000 shifts into about 14 years. */
export const DENSE_FREQUENCIES: ShiftFrequencies = { Hoot: 0.4, Night: 0.7, Day: 0.9 };

/** The Park–Miller generator: the same seed gives the same shifts on every run. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Fictional shifts on and before `endDate`, newest first. */
export function generateShifts(
  count: number,
  endDate: PlainDate = '2026-12-31',
  frequencies: ShiftFrequencies = DENSE_FREQUENCIES,
): Shift[] {
  const getRandom = createRandom(20_260_704);
  const pickItem = <Item>(items: readonly Item[]) =>
    items[Math.floor(getRandom() * items.length)] as Item;

  const shifts: Shift[] = [];
  for (let date = endDate; shifts.length < count; date = addDays(date, -1)) {
    for (const shiftType of ['Hoot', 'Night', 'Day'] as const) {
      if (getRandom() >= frequencies[shiftType]) continue;
      shifts.push({
        id: `00000000-0000-4000-8000-${String(shifts.length).padStart(12, '0')}`,
        date,
        shiftType,
        jobCode: pickItem(JOB_CODES),
        terminalId: pickItem(TERMINAL_IDS),
        vesselName: pickItem(VESSEL_NAMES),
        minutes: shiftType === 'Hoot' ? 300 : 480,
        otMinutes: shiftType === 'Hoot' ? 0 : pickItem([0, 0, 0, 60, 120]),
        baseRateCents: null,
        notes: pickItem(NOTES),
      });
    }
  }
  return shifts.slice(0, count);
}
