import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SpinDay, WorkerSpins } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { Card } from 'src/components/Card';
import { Pill } from 'src/components/Pill';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { createStylesHook } from 'src/theme/theme';
import { formatCount, joinDetails } from 'src/utils/text';

import { formatSpinDay, getPosition, SPIN_LISTS } from '../spinWeek';

interface TodaySpinCardProps {
  spins: WorkerSpins;
  day: SpinDay | undefined;
  isBestDay: boolean;
  shipCount: number | undefined;
  onChangeNumber: () => void;
}

function explainMissingSpin(day: SpinDay | undefined): string {
  if (!day) return 'The spins on this phone are too old. Connect to get this week’s.';
  if (day.status === 'blank') return 'You are on this week’s sheet, with no spin for today.';
  if (day.status === 'notPosted') return 'Your spin shows up here as soon as the sheet is posted.';
  return day.postedLists.length < SPIN_LISTS.length
    ? `Your number is not on this week’s ${day.postedLists.join(' or ')} list. Check the number.`
    : 'Your number is not on any of this week’s lists. Check the number.';
}

export function TodaySpinCard(props: TodaySpinCardProps): ReactNode {
  const { spins, day, isBestDay, shipCount, onChangeNumber } = props;
  const styles = useStyles();

  return (
    <Card>
      <Row gap="sm">
        <Column fill>
          <Row gap="sm" wrap>
            <Text role="heading" variant="row">
              Today
            </Text>
            {isBestDay && <Pill tone="success" icon={Star} label="Best day" />}
          </Row>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              `Work number ${spins.workNumber}`,
              shipCount !== undefined && `${formatCount(shipCount, 'ship')} due`,
            )}
          </Text>
        </Column>
        <Button
          variant="plain"
          isCompact
          label="Change"
          onPress={onChangeNumber}
          style={styles.changeButton}
        />
      </Row>
      {day?.status === 'ranked' ? (
        <Row align="stretch">
          {SPIN_LISTS.map((spinList, index) => {
            const position = getPosition(day, spinList);
            return (
              <View
                key={spinList}
                accessible
                aria-label={`Today, ${spinList} list: ${position ?? 'no spin'}`}
                style={[styles.listColumn, index > 0 && styles.dividedColumn]}
              >
                <Text
                  variant="figure"
                  color={position === undefined ? 'textMuted' : 'accent'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={position === undefined && styles.dash}
                >
                  {position ?? '—'}
                </Text>
                <Text variant="caption" color="textMuted">
                  {spinList} list
                </Text>
              </View>
            );
          })}
        </Row>
      ) : (
        <Column gap="xs">
          <Text variant="value">{formatSpinDay(day)}</Text>
          <Text color="textMuted">{explainMissingSpin(day)}</Text>
        </Column>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  changeButton: { marginRight: -spacing.sm },
  listColumn: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
  dash: { fontWeight: '300' },
}));
