import type { ReactNode } from 'react';

import type { ShiftType, WorkerClass } from 'src/api/generated';
import { Field } from 'src/components/Field';
import { SegmentedControl } from 'src/components/SegmentedControl';
import { SwitchRow } from 'src/components/SwitchRow';
import { TextField } from 'src/components/TextField';
import { SHIFT_TYPES } from 'src/features/records/types';

import { WORK_NUMBER_MAX_LENGTH } from '../workNumber';

interface ChoiceProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
}

const CLASS_SEGMENTS = (['A', 'B', 'C', 'Casual'] as const).map((value) => ({
  value,
  label: value,
}));
const SHIFT_SEGMENTS = SHIFT_TYPES.map((value) => ({
  value,
  label: value,
}));

export function WorkerClassField({ error, ...props }: ChoiceProps<WorkerClass>): ReactNode {
  return (
    <Field label="Class" error={error}>
      <SegmentedControl label="Class" segments={CLASS_SEGMENTS} {...props} />
    </Field>
  );
}

export function DefaultShiftField(props: ChoiceProps<ShiftType>): ReactNode {
  return (
    <Field label="Default shift" hint="New timebook entries start with this shift.">
      <SegmentedControl label="Default shift" segments={SHIFT_SEGMENTS} {...props} />
    </Field>
  );
}

interface WorkNumberFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  label?: string;
  hint?: string;
  error?: string;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

export function WorkNumberField(props: WorkNumberFieldProps): ReactNode {
  return (
    <TextField
      label="Work number"
      placeholder="3 to 7 digits"
      inputMode="numeric"
      enterKeyHint="done"
      autoComplete="off"
      maxLength={WORK_NUMBER_MAX_LENGTH}
      {...props}
    />
  );
}

export function HolidayPayRow(props: {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactNode {
  return (
    <SwitchRow
      title="Holiday pay"
      subtitle="Adds 8 hours on paid holidays. Casuals normally get none."
      {...props}
    />
  );
}
