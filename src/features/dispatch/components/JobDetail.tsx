import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Board, Job } from 'src/api/generated';
import { Banner } from 'src/components/Banner';
import { Button } from 'src/components/Button';
import { CardList } from 'src/components/Card';
import { Icon } from 'src/components/Icon';
import { ListRow } from 'src/components/ListRow';
import { Pill } from 'src/components/Pill';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/SectionHeader';
import { Row } from 'src/components/Stack';
import { SummaryBar, SummaryCard } from 'src/components/SummaryCard';
import { Text } from 'src/components/Text';
import { IconTile } from 'src/components/Tile';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { JobShipRow } from 'src/features/ships/components/JobShipRow';
import { useAddShift } from 'src/features/timebook/useAddShift';
import { useAppSelector } from 'src/hooks/redux';
import { spacing } from 'src/theme/tokens';
import { formatHoursWithUnit } from 'src/utils/hours';
import { formatMoney } from 'src/utils/money';
import { formatDate } from 'src/utils/plainDate';
import { formatClockTime } from 'src/utils/portTime';
import { joinDetails } from 'src/utils/text';

import { BOARD_KIND_LABELS } from '../boardSummary';
import { useJobPay } from '../useJobPay';
import { PayBreakdownCard } from './PayBreakdownCard';

interface JobDetailProps {
  board: Board;
  job: Job;
  /** The server's reason for no longer serving the board. */
  withdrawalMessage?: string;
}

export function JobDetail({ board, job, withdrawalMessage }: JobDetailProps): ReactNode {
  const addShift = useAddShift();
  const { pay, shift } = useJobPay(board, job);
  const [startClock = '', startPeriod] = formatClockTime(job.startTime).split(' ');
  const ownRateNote = shift.baseRateCents
    ? `At your ${formatMoney(shift.baseRateCents)} base rate`
    : undefined;

  return (
    <Screen
      title={job.title}
      footer={<Button icon={Plus} label="Add to timebook" onPress={() => addShift(shift)} />}
    >
      <ScrollContent>
        {withdrawalMessage ? <Banner message={withdrawalMessage} /> : null}
        <SummaryCard
          label="Estimated pay"
          badge={
            <Pill
              tone="accent"
              label={joinDetails(shift.shiftType, BOARD_KIND_LABELS[board.kind])}
            />
          }
          figure={pay ? formatMoney(pay.grossCents) : 'No rate'}
          caption={joinDetails(
            formatDate(board.date),
            shift.shiftType === 'Hoot' && 'starts after midnight',
            pay && 'before taxes',
          )}
        >
          <SummaryBar
            items={[
              { label: 'Needed', value: String(job.headcount) },
              { label: `Start, ${startPeriod}`, value: startClock },
              { label: 'Paid', value: formatHoursWithUnit(shift.minutes + shift.otMinutes) },
            ]}
          />
        </SummaryCard>
        {pay ? (
          <Section title="Pay breakdown" detail={job.payLines?.length ? 'As posted' : ownRateNote}>
            <PayBreakdownCard pay={pay} />
          </Section>
        ) : (
          <Banner
            tone="neutral"
            message="This job is not in the pay tables. Add it to your timebook and pick the closest job there."
          />
        )}
        <JobLocation board={board} job={job} />
      </ScrollContent>
    </Screen>
  );
}

function JobLocation({ board, job }: JobDetailProps): ReactNode {
  const { terminalsById } = useAppSelector(selectPayTables);
  const terminalName = terminalsById.get(job.terminalId)?.name ?? job.terminalId;

  return (
    <Section title={job.vesselName ? 'Ship' : 'Where'}>
      <CardList>
        {job.vesselName ? (
          <JobShipRow vesselName={job.vesselName} terminalId={job.terminalId} date={board.date} />
        ) : (
          <ListRow leading={<IconTile icon={MapPin} />} title={terminalName} subtitle="No ship" />
        )}
        {job.note ? (
          <Row gap="md" align="flex-start" style={styles.note}>
            <Icon icon={StickyNote} color="accent" />
            <Text style={styles.noteText}>{job.note}</Text>
          </Row>
        ) : null}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.lg }, noteText: { flex: 1 } });
