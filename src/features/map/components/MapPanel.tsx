import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Terminal, VesselList } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { Banner } from 'src/components/Banner';
import { Button } from 'src/components/Button';
import { ColorDot } from 'src/components/ColorDot';
import { ListRow } from 'src/components/ListRow';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { TintedIconTile } from 'src/components/Tile';
import { FeedAge } from 'src/features/ships/components/FeedAge';
import { VesselRow } from 'src/features/ships/components/ShipRow';
import { VESSEL_STATUSES } from 'src/features/ships/vesselList';
import { STATUS_LABELS } from 'src/features/ships/vesselText';
import { getErrorMessage } from 'src/services/apiError';
import { markerColorsByScheme } from 'src/theme/mapColors';
import { createStylesHook, useTheme } from 'src/theme/theme';
import { formatCount } from 'src/utils/text';

import { describeFeature, type FeatureItem, listShipItems, type MapItem } from '../mapItems';
import { FEATURE_ICONS } from './MarkerIcons';

export function FeatureRow({ item }: { item: FeatureItem }): ReactNode {
  return (
    <ListRow
      leading={<TintedIconTile icon={FEATURE_ICONS[item.kind]} tint={item.color} />}
      title={item.name}
      subtitle={describeFeature(item)}
    />
  );
}

interface MapPanelProps {
  query: QueryState<VesselList>;
  selectedItem: MapItem | undefined;
  terminalsById: ReadonlyMap<string | null, Terminal>;
  nowMs: number;
}

/** The selected marker's card, or else the legend. It is under the map, clear of Google's logo. */
export function MapPanel({ query, selectedItem, terminalsById, nowMs }: MapPanelProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const list = query.currentData;
  const feedAge = list && <FeedAge lastFeedMessageAt={list.lastFeedMessageAt} nowMs={nowMs} />;

  function renderContent(): ReactNode {
    if (selectedItem?.kind === 'ship') {
      const { vessel } = selectedItem;
      return (
        <>
          <VesselRow
            vessel={vessel}
            terminal={terminalsById.get(vessel.terminalId)}
            nowMs={nowMs}
          />
          <Row wrap justify="space-between" style={styles.actionRow}>
            {feedAge}
            <Button
              variant="plain"
              isCompact
              label="Ship profile"
              onPress={() => navigation.navigate('ShipProfile', { vesselId: vessel.id })}
            />
          </Row>
        </>
      );
    }
    if (selectedItem) return <FeatureRow item={selectedItem} />;

    return (
      <Column gap="sm" style={styles.summary}>
        {!list && query.error ? (
          <Banner
            message={getErrorMessage(query.error)}
            action={{ label: 'Retry', onPress: query.refetch }}
          />
        ) : (
          <>
            <Row wrap justify="space-between">
              <Text variant="row">
                {list ? formatCount(listShipItems(list.vessels).length, 'ship') : 'Finding ships…'}
              </Text>
              {feedAge}
            </Row>
            <Legend />
            <Text variant="caption" color="textMuted">
              Tap a ship to see its last 24 hours.
            </Text>
          </>
        )}
      </Column>
    );
  }

  return <View style={styles.panel}>{renderContent()}</View>;
}

function Legend(): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();

  return (
    <Row wrap style={styles.legend}>
      {VESSEL_STATUSES.map((status) => (
        <Row key={status} gap="xs">
          <ColorDot color={markerColorsByScheme[scheme][status]} />
          <Text variant="caption">{STATUS_LABELS[status]}</Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  // One height for all contents, so that a selection does not resize the map.
  panel: {
    minHeight: 116,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  summary: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  actionRow: { paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  legend: { columnGap: spacing.md },
}));
