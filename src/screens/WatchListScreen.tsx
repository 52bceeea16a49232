import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { EmptyState } from 'src/components/EmptyState';
import { IconButton } from 'src/components/IconButton';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { showToast } from 'src/components/Toast';
import { WatchList } from 'src/features/watchList/components/WatchList';
import { MAX_WATCH_ITEM_COUNT, useWatchList } from 'src/features/watchList/useWatchList';
import type { RootScreenProps } from 'src/navigation/routes';

export function WatchListScreen({ navigation }: RootScreenProps<'WatchList'>): ReactNode {
  const query = useWatchList();
  const items = query.currentData ?? [];
  const banner = <StaleBanner query={query} subject="Spins" />;

  function openForm(): void {
    if (items.length < MAX_WATCH_ITEM_COUNT) return navigation.navigate('WatchItemForm');
    const message = `You can watch up to ${MAX_WATCH_ITEM_COUNT} numbers. Remove one first.`;
    showToast({ message, isError: true });
  }

  return (
    <Screen
      title="Detective"
      actions={<IconButton icon={Plus} label="Add a number" color="accent" onPress={openForm} />}
    >
      {items.length > 0 ? (
        <WatchList items={items} banner={banner} onRefresh={query.refetch} />
      ) : (
        <ScrollContent onRefresh={query.refetch}>
          {banner}
          <QueryBoundary query={query}>
            {() => (
              <EmptyState
                icon={Eye}
                title="Watch a spin"
                message={`Follow up to ${MAX_WATCH_ITEM_COUNT} work numbers and see where each one stands. They are not told.`}
                action={{ label: 'Add your first number', icon: Plus, onPress: openForm }}
              />
            )}
          </QueryBoundary>
        </ScrollContent>
      )}
    </Screen>
  );
}
