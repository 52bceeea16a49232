import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { ReactNode } from 'react';

import { addDays, formatDate, formatMonthYear, getMonthStart } from 'src/utils/plainDate';

import { IconButton } from './Button';

interface StepperProps {
  label: string;
  /** What one step is, for the buttons' labels: "day", "page". */
  unit: string;
  /** Omit a handler to disable its button. */
  onPrevious?: () => void;
  onNext?: () => void;
}

export function Stepper({ label, unit, onPrevious, onNext }: StepperProps): ReactNode {
  return (
    <div className="stepper">
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        disabled={!onPrevious}
        onClick={onPrevious}
      />
      <span aria-live="polite">{label}</span>
      <IconButton icon={ChevronRight} label={`Next ${unit}`} disabled={!onNext} onClick={onNext} />
    </div>
  );
}

interface DateStepperProps {
  date: string;
  onChange: (date: string) => void;
}

export function DayStepper({
  date,
  maxDate,
  onChange,
}: DateStepperProps & { maxDate?: string }): ReactNode {
  return (
    <Stepper
      label={formatDate(date)}
      unit="day"
      onPrevious={() => onChange(addDays(date, -1))}
      onNext={maxDate && date >= maxDate ? undefined : () => onChange(addDays(date, 1))}
    />
  );
}

export function MonthStepper({ date, onChange }: DateStepperProps): ReactNode {
  return (
    <Stepper
      label={formatMonthYear(date)}
      unit="month"
      onPrevious={() => onChange(getMonthStart(date, -1))}
      onNext={() => onChange(getMonthStart(date, 1))}
    />
  );
}

export function YearStepper({
  year,
  onChange,
}: {
  year: string;
  onChange: (year: string) => void;
}): ReactNode {
  return (
    <Stepper
      label={year}
      unit="year"
      onPrevious={() => onChange(String(Number(year) - 1))}
      onNext={() => onChange(String(Number(year) + 1))}
    />
  );
}
