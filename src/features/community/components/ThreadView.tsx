import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useRef } from 'react';

import {
  type Message,
  type Thread,
  useDeletePostMutation,
  useDeleteReplyMutation,
} from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { Banner } from 'src/components/Banner';
import { CardList, CardSegment } from 'src/components/Card';
import { StaleBanner } from 'src/components/QueryBoundary';
import { ListContent } from 'src/components/ScrollContent';
import { SectionHeader } from 'src/components/SectionHeader';
import { Column } from 'src/components/Stack';
import { formatCount } from 'src/utils/text';

import { AUDIENCE_LABELS } from '../audience';
import { MessageView } from './MessageView';

interface ThreadViewProps {
  thread: Thread;
  query: QueryState<Thread>;
  /** When it changes, the list scrolls to its end. */
  sentReplyId: string | undefined;
}

export function ThreadView({ thread, query, sentReplyId }: ThreadViewProps): ReactNode {
  const { post, replies } = thread;
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Message>>(null);
  const [deletePost] = useDeletePostMutation();
  const [deleteReply] = useDeleteReplyMutation();

  useEffect(() => {
    if (sentReplyId) listRef.current?.scrollToEnd();
  }, [sentReplyId]);

  async function deletePostAndLeave(): Promise<void> {
    await deletePost({ postId: post.id }).unwrap();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ListContent
      ref={listRef}
      data={replies}
      keyExtractor={(reply) => reply.id}
      onRefresh={query.refetch}
      ListHeaderComponent={
        <>
          <Column gap="md">
            <StaleBanner query={query} subject="Thread" />
            {post.isDeleted ? (
              <Banner
                tone="neutral"
                icon={Trash}
                message="This post was deleted. Its replies stay."
              />
            ) : (
              <CardList>
                <MessageView
                  contentType="post"
                  message={post}
                  title={post.title}
                  onDelete={deletePostAndLeave}
                />
              </CardList>
            )}
          </Column>
          <SectionHeader
            title={
              replies.length ? formatCount(replies.length, 'reply', 'replies') : 'No replies yet'
            }
            detail={AUDIENCE_LABELS[post.audience]}
          />
        </>
      }
      renderItem={({ item: reply, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === replies.length - 1}>
          <MessageView
            contentType="reply"
            message={reply}
            onDelete={() => deleteReply({ replyId: reply.id }).unwrap()}
          />
        </CardSegment>
      )}
    />
  );
}
