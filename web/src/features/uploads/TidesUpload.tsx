import { Waves } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import {
  type TideTable,
  type TideTimeZone,
  type TideUnit,
  useGetTideTableQuery,
  useUploadTideTableMutation,
} from 'src/api/generated';
import { formatDateWithYear } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';
import { formatCount, formatInteger } from 'src/utils/text';
import { DataTable } from 'web/components/DataTable';
import { EmptyState } from 'web/components/EmptyState';
import { SelectField } from 'web/components/forms/Field';
import { Section } from 'web/components/Page';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { createOptions } from 'web/components/SegmentedControl';
import { formatInstant } from 'web/utils/instants';

import { TableUpload } from './TableUpload';
import { TABLE_FILE_TYPES } from './TemplateButton';

const TIME_ZONE_OPTIONS = createOptions<TideTimeZone>({
  port: 'Port time (LST/LDT)',
  pacificStandard: 'Standard time (LST)',
  utc: 'UTC (GMT)',
});
const UNIT_OPTIONS = createOptions<TideUnit>({ feet: 'Feet', meters: 'Meters' });

export function TidesUpload(): ReactNode {
  const [uploadTideTable] = useUploadTideTableMutation();
  const tableQuery = useGetTideTableQuery();
  const [options, setOptions] = useState<{ timeZone: TideTimeZone; unit: TideUnit }>({
    timeZone: 'port',
    unit: 'feet',
  });

  return (
    <TableUpload
      template="tides"
      instructions="NOAA’s high and low predictions for Tacoma, station 9446484, as JSON or CSV. The file names neither its time zone nor its unit, so check both."
      accept={`${TABLE_FILE_TYPES},.json`}
      options={options}
      optionFields={
        <>
          <SelectField
            label="Time zone"
            options={TIME_ZONE_OPTIONS}
            value={options.timeZone}
            onChange={(timeZone) => setOptions({ ...options, timeZone })}
          />
          <SelectField
            label="Unit"
            options={UNIT_OPTIONS}
            value={options.unit}
            onChange={(unit) => setOptions({ ...options, unit })}
          />
        </>
      }
      upload={uploadTideTable}
      describeResult={({ table }) =>
        `${formatCount(table.lowCount, 'low')}, ${formatInteger(table.noticeLows.length)} with a notice.`
      }
      renderPreview={({ table }) => <NoticeLows table={table} />}
    >
      <QueryBoundary query={tableQuery}>{(table) => <NoticeLows table={table} />}</QueryBoundary>
    </TableUpload>
  );
}

function NoticeLows({ table }: { table: TideTable }): ReactNode {
  const { lastLowAt, thresholdFeet, noticeLows } = table;
  if (!lastLowAt) {
    const message = 'Upload a tide table, and workers are told of each very low tide.';
    return <EmptyState icon={Waves} title="No tides ahead" message={message} />;
  }

  return (
    <Section
      title={`Lows at or under ${thresholdFeet} ft`}
      detail={`The table reaches ${formatDateWithYear(getPortDate(lastLowAt))}`}
    >
      {noticeLows.length === 0 ? (
        <p className="card muted">None is that low.</p>
      ) : (
        <DataTable
          label="Low tides"
          rows={noticeLows}
          columns={[
            { header: 'Port time', getText: ({ occursAt }) => formatInstant(occursAt) },
            {
              header: 'Height',
              getText: (low) => `${low.heightFeet.toFixed(1)} ft`,
              format: 'number',
            },
          ]}
        />
      )}
    </Section>
  );
}
