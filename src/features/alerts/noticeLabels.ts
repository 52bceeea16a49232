import type { NoticeKind } from 'src/api/generated';
import type { Tone } from 'src/theme/tokens';

import type { NoticeStatus } from './noticeTiming';

export const NOTICE_KIND_LABELS: Record<NoticeKind, string> = {
  gate: 'Gate alert',
  closure: 'Closure',
  hoot: 'Hoot',
  low_tide: 'Low tide',
  announcement: 'Announcement',
};

export const NOTICE_STATUS_PILLS: Record<NoticeStatus, { label: string; tone: Tone }> = {
  upcoming: { label: 'Coming up', tone: 'accent' },
  active: { label: 'In effect', tone: 'success' },
  expired: { label: 'Expired', tone: 'neutral' },
};
