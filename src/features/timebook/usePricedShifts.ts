import { createSelector } from '@reduxjs/toolkit';

import { selectIsHolidayPayEnabled } from 'src/features/profile/profileState';
import { selectShifts } from 'src/features/records/recordsSlice';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';

import { groupIntoPayWeeks, type PayWeek } from './payWeeks';
import { createShiftPricer, type PricedShift } from './pricedShifts';
import { getRecentWork } from './shiftDefaults';

const selectShiftPricer = createSelector(
  [selectPayTables, selectIsHolidayPayEnabled],
  createShiftPricer,
);

const selectPricedShifts = createSelector(
  [selectShiftPricer, selectShifts],
  (priceShifts, shifts) => priceShifts(shifts),
);

const selectPayWeeks = createSelector([selectPricedShifts, selectPayTables], groupIntoPayWeeks);

const selectOwnBaseRateCents = createSelector(
  [selectPricedShifts],
  (pricedShifts) => getRecentWork(pricedShifts).lastShift?.baseRateCents ?? null,
);

/** The shifts that count, newest first. All screens share one computation. */
export function usePricedShifts(): readonly PricedShift[] {
  return useAppSelector(selectPricedShifts);
}

export function usePayWeeks(): readonly PayWeek[] {
  return useAppSelector(selectPayWeeks);
}

/** The replaced base rate that a new shift starts with. Null is the standard rate. */
export function useOwnBaseRateCents(): number | null {
  return useAppSelector(selectOwnBaseRateCents);
}
