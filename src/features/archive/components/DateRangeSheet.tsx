import { type ReactNode, useState } from 'react';

import { Button } from 'src/components/Button';
import { Chip, ChipRow } from 'src/components/Chip';
import { MonthGrid } from 'src/components/MonthGrid';
import { Sheet } from 'src/components/Sheet';
import { Text } from 'src/components/Text';
import { useToday } from 'src/hooks/useNow';
import { addDays, formatDateWithYear, type PlainDate } from 'src/utils/plainDate';

export interface DateRange {
  startDate?: PlainDate | null;
  endDate?: PlainDate | null;
}

interface DateRangeSheetProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

function listPresets(today: PlainDate): (DateRange & { label: string })[] {
  const year = Number(today.slice(0, 4));
  return [
    { label: 'Last 7 days', startDate: addDays(today, -6), endDate: today },
    { label: 'Last 30 days', startDate: addDays(today, -29), endDate: today },
    ...[year, year - 1, year - 2].map((presetYear) => ({
      label: String(presetYear),
      startDate: `${presetYear}-01-01`,
      endDate: `${presetYear}-12-31`,
    })),
  ];
}

export function DateRangeSheet({ range, onChange, onClose }: DateRangeSheetProps): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(range.startDate ?? today);
  const [firstChoice, setFirstChoice] = useState<PlainDate | null>(null);

  function applyRange({ startDate, endDate }: DateRange): void {
    onChange({ startDate, endDate });
    onClose();
  }

  function chooseDate(date: PlainDate): void {
    if (firstChoice === null) return setFirstChoice(date);
    const [startDate, endDate] = [firstChoice, date].sort();
    applyRange({ startDate, endDate });
  }

  return (
    <Sheet title="Dates" isVisible onClose={onClose}>
      <ChipRow>
        {listPresets(today).map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.startDate === range.startDate && preset.endDate === range.endDate}
            onPress={() => applyRange(preset)}
          />
        ))}
      </ChipRow>
      <Text aria-live="polite" color={firstChoice ? 'accent' : 'textMuted'}>
        {firstChoice
          ? `From ${formatDateWithYear(firstChoice)}. Now tap the last day.`
          : 'Or tap the first day, then the last.'}
      </Text>
      <MonthGrid
        month={month}
        onChangeMonth={setMonth}
        selectedDate={firstChoice}
        maxDate={addDays(today, 1)}
        onSelectDate={chooseDate}
      />
      {firstChoice ? (
        <Button variant="outline" label="Only that day" onPress={() => chooseDate(firstChoice)} />
      ) : (
        <Button variant="outline" label="Any date" onPress={() => applyRange({})} />
      )}
    </Sheet>
  );
}
