import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from 'src/components/Button';
import { Card } from 'src/components/Card';
import { Chip } from 'src/components/Chip';
import { ColorDot } from 'src/components/ColorDot';
import { Pill } from 'src/components/Pill';
import { SegmentedControl } from 'src/components/SegmentedControl';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { type DateRange, formatDateRange } from 'src/features/pay/payPeriods';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { usePricedShifts } from 'src/features/timebook/usePricedShifts';
import { useAppSelector } from 'src/hooks/redux';
import { useToday } from 'src/hooks/useNow';
import { useTheme } from 'src/theme/theme';
import { formatSignedInteger } from 'src/utils/text';

import {
  calculateChangePercent,
  comparePeriods,
  type StatsDimension,
  type StatsMetric,
} from '../periodComparison';
import { getEarlierRange } from '../statsPeriods';
import { ComparisonBars, formatMetric } from './ComparisonBars';

const GROUP_PAGE_SIZE = 8;

const DIMENSIONS = [
  { value: 'job', label: 'Job' },
  { value: 'terminal', label: 'Terminal' },
  { value: 'ship', label: 'Ship' },
] as const;

const METRIC_SEGMENTS = [
  { value: 'hours', label: 'Hours' },
  { value: 'pay', label: 'Pay' },
] as const;

function LegendItem({ color, label }: { color: string; label: string }): ReactNode {
  return (
    <Row gap="sm">
      <ColorDot color={color} />
      <Text variant="caption" color="textMuted" style={styles.legendLabel}>
        {label}
      </Text>
    </Row>
  );
}

export function ComparisonCard({ range }: { range: DateRange }): ReactNode {
  const { colors } = useTheme();
  const tables = useAppSelector(selectPayTables);
  const pricedShifts = usePricedShifts();
  const today = useToday();
  const [dimension, setDimension] = useState<StatsDimension>('job');
  const [metric, setMetric] = useState<StatsMetric>('hours');
  const [visibleCount, setVisibleCount] = useState(GROUP_PAGE_SIZE);

  const { total, groups, shiftCount } = useMemo(
    () => comparePeriods(pricedShifts, tables, { range, dimension, metric }),
    [pricedShifts, tables, range, dimension, metric],
  );
  const changePercent = calculateChangePercent(total);

  return (
    <Card>
      <Row gap="sm" wrap justify="space-between">
        <Column>
          <Row gap="sm">
            <Text variant="value">{formatMetric(total.value, metric)}</Text>
            {changePercent !== null && (
              <Pill
                label={`${formatSignedInteger(changePercent)}%`}
                tone={changePercent > 0 ? 'success' : 'neutral'}
              />
            )}
          </Row>
          <Text variant="caption" color="textMuted">
            A year earlier: {formatMetric(total.earlierValue, metric)}
          </Text>
        </Column>
        <View style={styles.metricControl}>
          <SegmentedControl
            label="Show"
            segments={METRIC_SEGMENTS}
            value={metric}
            onChange={setMetric}
          />
        </View>
      </Row>
      <Row gap="sm" wrap role="radiogroup" aria-label="Group by" style={styles.dimensions}>
        {DIMENSIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === dimension}
            onPress={() => setDimension(value)}
          />
        ))}
      </Row>
      {shiftCount === 0 && (
        <Text color="textMuted">No shifts in this period. Try another one.</Text>
      )}
      <ComparisonBars groups={groups.slice(0, visibleCount)} metric={metric} />
      {groups.length > visibleCount && (
        <Button
          variant="plain"
          isCompact
          label="Show more"
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
      <Row wrap style={styles.legend}>
        <LegendItem color={colors.accent} label={formatDateRange(range, today)} />
        <LegendItem
          color={colors.textMuted}
          label={formatDateRange(getEarlierRange(range), today)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  metricControl: { minWidth: 124 },
  dimensions: { paddingVertical: 4 },
  legend: { columnGap: 16, paddingTop: 4 },
  legendLabel: { flexShrink: 1 },
});
