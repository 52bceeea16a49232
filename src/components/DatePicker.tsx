import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useToday } from 'src/hooks/useNow';
import { createStylesHook } from 'src/theme/theme';
import {
  addDays,
  formatDate,
  formatMonthDay,
  formatRelativeDate,
  formatWeekdayDay,
  type PlainDate,
} from 'src/utils/plainDate';

import type { FieldProps } from './Field';
import { IconButton } from './IconButton';
import { MonthGrid } from './MonthGrid';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateChoiceProps<Value> {
  value: Value;
  onChange: (date: PlainDate) => void;
  maxDate?: PlainDate;
}

function DateSheet({
  value,
  onChange,
  maxDate,
  onClose,
}: DateChoiceProps<PlainDate | null> & { onClose: () => void }): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(value ?? today);

  return (
    <Sheet title="Choose a date" isVisible onClose={onClose}>
      <MonthGrid
        month={month}
        onChangeMonth={setMonth}
        selectedDate={value}
        maxDate={maxDate}
        onSelectDate={(date) => {
          onChange(date);
          onClose();
        }}
      />
    </Sheet>
  );
}

function formatFieldDate(date: PlainDate, today: PlainDate): string {
  const relativeDate = formatRelativeDate(date, today);
  if (relativeDate !== formatDate(date)) return `${relativeDate}, ${formatDate(date)}`;
  const year = date.slice(0, 4);
  return today.startsWith(year) ? relativeDate : `${relativeDate}, ${year}`;
}

export function DateField({
  value,
  onChange,
  maxDate,
  ...fieldProps
}: DateChoiceProps<PlainDate | null> & FieldProps & { placeholder?: string }): ReactNode {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={CalendarDays}
        value={value && formatFieldDate(value, today)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          value={value}
          onChange={onChange}
          maxDate={maxDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** "Tue 12" within a week of today. Further off, the month says more than the weekday. */
function formatStepperDate(date: PlainDate, today: PlainDate): string {
  const isNear = date > addDays(today, -7) && date < addDays(today, 7);
  return isNear ? formatWeekdayDay(date) : formatMonthDay(date);
}

/** Steps one day at a time. Pressing the date opens a calendar. */
export function DateStepper(props: DateChoiceProps<PlainDate>): ReactNode {
  const { value, onChange, maxDate } = props;
  const styles = useStyles();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label="Previous day"
        size={18}
        onPress={() => onChange(addDays(value, -1))}
      />
      <Touchable
        aria-label={`Date: ${formatDate(value)}`}
        onPress={() => setIsOpen(true)}
        style={styles.date}
      >
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3} isTabular>
          {formatStepperDate(value, today)}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label="Next day"
        size={18}
        isDisabled={maxDate !== undefined && value >= maxDate}
        onPress={() => onChange(addDays(value, 1))}
      />
      {isOpen && <DateSheet {...props} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 48,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  date: { alignItems: 'center', justifyContent: 'center', marginHorizontal: -6 },
}));
