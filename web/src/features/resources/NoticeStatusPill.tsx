import type { ReactNode } from 'react';

import { NOTICE_STATUS_PILLS } from 'src/features/alerts/noticeLabels';
import type { NoticeStatus } from 'src/features/alerts/noticeTiming';
import { Pill } from 'web/components/Pill';

export function NoticeStatusPill({ status }: { status: NoticeStatus }): ReactNode {
  const { label, tone } = NOTICE_STATUS_PILLS[status];
  return <Pill tone={tone}>{label}</Pill>;
}
