import { ListOrdered } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import {
  type SpinRow,
  type SpinSheet,
  type SpinSheetPreview,
  useDeleteSpinSheetMutation,
  useListSpinSheetsQuery,
  useUploadSpinSheetsMutation,
} from 'src/api/generated';
import { sumBy } from 'src/utils/collections';
import { addDays, formatDateWithYear, formatWeekdayDay } from 'src/utils/plainDate';
import { formatPortDateTime } from 'src/utils/portTime';
import { formatCount, formatInteger, joinDetails } from 'src/utils/text';
import { DataTable, type TableColumn } from 'web/components/DataTable';
import { TextField } from 'web/components/forms/Field';
import { Section } from 'web/components/Page';
import { ResourceTable } from 'web/features/resources/ResourceTable';

import { TableUpload } from './TableUpload';

function formatSheetName({ spinList, weekStart }: SpinSheet | SpinSheetPreview): string {
  return `${spinList} list, week of ${formatDateWithYear(weekStart)}`;
}

export function SpinsUpload(): ReactNode {
  const [uploadSpinSheets] = useUploadSpinSheetsMutation();
  const [deleteSpinSheet] = useDeleteSpinSheetMutation();
  const sheetsQuery = useListSpinSheetsQuery();
  const [options, setOptions] = useState<{ weekStart?: string }>({});

  return (
    <TableUpload
      template="spins"
      instructions="CSV or Excel, with a row for each worker: number, class, then Saturday to Friday. Every tab is read. It replaces that week of each list in it."
      options={options}
      optionFields={
        <TextField
          label="Week starting Saturday"
          hint="Needed only if the file’s title has no date."
          type="date"
          value={options.weekStart ?? ''}
          onChange={(event) => setOptions({ weekStart: event.target.value || undefined })}
        />
      }
      upload={uploadSpinSheets}
      describeResult={({ sheets }) =>
        `${formatCount(
          sumBy(sheets, (sheet) => sheet.workerCount),
          'worker',
        )} on ${formatCount(sheets.length, 'sheet')}.`
      }
      renderPreview={({ sheets }) =>
        sheets.map((sheet) => <SheetPreview key={formatSheetName(sheet)} sheet={sheet} />)
      }
    >
      <Section title="Published sheets">
        <ResourceTable
          noun="sheet"
          icon={ListOrdered}
          emptyMessage="Workers see “Not posted yet” until you upload one."
          query={sheetsQuery}
          selectRows={(sheets) => sheets}
          getKey={formatSheetName}
          getName={formatSheetName}
          hasSearch={false}
          columns={[
            { header: 'Sheet', getText: formatSheetName },
            {
              header: 'Workers',
              getText: ({ workerCount }) => formatInteger(workerCount),
              format: 'number',
            },
            { header: 'Uploaded', getText: ({ uploadedAt }) => formatPortDateTime(uploadedAt) },
          ]}
          remove={{
            consequence: 'Workers on that list see “Not posted yet” for the week.',
            save: ({ weekStart, spinList }) => deleteSpinSheet({ weekStart, spinList }),
          }}
        />
      </Section>
    </TableUpload>
  );
}

function SheetPreview({ sheet }: { sheet: SpinSheetPreview }): ReactNode {
  const { weekStart, workerCount, replacedWorkerCount, firstRows } = sheet;
  const dayColumns = Array.from<unknown, TableColumn<SpinRow>>({ length: 7 }, (_, dayOffset) => ({
    header: formatWeekdayDay(addDays(weekStart, dayOffset)),
    getText: ({ positions }) => positions[dayOffset]?.toString(),
    format: 'number',
  }));

  return (
    <Section
      title={formatSheetName(sheet)}
      detail={joinDetails(
        formatCount(workerCount, 'worker'),
        firstRows.length < workerCount && `the first ${firstRows.length} shown`,
        replacedWorkerCount > 0 && `replaces ${formatInteger(replacedWorkerCount)}`,
      )}
    >
      <DataTable
        label={`Preview of ${formatSheetName(sheet)}`}
        rows={firstRows}
        columns={[
          { header: 'Worker', getText: ({ workNumber, name }) => joinDetails(workNumber, name) },
          ...dayColumns,
        ]}
      />
    </Section>
  );
}
