import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { Notice } from 'src/api/generated';
import { Card, CardList } from 'src/components/Card';
import type { IconComponent } from 'src/components/Icon';
import { Pill } from 'src/components/Pill';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { IconTile } from 'src/components/Tile';
import { useAppDispatch } from 'src/hooks/redux';
import { useNow } from 'src/hooks/useNow';
import { spacing } from 'src/theme/tokens';
import { formatPortDateTime } from 'src/utils/portTime';
import { joinDetails } from 'src/utils/text';

import { NOTICE_STATUS_PILLS } from '../noticeLabels';
import { formatValidity, getNoticeStatus } from '../noticeTiming';
import { markNoticesRead } from '../readNotices';
import { useNoticeTerminalName } from '../useNoticeTerminalName';
import { NoticeKindTile } from './NoticeKindTile';

export function NoticeDetail({ notice }: { notice: Notice }): ReactNode {
  const dispatch = useAppDispatch();
  const nowMs = useNow(60_000);
  const terminalName = useNoticeTerminalName(notice);
  const status = getNoticeStatus(notice, nowMs);
  const isAlert = notice.kind !== 'announcement';
  const validity = formatValidity(notice, nowMs) ?? (isAlert ? 'Until further notice' : null);

  useEffect(() => dispatch(markNoticesRead([notice])), [dispatch, notice]);

  return (
    <>
      <Card>
        <Column gap="md">
          <Row justify="space-between">
            <NoticeKindTile kind={notice.kind} isExpired={status === 'expired'} />
            {validity !== null && <Pill hasDot {...NOTICE_STATUS_PILLS[status]} />}
          </Row>
          <Column gap="xs">
            <Text role="heading" variant="title" selectable>
              {notice.title}
            </Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(
                `Posted ${formatPortDateTime(notice.publishedAt, nowMs)}`,
                notice.editedAt && `Edited ${formatPortDateTime(notice.editedAt, nowMs)}`,
              )}
            </Text>
          </Column>
          {notice.body !== '' && (
            <Text selectable dataDetectorType="all">
              {notice.body}
            </Text>
          )}
        </Column>
      </Card>
      <CardList>
        {validity !== null && <FactRow icon={Clock} label="When" value={validity} />}
        {terminalName !== undefined && <FactRow icon={MapPin} label="Where" value={terminalName} />}
      </CardList>
    </>
  );
}

interface FactRowProps {
  icon: IconComponent;
  label: string;
  value: string;
}

function FactRow({ icon, label, value }: FactRowProps): ReactNode {
  return (
    <Row gap="md" accessible style={styles.fact}>
      <IconTile icon={icon} />
      <Column fill>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="row">{value}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
