import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';

import { EmptyState } from 'src/components/EmptyState';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/SectionHeader';
import { ComparisonCard } from 'src/features/stats/components/ComparisonCard';
import { LineupHoursCard } from 'src/features/stats/components/LineupHoursCard';
import { PeriodPicker } from 'src/features/stats/components/PeriodPicker';
import { RecordTiles } from 'src/features/stats/components/RecordTiles';
import { getPeriodRange, type StatsPeriod } from 'src/features/stats/statsPeriods';
import { RecordsBoundary } from 'src/features/timebook/components/RecordsBoundary';
import { useAddShift } from 'src/features/timebook/useAddShift';
import { usePricedShifts } from 'src/features/timebook/usePricedShifts';
import { useToday } from 'src/hooks/useNow';

export function StatsScreen(): ReactNode {
  const today = useToday();
  const addShift = useAddShift();
  const hasShifts = usePricedShifts().length > 0;
  const [period, setPeriod] = useState<StatsPeriod>({ unit: 'year', offset: 0 });
  const range = useMemo(() => getPeriodRange(period, today), [period, today]);

  return (
    <RecordsBoundary screenTitle="Stats">
      <Screen title="Stats">
        <ScrollContent>
          <LineupHoursCard />
          {hasShifts ? (
            <>
              <PeriodPicker period={period} today={today} onChange={setPeriod} />
              <ComparisonCard range={range} />
              <Section title="Your records" detail="All time">
                <RecordTiles />
              </Section>
            </>
          ) : (
            <EmptyState
              icon={ChartColumn}
              title="Nothing to add up yet"
              message="Log a shift to see your hours and pay by job, terminal and ship."
              action={{ label: 'Add a shift', icon: Plus, onPress: () => addShift() }}
            />
          )}
        </ScrollContent>
      </Screen>
    </RecordsBoundary>
  );
}
