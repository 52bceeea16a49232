import type { SpinDay, SpinStatus } from 'src/api/generated';
import { addDays } from 'src/utils/plainDate';

/** Consecutive days from 2027-01-12. A number is a position on the B list. */
export function createSpinDays(...values: (number | SpinStatus)[]): SpinDay[] {
  return values.map((value, dayOffset) => ({
    date: addDays('2027-01-12', dayOffset),
    status: typeof value === 'number' ? 'ranked' : value,
    spins: typeof value === 'number' ? [{ spinList: 'B', position: value }] : [],
    postedLists: value === 'notPosted' ? [] : ['A', 'B', 'C'],
  }));
}
