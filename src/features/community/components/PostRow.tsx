import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Post } from 'src/api/generated';
import { Icon } from 'src/components/Icon';
import { Pill } from 'src/components/Pill';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { Touchable } from 'src/components/Touchable';
import { spacing } from 'src/theme/tokens';
import { formatTimeAgo } from 'src/utils/portTime';
import { formatCount, joinDetails } from 'src/utils/text';

import { AUDIENCE_LABELS } from '../audience';
import { AuthorTile } from './AuthorTile';

export function PostRow({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate('Thread', { postId: post.id })}
      style={styles.row}
    >
      <AuthorTile name={post.authorName} isOwn={post.isOwn} />
      <Column fill gap="xs">
        <Text variant="row" color={post.isDeleted ? 'textMuted' : 'text'} numberOfLines={2}>
          {post.isDeleted ? 'Deleted post' : post.title}
        </Text>
        {!post.isDeleted && (
          <Text color="textMuted" numberOfLines={2}>
            {post.body.replace(/\s+/g, ' ')}
          </Text>
        )}
        <Row wrap gap="sm" style={styles.details}>
          {post.isUnderReview && <Pill label="Under review" tone="warning" icon={EyeOff} />}
          {post.audience !== 'All' && <Pill label={AUDIENCE_LABELS[post.audience]} tone="accent" />}
          <Text variant="caption" color="textMuted" style={styles.byline}>
            {joinDetails(post.authorName, formatTimeAgo(post.lastActivityAt))}
          </Text>
          {post.replyCount > 0 && (
            <Row gap="xs" role="img" aria-label={formatCount(post.replyCount, 'reply', 'replies')}>
              <Icon icon={MessageSquare} size={14} color="textMuted" />
              <Text variant="label" color="textMuted" isTabular>
                {post.replyCount}
              </Text>
            </Row>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  details: { paddingTop: spacing.xs },
  byline: { flexGrow: 1, flexShrink: 1 },
});
