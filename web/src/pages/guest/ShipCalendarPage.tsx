import { type ReactNode, useState } from 'react';

import { useListVesselCallsQuery, type VesselCall } from 'src/api/generated';
import { getMonthRange, groupCallsByDate, isInPortOn } from 'src/features/ships/callCalendar';
import {
  formatLongDate,
  formatMonthYear,
  getDayOfMonth,
  listMonthWeeks,
  type PlainDate,
} from 'src/utils/plainDate';
import { formatShipName } from 'src/utils/shipName';
import { formatCount } from 'src/utils/text';
import { Page, Section } from 'web/components/Page';
import { ColorDot, TerminalLabel } from 'web/components/Pill';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { MonthStepper } from 'web/components/Stepper';
import { ShipsViewSwitch } from 'web/features/ships/ShipsViewSwitch';
import { useTerminalsById } from 'web/features/ships/useTerminalsById';
import { CallRows } from 'web/features/ships/VesselRows';
import { useToday } from 'web/hooks/useNow';

const WEEKDAY_HEADERS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export function ShipCalendarPage(): ReactNode {
  const [date, setDate] = useState(useToday());
  const callsQuery = useListVesselCallsQuery(getMonthRange(date));

  return (
    <Page
      title="Ship calendar"
      description="Each call is shown on the day it arrives, in its terminal’s color."
      actions={
        <>
          <MonthStepper date={date} onChange={setDate} />
          <ShipsViewSwitch path="/ships/calendar" />
        </>
      }
    >
      <QueryBoundary query={callsQuery}>
        {(calls) => (
          <div className="split panel-last">
            <CallGrid calls={calls} selectedDate={date} onSelect={setDate} />
            <DayCalls date={date} calls={calls.filter((call) => isInPortOn(call, date))} />
          </div>
        )}
      </QueryBoundary>
    </Page>
  );
}

interface CallGridProps {
  calls: VesselCall[];
  selectedDate: PlainDate;
  onSelect: (date: PlainDate) => void;
}

function CallGrid({ calls, selectedDate, onSelect }: CallGridProps): ReactNode {
  const today = useToday();
  const terminalsById = useTerminalsById();
  const callsByDate = groupCallsByDate(calls);
  const usedTerminals = [...terminalsById.values()].filter(({ id }) =>
    calls.some(({ terminalId }) => terminalId === id),
  );

  function renderDay(date: PlainDate): ReactNode {
    const callsOfDay = callsByDate.get(date) ?? [];
    return (
      <button
        type="button"
        className="calendar-day"
        aria-label={`${formatLongDate(date)}, ${formatCount(callsOfDay.length, 'arrival')}`}
        aria-pressed={date === selectedDate}
        aria-current={date === today ? 'date' : undefined}
        onClick={() => onSelect(date)}
      >
        <span className="calendar-day-number">{getDayOfMonth(date)}</span>
        <span className="calendar-calls">
          {callsOfDay.map(({ id, terminalId, vesselName }) => (
            <span key={id} className="dot-label">
              <ColorDot color={terminalsById.get(terminalId)?.color} />
              <span className="calendar-ship wide-only">{formatShipName(vesselName)}</span>
            </span>
          ))}
        </span>
      </button>
    );
  }

  return (
    <div className="stack">
      <div className="card list">
        <table className="calendar" aria-label={formatMonthYear(selectedDate)}>
          <thead>
            <tr>
              {WEEKDAY_HEADERS.map((header) => (
                <th key={header} scope="col">
                  {header}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {listMonthWeeks(selectedDate).map((week, weekIndex) => (
              <tr key={weekIndex}>
                {week.map((date, weekday) => (
                  <td key={weekday}>{date && renderDay(date)}</td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      <div className="row caption calendar-legend">
        {usedTerminals.map((terminal) => (
          <TerminalLabel key={terminal.id} terminal={terminal} />
        ))}
      </div>
    </div>
  );
}

function DayCalls({ date, calls }: { date: PlainDate; calls: VesselCall[] }): ReactNode {
  return (
    <Section title={formatLongDate(date)} detail={`${formatCount(calls.length, 'ship')} in port`}>
      {calls.length === 0 ? (
        <p className="card muted">No call is scheduled. Pick another day.</p>
      ) : (
        <div className="card list">
          <CallRows calls={calls} date={date} />
        </div>
      )}
    </Section>
  );
}
