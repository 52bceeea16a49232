import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from 'src/components/Card';
import { Icon } from 'src/components/Icon';
import { Row } from 'src/components/Stack';
import { Text, type TextProps } from 'src/components/Text';
import { createStylesHook } from 'src/theme/theme';
import { formatWeekday, formatWeekdayDay, type PlainDate } from 'src/utils/plainDate';
import { formatCount, joinDetails } from 'src/utils/text';

import {
  type DatedSpin,
  formatSpinDay,
  getPosition,
  SPIN_LISTS,
  type SpinWeekDay,
} from '../spinWeek';

interface SpinTableProps {
  title: string;
  days: readonly SpinWeekDay[];
  bestSpin: DatedSpin | null;
  /** Without it the table has no Ships column. */
  shipCounts?: ReadonlyMap<PlainDate, number>;
}

export function SpinTable({ title, days, bestSpin, shipCounts }: SpinTableProps): ReactNode {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <Row style={styles.row}>
        <CellText variant="label" color="textMuted" align="left" style={styles.dateCell}>
          {title}
        </CellText>
        {[...SPIN_LISTS, ...(shipCounts ? ['Ships'] : [])].map((heading) => (
          <CellText key={heading} variant="label" color="textMuted" style={styles.cell}>
            {heading}
          </CellText>
        ))}
      </Row>
      {days.map((weekDay) => (
        <SpinTableRow
          key={weekDay.date}
          {...weekDay}
          bestSpin={bestSpin?.date === weekDay.date ? bestSpin : null}
          shipCount={shipCounts && (shipCounts.get(weekDay.date) ?? 0)}
        />
      ))}
      {bestSpin && (
        <Row gap="sm" style={[styles.row, styles.dividedRow]}>
          <Icon icon={Star} size={14} color="success" />
          <Text variant="caption" color="textMuted" style={styles.cell}>
            Best day: {formatWeekday(bestSpin.date)}. A lower spin picks sooner.
          </Text>
        </Row>
      )}
    </Card>
  );
}

interface SpinTableRowProps extends SpinWeekDay {
  bestSpin: DatedSpin | null;
  shipCount: number | undefined;
}

function SpinTableRow({ date, day, bestSpin, shipCount }: SpinTableRowProps): ReactNode {
  const styles = useStyles();
  const label = joinDetails(
    `${formatWeekday(date)}: ${formatSpinDay(day)}`,
    bestSpin && 'Best day',
    shipCount !== undefined && `${formatCount(shipCount, 'ship')} due`,
  );

  return (
    <Row accessible aria-label={label} style={[styles.row, styles.dividedRow]}>
      <Row gap="xs" style={styles.dateCell}>
        <CellText align="left">{formatWeekdayDay(date)}</CellText>
        {bestSpin && <Icon icon={Star} size={14} color="success" />}
      </Row>
      {day?.status === 'ranked' ? (
        SPIN_LISTS.map((spinList) => {
          const position = getPosition(day, spinList);
          const isBest = bestSpin?.spinList === spinList;
          return (
            <Row key={spinList} justify="center" style={styles.cell}>
              <View style={isBest && styles.bestSpin}>
                {position === undefined ? (
                  <CellText variant="body" color="textMuted">
                    —
                  </CellText>
                ) : (
                  <CellText color={isBest ? 'success' : 'text'}>{position}</CellText>
                )}
              </View>
            </Row>
          );
        })
      ) : (
        <CellText variant="body" color="textMuted" style={styles.statusCell}>
          {formatSpinDay(day)}
        </CellText>
      )}
      {shipCount !== undefined && <CellText style={styles.cell}>{shipCount}</CellText>}
    </Row>
  );
}

function CellText(textProps: TextProps): ReactNode {
  return (
    <Text
      variant="bodyStrong"
      align="center"
      maxFontSizeMultiplier={1.2}
      isTabular
      {...textProps}
    />
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
  row: { minHeight: 40, paddingVertical: spacing.xs },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  dateCell: { flex: 1.8 },
  cell: { flex: 1 },
  statusCell: { flex: SPIN_LISTS.length },
  bestSpin: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.successSubtle,
  },
}));
