import { groupBy } from 'src/utils/collections';

import type { RecordContent, Shift } from './types';

/** A timebook holds one shift for each key. It is stored, as the record's `natural_key`. */
export function getShiftKey({ date, shiftType }: Pick<Shift, 'date' | 'shiftType'>): string {
  return `${date} ${shiftType}`;
}

/** Two live records with the same natural key are duplicates. */
export function getNaturalKey(content: RecordContent): string {
  return 'payday' in content ? content.payday : getShiftKey(content);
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
