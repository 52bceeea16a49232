import type { ReactNode } from 'react';

import { useGetVesselProfileQuery, type VesselProfile } from 'src/api/generated';
import { listParticulars } from 'src/features/ships/particulars';
import { NO_TERMINAL_LABEL } from 'src/features/ships/vesselText';
import { joinDetails } from 'src/utils/text';
import { Dialog } from 'web/components/Dialog';
import { ListRow } from 'web/components/ListRow';
import { Section } from 'web/components/Page';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { formatInstant } from 'web/utils/instants';

import { useTerminalsById } from './useTerminalsById';

interface ShipDialogProps {
  vesselId: string;
  title: string;
  onClose: () => void;
}

export function ShipDialog({ vesselId, title, onClose }: ShipDialogProps): ReactNode {
  const profileQuery = useGetVesselProfileQuery({ vesselId });

  return (
    <Dialog title={title} onClose={onClose}>
      <QueryBoundary query={profileQuery}>{(ship) => <ShipProfile ship={ship} />}</QueryBoundary>
    </Dialog>
  );
}

function ShipProfile({ ship }: { ship: VesselProfile }): ReactNode {
  const terminalsById = useTerminalsById();

  return (
    <>
      <dl className="card fact-list">
        {listParticulars(ship).map(({ label, value }) => (
          <div key={label}>
            <dt className="caption">{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      <Section title="Lashing">
        <p className={`card plain-text ${ship.lashingNotes ? '' : 'muted'}`}>
          {ship.lashingNotes ?? 'No lashing notes yet.'}
        </p>
      </Section>
      {ship.calls.length > 0 && (
        <Section title="Calls">
          <div className="card list">
            {ship.calls.map(({ id, terminalId, arrive, depart }) => (
              <ListRow
                key={id}
                title={formatInstant(arrive)}
                subtitle={joinDetails(
                  terminalsById.get(terminalId)?.name ?? NO_TERMINAL_LABEL,
                  depart && `sails ${formatInstant(depart)}`,
                )}
              />
            ))}
          </div>
        </Section>
      )}
    </>
  );
}
