import { CalendarDays } from 'lucide-react';
import type { ReactNode } from 'react';

import { type ScheduleUpload, useUploadShipScheduleMutation } from 'src/api/generated';
import { formatShipName } from 'src/utils/shipName';
import { formatCount, formatInteger } from 'src/utils/text';
import { LinkButton } from 'web/components/Button';
import { DataTable } from 'web/components/DataTable';
import { Pill } from 'web/components/Pill';
import { SummaryBar } from 'web/components/SummaryCard';
import { useAccount } from 'web/features/auth/account';
import { formatInstant } from 'web/utils/instants';

import { TableUpload } from './TableUpload';

const ACTION_PILLS = {
  added: <Pill tone="success">Added</Pill>,
  moved: <Pill tone="accent">Moved</Pill>,
  cancelled: <Pill tone="warning">Canceled</Pill>,
};

export function ShipScheduleUpload(): ReactNode {
  const [uploadShipSchedule] = useUploadShipScheduleMutation();

  return (
    <TableUpload
      template="shipSchedule"
      instructions="The seaport alliance’s workbook as it comes, or a CSV with at least Vessel Name and ETA, in port time. Upload the whole schedule: it moves the calls that changed, and cancels earlier uploaded ones that it leaves out."
      upload={uploadShipSchedule}
      describeResult={({ addedCount, movedCount, cancelledCount }) =>
        `Adds ${formatCount(addedCount, 'call')}, moves ${formatInteger(movedCount)} and cancels ${formatInteger(cancelledCount)}.`
      }
      renderPreview={(result) => <SchedulePreview result={result} />}
    >
      <div className="row">
        <LinkButton icon={CalendarDays} to="/desk/ship-calls">
          See the published calls
        </LinkButton>
      </div>
    </TableUpload>
  );
}

function SchedulePreview({ result }: { result: ScheduleUpload }): ReactNode {
  const { terminalsById } = useAccount().tables;

  return (
    <>
      <div className="card">
        <SummaryBar
          items={[
            { label: 'Added', value: formatInteger(result.addedCount) },
            { label: 'Moved', value: formatInteger(result.movedCount) },
            { label: 'Canceled', value: formatInteger(result.cancelledCount) },
            { label: 'Same', value: formatInteger(result.unchangedCount) },
            { label: 'Skipped', value: formatInteger(result.skippedCount) },
          ]}
        />
      </div>
      {result.changes.length > 0 && (
        <DataTable
          label="Preview"
          rows={result.changes}
          columns={[
            { header: 'Ship', getText: (call) => formatShipName(call.vesselName), format: 'long' },
            {
              header: 'Change',
              getText: ({ action }) => action,
              render: ({ action }) => ACTION_PILLS[action],
            },
            {
              header: 'Terminal',
              getText: (call) => terminalsById.get(call.terminalId ?? '')?.name,
            },
            { header: 'Arrives', getText: ({ arrive }) => formatInstant(arrive) },
            {
              header: 'Was due',
              getText: ({ previousArrive }) => previousArrive && formatInstant(previousArrive),
            },
          ]}
        />
      )}
    </>
  );
}
