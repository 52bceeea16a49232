import Flame from 'lucide-react-native/icons/flame';
import Medal from 'lucide-react-native/icons/medal';
import Trophy from 'lucide-react-native/icons/trophy';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from 'src/components/Card';
import { Icon, type IconComponent } from 'src/components/Icon';
import { Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { formatDateRange } from 'src/features/pay/payPeriods';
import { usePayWeeks } from 'src/features/timebook/usePricedShifts';
import { useToday } from 'src/hooks/useNow';
import { spacing } from 'src/theme/tokens';
import { formatWholeDollars } from 'src/utils/money';
import type { PlainDate } from 'src/utils/plainDate';
import { formatCount } from 'src/utils/text';

import { type BestPay, findPersonalRecords, type Streak } from '../personalRecords';

interface RecordTileProps {
  icon: IconComponent;
  label: string;
  record: BestPay | Streak | null;
  today: PlainDate;
}

function formatRecord(record: BestPay | Streak): string {
  return 'dayCount' in record
    ? formatCount(record.dayCount, 'day')
    : formatWholeDollars(record.grossCents);
}

function RecordTile({ icon, label, record, today }: RecordTileProps): ReactNode {
  const value = record ? formatRecord(record) : '—';
  const dates = record ? formatDateRange(record, today) : 'None';

  return (
    <Card accessible aria-label={`${label}: ${value}, ${dates}`} style={styles.tile}>
      <Row gap="xs">
        <Icon icon={icon} size={15} color="accent" />
        <Text variant="caption" color="textMuted" style={styles.label}>
          {label}
        </Text>
      </Row>
      <Text variant="value" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {dates}
      </Text>
    </Card>
  );
}

export function RecordTiles(): ReactNode {
  const payWeeks = usePayWeeks();
  const today = useToday();
  const records = useMemo(() => findPersonalRecords(payWeeks, today), [payWeeks, today]);

  return (
    <Row wrap gap="sm" align="stretch">
      <RecordTile icon={Trophy} label="Best day" record={records.bestDay} today={today} />
      <RecordTile icon={Wallet} label="Best week" record={records.bestWeek} today={today} />
      <RecordTile
        icon={Medal}
        label="Longest streak"
        record={records.longestStreak}
        today={today}
      />
      <RecordTile
        icon={Flame}
        label="Current streak"
        record={records.currentStreak}
        today={today}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2, padding: spacing.md },
  label: { flexShrink: 1 },
});
