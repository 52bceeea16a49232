import type { Board, Job } from 'src/api/generated';
import { selectIsHolidayPayEnabled } from 'src/features/profile/profileState';
import { selectShifts } from 'src/features/records/recordsSlice';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { isFirstShiftOfDate } from 'src/features/timebook/pricedShifts';
import { useOwnBaseRateCents } from 'src/features/timebook/usePricedShifts';
import { useAppSelector } from 'src/hooks/redux';

import { calculateJobPay, convertJobToShift, type JobPay, type JobShift } from './jobPay';

interface PricedJob {
  pay: JobPay | null;
  shift: JobShift & { baseRateCents: number | null };
}

/** The job as a shift, and what that shift would gross in this worker's timebook. */
export function useJobPay(board: Board, job: Job): PricedJob {
  const tables = useAppSelector(selectPayTables);
  const baseRateCents = useOwnBaseRateCents();
  const shift = { ...convertJobToShift(tables, board, job), baseRateCents };
  const receivesHolidayPay = useAppSelector(
    (state) =>
      tables.holidaysByDate.has(shift.date) &&
      selectIsHolidayPayEnabled(state) &&
      isFirstShiftOfDate(shift, selectShifts(state)),
  );

  return { pay: calculateJobPay(tables, board, job, receivesHolidayPay, baseRateCents), shift };
}
