import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from 'src/hooks/useNow';
import { createStylesHook } from 'src/theme/theme';
import {
  formatLongDate,
  formatMonthYear,
  getDayOfMonth,
  getMonthStart,
  listMonthWeeks,
  type PlainDate,
} from 'src/utils/plainDate';
import { joinDetails } from 'src/utils/text';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MonthGridProps {
  /** Any date in the month to show. */
  month: PlainDate;
  /** Receives the first day of the new month. */
  onChangeMonth: (month: PlainDate) => void;
  selectedDate: PlainDate | null;
  onSelectDate: (date: PlainDate) => void;
  maxDate?: PlainDate;
  /** Dots or a figure under a day's number. */
  renderMarker?: (date: PlainDate) => ReactNode;
  /** The marker in words, for screen readers. */
  describeMarker?: (date: PlainDate) => string | undefined;
}

export function MonthGrid({
  month,
  onChangeMonth,
  selectedDate,
  onSelectDate,
  maxDate,
  renderMarker,
  describeMarker,
}: MonthGridProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const isPastMaxDate = (date: PlainDate): boolean => maxDate !== undefined && date > maxDate;

  return (
    <View>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => onChangeMonth(getMonthStart(month, -1))}
        />
        <Text role="heading" variant="row" align="center" style={styles.heading}>
          {formatMonthYear(month)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={isPastMaxDate(getMonthStart(month, 1))}
          onPress={() => onChangeMonth(getMonthStart(month, 1))}
        />
      </Row>
      <Row aria-hidden>
        {[...'SMTWTFS'].map((initial, index) => (
          <Text key={index} variant="caption" color="textMuted" style={styles.weekday}>
            {initial}
          </Text>
        ))}
      </Row>
      {listMonthWeeks(month).map((week, weekIndex) => (
        <Row key={weekIndex} align="stretch">
          {week.map((date, index) =>
            date === null ? (
              <View key={index} style={styles.day} />
            ) : (
              <Touchable
                key={index}
                aria-label={joinDetails(formatLongDate(date), describeMarker?.(date))}
                aria-selected={date === selectedDate}
                disabled={isPastMaxDate(date)}
                onPress={() => onSelectDate(date)}
                style={[styles.day, date === selectedDate && styles.selectedDay]}
              >
                <Text
                  variant={date === today || date === selectedDate ? 'bodyStrong' : 'body'}
                  color={date === today ? 'accent' : 'text'}
                  maxFontSizeMultiplier={1.3}
                  isTabular
                >
                  {getDayOfMonth(date)}
                </Text>
                {renderMarker && <View style={styles.marker}>{renderMarker(date)}</View>}
              </Touchable>
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  heading: { flexShrink: 1 },
  weekday: { flex: 1, textAlign: 'center', paddingVertical: spacing.xs },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: 'transparent',
  },
  selectedDay: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  marker: { flexGrow: 1, minHeight: 16, alignItems: 'center', justifyContent: 'center' },
}));
