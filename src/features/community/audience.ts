import type { Audience } from 'src/api/generated';

export const AUDIENCE_LABELS: Record<Audience, string> = {
  All: 'All classes',
  A: 'A class',
  B: 'B class',
  C: 'C class',
  Casual: 'Casuals',
};

export function listAudiences(workerClass: Audience | null | undefined): Audience[] {
  return workerClass ? ['All', workerClass] : ['All'];
}
