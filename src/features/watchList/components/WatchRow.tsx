import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { SpinDay, WatchItem } from 'src/api/generated';
import { Icon } from 'src/components/Icon';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { Touchable } from 'src/components/Touchable';
import { formatSpinDay, getSpinWeek } from 'src/features/spins/spinWeek';
import { playSelectionHaptic } from 'src/services/haptics';
import { createStylesHook } from 'src/theme/theme';
import type { PlainDate } from 'src/utils/plainDate';
import { joinDetails } from 'src/utils/text';

export const DRAG_DELAY_MS = 250;

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'remove', label: 'Remove' },
];

interface WatchRowProps {
  item: WatchItem;
  today: PlainDate;
  onPress: () => void;
  onMove: (offset: number) => void;
  onRemove: () => void;
}

export function WatchRow({ item, today, onPress, onMove, onRemove }: WatchRowProps): ReactNode {
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  // The row takes no press from the start of a swipe until it has closed again.
  const hasSwipedRef = useRef(false);
  const [todaySpins, tomorrowSpins] = getSpinWeek(item.days, today).map(({ day }) => day);
  const details = joinDetails(
    item.workNumber,
    tomorrowSpins?.status === 'ranked' && `Tomorrow ${tomorrowSpins.spins[0]?.position}`,
  );

  return (
    <View style={styles.spacing}>
      <ReanimatedSwipeable
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (hasSwipedRef.current = true)}
        onSwipeableClose={() => (hasSwipedRef.current = false)}
        containerStyle={styles.card}
        renderRightActions={(_progress, _translation, swipeable) => (
          <Touchable
            aria-label={`Remove ${item.label}`}
            onPress={() => {
              swipeable.close();
              onRemove();
            }}
            style={styles.removeButton}
          >
            <Icon icon={Trash} color="danger" />
            <Text variant="label" color="danger">
              Remove
            </Text>
          </Touchable>
        )}
      >
        <View style={styles.surface}>
          <Touchable
            aria-label={`${item.label}, ${details}. Today: ${formatSpinDay(todaySpins)}`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              actionName === 'remove' ? onRemove() : onMove(actionName === 'moveUp' ? -1 : 1)
            }
            onPress={() => hasSwipedRef.current || onPress()}
            delayLongPress={DRAG_DELAY_MS}
            onLongPress={() => {
              playSelectionHaptic();
              startDrag();
            }}
            style={styles.row}
          >
            <Icon icon={GripVertical} size={18} color="textMuted" />
            <Column fill>
              <Text variant="row" numberOfLines={2}>
                {item.label}
              </Text>
              <Text variant="caption" color="textMuted" isTabular>
                {details}
              </Text>
            </Column>
            <TodayPositions day={todaySpins} />
          </Touchable>
        </View>
      </ReanimatedSwipeable>
    </View>
  );
}

function TodayPositions({ day }: { day: SpinDay | undefined }): ReactNode {
  const styles = useStyles();
  if (day?.status !== 'ranked') {
    return (
      <Text variant="caption" color="textMuted" align="right" style={styles.status}>
        {formatSpinDay(day)}
      </Text>
    );
  }
  return (
    <Row gap="md">
      {day.spins.map(({ spinList, position }) => (
        <Column key={spinList} align="flex-end">
          <Text variant="value" color="accent" maxFontSizeMultiplier={1.3}>
            {position}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {spinList} list
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  spacing: { paddingBottom: spacing.sm },
  card: { borderWidth: 1, borderRadius: radius.card, borderColor: colors.border },
  surface: { backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 70,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
  },
  status: { maxWidth: '30%' },
  removeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.dangerSubtle,
  },
}));
