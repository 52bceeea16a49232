import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { calculatePayBreakdown, type PayBreakdown } from 'src/features/pay/payBreakdown';
import { getStandardHours } from 'src/features/pay/payTables';
import { selectIsHolidayPayEnabled, selectProfile } from 'src/features/profile/profileState';
import { getShiftKey } from 'src/features/records/duplicates';
import { selectShifts } from 'src/features/records/recordsSlice';
import type { Shift } from 'src/features/records/types';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { useToday } from 'src/hooks/useNow';
import { formatHours } from 'src/utils/hours';

import { isFirstShiftOfDate } from './pricedShifts';
import {
  createNewShiftInput,
  getDefaultShiftDate,
  getRecentWork,
  type RecentWork,
  toShiftValues,
} from './shiftDefaults';
import {
  createShiftSchema,
  payFieldsSchema,
  type ShiftFormValues,
  type ShiftInput,
} from './shiftSchema';
import { usePricedShifts } from './usePricedShifts';

export interface ShiftFormState {
  form: UseFormReturn<ShiftFormValues, unknown, ShiftInput>;
  values: ShiftFormValues;
  /** Null if the job has no rate. Undefined while the job or hours are missing or invalid. */
  pay: PayBreakdown | null | undefined;
  recentWork: RecentWork;
  /** Sets fields, and moves a new shift's untouched date and hours along with its type and job. */
  changeValues: (changes: Partial<ShiftFormValues>) => void;
}

interface ShiftFormOptions {
  shiftId: string;
  savedShift: Shift | undefined;
  draft: Partial<ShiftInput> | undefined;
}

export function useShiftForm({ shiftId, savedShift, draft }: ShiftFormOptions): ShiftFormState {
  const tables = useAppSelector(selectPayTables);
  const shifts = useAppSelector(selectShifts);
  const defaultShiftType = useAppSelector(selectProfile)?.defaultShift ?? 'Day';
  const isHolidayPayEnabled = useAppSelector(selectIsHolidayPayEnabled);
  const today = useToday();
  const recentWork = getRecentWork(usePricedShifts());
  const isDateChosenRef = useRef(draft?.date !== undefined);

  const otherShifts = useMemo(() => shifts.filter(({ id }) => id !== shiftId), [shifts, shiftId]);
  const schema = useMemo(() => {
    const existingKeys = new Set(otherShifts.map(getShiftKey));
    // A duplicate from another phone must not block edits of this shift.
    if (savedShift) existingKeys.delete(getShiftKey(savedShift));
    return createShiftSchema({ tables, today, existingKeys });
  }, [otherShifts, savedShift, tables, today]);

  const [defaultValues] = useState(() => {
    const { lastShift } = recentWork;
    const options = { draft, defaultShiftType, lastShift, tables, nowMs: Date.now() };
    return toShiftValues(savedShift ?? createNewShiftInput(options));
  });
  const form = useForm({ defaultValues, resolver: zodResolver(schema), mode: 'onTouched' });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };

  function getStandardValues({ jobCode, shiftType }: ShiftFormValues) {
    const { minutes, otMinutes } = getStandardHours(tables.jobCodesByCode.get(jobCode), shiftType);
    return { hours: formatHours(minutes), otHours: formatHours(otMinutes) };
  }

  function getDependentValues(changes: Partial<ShiftFormValues>): Partial<ShiftFormValues> {
    const currentValues = form.getValues();
    const { hours, otHours } = getStandardValues(currentValues);
    const hasStandardHours = currentValues.hours === hours && currentValues.otHours === otHours;
    const { shiftType } = changes;
    return {
      ...(hasStandardHours && getStandardValues({ ...currentValues, ...changes })),
      ...(shiftType &&
        !isDateChosenRef.current && { date: getDefaultShiftDate(shiftType, Date.now()) }),
    };
  }

  function changeValues(changes: Partial<ShiftFormValues>): void {
    if (changes.date) isDateChosenRef.current = true;
    const allChanges = savedShift ? changes : { ...getDependentValues(changes), ...changes };
    for (const [name, value] of Object.entries(allChanges)) {
      form.setValue(name as keyof ShiftFormValues, value, { shouldDirty: true });
    }
    // The date's error depends on the type, so every field that shows an error is checked again.
    const invalidNames = Object.keys(form.formState.errors) as (keyof ShiftFormValues)[];
    if (invalidNames.length > 0) void form.trigger(invalidNames);
  }

  function calculateLivePay(): ShiftFormState['pay'] {
    const { data } = payFieldsSchema.safeParse(values);
    if (!data || values.jobCode === '') return undefined;
    return calculatePayBreakdown(
      tables,
      { ...values, minutes: data.hours, otMinutes: data.otHours, baseRateCents: data.baseRate },
      isHolidayPayEnabled && isFirstShiftOfDate(values, otherShifts),
    );
  }

  return { form, values, pay: calculateLivePay(), recentWork, changeValues };
}
