import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from 'src/components/Pill';
import { Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';

import { formatFeedAge, isFeedStale } from '../feedStatus';

interface FeedAgeProps {
  lastFeedMessageAt: string | null;
  nowMs: number;
}

export function FeedAge({ lastFeedMessageAt, nowMs }: FeedAgeProps): ReactNode {
  return (
    <Row gap="sm" style={styles.shrinking}>
      {isFeedStale(lastFeedMessageAt, nowMs) && <Pill label="Stale" tone="warning" />}
      <Text variant="caption" color="textMuted" style={styles.shrinking}>
        {formatFeedAge(lastFeedMessageAt, nowMs)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
