import type { PayWeek } from './payWeeks';
import type { PricedShift } from './pricedShifts';

export type TimebookItem =
  | { type: 'week'; key: string; week: PayWeek }
  | { type: 'shift'; key: string; pricedShift: PricedShift; isFirst: boolean; isLast: boolean };

/** Flattens the weeks into the rows of a virtualised list. */
export function createTimebookItems(weeks: readonly PayWeek[]): TimebookItem[] {
  const items: TimebookItem[] = [];
  for (const week of weeks) {
    items.push({ type: 'week', key: week.period.start, week });
    week.pricedShifts.forEach((pricedShift, index, { length }) => {
      const key = pricedShift.shift.id;
      items.push({
        type: 'shift',
        key,
        pricedShift,
        isFirst: index === 0,
        isLast: index === length - 1,
      });
    });
  }
  return items;
}
