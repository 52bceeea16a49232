import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Notice } from 'src/api/generated';
import { Icon } from 'src/components/Icon';
import { Pill } from 'src/components/Pill';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { Touchable } from 'src/components/Touchable';
import { useIsNarrow } from 'src/hooks/useIsNarrow';
import { spacing } from 'src/theme/tokens';
import { formatPortTime } from 'src/utils/portTime';
import { joinDetails } from 'src/utils/text';

import { NOTICE_KIND_LABELS } from '../noticeLabels';
import { formatValidity, getNoticeStatus } from '../noticeTiming';
import { useNoticeTerminalName } from '../useNoticeTerminalName';
import { NoticeKindTile } from './NoticeKindTile';

interface NoticeRowProps {
  notice: Notice;
  isUnread: boolean;
  nowMs: number;
}

export function NoticeRow({ notice, isUnread, nowMs }: NoticeRowProps): ReactNode {
  const navigation = useNavigation();
  const terminalName = useNoticeTerminalName(notice);
  const isNarrow = useIsNarrow();
  const isExpired = getNoticeStatus(notice, nowMs) === 'expired';
  const validity = formatValidity(notice, nowMs);
  const color = isExpired ? 'textMuted' : 'text';

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
    >
      <NoticeKindTile kind={notice.kind} isExpired={isExpired} />
      <Column fill gap="xs">
        <Row gap="xs" wrap={isNarrow} justify="space-between" align="flex-start">
          <Text variant="row" color={color} numberOfLines={3} style={styles.title}>
            {notice.title}
          </Text>
          {isUnread && <Pill tone="accent" label="New" />}
          {isExpired && <Pill label="Expired" />}
        </Row>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            notice.kind !== 'announcement' && NOTICE_KIND_LABELS[notice.kind],
            terminalName,
            `Posted ${formatPortTime(notice.publishedAt)}`,
          )}
        </Text>
        {notice.body !== '' && (
          <Text color={color} numberOfLines={2}>
            {notice.body.replace(/\s+/g, ' ')}
          </Text>
        )}
        {validity !== null && (
          <Row style={styles.validity}>
            <Icon icon={Clock} size={14} color="textMuted" />
            <Column fill>
              <Text variant="label" color={color}>
                {validity}
              </Text>
            </Column>
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flexShrink: 1 },
  validity: { gap: 6, paddingTop: 2 },
});
