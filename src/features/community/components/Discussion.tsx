import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Audience } from 'src/api/generated';
import { Chip, ChipRow } from 'src/components/Chip';
import { EmptyState } from 'src/components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from 'src/components/FloatingButton';
import { Column } from 'src/components/Stack';
import { selectProfile } from 'src/features/profile/profileState';
import { useAppSelector } from 'src/hooks/redux';
import { spacing } from 'src/theme/tokens';

import { AUDIENCE_LABELS, listAudiences } from '../audience';
import { usePosts } from '../usePosts';
import { PagedCardList } from './PagedCardList';
import { PostRow } from './PostRow';

export function Discussion(): ReactNode {
  const navigation = useNavigation();
  const audiences = listAudiences(useAppSelector(selectProfile)?.workerClass);
  const [selectedAudience, setSelectedAudience] = useState<Audience>();
  // A change of class in Settings takes the old class's filter away.
  const audience = audiences.find((candidate) => candidate === selectedAudience);
  const postsQuery = usePosts(audience);
  const isEmpty = postsQuery.currentData?.pages[0]?.items.length === 0;
  const openPostForm = (): void => navigation.navigate('NewPost', audience && { audience });

  return (
    <Column fill>
      <View style={styles.filters}>
        <ChipRow>
          {[undefined, ...audiences].map((option) => (
            <Chip
              key={option ?? 'latest'}
              label={option ? AUDIENCE_LABELS[option] : 'Latest'}
              isSelected={option === audience}
              onPress={() => setSelectedAudience(option)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedCardList
        key={audience}
        query={postsQuery}
        subject="Posts"
        getKey={(post) => post.id}
        renderItem={(post) => <PostRow post={post} />}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            title="No posts yet"
            message="Ask a question or pass on what you know."
            action={{ label: 'Write a post', icon: SquarePen, onPress: openPostForm }}
          />
        }
      />
      {!isEmpty && <FloatingButton icon={SquarePen} label="Write a post" onPress={openPostForm} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
