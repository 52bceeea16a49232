import type { PushTopic } from 'src/api/generated';
import type { PushChannel } from 'src/services/push';

export const PUSH_TOPIC_LABELS: Record<PushTopic, string> = {
  dayBoard: 'Day boards',
  nightBoard: 'Night boards',
  gate: 'Gate alerts',
  closure: 'Closures',
  hoot: 'Hoots',
  lowTide: 'Low tides',
  announcement: 'Announcements',
};

/** The server sends each push on the Android channel whose id is its topic. */
export const PUSH_CHANNELS: PushChannel[] = Object.entries(PUSH_TOPIC_LABELS).map(([id, name]) => ({
  id,
  name,
}));
