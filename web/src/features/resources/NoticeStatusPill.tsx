import type { ReactNode } from 'react';

import type { NoticeStatus } from 'src/features/alerts/noticeTiming';
import { Pill } from 'web/components/Pill';

export const NOTICE_STATUS_LABELS = { upcoming: 'Upcoming', active: 'In effect', expired: 'Ended' };
const STATUS_TONES = { upcoming: 'accent', active: 'success', expired: 'neutral' } as const;

export function NoticeStatusPill({ status }: { status: NoticeStatus }): ReactNode {
  return <Pill tone={STATUS_TONES[status]}>{NOTICE_STATUS_LABELS[status]}</Pill>;
}
