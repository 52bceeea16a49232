import { createSelector } from '@reduxjs/toolkit';

import { selectIsHolidayPayEnabled } from 'src/features/profile/profileState';
import { selectShifts } from 'src/features/records/recordsSlice';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';

import { groupIntoPayWeeks, type PayWeek } from './payWeeks';
import { type PricedShift, priceShifts } from './pricedShifts';

const selectPricedShifts = createSelector(
  [selectShifts, selectPayTables, selectIsHolidayPayEnabled],
  priceShifts,
);

const selectPayWeeks = createSelector([selectPricedShifts, selectPayTables], groupIntoPayWeeks);

/** The shifts that count, newest first. All screens share one computation. */
export function usePricedShifts(): readonly PricedShift[] {
  return useAppSelector(selectPricedShifts);
}

export function usePayWeeks(): readonly PayWeek[] {
  return useAppSelector(selectPayWeeks);
}
