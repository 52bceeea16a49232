import { useMemo } from 'react';

import { selectIsHolidayPayEnabled } from 'src/features/profile/profileState';
import { selectPayStubs } from 'src/features/records/recordsSlice';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { usePricedShifts } from 'src/features/timebook/usePricedShifts';
import { useAppSelector } from 'src/hooks/redux';
import { getMonthStart, type PlainDate } from 'src/utils/plainDate';

import { createPayrollMonth, type PayrollMonth } from './payrollMonth';

/** The paydays and holidays of the month that contains `date`. */
export function usePayrollMonth(date: PlainDate): PayrollMonth {
  const tables = useAppSelector(selectPayTables);
  const payStubs = useAppSelector(selectPayStubs);
  const isHolidayPayEnabled = useAppSelector(selectIsHolidayPayEnabled);
  const pricedShifts = usePricedShifts();
  const monthStart = getMonthStart(date);

  return useMemo(
    () => createPayrollMonth({ tables, pricedShifts, payStubs, isHolidayPayEnabled }, monthStart),
    [tables, pricedShifts, payStubs, isHolidayPayEnabled, monthStart],
  );
}
