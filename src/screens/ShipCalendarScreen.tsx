import { type ReactNode, useState } from 'react';

import { api } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { getMonthRange } from 'src/features/ships/callCalendar';
import { CallCalendar } from 'src/features/ships/components/CallCalendar';
import { DayCalls } from 'src/features/ships/components/DayCalls';
import { useTerminalsById } from 'src/features/ships/useShipData';
import { useToday } from 'src/hooks/useNow';
import type { RootScreenProps } from 'src/navigation/routes';
import { isPlainDate } from 'src/utils/plainDate';

export function ShipCalendarScreen({ route }: RootScreenProps<'ShipCalendar'>): ReactNode {
  const today = useToday();
  const linkedDate = route.params?.date;
  const [date, setDate] = useState(linkedDate && isPlainDate(linkedDate) ? linkedDate : today);
  const query = useCachedQuery(api.endpoints.listVesselCalls, getMonthRange(date));
  const terminalsById = useTerminalsById();

  return (
    <Screen
      title="Ship calendar"
      actions={
        date !== today && (
          <Button variant="plain" isCompact label="Today" onPress={() => setDate(today)} />
        )
      }
    >
      <DayCalls
        query={query}
        date={date}
        terminalsById={terminalsById}
        header={
          <>
            <StaleBanner query={query} subject="Schedule" />
            <CallCalendar
              calls={query.currentData}
              terminalsById={terminalsById}
              selectedDate={date}
              onSelectDate={setDate}
            />
          </>
        }
      />
    </Screen>
  );
}
