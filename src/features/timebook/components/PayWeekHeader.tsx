import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { formatDateRange } from 'src/features/pay/payPeriods';
import { spacing } from 'src/theme/tokens';
import { formatDate, type PlainDate } from 'src/utils/plainDate';

import { formatTotals } from '../formatTotals';
import type { PayWeek } from '../payWeeks';

export function PayWeekHeader({ week, today }: { week: PayWeek; today: PlainDate }): ReactNode {
  const { period, totals } = week;

  return (
    <Row wrap justify="space-between" align="flex-end" style={styles.header}>
      <Column>
        <Text role="heading" variant="bodyStrong">
          {formatDateRange(period, today)}
        </Text>
        <Text variant="caption" color="textMuted">
          {period.payday < today ? 'Paid' : 'Payday'} {formatDate(period.payday)}
        </Text>
      </Column>
      <Text variant="label" isTabular>
        {formatTotals(totals)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    columnGap: spacing.sm,
    paddingHorizontal: 2,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
