import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Terminal, VesselCall } from 'src/api/generated';
import { Card } from 'src/components/Card';
import { ColorDot } from 'src/components/ColorDot';
import { MonthGrid } from 'src/components/MonthGrid';
import { Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { useToday } from 'src/hooks/useNow';
import { useTheme } from 'src/theme/theme';
import { spacing } from 'src/theme/tokens';
import { getMonthStart, type PlainDate } from 'src/utils/plainDate';
import { formatCount } from 'src/utils/text';

import { groupCallsByDate } from '../callCalendar';
import { NO_TERMINAL_LABEL } from '../vesselText';

/** Three rows of four. The day's list has the rest. */
const MAX_DOT_COUNT = 12;

interface CallCalendarProps {
  /** Undefined while the month loads. */
  calls: VesselCall[] | undefined;
  terminalsById: ReadonlyMap<string | null, Terminal>;
  selectedDate: PlainDate;
  onSelectDate: (date: PlainDate) => void;
}

export function CallCalendar({
  calls,
  terminalsById,
  selectedDate,
  onSelectDate,
}: CallCalendarProps): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const callsByDate = groupCallsByDate(calls ?? []);
  const getColor = (id: string | null): string => terminalsById.get(id)?.color ?? colors.textMuted;
  const legendIds = [...terminalsById.keys(), null].filter((id) =>
    calls?.some(({ terminalId }) => terminalId === id),
  );

  return (
    <Card style={styles.card}>
      <MonthGrid
        month={selectedDate}
        onChangeMonth={(month) => onSelectDate(month === getMonthStart(today) ? today : month)}
        selectedDate={selectedDate}
        onSelectDate={onSelectDate}
        describeMarker={(date) =>
          calls && formatCount(callsByDate.get(date)?.length ?? 0, 'arrival')
        }
        renderMarker={(date) => (
          <Row wrap justify="center" style={styles.dots}>
            {callsByDate
              .get(date)
              ?.slice(0, MAX_DOT_COUNT)
              .map(({ id, terminalId }) => (
                <ColorDot key={id} color={getColor(terminalId)} size={6} />
              ))}
          </Row>
        )}
      />
      <Row wrap justify="center" style={styles.legend}>
        {legendIds.map((id) => (
          <Row key={id} gap="xs">
            <ColorDot color={getColor(id)} />
            <Text variant="caption" color="textMuted">
              {terminalsById.get(id)?.shortName ?? NO_TERMINAL_LABEL}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, paddingBottom: spacing.md },
  dots: { gap: 2, maxWidth: 32, paddingBottom: 2 },
  legend: { columnGap: spacing.md, rowGap: spacing.xs, paddingHorizontal: spacing.sm },
});
