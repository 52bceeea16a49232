import { MapPin, Ship } from 'lucide-react';
import type { ReactNode } from 'react';

import type { Board, Job } from 'src/api/generated';
import { calculateJobPay, convertJobToShift } from 'src/features/dispatch/jobPay';
import { formatPayAmount } from 'src/features/timebook/formatTotals';
import { formatHoursWithUnit } from 'src/utils/hours';
import { formatMoney } from 'src/utils/money';
import { formatDate } from 'src/utils/plainDate';
import { formatClockTime } from 'src/utils/portTime';
import { formatShipName } from 'src/utils/shipName';
import { joinDetails } from 'src/utils/text';
import { Dialog } from 'web/components/Dialog';
import { ListRow } from 'web/components/ListRow';
import { Pill } from 'web/components/Pill';
import { SummaryBar, SummaryCard } from 'web/components/SummaryCard';
import { useAccount } from 'web/features/auth/account';

interface JobDialogProps {
  board: Board;
  job: Job;
  onClose: () => void;
}

export function JobDialog({ board, job, onClose }: JobDialogProps): ReactNode {
  const { tables, profile } = useAccount();
  const pay = calculateJobPay(tables, board, job, profile.isHolidayPayEnabled);
  const shift = convertJobToShift(tables, board, job);
  const [startClock = '', startPeriod] = formatClockTime(job.startTime).split(' ');
  const terminalName = tables.terminalsById.get(job.terminalId)?.name;

  return (
    <Dialog title={job.title} size="small" onClose={onClose}>
      <SummaryCard
        label="Estimated pay"
        badge={<Pill tone="accent">{shift.shiftType}</Pill>}
        figure={formatPayAmount(pay?.grossCents)}
        caption={joinDetails(
          formatDate(board.date),
          pay ? 'before taxes' : 'not in the pay tables',
        )}
      >
        <SummaryBar
          items={[
            { label: 'Needed', value: String(job.headcount) },
            { label: `Start, ${startPeriod}`, value: startClock },
            { label: 'Paid', value: formatHoursWithUnit(shift.minutes + shift.otMinutes) },
          ]}
        />
      </SummaryCard>
      {pay && (
        <div className="card list">
          {pay.lines.map(({ label, detail, amountCents }, index) => (
            <ListRow
              key={index}
              title={label}
              subtitle={detail}
              trailing={formatMoney(amountCents)}
            />
          ))}
          <ListRow
            title="Total"
            trailing={<span className="value">{formatMoney(pay.grossCents)}</span>}
          />
        </div>
      )}
      <div className="card list">
        <ListRow
          tile={job.vesselName ? <Ship size={20} /> : <MapPin size={20} />}
          title={job.vesselName ? formatShipName(job.vesselName) : 'No ship'}
          subtitle={terminalName}
        />
        {job.note && <p className="list-note plain-text">{job.note}</p>}
      </div>
    </Dialog>
  );
}
