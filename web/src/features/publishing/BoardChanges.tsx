import { Equal, Sparkles } from 'lucide-react';
import type { ReactNode } from 'react';

import type { BoardPublication, JobChange } from 'src/api/generated';
import { formatShiftHours } from 'src/utils/hours';
import { formatClockTime } from 'src/utils/portTime';
import { formatShipName } from 'src/utils/shipName';
import { joinDetails } from 'src/utils/text';
import { DataTable } from 'web/components/DataTable';
import { EmptyState } from 'web/components/EmptyState';
import { Pill } from 'web/components/Pill';
import { useAccount } from 'web/features/auth/account';

const CHANGE_PILLS = {
  added: <Pill tone="success">Added</Pill>,
  changed: <Pill tone="accent">Changed</Pill>,
  removed: <Pill tone="warning">Removed</Pill>,
};

function formatHeadcount({ type, job, previousHeadcount }: JobChange): string {
  const isChanged = type === 'changed' && previousHeadcount !== job.headcount;
  return isChanged ? `${previousHeadcount} → ${job.headcount}` : String(job.headcount);
}

export function BoardChanges({ publication }: { publication: BoardPublication }): ReactNode {
  const { tables } = useAccount();
  const { comparedWith, changes } = publication;

  if (!comparedWith) {
    const message = 'Nothing is published for this dispatch yet, so every job is new.';
    return <EmptyState icon={Sparkles} title="The first board" message={message} />;
  }
  if (changes.length === 0) {
    const message = `The jobs are the same as on the published ${comparedWith} board.`;
    return <EmptyState icon={Equal} title="No changes" message={message} />;
  }
  return (
    <>
      <p className="muted">Compared with the published {comparedWith} board.</p>
      <DataTable
        label="Changes"
        rows={changes}
        pageSize={200}
        columns={[
          { header: 'Job', getText: ({ job }) => job.title },
          {
            header: 'Change',
            getText: ({ type }) => type,
            render: (row) => CHANGE_PILLS[row.type],
          },
          { header: 'Workers', getText: formatHeadcount, format: 'number' },
          {
            header: 'Terminal',
            getText: ({ job }) => tables.terminalsById.get(job.terminalId)?.name,
          },
          {
            header: 'Ship',
            getText: ({ job }) => job.vesselName && formatShipName(job.vesselName),
            format: 'long',
          },
          { header: 'Start', getText: ({ job }) => formatClockTime(job.startTime) },
          {
            header: 'Hours and note',
            getText: ({ job: { minutes, otMinutes, note } }) =>
              joinDetails(minutes !== null && formatShiftHours(minutes, otMinutes ?? 0), note),
            format: 'long',
          },
        ]}
      />
    </>
  );
}
