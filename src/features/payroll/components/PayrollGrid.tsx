import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from 'src/components/Card';
import { ColorDot } from 'src/components/ColorDot';
import { Icon } from 'src/components/Icon';
import { MonthGrid } from 'src/components/MonthGrid';
import { Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { getPayPeriod } from 'src/features/pay/payPeriods';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { useTheme } from 'src/theme/theme';
import { type ColorName, spacing } from 'src/theme/tokens';
import { formatMoney, formatWholeDollars } from 'src/utils/money';
import { formatDate, type PlainDate } from 'src/utils/plainDate';
import { joinDetails } from 'src/utils/text';

import type { PayrollMonth } from '../payrollMonth';

interface CellAmountProps {
  amountCents: number | null | undefined;
  color: ColorName;
}

/** "$574", or "$1.7k" where the full amount would not fit a day's cell. */
function CellAmount({ amountCents, color }: CellAmountProps): ReactNode {
  if (!amountCents) return null;

  return (
    <Text variant="small" color={color} maxFontSizeMultiplier={1} style={styles.amount}>
      {amountCents < 99_950
        ? formatWholeDollars(amountCents)
        : `$${(amountCents / 100_000).toFixed(1)}k`}
    </Text>
  );
}

interface PayrollGridProps extends PayrollMonth {
  month: PlainDate;
  onChangeMonth: (month: PlainDate) => void;
  onOpenPayday: (date: PlainDate) => void;
}

export function PayrollGrid(props: PayrollGridProps): ReactNode {
  const { month, paydays, holidays, onChangeMonth, onOpenPayday } = props;
  const { colors } = useTheme();
  const tables = useAppSelector(selectPayTables);
  const [selectedDate, setSelectedDate] = useState<PlainDate | null>(null);
  const findPayday = (date: PlainDate) => paydays.find((payday) => payday.date === date);
  const findHoliday = (date: PlainDate) => holidays.find(({ holiday }) => holiday.date === date);

  function renderMarker(date: PlainDate): ReactNode {
    const grossCents = findPayday(date)?.totals.grossCents;
    const holidayPay = findHoliday(date);
    return (
      <>
        {grossCents === 0 && <ColorDot color={colors.success} size={6} />}
        <CellAmount amountCents={grossCents} color="success" />
        {holidayPay && (
          <Row>
            <Icon icon={Star} size={10} color="warning" />
            <CellAmount amountCents={holidayPay.amountCents} color="warning" />
          </Row>
        )}
      </>
    );
  }

  function describeMarker(date: PlainDate): string {
    const payday = findPayday(date);
    const paydayText = payday && `Payday, ${formatMoney(payday.totals.grossCents)} expected`;
    return joinDetails(paydayText, findHoliday(date)?.holiday.name);
  }

  return (
    <Card style={styles.card}>
      <MonthGrid
        month={month}
        selectedDate={selectedDate}
        renderMarker={renderMarker}
        describeMarker={describeMarker}
        onChangeMonth={(newMonth) => {
          setSelectedDate(null);
          onChangeMonth(newMonth);
        }}
        onSelectDate={(date) => (findPayday(date) ? onOpenPayday(date) : setSelectedDate(date))}
      />
      {selectedDate ? (
        <Text variant="caption" align="center" aria-live="polite">
          {joinDetails(
            findHoliday(selectedDate)?.holiday.name,
            `Work on ${formatDate(selectedDate)} is paid ${formatDate(getPayPeriod(tables, selectedDate).payday)}`,
          )}
        </Text>
      ) : (
        <Row gap="sm" justify="center">
          <ColorDot color={colors.success} />
          <Text variant="caption" color="textMuted" style={styles.legendLabel}>
            Payday
          </Text>
          <Icon icon={Star} size={12} color="warning" />
          <Text variant="caption" color="textMuted">
            Holiday
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
  amount: { fontSize: 11 },
  legendLabel: { marginRight: spacing.sm },
});
