import { ClipboardList, StickyNote } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import type { Board, Job } from 'src/api/generated';
import {
  calculateBoardTotals,
  describeJob,
  groupJobsByTerminal,
} from 'src/features/dispatch/boardSummary';
import { calculateJobPay, convertJobToShift } from 'src/features/dispatch/jobPay';
import { formatMoney } from 'src/utils/money';
import { formatCount, formatSignedInteger } from 'src/utils/text';
import { EmptyState } from 'web/components/EmptyState';
import { ListRow } from 'web/components/ListRow';
import { Section } from 'web/components/Page';
import { Pill, TerminalLabel } from 'web/components/Pill';
import { createCountItem, SummaryBar } from 'web/components/SummaryCard';
import { useAccount } from 'web/features/auth/account';

import { JobDialog } from './JobDialog';

export function BoardTotalsBar({ board }: { board: Board }): ReactNode {
  const { headcount, shipCount, changeSinceEarly } = calculateBoardTotals(board);
  const items = [createCountItem(headcount, 'Job'), createCountItem(shipCount, 'Ship')];
  if (changeSinceEarly !== null) {
    items.push({ label: 'Since early', value: formatSignedInteger(changeSinceEarly) });
  }
  return <SummaryBar items={items} />;
}

/** The board as workers see it. The publisher's preview renders it too. */
export function BoardJobs({ board }: { board: Board }): ReactNode {
  const { tables } = useAccount();
  const [openJobId, setOpenJobId] = useState<string>();
  const openJob = board.jobs.find((job) => job.id === openJobId);
  const groups = groupJobsByTerminal(board);

  if (groups.length === 0) {
    return <EmptyState icon={ClipboardList} title="No work" message="This board has no jobs." />;
  }
  return (
    <div className="stack">
      {groups.map(({ terminalId, headcount, rows }) => (
        <Section
          key={terminalId}
          title={<TerminalLabel terminal={tables.terminalsById.get(terminalId)} />}
          detail={formatCount(headcount, 'job')}
        >
          <div className="card list">
            {rows.map(({ job, isRemoved }) =>
              isRemoved ? (
                <RemovedJobRow key={job.id} job={job} />
              ) : (
                <JobRow key={job.id} board={board} job={job} onOpen={() => setOpenJobId(job.id)} />
              ),
            )}
          </div>
        </Section>
      ))}
      {openJob && <JobDialog board={board} job={openJob} onClose={() => setOpenJobId(undefined)} />}
    </div>
  );
}

function JobRow({ board, job, onOpen }: { board: Board; job: Job; onOpen: () => void }): ReactNode {
  const { tables, profile } = useAccount();
  const pay = calculateJobPay(tables, board, job, profile.isHolidayPayEnabled);
  const isHoot = convertJobToShift(tables, board, job).shiftType === 'Hoot';

  return (
    <ListRow
      tile={job.headcount}
      title={
        <>
          {job.title}
          {job.note && (
            <StickyNote className="accent" size={16} role="img" aria-label="Has a note" />
          )}
          {isHoot && <Pill tone="accent">Hoot</Pill>}
          {job.isNew && <Pill tone="success">New</Pill>}
          {!!job.headcountChange && (
            <Pill tone={job.headcountChange > 0 ? 'success' : 'warning'}>
              {formatSignedInteger(job.headcountChange)}
            </Pill>
          )}
        </>
      }
      subtitle={describeJob(job)}
      trailing={pay ? formatMoney(pay.grossCents) : <span className="caption">No rate</span>}
      onClick={onOpen}
    />
  );
}

function RemovedJobRow({ job }: { job: Job }): ReactNode {
  return (
    <ListRow
      tile={<s className="muted">{job.headcount}</s>}
      title={<span className="muted">{job.title}</span>}
      subtitle={describeJob(job)}
      trailing={<Pill tone="warning">Dropped</Pill>}
    />
  );
}
