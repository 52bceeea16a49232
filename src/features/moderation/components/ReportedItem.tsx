import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import {
  type ModerationItem,
  useRemoveContentMutation,
  useRestoreContentMutation,
} from 'src/api/generated';
import { Button } from 'src/components/Button';
import { Pill } from 'src/components/Pill';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { showErrorToast, showToast } from 'src/components/Toast';
import { useConfirmedAction } from 'src/components/useConfirmedAction';
import { useServices } from 'src/hooks/useServices';
import { createStylesHook } from 'src/theme/theme';
import { formatTimeAgo } from 'src/utils/portTime';
import { formatShipName } from 'src/utils/shipName';
import { formatCount, joinDetails } from 'src/utils/text';

import { REPORT_REASONS } from '../reportReasons';

const CONTENT_LABELS = { post: 'Post', reply: 'Reply', photo: 'Photo' };

function formatTitle({ contentType, title }: ModerationItem): string {
  if (contentType === 'reply') return `Re: ${title || 'a deleted post'}`;
  return contentType === 'photo' ? formatShipName(title) : title;
}

export function ReportedItem({ item }: { item: ModerationItem }): ReactNode {
  const styles = useStyles();
  const { httpClient } = useServices();
  const { contentType, title } = item;

  return (
    <Column gap="sm" style={styles.item}>
      <Row wrap gap="sm">
        {item.isHidden && <Pill label="Hidden" tone="danger" icon={EyeOff} />}
        <Pill label={formatCount(item.reportCount, 'report')} tone="warning" icon={Flag} />
        {item.reasons.map((reason) => (
          <Pill key={reason} label={REPORT_REASONS[reason].label} />
        ))}
      </Row>
      <Column>
        <Text variant="row">{formatTitle(item)}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            `${CONTENT_LABELS[contentType]} by ${item.authorName}`,
            formatTimeAgo(item.createdAt),
          )}
        </Text>
      </Column>
      {item.photoUrl ? (
        <Image
          source={httpClient.baseUrl + item.photoUrl}
          accessibilityLabel={`Reported photo of ${title}`}
          // A recycled row would show the previous item's photo until this one has loaded.
          recyclingKey={item.contentId}
          contentFit="contain"
          style={styles.photo}
        />
      ) : (
        <Text selectable>{item.body}</Text>
      )}
      {/* The key keeps a recycled row from showing another item's request. */}
      <ReviewButtons key={item.contentId} item={item} />
    </Column>
  );
}

function ReviewButtons({ item }: { item: ModerationItem }): ReactNode {
  const styles = useStyles();
  const { contentType, contentId, isHidden } = item;
  const [restoreContent, { isLoading: isRestoring }] = useRestoreContentMutation();
  const [removeContent] = useRemoveContentMutation();
  const removal = useConfirmedAction({
    title: `Remove this ${contentType}?`,
    message: 'It is deleted for everyone. This can’t be undone.',
    confirmLabel: 'Remove',
    isDestructive: true,
    successMessage: `${CONTENT_LABELS[contentType]} removed`,
    run: () => removeContent({ contentType, contentId }).unwrap(),
  });

  async function restoreItem(): Promise<void> {
    const { error } = await restoreContent({ contentType, contentId });
    if (error) showErrorToast(error);
    else showToast({ message: `${CONTENT_LABELS[contentType]} ${isHidden ? 'restored' : 'kept'}` });
  }

  return (
    <Row wrap gap="sm" style={styles.buttons}>
      <Button
        variant="secondary"
        isCompact
        icon={Check}
        label={isHidden ? 'Restore' : 'Keep'}
        isLoading={isRestoring}
        isDisabled={removal.isRunning}
        onPress={restoreItem}
        style={styles.button}
      />
      <Button
        variant="danger"
        isCompact
        icon={Trash}
        label="Remove"
        isLoading={removal.isRunning}
        isDisabled={isRestoring}
        onPress={removal.startAction}
        style={styles.button}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  item: { padding: spacing.lg },
  photo: {
    aspectRatio: 4 / 3,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  buttons: { paddingTop: spacing.xs },
  button: { flexGrow: 1, flexBasis: 120 },
}));
