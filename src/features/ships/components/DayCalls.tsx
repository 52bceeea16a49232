import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import type { Terminal, VesselCall, VesselStatus } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { CardList } from 'src/components/Card';
import { createGroupedListProps } from 'src/components/groupedRows';
import { ListRow } from 'src/components/ListRow';
import { QueryBoundary } from 'src/components/QueryBoundary';
import { ListContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/SectionHeader';
import { Skeleton } from 'src/components/Skeleton';
import { Column } from 'src/components/Stack';
import { IconTile } from 'src/components/Tile';
import { useNow } from 'src/hooks/useNow';
import { formatLongDate, formatMonth, type PlainDate } from 'src/utils/plainDate';
import { formatCount, joinDetails } from 'src/utils/text';

import { formatCallTime, groupCallsByDate, listContinuingCalls } from '../callCalendar';
import { CLOCK_INTERVAL_MS, useVesselList } from '../useShipData';
import { NO_TERMINAL_LABEL } from '../vesselText';
import { ShipRow } from './ShipRow';

interface DayCallsProps {
  /** The calls of the whole month. */
  query: QueryState<VesselCall[]>;
  date: PlainDate;
  terminalsById: ReadonlyMap<string | null, Terminal>;
  header: ReactNode;
}

/** The ships that arrive on `date` and those already in port, under `header`. */
export function DayCalls({ query, date, terminalsById, header }: DayCallsProps): ReactNode {
  const calls = query.currentData ?? [];
  const vessels = useVesselList().currentData?.vessels;
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const arrivals = groupCallsByDate(calls).get(date) ?? [];
  const continuingCalls = listContinuingCalls(calls, date);

  function getStatus({ id, arrive, depart }: VesselCall): VesselStatus | null {
    const liveStatus = vessels?.find(({ callId }) => callId === id)?.status;
    return liveStatus ?? (Date.parse(depart ?? arrive) < nowMs ? null : 'scheduled');
  }

  function renderCall(call: VesselCall): ReactNode {
    const terminal = terminalsById.get(call.terminalId);
    return (
      <ShipRow
        vesselId={call.vesselId}
        name={call.vesselName}
        status={getStatus(call)}
        tint={terminal?.color}
        detail={joinDetails(terminal?.shortName ?? NO_TERMINAL_LABEL, call.cargo)}
        time={formatCallTime(call, date)}
      />
    );
  }

  const groups = [
    {
      key: 'arrivals',
      title: formatLongDate(date),
      detail: formatCount(arrivals.length, 'arrival'),
      rows: arrivals,
    },
    {
      key: 'inPort',
      title: 'Already in port',
      detail: formatCount(continuingCalls.length, 'ship'),
      rows: continuingCalls,
    },
  ].filter(({ rows }) => rows.length > 0);

  return (
    <ListContent
      {...createGroupedListProps(groups, renderCall)}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <QueryBoundary query={query} skeleton={<Skeleton rowCount={3} />}>
            {() =>
              arrivals.length === 0 && <NoArrivals date={date} hasSchedule={calls.length > 0} />
            }
          </QueryBoundary>
        </Column>
      }
      onRefresh={query.refetch}
    />
  );
}

function NoArrivals({ date, hasSchedule }: { date: PlainDate; hasSchedule: boolean }): ReactNode {
  return (
    <Section title={formatLongDate(date)}>
      <CardList>
        <ListRow
          leading={<IconTile icon={CalendarDays} color="textMuted" />}
          title="No arrivals"
          subtitle={
            hasSchedule
              ? 'Tap a day with a dot to see its ships.'
              : `No schedule is posted for ${formatMonth(date)}.`
          }
        />
      </CardList>
    </Section>
  );
}
