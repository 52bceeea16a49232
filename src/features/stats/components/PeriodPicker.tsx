import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { DateField } from 'src/components/DatePicker';
import { IconButton } from 'src/components/IconButton';
import { SegmentedControl } from 'src/components/SegmentedControl';
import { Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import type { PlainDate } from 'src/utils/plainDate';

import { formatCalendarPeriod, getPeriodRange, type StatsPeriod } from '../statsPeriods';

const UNIT_SEGMENTS = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
  { value: 'custom', label: 'Custom' },
] as const;

interface PeriodPickerProps {
  period: StatsPeriod;
  today: PlainDate;
  onChange: (period: StatsPeriod) => void;
}

export function PeriodPicker({ period, today, onChange }: PeriodPickerProps): ReactNode {
  const range = getPeriodRange(period, today);
  const { start, end } = range;
  const setCustomRange = (newStart: PlainDate, newEnd: PlainDate) =>
    onChange({ unit: 'custom', range: { start: newStart, end: newEnd } });

  return (
    <>
      <SegmentedControl
        label="Period"
        segments={UNIT_SEGMENTS}
        value={period.unit}
        onChange={(unit) => onChange(unit === 'custom' ? { unit, range } : { unit, offset: 0 })}
      />
      {period.unit === 'custom' ? (
        <>
          <DateField
            label="From"
            value={start}
            maxDate={today}
            onChange={(date) => setCustomRange(date, date > end ? date : end)}
          />
          <DateField
            label="To"
            value={end}
            maxDate={today}
            onChange={(date) => setCustomRange(date < start ? date : start, date)}
          />
        </>
      ) : (
        <Row justify="space-between">
          <IconButton
            icon={ChevronLeft}
            label={`Previous ${period.unit}`}
            onPress={() => onChange({ ...period, offset: period.offset - 1 })}
          />
          <Text role="heading" variant="row" align="center" style={{ flexShrink: 1 }}>
            {formatCalendarPeriod(period.unit, start)}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={`Next ${period.unit}`}
            isDisabled={period.offset === 0}
            onPress={() => onChange({ ...period, offset: period.offset + 1 })}
          />
        </Row>
      )}
    </>
  );
}
