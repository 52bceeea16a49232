import { PartyPopper } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import {
  type Holiday,
  useCreateHolidayMutation,
  useDeleteHolidayMutation,
  useGetReferenceDataQuery,
  useUpdateHolidayMutation,
} from 'src/api/generated';
import { formatHoursWithUnit } from 'src/utils/hours';
import { formatDateWithYear, formatWeekday } from 'src/utils/plainDate';
import {
  defineDate,
  defineHours,
  defineText,
  type FieldDefinitions,
} from 'web/components/forms/fields';
import { Page } from 'web/components/Page';
import { YearStepper } from 'web/components/Stepper';
import { ResourceTable } from 'web/features/resources/ResourceTable';
import { useToday } from 'web/hooks/useNow';

const fields: FieldDefinitions<Holiday> = {
  name: defineText('Name'),
  date: defineDate('Date', { hint: 'The day it is observed' }),
  payMinutes: defineHours('Paid hours', { hint: '0 gives the holiday rate only' }),
};

export function HolidaysPage(): ReactNode {
  const [year, setYear] = useState(useToday().slice(0, 4));
  const [createHoliday] = useCreateHolidayMutation();
  const [updateHoliday] = useUpdateHolidayMutation();
  const [deleteHoliday] = useDeleteHolidayMutation();

  return (
    <Page
      title="Holidays"
      description="Shifts on these dates take the holiday rate, and the first one adds the paid hours."
    >
      <ResourceTable
        noun="holiday"
        icon={PartyPopper}
        emptyMessage={`Add the holidays of ${year}, or its shifts are paid as ordinary days.`}
        query={useGetReferenceDataQuery()}
        selectRows={({ holidays }) => holidays.filter(({ date }) => date.startsWith(year))}
        getKey={({ date }) => date}
        getName={({ name }) => name}
        filters={<YearStepper year={year} onChange={setYear} />}
        columns={[
          { header: 'Holiday', getText: ({ name }) => name, format: 'long' },
          { header: 'Date', getText: ({ date }) => formatDateWithYear(date) },
          { header: 'Day', getText: ({ date }) => formatWeekday(date) },
          {
            header: 'Paid hours',
            getText: ({ payMinutes }) => formatHoursWithUnit(payMinutes),
            format: 'number',
          },
        ]}
        create={{
          fields,
          initialValues: { payMinutes: 480 },
          save: (holiday) => createHoliday({ holiday }),
        }}
        update={{ fields, save: (holiday, { date }) => updateHoliday({ date, holiday }) }}
        onSaved={({ date }) => setYear(date.slice(0, 4))}
        remove={{
          consequence: 'Every timebook reprices that date as an ordinary day.',
          save: ({ date }) => deleteHoliday({ date }),
        }}
      />
    </Page>
  );
}
