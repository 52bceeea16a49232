import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import type { Terminal, VesselCall, VesselStatus } from 'src/api/generated';
import { CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/SectionHeader';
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
  calls: VesselCall[];
  date: PlainDate;
  terminalsById: ReadonlyMap<string | null, Terminal>;
}

export function DayCalls({ calls, date, terminalsById }: DayCallsProps): ReactNode {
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
        key={call.id}
        vesselId={call.vesselId}
        name={call.vesselName}
        status={getStatus(call)}
        tint={terminal?.color}
        detail={joinDetails(terminal?.shortName ?? NO_TERMINAL_LABEL, call.cargo)}
        time={formatCallTime(call, date)}
      />
    );
  }

  return (
    <>
      <Section title={formatLongDate(date)} detail={formatCount(arrivals.length, 'arrival')}>
        <CardList>
          {arrivals.length > 0 ? (
            arrivals.map(renderCall)
          ) : (
            <ListRow
              leading={<IconTile icon={CalendarDays} color="textMuted" />}
              title="No arrivals"
              subtitle={
                calls.length > 0
                  ? 'Tap a day with a dot to see its ships.'
                  : `No schedule is posted for ${formatMonth(date)}.`
              }
            />
          )}
        </CardList>
      </Section>
      {continuingCalls.length > 0 && (
        <Section title="Already in port" detail={formatCount(continuingCalls.length, 'ship')}>
          <CardList>{continuingCalls.map(renderCall)}</CardList>
        </Section>
      )}
    </>
  );
}
