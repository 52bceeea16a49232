import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TerminalTotal } from 'src/api/generated';
import { Card } from 'src/components/Card';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { createStylesHook, useTheme } from 'src/theme/theme';
import { formatCount, formatInteger } from 'src/utils/text';

export function TerminalChart({ totals }: { totals: TerminalTotal[] }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { terminalsById } = useAppSelector(selectPayTables);
  const maxHeadcount = Math.max(1, ...totals.map((total) => total.headcount));

  return (
    <Card style={styles.card}>
      {totals.map(({ terminalId, headcount }) => {
        const { name = terminalId, color = colors.textMuted } = terminalsById.get(terminalId) ?? {};
        return (
          <Column
            key={terminalId}
            gap="xs"
            accessible
            aria-label={`${name}: ${formatCount(headcount, 'job')}`}
          >
            <Row gap="sm">
              <Text style={styles.name}>{name}</Text>
              <Text variant="bodyStrong" isTabular>
                {formatInteger(headcount)}
              </Text>
            </Row>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { width: `${(100 * headcount) / maxHeadcount}%`, backgroundColor: color },
                ]}
              />
            </View>
          </Column>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  card: { gap: spacing.md },
  name: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceRaised },
  bar: { height: 8, borderRadius: radius.pill },
}));
