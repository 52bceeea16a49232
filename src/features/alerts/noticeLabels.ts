import type { NoticeKind } from 'src/api/generated';

export const NOTICE_KIND_LABELS: Record<NoticeKind, string> = {
  gate: 'Gate alert',
  closure: 'Closure',
  hoot: 'Hoot',
  low_tide: 'Low tide',
  announcement: 'Announcement',
};
