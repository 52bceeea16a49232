import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TapeSummary } from 'src/api/generated';
import { ListRow } from 'src/components/ListRow';
import { Pill } from 'src/components/Pill';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { IconTile } from 'src/components/Tile';
import { Touchable } from 'src/components/Touchable';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { spacing } from 'src/theme/tokens';
import { formatLongDate } from 'src/utils/plainDate';
import { formatPortDateTime, toInstantMs } from 'src/utils/portTime';
import { joinDetails } from 'src/utils/text';

import { isActivePhase, selectTapePhase } from '../playbackSlice';
import { playTape } from '../playbackThunks';
import { formatPlaybackTime, formatTapeTitle } from '../tapeText';

export function TapeRow({ tape }: { tape: TapeSummary }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isActive = useAppSelector((state) => isActivePhase(selectTapePhase(state, tape.id)));
  const openTape = (): void => navigation.navigate('Tape', { tapeId: tape.id });
  const name = `${tape.session} ${formatTapeTitle(tape).toLowerCase()}, ${formatLongDate(tape.date)}`;
  // The date is left out when it is the one that the row is listed under.
  const postedTime = formatPortDateTime(tape.publishedAt, toInstantMs(tape.date, '12:00'));

  return (
    <Row>
      <Column fill>
        <ListRow
          aria-label={`Play ${name}`}
          leading={<IconTile icon={isActive ? AudioLines : Play} />}
          title={tape.session}
          titleBadge={
            <Pill
              label={tape.kind === 'final' ? 'Final' : 'Early'}
              tone={tape.kind === 'final' ? 'accent' : 'neutral'}
            />
          }
          subtitle={joinDetails(
            formatPlaybackTime(tape.durationMs),
            isActive ? 'Playing' : `Posted ${postedTime}`,
          )}
          hasChevron={false}
          onPress={() => {
            dispatch(playTape(tape));
            openTape();
          }}
        />
      </Column>
      <Touchable aria-label={`Read ${name}`} onPress={openTape} style={styles.readButton}>
        <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.3}>
          Read
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  readButton: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
});
