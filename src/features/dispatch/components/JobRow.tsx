import { useNavigation } from '@react-navigation/native';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { api, type Board, type Job } from 'src/api/generated';
import { Icon } from 'src/components/Icon';
import { ListRow } from 'src/components/ListRow';
import { Pill } from 'src/components/Pill';
import { Text } from 'src/components/Text';
import { Tile } from 'src/components/Tile';
import { cacheResponse } from 'src/features/responseCache/responseCache';
import { useAppDispatch } from 'src/hooks/redux';
import { useIsNarrow } from 'src/hooks/useIsNarrow';
import { formatWholeDollars } from 'src/utils/money';
import { formatSignedInteger } from 'src/utils/text';

import { describeJob } from '../boardSummary';
import { useJobPay } from '../useJobPay';

function JobChangePill({ job }: { job: Job }): ReactNode {
  if (job.isNew) return <Pill label="New" tone="success" />;
  if (!job.headcountChange) return null;

  const tone = job.headcountChange > 0 ? 'success' : 'warning';
  return <Pill label={formatSignedInteger(job.headcountChange)} tone={tone} />;
}

export function JobRow({ board, job }: { board: Board; job: Job }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { pay, shift } = useJobPay(board, job);

  // On a narrow screen the pay joins the title, so that the ship's name has the row's width.
  const isNarrow = useIsNarrow();
  const payText = (
    <Text
      variant={pay ? 'row' : 'caption'}
      color={pay ? 'text' : 'textMuted'}
      isTabular
      style={styles.pay}
    >
      {pay ? formatWholeDollars(pay.grossCents) : 'No rate'}
    </Text>
  );

  function openJob(): void {
    // Job detail reads the board by id; this makes it open at once, offline too.
    dispatch(cacheResponse(api.endpoints.getBoard, { boardId: board.id }, board));
    navigation.navigate('JobDetail', { boardId: board.id, jobId: job.id });
  }

  return (
    <ListRow
      leading={
        <Tile>
          <Text variant="row" isTabular>
            {job.headcount}
          </Text>
        </Tile>
      }
      title={job.title}
      titleBadge={
        <>
          {job.note ? (
            <View role="img" aria-label="Has a note">
              <Icon icon={StickyNote} size={16} color="accent" />
            </View>
          ) : null}
          {shift.shiftType === 'Hoot' && <Pill label="Hoot" tone="accent" />}
          <JobChangePill job={job} />
          {isNarrow && payText}
        </>
      }
      subtitle={describeJob(job)}
      trailing={!isNarrow && payText}
      hasChevron={!isNarrow}
      onPress={openJob}
    />
  );
}

/** A job that was on the early board and is not on the final one. */
export function RemovedJobRow({ job }: { job: Job }): ReactNode {
  return (
    <ListRow
      leading={
        <Tile>
          <Text variant="row" color="textMuted" style={styles.removedHeadcount}>
            {job.headcount}
          </Text>
        </Tile>
      }
      title={job.title}
      titleColor="textMuted"
      subtitle={describeJob(job)}
      trailing={<Pill label="Dropped" tone="warning" />}
    />
  );
}

const styles = StyleSheet.create({
  pay: { marginLeft: 'auto' },
  removedHeadcount: { textDecorationLine: 'line-through' },
});
