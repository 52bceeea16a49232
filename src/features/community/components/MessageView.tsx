import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Message } from 'src/api/generated';
import { Banner } from 'src/components/Banner';
import { IconButton } from 'src/components/IconButton';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { useConfirmedAction } from 'src/components/useConfirmedAction';
import { useContentActions } from 'src/features/moderation/useContentActions';
import { spacing } from 'src/theme/tokens';
import { formatPortDateTime } from 'src/utils/portTime';

import { AuthorTile } from './AuthorTile';

const DELETION_TEXTS = {
  post: { message: 'This can’t be undone. Replies stay.', successMessage: 'Post deleted' },
  reply: { message: 'This can’t be undone.', successMessage: 'Reply deleted' },
};

interface MessageViewProps {
  contentType: 'post' | 'reply';
  message: Message;
  title?: string;
  onDelete: () => Promise<unknown>;
}

/** A post or reply in full. Its author can delete it; anyone else can report it. */
export function MessageView({
  contentType,
  message,
  title,
  onDelete,
}: MessageViewProps): ReactNode {
  const showActions = useContentActions();
  const deletion = useConfirmedAction({
    ...DELETION_TEXTS[contentType],
    title: `Delete your ${contentType}?`,
    confirmLabel: 'Delete',
    isDestructive: true,
    run: onDelete,
  });

  return (
    <Column gap="sm" style={styles.message}>
      <Row gap="md" style={styles.header}>
        <AuthorTile name={message.authorName} isOwn={message.isOwn} />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {message.authorName}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatPortDateTime(message.createdAt)}
          </Text>
        </Column>
        {message.isOwn ? (
          <IconButton
            icon={Trash}
            label={`Delete your ${contentType}`}
            size={18}
            color="textMuted"
            isDisabled={deletion.isRunning}
            onPress={deletion.startAction}
          />
        ) : (
          <IconButton
            icon={Flag}
            label={`Report this ${contentType} or block ${message.authorName}`}
            size={18}
            color="textMuted"
            onPress={() => showActions({ contentType, contentId: message.id })}
          />
        )}
      </Row>
      {message.isUnderReview && (
        <Banner
          icon={EyeOff}
          message="Under review. Others can’t see this until an editor checks it."
        />
      )}
      {title ? (
        <Text role="heading" variant="title" selectable>
          {title}
        </Text>
      ) : null}
      <Text selectable>{message.body}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { padding: spacing.lg, paddingTop: spacing.md },
  header: { marginRight: -spacing.md },
});
