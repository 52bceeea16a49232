import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import type { WatchItem } from 'src/api/generated';
import { useRefreshControl } from 'src/components/ScrollContent';
import { SectionHeader } from 'src/components/SectionHeader';
import { Text } from 'src/components/Text';
import { useToday } from 'src/hooks/useNow';
import { spacing } from 'src/theme/tokens';

import { MAX_WATCH_ITEM_COUNT } from '../useWatchList';
import { useWatchListActions } from '../useWatchListActions';
import { WatchItemSheet } from './WatchItemSheet';
import { DRAG_DELAY_MS, WatchRow } from './WatchRow';

interface WatchListProps {
  items: WatchItem[];
  banner: ReactNode;
  onRefresh: () => unknown;
}

export function WatchList({ items, banner, onRefresh }: WatchListProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { moveItem, removeItem } = useWatchListActions(items);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const openItem = items.find((item) => item.id === openItemId);
  // The delay leaves quick pans to scrolling, pull to refresh and the swipe.
  const dragGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20), []);

  return (
    <>
      <ReorderableList
        data={items}
        keyExtractor={(item) => item.id}
        panGesture={dragGesture}
        onReorder={({ from, to }) => moveItem(from, to)}
        refreshControl={useRefreshControl(onRefresh)}
        initialNumToRender={MAX_WATCH_ITEM_COUNT}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {banner}
            <SectionHeader
              title="Today’s spins"
              detail={`${items.length} of ${MAX_WATCH_ITEM_COUNT}`}
            />
          </>
        }
        ListFooterComponent={
          <Text variant="caption" color="textMuted" align="center" style={styles.hint}>
            Hold and drag to reorder. Swipe left to remove.
          </Text>
        }
        renderItem={({ item, index }) => (
          <WatchRow
            item={item}
            today={today}
            onPress={() => setOpenItemId(item.id)}
            onMove={(offset) => moveItem(index, index + offset)}
            onRemove={() => removeItem(item)}
          />
        )}
      />
      {openItem && (
        <WatchItemSheet
          item={openItem}
          today={today}
          onClose={() => setOpenItemId(null)}
          onRename={() => {
            setOpenItemId(null);
            navigation.navigate('WatchItemForm', { itemId: openItem.id });
          }}
          onRemove={() => {
            setOpenItemId(null);
            removeItem(openItem);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  hint: { marginTop: spacing.sm },
});
