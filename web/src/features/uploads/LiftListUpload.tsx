import type { ReactNode } from 'react';

import { useGetLiftListStatusQuery, useUploadLiftListMutation } from 'src/api/generated';
import { formatPortDateTime } from 'src/utils/portTime';
import { formatCount, formatInteger } from 'src/utils/text';
import { DataTable } from 'web/components/DataTable';
import { Section } from 'web/components/Page';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { SummaryCard } from 'web/components/SummaryCard';

import { TableUpload } from './TableUpload';

export function LiftListUpload(): ReactNode {
  const [uploadLiftList] = useUploadLiftListMutation();
  const statusQuery = useGetLiftListStatusQuery();

  return (
    <TableUpload
      template="liftList"
      instructions="CSV or Excel, with work number, last name, class and status. It replaces the whole lift list."
      upload={uploadLiftList}
      describeResult={({ entryCount, replacedEntryCount }) =>
        `${formatCount(entryCount, 'worker')}, in place of ${formatInteger(replacedEntryCount)}.`
      }
      renderPreview={({ firstRows }) => (
        <Section title="The first rows">
          <DataTable
            label="Preview"
            rows={firstRows}
            columns={[
              { header: 'Work number', getText: ({ workNumber }) => workNumber },
              { header: 'Last name', getText: ({ lastName }) => lastName },
              { header: 'Class', getText: ({ workerClass }) => workerClass },
              { header: 'Status', getText: ({ status }) => status, format: 'long' },
            ]}
          />
        </Section>
      )}
    >
      <QueryBoundary query={statusQuery}>
        {({ entryCount, updatedAt }) => (
          <SummaryCard
            label="Published lift list"
            figure={formatCount(entryCount, 'worker')}
            caption={updatedAt ? `Uploaded ${formatPortDateTime(updatedAt)}` : 'None uploaded yet'}
          />
        )}
      </QueryBoundary>
    </TableUpload>
  );
}
