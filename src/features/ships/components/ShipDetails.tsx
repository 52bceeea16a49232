import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Terminal, VesselCall, VesselProfile } from 'src/api/generated';
import { Card, CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/SectionHeader';
import { Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { TintedIconTile } from 'src/components/Tile';
import { spacing } from 'src/theme/tokens';
import { formatDate } from 'src/utils/plainDate';
import { formatPortTime, getPortDate } from 'src/utils/portTime';
import { joinDetails } from 'src/utils/text';

import { listParticulars } from '../particulars';
import { formatShipTime, NO_TERMINAL_LABEL } from '../vesselText';

export function LashingNotes({ notes }: { notes: string | null }): ReactNode {
  return (
    <Section title="Lashing notes">
      <Card>
        <Text selectable color={notes ? 'text' : 'textMuted'}>
          {notes ?? 'No lashing notes for this ship yet.'}
        </Text>
      </Card>
    </Section>
  );
}

interface NextCallsProps {
  calls: VesselCall[];
  terminalsById: ReadonlyMap<string | null, Terminal>;
}

export function NextCalls({ calls, terminalsById }: NextCallsProps): ReactNode {
  return (
    <Section title="Schedule">
      {calls.length === 0 && (
        <Card>
          <Text color="textMuted">No calls on the schedule.</Text>
        </Card>
      )}
      <CardList>
        {calls.map(({ id, terminalId, arrive, depart }) => {
          const terminal = terminalsById.get(terminalId);
          const date = getPortDate(arrive);
          return (
            <ListRow
              key={id}
              leading={<TintedIconTile icon={CalendarDays} tint={terminal?.color} />}
              title={`${formatDate(date)}, ${formatPortTime(arrive)}`}
              subtitle={joinDetails(
                terminal?.shortName ?? NO_TERMINAL_LABEL,
                depart && `sails ${formatShipTime(depart, date)}`,
              )}
            />
          );
        })}
      </CardList>
    </Section>
  );
}

export function Particulars({ profile }: { profile: VesselProfile }): ReactNode {
  return (
    <Section title="Particulars">
      <CardList>
        {listParticulars(profile).map(({ label, value }) => (
          <Row key={label} accessible gap="lg" justify="space-between" style={styles.particular}>
            <Text color="textMuted">{label}</Text>
            <Text selectable variant="bodyStrong" align="right" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  particular: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  value: { flex: 1 },
});
