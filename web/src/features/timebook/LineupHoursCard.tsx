import type { ReactNode } from 'react';

import { calculateLineupHours, QUALIFYING_HOURS } from 'src/features/stats/lineupHours';
import type { PricedShift } from 'src/features/timebook/pricedShifts';
import { formatHours, MINUTES_PER_HOUR } from 'src/utils/hours';
import { formatMonthDay } from 'src/utils/plainDate';
import { formatInteger } from 'src/utils/text';
import { Pill } from 'web/components/Pill';
import { ProgressBar } from 'web/components/ProgressBar';
import { SummaryCard } from 'web/components/SummaryCard';
import { useToday } from 'web/hooks/useNow';

const FULL_BAR_HOURS = Math.max(...QUALIFYING_HOURS);

export function LineupHoursCard({ pricedShifts }: { pricedShifts: PricedShift[] }): ReactNode {
  const { year, minutes, targets } = calculateLineupHours(pricedShifts, useToday());
  const reachedTarget = targets.findLast((target) => target.remainingMinutes === 0);
  const nextTarget = targets.find((target) => target.remainingMinutes > 0);

  return (
    <SummaryCard
      label={`Lineup hours, ${year}`}
      badge={
        reachedTarget && <Pill tone="success">{formatInteger(reachedTarget.hours)} reached</Pill>
      }
      figure={formatHours(minutes)}
    >
      <div className="lineup-progress">
        <ProgressBar label="Lineup hours" fraction={minutes / MINUTES_PER_HOUR / FULL_BAR_HOURS}>
          {QUALIFYING_HOURS.map((hours) => (
            <span
              key={hours}
              className="lineup-marker"
              style={{ left: `${(hours / FULL_BAR_HOURS) * 100}%` }}
            >
              <span className="caption">{formatInteger(hours)}</span>
            </span>
          ))}
        </ProgressBar>
      </div>
      {nextTarget && (
        <p className="caption">
          <strong>
            {formatHours(nextTarget.remainingMinutes)} to go for {formatInteger(nextTarget.hours)}.
          </strong>{' '}
          {nextTarget.projectedDate &&
            `At this pace you get there ${formatMonthDay(nextTarget.projectedDate)}.`}
        </p>
      )}
    </SummaryCard>
  );
}
