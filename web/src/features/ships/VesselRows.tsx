import { Ship } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import type { Terminal, Vessel, VesselCall } from 'src/api/generated';
import { formatCallTime } from 'src/features/ships/callCalendar';
import {
  formatVesselDetail,
  formatVesselTime,
  NO_TERMINAL_LABEL,
  STATUS_LABELS,
  STATUS_TONES,
} from 'src/features/ships/vesselText';
import type { PlainDate } from 'src/utils/plainDate';
import { formatShipName } from 'src/utils/shipName';
import { joinDetails } from 'src/utils/text';
import { ListRow } from 'web/components/ListRow';
import { Pill } from 'web/components/Pill';
import { useNow } from 'web/hooks/useNow';

import { ShipDialog } from './ShipDialog';
import { useTerminalsById } from './useTerminalsById';

interface ShipRowProps {
  vesselId: string;
  name: string;
  terminal: Terminal | undefined;
  subtitle: string;
  trailing?: ReactNode;
  detail?: string;
}

function ShipRow({ vesselId, name, terminal, ...rowProps }: ShipRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const title = formatShipName(name);

  return (
    <>
      <ListRow
        tile={<Ship size={20} style={{ color: terminal?.color }} />}
        title={title}
        {...rowProps}
        onClick={() => setIsOpen(true)}
      />
      {isOpen && <ShipDialog vesselId={vesselId} title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Times on `date` are shown without a day name. */
export function VesselRows({ vessels, date }: { vessels: Vessel[]; date?: PlainDate }): ReactNode {
  const nowMs = useNow();
  const terminalsById = useTerminalsById();

  return vessels.map((vessel) => {
    const terminal = terminalsById.get(vessel.terminalId);
    return (
      <ShipRow
        key={`${vessel.id} ${vessel.callId}`}
        vesselId={vessel.id}
        name={vessel.name}
        terminal={terminal}
        subtitle={formatVesselDetail(vessel, terminal?.name, nowMs)}
        trailing={<Pill tone={STATUS_TONES[vessel.status]}>{STATUS_LABELS[vessel.status]}</Pill>}
        detail={formatVesselTime(vessel, nowMs, date)}
      />
    );
  });
}

export function CallRows({ calls, date }: { calls: VesselCall[]; date: PlainDate }): ReactNode {
  const terminalsById = useTerminalsById();

  return calls.map((call) => {
    const terminal = terminalsById.get(call.terminalId);
    return (
      <ShipRow
        key={call.id}
        vesselId={call.vesselId}
        name={call.vesselName}
        terminal={terminal}
        subtitle={joinDetails(terminal?.name ?? NO_TERMINAL_LABEL, formatCallTime(call, date))}
      />
    );
  });
}
