import { BadgeDollarSign } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  type ClerkPeriod,
  useDeleteClerkPeriodMutation,
  useListClerkPeriodsQuery,
  useUploadClerkEarningsMutation,
} from 'src/api/generated';
import { formatHours } from 'src/utils/hours';
import { formatMoney } from 'src/utils/money';
import { formatDateWithYear } from 'src/utils/plainDate';
import { formatCount, formatInteger } from 'src/utils/text';
import { DataTable } from 'web/components/DataTable';
import { Section } from 'web/components/Page';
import { ResourceTable } from 'web/features/resources/ResourceTable';

import { TableUpload } from './TableUpload';

const formatPeriodStart = ({ periodStart }: Pick<ClerkPeriod, 'periodStart'>): string =>
  formatDateWithYear(periodStart);

export function ClerkEarningsUpload(): ReactNode {
  const [uploadClerkEarnings] = useUploadClerkEarningsMutation();
  const [deleteClerkPeriod] = useDeleteClerkPeriodMutation();
  const periodsQuery = useListClerkPeriodsQuery();

  return (
    <TableUpload
      template="clerkEarnings"
      instructions="CSV or Excel, with work number, period start, hours and earnings. It replaces each period that it covers."
      upload={uploadClerkEarnings}
      describeResult={({ report, periods, replacedRowCount }) =>
        `${formatCount(report.rowCount, 'row')} in ${formatCount(periods.length, 'period')}, in place of ${formatInteger(replacedRowCount)}.`
      }
      renderPreview={({ firstRows }) => (
        <Section title="The first rows">
          <DataTable
            label="Preview"
            rows={firstRows}
            columns={[
              { header: 'Work number', getText: ({ workNumber }) => workNumber },
              { header: 'Period start', getText: formatPeriodStart },
              { header: 'Hours', getText: ({ minutes }) => formatHours(minutes), format: 'number' },
              {
                header: 'Earnings',
                getText: ({ earningsCents }) => formatMoney(earningsCents),
                format: 'number',
              },
            ]}
          />
        </Section>
      )}
    >
      <Section title="Published periods">
        <ResourceTable
          noun="period"
          icon={BadgeDollarSign}
          emptyMessage="Upload one, and workers can look up a clerk by number."
          query={periodsQuery}
          selectRows={(periods) => periods}
          getKey={({ periodStart }) => periodStart}
          getName={(period) => `the period of ${formatPeriodStart(period)}`}
          hasSearch={false}
          columns={[
            { header: 'Period start', getText: formatPeriodStart },
            { header: 'Clerks', getText: (row) => formatInteger(row.clerkCount), format: 'number' },
          ]}
          remove={{
            consequence: 'Every clerk’s earnings for that period are deleted.',
            save: ({ periodStart }) => deleteClerkPeriod({ periodStart }),
          }}
        />
      </Section>
    </TableUpload>
  );
}
