import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { useTheme } from 'src/theme/theme';
import { spacing } from 'src/theme/tokens';

import { Card, CardList } from './Card';
import { Column, Row } from './Stack';

export function SkeletonBlock({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: 8, backgroundColor: colors.surfaceRaised }} />;
}

interface SkeletonProps {
  hasSummary?: boolean;
  rowCount?: number;
}

/** The shape of a typical screen: an optional summary card over a card of rows. */
export function Skeleton({ hasSummary, rowCount = 5 }: SkeletonProps): ReactNode {
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {hasSummary && (
        <Card>
          <SkeletonBlock width="45%" height={14} />
          <SkeletonBlock width="65%" height={44} />
          <SkeletonBlock height={48} />
        </Card>
      )}
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <SkeletonBlock width={44} height={44} />
            <Column fill gap="sm">
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="80%" height={10} />
            </Column>
          </Row>
        ))}
      </CardList>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
