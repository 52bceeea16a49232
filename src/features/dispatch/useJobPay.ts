import type { Board, Job } from 'src/api/generated';
import { selectIsHolidayPayEnabled } from 'src/features/profile/profileState';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';

import { calculateJobPay, convertJobToShift, type JobPay, type JobShift } from './jobPay';

export function useJobPay(board: Board, job: Job): { pay: JobPay | null; shift: JobShift } {
  const tables = useAppSelector(selectPayTables);
  const isHolidayPayEnabled = useAppSelector(selectIsHolidayPayEnabled);

  return {
    pay: calculateJobPay(tables, board, job, isHolidayPayEnabled),
    shift: convertJobToShift(tables, board, job),
  };
}
