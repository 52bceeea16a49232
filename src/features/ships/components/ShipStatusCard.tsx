import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Terminal, Vessel, VesselProfile } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { ColorDot } from 'src/components/ColorDot';
import { Pill } from 'src/components/Pill';
import { Column, Row } from 'src/components/Stack';
import { SummaryBar, type SummaryBarItem } from 'src/components/SummaryCard';
import { Card } from 'src/components/Card';
import { Text } from 'src/components/Text';
import { useNow } from 'src/hooks/useNow';
import { formatTimeAgo } from 'src/utils/portTime';
import { formatShipName } from 'src/utils/shipName';
import { joinDetails } from 'src/utils/text';

import { isFeedStale } from '../feedStatus';
import { CLOCK_INTERVAL_MS } from '../useShipData';
import {
  formatDistance,
  formatSpeed,
  formatVesselTime,
  hasCurrentPosition,
  NO_TERMINAL_LABEL,
  STATUS_LABELS,
  STATUS_TONES,
} from '../vesselText';

function listMotion({ speedKnots, heading, distanceNauticalMiles }: Vessel): SummaryBarItem[] {
  return [
    speedKnots !== null && { label: 'Speed', value: formatSpeed(speedKnots) },
    distanceNauticalMiles !== null && {
      label: 'To port',
      value: formatDistance(distanceNauticalMiles),
    },
    heading !== null && { label: 'Heading', value: `${heading}°` },
  ].filter((item) => item !== false);
}

function describeSource(vessel: Vessel, nowMs: number): string {
  return joinDetails(
    vessel.isAtAnchor && ['At anchor', vessel.anchorageName].filter(Boolean).join(', '),
    !vessel.isConfirmed && 'From the schedule',
    vessel.positionAt ? `Position ${formatTimeAgo(vessel.positionAt, nowMs)}` : 'No position yet',
  );
}

interface ShipStatusCardProps {
  profile: VesselProfile;
  terminalsById: ReadonlyMap<string | null, Terminal>;
}

export function ShipStatusCard({ profile, terminalsById }: ShipStatusCardProps): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const vessel = profile.radar;

  if (vessel === null) {
    return (
      <Card>
        <Text variant="value" isTabular={false}>
          Not in port
        </Text>
        <Text color="textMuted">
          {formatShipName(profile.name)} is not due in the next two weeks.
        </Text>
      </Card>
    );
  }

  const terminal = terminalsById.get(vessel.terminalId);
  const isUnderWay = vessel.status !== 'at_berth' && !vessel.isAtAnchor;
  const hasPosition = vessel.positionAt !== null;

  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Row gap="sm">
          {terminal && <ColorDot color={terminal.color} size={9} />}
          <Text variant="bodyStrong" style={styles.terminalName}>
            {terminal?.name ?? NO_TERMINAL_LABEL}
          </Text>
          {hasPosition && isFeedStale(profile.lastFeedMessageAt, nowMs) && (
            <Pill label="Stale" tone="warning" />
          )}
          <Pill label={STATUS_LABELS[vessel.status]} tone={STATUS_TONES[vessel.status]} />
        </Row>
        <Text variant="value" isTabular={false} maxFontSizeMultiplier={1.3} style={styles.time}>
          {formatVesselTime(vessel, nowMs)}
        </Text>
        <Text variant="caption" color="textMuted">
          {describeSource(vessel, nowMs)}
        </Text>
      </Column>
      {isUnderWay && hasCurrentPosition(vessel, nowMs) && <SummaryBar items={listMotion(vessel)} />}
      {hasPosition && (
        <Button
          variant="secondary"
          isCompact
          icon={MapIcon}
          label="Show on map"
          onPress={() => navigation.navigate('Map', { vesselId: vessel.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  terminalName: { flex: 1 },
  time: { fontSize: 28, lineHeight: 36 },
});
