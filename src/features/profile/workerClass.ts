import type { WorkerClass } from 'src/api/generated';

export function formatWorkerClass(workerClass: WorkerClass): string {
  return workerClass === 'Casual' ? workerClass : `Class ${workerClass}`;
}
