import type { ReactNode } from 'react';

import { api, type PushTopic } from 'src/api/generated';
import { CardList } from 'src/components/Card';
import { QueryBoundary } from 'src/components/QueryBoundary';
import { Section } from 'src/components/SectionHeader';
import { SwitchRow } from 'src/components/SwitchRow';
import { Text } from 'src/components/Text';
import { selectProfile } from 'src/features/profile/profileState';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { playSelectionHaptic } from 'src/services/haptics';

import { setPushTopicEnabled } from '../pushThunks';
import { PUSH_TOPIC_LABELS } from '../pushTopics';

const TOPIC_GROUPS: Record<string, PushTopic[]> = {
  Dispatch: ['dayBoard', 'nightBoard'],
  'Around the port': ['gate', 'closure', 'hoot', 'lowTide'],
  'From the hall': ['announcement'],
};

const TOPIC_DESCRIPTIONS: Record<PushTopic, string> = {
  dayBoard: 'Early and final, as they go up',
  nightBoard: 'Early and final, as they go up',
  gate: 'Delays and changes at a gate',
  closure: 'A terminal is shut',
  hoot: 'Work starting at 3 AM',
  lowTide: 'The day before a very low tide',
  announcement: 'Meetings, votes and news',
};

/** A switch for each kind of push. Its parent spaces the sections. */
export function PushToggles(): ReactNode {
  const dispatch = useAppDispatch();
  const profileQuery = useCachedQuery(api.endpoints.getProfile, undefined);
  const mutedTopics = useAppSelector(selectProfile)?.mutedPushTopics ?? [];

  return (
    <QueryBoundary query={profileQuery}>
      {() => (
        <>
          {Object.entries(TOPIC_GROUPS).map(([title, topics]) => (
            <Section key={title} title={title}>
              <CardList>
                {topics.map((topic) => (
                  <SwitchRow
                    key={topic}
                    title={PUSH_TOPIC_LABELS[topic]}
                    subtitle={TOPIC_DESCRIPTIONS[topic]}
                    value={!mutedTopics.includes(topic)}
                    onChange={(isEnabled) => {
                      playSelectionHaptic();
                      dispatch(setPushTopicEnabled(topic, isEnabled));
                    }}
                  />
                ))}
              </CardList>
            </Section>
          ))}
          <Text variant="caption" color="textMuted" align="center">
            These apply to all your phones. What you switch off still shows in the app.
          </Text>
        </>
      )}
    </QueryBoundary>
  );
}
