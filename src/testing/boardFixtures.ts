import type { Board, DispatchTime, Job } from 'src/api/generated';

export function createJob(fields: Partial<Job> = {}): Job {
  return {
    id: 'job-1',
    terminalId: 'husky',
    vesselName: 'Example Star',
    jobCode: 'LASH',
    title: 'Lasher',
    headcount: 18,
    startTime: '08:00',
    minutes: null,
    otMinutes: null,
    payLines: null,
    note: null,
    headcountChange: null,
    isNew: false,
    ...fields,
  };
}

export function createBoard(fields: Partial<Board> = {}): Board {
  return {
    id: 'board-1',
    date: '2027-01-12',
    session: 'Day',
    kind: 'early',
    publishedAt: '2027-01-11T22:05:00Z',
    jobs: [createJob()],
    earlyHeadcount: null,
    removedJobs: [],
    ...fields,
  };
}

export const DAILY_SCHEDULE: DispatchTime[] = [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => [
  { session: 'Day', weekday, time: '06:45' },
  { session: 'Night', weekday, time: '16:30' },
]);
