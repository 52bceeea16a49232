import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import { type ReactNode, useState } from 'react';

import { api } from 'src/api/generated';
import { EmptyState } from 'src/components/EmptyState';
import { QueryBoundary } from 'src/components/QueryBoundary';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Skeleton } from 'src/components/Skeleton';
import { ReplyComposer } from 'src/features/community/components/ReplyComposer';
import { ThreadView } from 'src/features/community/components/ThreadView';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import type { RootScreenProps } from 'src/navigation/routes';
import { isApiError } from 'src/services/apiError';

export function ThreadScreen({ route, navigation }: RootScreenProps<'Thread'>): ReactNode {
  const { postId } = route.params;
  const threadQuery = useCachedQuery(api.endpoints.getThread, { postId });
  const [sentReplyId, setSentReplyId] = useState<string>();
  const { currentData: thread, error } = threadQuery;

  if (isApiError(error) && error.status === 404) {
    return (
      <Screen title="Thread">
        <EmptyState
          icon={MessageSquareOff}
          title="Not available"
          message="This thread was deleted, is under review or is for another class."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const isOpenToReplies = thread && !thread.post.isDeleted && !thread.post.isUnderReview;
  return (
    <Screen
      title="Thread"
      footer={
        isOpenToReplies && (
          <ReplyComposer
            key={postId}
            postId={postId}
            onSent={({ replies }) => setSentReplyId(replies.at(-1)?.id)}
          />
        )
      }
    >
      {thread ? (
        <ThreadView thread={thread} query={threadQuery} sentReplyId={sentReplyId} />
      ) : (
        <ScrollContent>
          <QueryBoundary query={threadQuery} skeleton={<Skeleton hasSummary rowCount={3} />}>
            {() => null}
          </QueryBoundary>
        </ScrollContent>
      )}
    </Screen>
  );
}
