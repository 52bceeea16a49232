import { getJobTitle, type PayTables } from 'src/features/pay/payTables';
import { normalizeSearchText } from 'src/utils/text';

import type { PricedShift } from './pricedShifts';

/** Returns a search over `pricedShifts` that normalises their text once, for all later queries. */
export function createShiftSearch(
  pricedShifts: readonly PricedShift[],
  tables: PayTables,
): (query: string) => readonly PricedShift[] {
  let searchTexts: string[] | undefined;

  function getSearchText({ shift }: PricedShift): string {
    const terminal = tables.terminalsById.get(shift.terminalId ?? '');
    const jobTitle = getJobTitle(tables, shift.jobCode);
    const { jobCode, vesselName, notes } = shift;
    return normalizeSearchText(
      [jobCode, jobTitle, terminal?.name, terminal?.shortName, vesselName, notes].join(' '),
    );
  }

  return function searchShifts(query) {
    const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return pricedShifts;

    const texts = (searchTexts ??= pricedShifts.map(getSearchText));
    return pricedShifts.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
}
