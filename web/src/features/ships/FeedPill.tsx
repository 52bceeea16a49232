import type { ReactNode } from 'react';

import { formatFeedAge, isFeedStale } from 'src/features/ships/feedStatus';
import { joinDetails } from 'src/utils/text';
import { Pill } from 'web/components/Pill';
import { useNow } from 'web/hooks/useNow';

export function FeedPill({ lastMessageAt }: { lastMessageAt: string | null }): ReactNode {
  const nowMs = useNow();
  const isStale = isFeedStale(lastMessageAt, nowMs);
  const currentTone = lastMessageAt ? 'success' : 'neutral';

  return (
    <Pill tone={isStale ? 'warning' : currentTone} hasDot>
      {joinDetails(isStale && 'Stale', formatFeedAge(lastMessageAt, nowMs))}
    </Pill>
  );
}
