import { CalendarDays, FileUp } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import {
  useCreateVesselCallMutation,
  useDeleteVesselCallMutation,
  useListVesselCallsQuery,
  useUpdateVesselCallMutation,
  type VesselCallInput,
} from 'src/api/generated';
import { getMonthRange } from 'src/features/ships/callCalendar';
import { formatMonthDay } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';
import { formatShipName } from 'src/utils/shipName';
import { LinkButton } from 'web/components/Button';
import {
  defineInstant,
  defineSelect,
  defineText,
  type FieldDefinitions,
  makeOptional,
} from 'web/components/forms/fields';
import { Page } from 'web/components/Page';
import { TerminalLabel } from 'web/components/Pill';
import { createOptions } from 'web/components/SegmentedControl';
import { MonthStepper } from 'web/components/Stepper';
import { useAccount } from 'web/features/auth/account';
import { defineTerminalField } from 'web/features/resources/commonFields';
import { ResourceTable } from 'web/features/resources/ResourceTable';
import { VESSEL_TYPE_LABELS } from 'web/features/ships/vesselTypes';
import { useToday } from 'web/hooks/useNow';
import { formatInstant } from 'web/utils/instants';

export function ShipCallsPage(): ReactNode {
  const { referenceData, tables } = useAccount();
  const [month, setMonth] = useState(useToday());
  const [createVesselCall] = useCreateVesselCallMutation();
  const [updateVesselCall] = useUpdateVesselCallMutation();
  const [deleteVesselCall] = useDeleteVesselCallMutation();

  const fields: FieldDefinitions<VesselCallInput> = {
    vesselName: defineText('Ship', { hint: 'A new name adds the ship.', isHalfWidth: true }),
    terminalId: defineTerminalField(referenceData.terminals),
    arrive: defineInstant('Arrives'),
    depart: makeOptional(defineInstant('Sails')),
    voyage: makeOptional(defineText('Voyage', { isHalfWidth: true })),
    vesselType: makeOptional(defineSelect('Ship type', createOptions(VESSEL_TYPE_LABELS))),
  };

  return (
    <Page
      title="Ship calls"
      description="The calendar that guests and workers see."
      actions={
        <LinkButton variant="tinted" icon={FileUp} to="/desk/uploads/ship-schedule">
          Upload the schedule
        </LinkButton>
      }
    >
      <ResourceTable
        noun="call"
        icon={CalendarDays}
        emptyMessage="Nothing is due this month. Upload the schedule, or add a call."
        query={useListVesselCallsQuery(getMonthRange(month))}
        selectRows={(calls) => calls}
        getKey={({ id }) => id}
        getName={({ vesselName, arrive }) =>
          `${formatShipName(vesselName)}, ${formatMonthDay(getPortDate(arrive))}`
        }
        filters={<MonthStepper date={month} onChange={setMonth} />}
        columns={[
          { header: 'Ship', getText: (call) => formatShipName(call.vesselName), format: 'long' },
          {
            header: 'Terminal',
            getText: ({ terminalId }) => tables.terminalsById.get(terminalId ?? '')?.name,
            render: ({ terminalId }) => (
              <TerminalLabel terminal={tables.terminalsById.get(terminalId ?? '')} />
            ),
          },
          { header: 'Arrives', getText: ({ arrive }) => formatInstant(arrive) },
          { header: 'Sails', getText: ({ depart }) => depart && formatInstant(depart) },
          { header: 'Source', getText: ({ isManual }) => (isManual ? 'Editor' : 'Schedule') },
        ]}
        create={{ fields, save: (vesselCallInput) => createVesselCall({ vesselCallInput }) }}
        update={{
          fields,
          save: (vesselCallInput, { id }) => updateVesselCall({ callId: id, vesselCallInput }),
        }}
        onSaved={({ arrive }) => setMonth(getPortDate(arrive))}
        remove={{
          consequence: 'The call leaves the calendar. The ship’s profile stays.',
          save: ({ id }) => deleteVesselCall({ callId: id }),
        }}
      />
    </Page>
  );
}
