import { useNavigation } from '@react-navigation/native';
import Anchor from 'lucide-react-native/icons/anchor';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Terminal, Vessel, VesselStatus } from 'src/api/generated';
import type { IconComponent } from 'src/components/Icon';
import { Pill } from 'src/components/Pill';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { TintedIconTile } from 'src/components/Tile';
import { Touchable } from 'src/components/Touchable';
import { spacing } from 'src/theme/tokens';
import type { PlainDate } from 'src/utils/plainDate';
import { formatShipName } from 'src/utils/shipName';

import { formatVesselDetail, formatVesselTime, STATUS_LABELS, STATUS_TONES } from '../vesselText';

const STATUS_ICONS: Record<VesselStatus, IconComponent> = {
  inbound: Navigation,
  at_berth: Anchor,
  outbound: Navigation,
  scheduled: CalendarDays,
};

interface ShipRowProps {
  vesselId: string;
  name: string;
  /** Null for a call that is over. */
  status: VesselStatus | null;
  tint: string | undefined;
  detail: string;
  time: string;
}

/** Opens the ship's profile. The pill and the time drop to their own line if space runs out. */
export function ShipRow({ vesselId, name, status, tint, detail, time }: ShipRowProps): ReactNode {
  const navigation = useNavigation();
  const title = formatShipName(name);
  const statusLabel = status ? STATUS_LABELS[status] : 'Sailed';

  return (
    <Touchable
      aria-label={[title, statusLabel, detail, time].join(', ')}
      onPress={() => navigation.navigate('ShipProfile', { vesselId })}
      style={styles.row}
    >
      <TintedIconTile icon={STATUS_ICONS[status ?? 'scheduled']} tint={tint} />
      <Column fill style={styles.lines}>
        <Row wrap justify="space-between" style={styles.line}>
          <Text variant="row" numberOfLines={2} style={styles.text}>
            {title}
          </Text>
          <Pill label={statusLabel} tone={STATUS_TONES[status ?? 'scheduled']} />
        </Row>
        <Row wrap justify="space-between" style={styles.line}>
          <Text variant="caption" color="textMuted" style={styles.text}>
            {detail}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.text}>
            {time}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

interface VesselRowProps {
  vessel: Vessel;
  terminal: Terminal | undefined;
  nowMs: number;
  /** The date of the heading above the row, if there is one. */
  date?: PlainDate;
}

export function VesselRow({ vessel, terminal, nowMs, date }: VesselRowProps): ReactNode {
  return (
    <ShipRow
      vesselId={vessel.id}
      name={vessel.name}
      status={vessel.status}
      tint={terminal?.color}
      detail={formatVesselDetail(vessel, terminal?.shortName, nowMs)}
      time={formatVesselTime(vessel, nowMs, date)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { gap: 2 },
  line: { columnGap: spacing.sm },
  text: { flexShrink: 1 },
});
