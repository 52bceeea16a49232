import { History } from 'lucide-react';
import type { ReactNode } from 'react';

import { type AuditEntry, useListAuditEntriesQuery } from 'src/api/generated';
import { formatPortDateTime } from 'src/utils/portTime';
import { joinDetails } from 'src/utils/text';
import { CursorPager, useCursorPaging } from 'web/components/CursorPager';
import { DataTable } from 'web/components/DataTable';
import { EmptyState } from 'web/components/EmptyState';
import { Page } from 'web/components/Page';
import { QueryBoundary } from 'web/components/QueryBoundary';

/** "effectiveFrom" gives "effective from". */
function splitWords(name: string): string {
  return name.replace(/[A-Z]/g, ' $&').toLowerCase();
}

function formatDetails({ details, path }: AuditEntry): string {
  const filledDetails = Object.entries(details).filter(([, value]) => value && value !== 'null');
  return joinDetails(
    ...filledDetails.map(([name, value]) => `${splitWords(name)}: ${value}`),
    path,
  );
}

export function AuditLogPage(): ReactNode {
  const paging = useCursorPaging<number>();
  // No event announces a new entry.
  const pageQuery = useListAuditEntriesQuery(
    { cursor: paging.cursor },
    { refetchOnMountOrArgChange: true },
  );

  return (
    <Page title="Audit log" description="Which editor changed what, on the desk or from a script.">
      <QueryBoundary query={pageQuery}>
        {({ items, nextCursor }) =>
          items.length === 0 ? (
            <EmptyState icon={History} title="No changes yet" message="Each one is listed here." />
          ) : (
            <>
              <DataTable
                label="Audit log"
                rows={items}
                getKey={({ id }) => id}
                columns={[
                  { header: 'Change', getText: ({ action }) => action },
                  { header: 'Editor', getText: (entry) => entry.editorEmail ?? 'Deleted account' },
                  { header: 'When', getText: ({ createdAt }) => formatPortDateTime(createdAt) },
                  {
                    header: 'Details',
                    getText: formatDetails,
                    render: (entry) => <span className="caption">{formatDetails(entry)}</span>,
                    format: 'wrap',
                  },
                ]}
              />
              <CursorPager paging={paging} nextCursor={nextCursor} />
            </>
          )
        }
      </QueryBoundary>
    </Page>
  );
}
