import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { api } from 'src/api/generated';
import { EmptyState } from 'src/components/EmptyState';
import { QueryBoundary, StaleBanner } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Column } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { PlayerControls } from 'src/features/tapes/components/PlayerControls';
import { Transcript } from 'src/features/tapes/components/Transcript';
import { formatTapeDispatch, formatTapeTitle } from 'src/features/tapes/tapeText';
import { useToday } from 'src/hooks/useNow';
import type { RootScreenProps } from 'src/navigation/routes';
import { isApiError } from 'src/services/apiError';
import { spacing } from 'src/theme/tokens';

export function TapeScreen({ navigation, route }: RootScreenProps<'Tape'>): ReactNode {
  const { tapeId, startMs } = route.params;
  const today = useToday();
  const query = useCachedQuery(api.endpoints.getTape, { tapeId });
  const tape = query.currentData;
  const isRemoved = isApiError(query.error) && query.error.status === 404;

  if (!tape || isRemoved) {
    return (
      <Screen title="Tape">
        <ScrollContent>
          {isRemoved ? (
            <EmptyState
              icon={AudioLines}
              title="This tape was removed"
              message="A corrected one may have been posted."
              action={{ label: 'See all tapes', onPress: () => navigation.popTo('Tapes') }}
            />
          ) : (
            <QueryBoundary query={query}>{() => null}</QueryBoundary>
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={formatTapeTitle(tape)}
      footer={<PlayerControls tape={tape} startMs={startMs ?? 0} />}
    >
      <Column gap="sm" style={styles.header}>
        <StaleBanner query={query} subject="Transcript" />
        <Text color="textMuted" maxFontSizeMultiplier={1.3} style={styles.subtitle}>
          {formatTapeDispatch(tape, today)}
        </Text>
      </Column>
      <Transcript tape={tape} startMs={startMs} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  subtitle: { paddingHorizontal: spacing.md },
});
