import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { useTheme } from 'src/theme/theme';
import { formatHoursWithUnit } from 'src/utils/hours';
import { formatWholeDollars } from 'src/utils/money';

import type { ComparedGroup, StatsMetric } from '../periodComparison';

export function formatMetric(value: number | null, metric: StatsMetric): string {
  if (value === null) return '—';
  return metric === 'hours' ? formatHoursWithUnit(value) : formatWholeDollars(value);
}

interface ComparisonBarsProps {
  groups: readonly ComparedGroup[];
  metric: StatsMetric;
}

/** A pair of bars for each group, all on one scale. */
export function ComparisonBars({ groups, metric }: ComparisonBarsProps): ReactNode {
  const { colors } = useTheme();
  const maxValue = Math.max(
    1,
    ...groups.flatMap((group) => [group.value, group.earlierValue ?? 0]),
  );
  const getBarWidth = (value: number | null) => `${((value ?? 0) / maxValue) * 100}%`;

  return groups.map(({ key, label, value, earlierValue }) => {
    const [text, earlierText] = [formatMetric(value, metric), formatMetric(earlierValue, metric)];
    const earlierLabel = earlierValue === null ? 'none' : earlierText;
    return (
      <Column
        key={key}
        gap="xs"
        accessible
        aria-label={`${label}: ${text}, a year earlier ${earlierLabel}`}
        style={styles.group}
      >
        <Row gap="sm">
          <Text variant="label" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <Text variant="label" isTabular>
            {text}
          </Text>
          <Text variant="caption" color="textMuted" align="right" isTabular style={styles.earlier}>
            {earlierText}
          </Text>
        </Row>
        <Svg width="100%" height={earlierValue === null ? 10 : 17}>
          <Rect width={getBarWidth(value)} height={10} rx={5} fill={colors.accent} />
          <Rect
            y={12}
            width={getBarWidth(earlierValue)}
            height={5}
            rx={2.5}
            fill={colors.textMuted}
            opacity={0.6}
          />
        </Svg>
      </Column>
    );
  });
}

const styles = StyleSheet.create({
  group: { paddingTop: 2 },
  label: { flex: 1 },
  earlier: { minWidth: 44 },
});
