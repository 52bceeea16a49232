import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';

import { api, type WorkerSpins } from 'src/api/generated';
import { CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { ScrollContent } from 'src/components/ScrollContent';
import { Skeleton } from 'src/components/Skeleton';
import { IconTile } from 'src/components/Tile';
import { WorkNumberSheet } from 'src/features/profile/components/WorkNumberSheet';
import { selectProfile } from 'src/features/profile/profileState';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { MAX_WATCH_ITEM_COUNT, useWatchList } from 'src/features/watchList/useWatchList';
import { useAppSelector } from 'src/hooks/redux';
import { useToday } from 'src/hooks/useNow';
import { addDays } from 'src/utils/plainDate';

import { countShipsDue, findBestSpin, getSpinWeek, SPIN_WEEK_DAY_COUNT } from '../spinWeek';
import { useMySpins } from '../useMySpins';
import { SpinTable } from './SpinTable';
import { TodaySpinCard } from './TodaySpinCard';
import { WorkNumberForm } from './WorkNumberForm';

export function MySpinPane(): ReactNode {
  const profile = useAppSelector(selectProfile);
  const query = useMySpins();
  const [isChangingNumber, setIsChangingNumber] = useState(false);

  return (
    <ScrollContent onRefresh={query.refetch}>
      <StaleBanner query={query} subject="Spins" />
      {profile && !profile.workNumber ? (
        <WorkNumberForm />
      ) : (
        <QueryBoundary query={query} skeleton={<Skeleton hasSummary rowCount={4} />}>
          {(spins) => <SpinWeek spins={spins} onChangeNumber={() => setIsChangingNumber(true)} />}
        </QueryBoundary>
      )}
      <DetectiveLink />
      {isChangingNumber && <WorkNumberSheet onClose={() => setIsChangingNumber(false)} />}
    </ScrollContent>
  );
}

interface SpinWeekProps {
  spins: WorkerSpins;
  onChangeNumber: () => void;
}

function SpinWeek({ spins, onChangeNumber }: SpinWeekProps): ReactNode {
  const today = useToday();
  const calls = useCachedQuery(api.endpoints.listVesselCalls, {
    firstDate: today,
    lastDate: addDays(today, SPIN_WEEK_DAY_COUNT - 1),
  }).currentData;
  // A week without any call means that no schedule is posted, not that no ship is due.
  const shipCounts = calls?.length ? countShipsDue(calls) : undefined;
  const week = getSpinWeek(spins.days, today);
  const bestSpin = findBestSpin(week);

  return (
    <>
      <TodaySpinCard
        spins={spins}
        day={week[0]?.day}
        isBestDay={bestSpin?.date === today}
        shipCount={shipCounts && (shipCounts.get(today) ?? 0)}
        onChangeNumber={onChangeNumber}
      />
      <SpinTable
        title="Next 6 days"
        days={week.slice(1)}
        bestSpin={bestSpin?.date === today ? null : bestSpin}
        shipCounts={shipCounts}
      />
    </>
  );
}

function DetectiveLink(): ReactNode {
  const navigation = useNavigation();
  const itemCount = useWatchList().currentData?.length;

  return (
    <CardList>
      <ListRow
        leading={<IconTile icon={Eye} />}
        title="Detective"
        subtitle={
          itemCount
            ? `Watching ${itemCount} of ${MAX_WATCH_ITEM_COUNT} numbers`
            : 'Watch other people’s spins'
        }
        onPress={() => navigation.navigate('WatchList')}
      />
    </CardList>
  );
}
