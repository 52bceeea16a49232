import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Pill } from 'src/components/Pill';
import { SummaryCard } from 'src/components/SummaryCard';
import { Text } from 'src/components/Text';
import { usePricedShifts } from 'src/features/timebook/usePricedShifts';
import { useToday } from 'src/hooks/useNow';
import { useTheme } from 'src/theme/theme';
import { formatHours, MINUTES_PER_HOUR } from 'src/utils/hours';
import { formatMonthDay } from 'src/utils/plainDate';
import { formatInteger } from 'src/utils/text';

import { calculateLineupHours, QUALIFYING_HOURS, type QualifyingTarget } from '../lineupHours';

const [LOWER_TARGET_HOURS, UPPER_TARGET_HOURS] = QUALIFYING_HOURS;

/** Less than a week's work says nothing about the year. */
const MIN_PACE_MINUTES = 40 * MINUTES_PER_HOUR;

function toBarPercent(hours: number): `${number}%` {
  return `${Math.min(hours / UPPER_TARGET_HOURS, 1) * 100}%`;
}

function QualifyingBar({ hours }: { hours: number }): ReactNode {
  const { colors } = useTheme();
  const lowerPosition = toBarPercent(LOWER_TARGET_HOURS);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Lineup hours toward 800 and 1,300"
      aria-valuemin={0}
      aria-valuemax={UPPER_TARGET_HOURS}
      aria-valuenow={Math.min(Math.floor(hours), UPPER_TARGET_HOURS)}
    >
      <Svg width="100%" height={20}>
        <Rect y={5} width="100%" height={10} rx={5} fill={colors.surfaceRaised} />
        <Rect y={5} width={toBarPercent(hours)} height={10} rx={5} fill={colors.accent} />
        <Rect x={lowerPosition} width={2} height={20} fill={colors.text} />
        <Rect x="99.3%" width={2} height={20} fill={colors.text} />
      </Svg>
      <Text variant="caption" color="textMuted" align="right" maxFontSizeMultiplier={1.3}>
        {formatInteger(UPPER_TARGET_HOURS)}
      </Text>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={[styles.lowerLabel, { left: lowerPosition }]}
      >
        {LOWER_TARGET_HOURS}
      </Text>
    </View>
  );
}

function TargetLine({ hours, remainingMinutes, projectedDate }: QualifyingTarget): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      <Text variant="label">
        {formatHours(remainingMinutes)} to go for {formatInteger(hours)}.
      </Text>
      {projectedDate && ` At this pace you get there ${formatMonthDay(projectedDate)}.`}
    </Text>
  );
}

export function LineupHoursCard(): ReactNode {
  const pricedShifts = usePricedShifts();
  const today = useToday();
  const lineupHours = useMemo(
    () => calculateLineupHours(pricedShifts, today),
    [pricedShifts, today],
  );
  const { year, minutes, projectedMinutes, targets } = lineupHours;
  const reachedTarget = targets.findLast((target) => target.remainingMinutes === 0);
  const openTargets = targets.filter((target) => target.remainingMinutes > 0);
  const hasPace = minutes >= MIN_PACE_MINUTES;
  const isShortOfPace = hasPace && openTargets.some((target) => !target.projectedDate);
  const projectedHours = formatInteger(Math.floor(projectedMinutes / MINUTES_PER_HOUR));

  return (
    <SummaryCard
      label={`Lineup hours, ${year}`}
      figure={formatHours(minutes)}
      badge={
        reachedTarget && (
          <Pill
            label={`${formatInteger(reachedTarget.hours)} reached`}
            tone="success"
            icon={Check}
          />
        )
      }
    >
      <QualifyingBar hours={minutes / MINUTES_PER_HOUR} />
      {minutes > 0 &&
        openTargets.map((target) => (
          <TargetLine
            key={target.hours}
            {...target}
            projectedDate={hasPace ? target.projectedDate : null}
          />
        ))}
      {minutes === 0 && (
        <Text variant="caption" color="textMuted">
          Every hour you log this year counts toward 800 and 1,300.
        </Text>
      )}
      {isShortOfPace && (
        <Text variant="caption" color="textMuted">
          At this pace you end the year near {projectedHours} hours.
        </Text>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  lowerLabel: { position: 'absolute', bottom: 0, width: 60, marginLeft: -29 },
});
