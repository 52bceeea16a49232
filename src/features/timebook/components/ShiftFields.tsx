import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from 'src/components/Button';
import { DateField } from 'src/components/DatePicker';
import { SegmentedControl } from 'src/components/SegmentedControl';
import { Row } from 'src/components/Stack';
import { getJobTitle } from 'src/features/pay/payTables';
import { SHIFT_TYPES } from 'src/features/records/types';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { useToday } from 'src/hooks/useNow';
import { playSelectionHaptic } from 'src/services/haptics';
import { addDays, formatWeekday } from 'src/utils/plainDate';
import { joinDetails } from 'src/utils/text';

import { getRepeatedValues } from '../shiftDefaults';
import { getMaxShiftDate, MAX_HOURS, MAX_OT_HOURS } from '../shiftSchema';
import type { ShiftFormState } from '../useShiftForm';
import { BaseRateField } from './BaseRateField';
import { HoursField } from './HoursField';
import { JobField } from './JobField';
import { ShiftTextField } from './ShiftTextField';
import { TerminalField } from './TerminalField';

const SHIFT_TYPE_SEGMENTS = SHIFT_TYPES.map((value) => ({ value, label: value }));

export function SameAsLastButton({ values, recentWork, changeValues }: ShiftFormState): ReactNode {
  const tables = useAppSelector(selectPayTables);
  const { lastShift } = recentWork;
  if (!lastShift) return null;

  const terminal = tables.terminalsById.get(lastShift.terminalId ?? '');
  const location = terminal ? ` at ${terminal.shortName}` : '';
  return (
    <Button
      variant="secondary"
      isCompact
      icon={Repeat}
      label={`Same as last: ${getJobTitle(tables, lastShift.jobCode)}${location}`}
      onPress={() => {
        playSelectionHaptic();
        changeValues(getRepeatedValues(lastShift, values.date));
      }}
    />
  );
}

export function ShiftFields(props: ShiftFormState): ReactNode {
  const { form, values, recentWork, changeValues } = props;
  const { control } = form;
  const { errors } = useFormState({ control });
  const tables = useAppSelector(selectPayTables);
  const today = useToday();

  const dateHint = joinDetails(
    tables.holidaysByDate.get(values.date)?.name,
    values.shiftType === 'Hoot' &&
      `A hoot takes the date of the evening before: this one starts early ${formatWeekday(addDays(values.date, 1))}.`,
  );

  return (
    <>
      <SegmentedControl
        label="Shift type"
        segments={SHIFT_TYPE_SEGMENTS}
        value={values.shiftType}
        onChange={(shiftType) => changeValues({ shiftType })}
      />
      <DateField
        label="Date"
        value={values.date}
        maxDate={getMaxShiftDate(today)}
        hint={dateHint}
        error={errors.date?.message}
        onChange={(date) => changeValues({ date })}
      />
      <JobField
        values={values}
        recentCodes={recentWork.jobCodes}
        error={errors.jobCode?.message}
        onChange={(jobCode) => changeValues({ jobCode })}
      />
      <Row gap="md" align="flex-start">
        <HoursField control={control} name="hours" label="Hours" maxHours={MAX_HOURS} />
        <HoursField control={control} name="otHours" label="Overtime" maxHours={MAX_OT_HOURS} />
      </Row>
      <TerminalField
        value={values.terminalId}
        onChange={(terminalId) => changeValues({ terminalId })}
      />
      <ShiftTextField
        control={control}
        name="vesselName"
        label="Ship"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ShiftTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
      <BaseRateField {...props} />
    </>
  );
}
