import { ListOrdered, Pencil } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import {
  useGetMySpinsQuery,
  useGetWatchListQuery,
  useUpdateProfileMutation,
  type WorkerSpins,
} from 'src/api/generated';
import { getWorkNumberError } from 'src/features/profile/workNumber';
import {
  findBestSpin,
  formatSpinDay,
  getPosition,
  getSpinWeek,
  SPIN_LISTS,
} from 'src/features/spins/spinWeek';
import { formatShortWeekday, formatWeekday, getDayOfMonth } from 'src/utils/plainDate';
import { Button } from 'web/components/Button';
import { EmptyState } from 'web/components/EmptyState';
import { defineText, type FieldDefinition } from 'web/components/forms/fields';
import { FormDialog } from 'web/components/forms/FormDialog';
import { ListRow } from 'web/components/ListRow';
import { Page, Section } from 'web/components/Page';
import { Pill } from 'web/components/Pill';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { SummaryBar, SummaryCard } from 'web/components/SummaryCard';
import { useAccount } from 'web/features/auth/account';
import { useToday } from 'web/hooks/useNow';

const workNumberField: FieldDefinition<string> = {
  ...defineText('Work number', { inputMode: 'numeric' }),
  parse: (text) => (getWorkNumberError(text) ? undefined : text),
  invalidMessage: getWorkNumberError(''),
};

export function SpinsPage(): ReactNode {
  const { profile } = useAccount();
  const [updateProfile] = useUpdateProfileMutation();
  const [isEditing, setIsEditing] = useState(false);
  const openForm = (): void => setIsEditing(true);

  return (
    <Page
      title="Spins"
      description="Your place on the lists. A lower spin is better."
      actions={
        profile.workNumber && (
          <Button icon={Pencil} onClick={openForm}>
            Work number {profile.workNumber}
          </Button>
        )
      }
    >
      {profile.workNumber ? (
        <MySpins key={profile.workNumber} />
      ) : (
        <EmptyState
          icon={ListOrdered}
          title="Save your work number"
          message="Enter it once, and your spins show up here and in the app."
        >
          <Button variant="primary" onClick={openForm}>
            Enter my number
          </Button>
        </EmptyState>
      )}
      {isEditing && (
        <FormDialog
          title="Your work number"
          fields={{ workNumber: workNumberField }}
          initialValues={{ workNumber: profile.workNumber ?? '' }}
          onSubmit={(profileUpdate) => updateProfile({ profileUpdate }).unwrap()}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Page>
  );
}

function MySpins(): ReactNode {
  const { workNumber } = useAccount().profile;
  const spinsQuery = useGetMySpinsQuery(undefined, { refetchOnMountOrArgChange: true });
  // The cache can still hold the spins of the number that was just replaced.
  const { currentData: spins } = spinsQuery;
  const currentData = spins?.workNumber === workNumber ? spins : undefined;

  return (
    <QueryBoundary query={{ ...spinsQuery, currentData }}>
      {(currentSpins) => <SpinWeek spins={currentSpins} />}
    </QueryBoundary>
  );
}

function SpinWeek({ spins }: { spins: WorkerSpins }): ReactNode {
  const today = useToday();
  const week = getSpinWeek(spins.days, today);
  const todaysDay = week[0]?.day;
  const bestSpin = findBestSpin(week);
  const todayText = formatSpinDay(todaysDay);

  return (
    <div className="split">
      <SummaryCard
        label="Today"
        figure={
          todaysDay?.status === 'ranked' ? todayText : <span className="value">{todayText}</span>
        }
      >
        <SummaryBar
          items={SPIN_LISTS.map((spinList) => ({
            label: `${spinList} list`,
            value: getPosition(todaysDay, spinList)?.toString() ?? '—',
          }))}
        />
      </SummaryCard>
      <div className="stack">
        <div className="card list">
          {week.map(({ date, day }) => (
            <ListRow
              key={date}
              tile={
                <>
                  <small>{formatShortWeekday(date)}</small>
                  {getDayOfMonth(date)}
                </>
              }
              title={
                <>
                  {date === today ? 'Today' : formatWeekday(date)}
                  {bestSpin?.date === date && <Pill tone="success">Best</Pill>}
                </>
              }
              trailing={
                <span className={day?.status === 'ranked' ? 'value' : 'caption'}>
                  {formatSpinDay(day)}
                </span>
              }
            />
          ))}
        </div>
        <WatchList />
      </div>
    </div>
  );
}

function WatchList(): ReactNode {
  const today = useToday();
  const watchListQuery = useGetWatchListQuery();
  const { currentData, error } = watchListQuery;
  if (!currentData?.length && !error) return null;

  return (
    <Section title="Watch list" detail="Today">
      <QueryBoundary query={watchListQuery}>
        {(items) => (
          <div className="card list">
            {items.map(({ id, label, workNumber, days }) => (
              <ListRow
                key={id}
                title={label}
                subtitle={workNumber}
                trailing={formatSpinDay(days.find(({ date }) => date === today))}
              />
            ))}
          </div>
        )}
      </QueryBoundary>
    </Section>
  );
}
