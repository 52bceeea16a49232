import { CalendarSync, Clock } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import {
  type DispatchSession,
  type DispatchTime,
  useGetReferenceDataQuery,
  useReplaceDispatchScheduleMutation,
} from 'src/api/generated';
import { addDays, formatWeekday, getWeekday } from 'src/utils/plainDate';
import { type ClockTime, formatClockTime } from 'src/utils/portTime';
import { Button } from 'web/components/Button';
import { defineTime, type FieldDefinitions, makeOptional } from 'web/components/forms/fields';
import { FormDialog } from 'web/components/forms/FormDialog';
import { Page } from 'web/components/Page';
import { useToast } from 'web/components/Toast';
import { useAccount } from 'web/features/auth/account';
import { type MutationCall, ResourceTable } from 'web/features/resources/ResourceTable';

type SessionTimes = Record<DispatchSession, ClockTime | null>;

const SESSIONS = ['Day', 'Night'] as const;
const ANY_SATURDAY = '2000-01-01';
const WEEKDAYS = Array.from({ length: 7 }, (_, dayOffset) => {
  const date = addDays(ANY_SATURDAY, dayOffset);
  return { weekday: getWeekday(date), name: formatWeekday(date) };
});

const fields: FieldDefinitions<SessionTimes> = {
  Day: makeOptional(defineTime('Day dispatch', { hint: 'Empty if there is none' })),
  Night: makeOptional(defineTime('Night dispatch', { hint: 'Empty if there is none' })),
};

function listTimes(weekday: number, times: SessionTimes): DispatchTime[] {
  return SESSIONS.flatMap((session) => {
    const time = times[session];
    return time ? [{ session, weekday, time }] : [];
  });
}

export function DispatchTimesPage(): ReactNode {
  const showToast = useToast();
  const { dispatchSchedule } = useAccount().referenceData;
  const [replaceDispatchSchedule] = useReplaceDispatchScheduleMutation();
  const [isEditingAll, setIsEditingAll] = useState(false);

  const findTime = (weekday: number, session: DispatchSession): ClockTime | null =>
    dispatchSchedule.find((row) => row.weekday === weekday && row.session === session)?.time ??
    null;
  const rows = WEEKDAYS.map(({ weekday, name }) => ({
    weekday,
    name,
    Day: findTime(weekday, 'Day'),
    Night: findTime(weekday, 'Night'),
  }));
  const saveTimes = (times: DispatchTime[]): MutationCall =>
    replaceDispatchSchedule({ dispatchSchedule: { times } });

  return (
    <Page
      title="Dispatch times"
      description="The app counts down to the next of these."
      actions={
        <Button variant="primary" icon={CalendarSync} onClick={() => setIsEditingAll(true)}>
          Set every day
        </Button>
      }
    >
      <ResourceTable
        noun="schedule"
        icon={Clock}
        emptyMessage="Set the times to start the countdown."
        query={useGetReferenceDataQuery()}
        selectRows={() => rows}
        getKey={({ name }) => name}
        getName={({ name }) => name}
        hasSearch={false}
        columns={[
          { header: 'Weekday', getText: ({ name }) => name },
          { header: 'Day dispatch', getText: ({ Day }) => Day && formatClockTime(Day) },
          { header: 'Night dispatch', getText: ({ Night }) => Night && formatClockTime(Night) },
        ]}
        update={{
          fields,
          save: (times, editedRow) =>
            saveTimes(
              rows.flatMap((row) =>
                listTimes(row.weekday, row.name === editedRow.name ? times : row),
              ),
            ),
        }}
      />
      {isEditingAll && (
        <FormDialog
          title="Set every day"
          description="Replaces the times of all seven days."
          fields={fields}
          initialValues={rows[0]}
          onSubmit={async (times) => {
            await saveTimes(WEEKDAYS.flatMap(({ weekday }) => listTimes(weekday, times))).unwrap();
            showToast('Saved the schedule.');
          }}
          onClose={() => setIsEditingAll(false)}
        />
      )}
    </Page>
  );
}
