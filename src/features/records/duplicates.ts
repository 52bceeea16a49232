import { groupBy } from 'src/utils/collections';

import type { RecordContent, Shift } from './types';

/** Two live records with the same natural key are duplicates. */
export function getNaturalKey(content: RecordContent): string {
  return 'payday' in content ? content.payday : `${content.date} ${content.shiftType}`;
}

export function hasSameDetails<Content extends RecordContent>(
  first: Content,
  second: Content,
): boolean {
  const fields = Object.keys(first) as (keyof Content)[];
  return fields.every((field) => field === 'id' || first[field] === second[field]);
}

/** Duplicates that differ, so the worker has to choose. Newest date first, each group by id. */
export function findConflictingShifts(shifts: readonly Shift[]): Shift[][] {
  return [...groupBy(shifts, getNaturalKey)]
    .filter(([, group]) => group.length > 1 && !hasOnlyCopies(group))
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? 1 : -1))
    .map(([, group]) => group.sort((first, second) => (first.id < second.id ? -1 : 1)));
}

function hasOnlyCopies([first, ...others]: Shift[]): boolean {
  return others.every((other) => first && hasSameDetails(first, other));
}
