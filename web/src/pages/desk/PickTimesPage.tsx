import { Timer } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  type DispatchPickTimes,
  type PickTimes,
  useDeletePickTimesMutation,
  useListPickTimesQuery,
  useSavePickTimesMutation,
} from 'src/api/generated';
import { formatDate } from 'src/utils/plainDate';
import { formatClockTime } from 'src/utils/portTime';
import {
  defineDate,
  defineSelect,
  defineTime,
  type FieldDefinitions,
  makeOptional,
} from 'web/components/forms/fields';
import { Page } from 'web/components/Page';
import { SESSION_OPTIONS } from 'web/features/dispatch/boardIdentity';
import { ResourceTable } from 'web/features/resources/ResourceTable';
import { useToday } from 'web/hooks/useNow';

const timeFields: FieldDefinitions<PickTimes> = {
  aList: makeOptional(defineTime('A list')),
  bList: makeOptional(defineTime('B list')),
  cList: makeOptional(defineTime('C list')),
};

const getName = ({ date, session }: DispatchPickTimes): string => `${session}, ${formatDate(date)}`;

export function PickTimesPage(): ReactNode {
  const today = useToday();
  const [savePickTimes] = useSavePickTimesMutation();
  const [deletePickTimes] = useDeletePickTimesMutation();

  return (
    <Page
      title="Pick times"
      description="When each list was picked, for the dispatch summary. The newest 60 dispatches."
    >
      <ResourceTable
        noun="pick times"
        pluralNoun="pick times"
        icon={Timer}
        emptyMessage="Add them after a dispatch."
        query={useListPickTimesQuery()}
        selectRows={(dispatches) => dispatches}
        getKey={({ date, session }) => `${date} ${session}`}
        getName={getName}
        columns={[
          { header: 'Dispatch', getText: getName },
          { header: 'A list', getText: ({ aList }) => aList && formatClockTime(aList) },
          { header: 'B list', getText: ({ bList }) => bList && formatClockTime(bList) },
          { header: 'C list', getText: ({ cList }) => cList && formatClockTime(cList) },
        ]}
        create={{
          description:
            'Leave a list empty if it was not reached. This replaces any times of that dispatch.',
          fields: {
            date: defineDate('Date'),
            session: defineSelect('Dispatch', SESSION_OPTIONS),
            ...timeFields,
          },
          initialValues: { date: today },
          save: (dispatchPickTimesInput) => savePickTimes({ dispatchPickTimesInput }),
        }}
        update={{
          fields: timeFields,
          save: (times, row) => savePickTimes({ dispatchPickTimesInput: { ...row, ...times } }),
        }}
        remove={{
          consequence: 'The summary of that dispatch shows no pick times.',
          save: ({ date, session }) => deletePickTimes({ date, session }),
        }}
      />
    </Page>
  );
}
