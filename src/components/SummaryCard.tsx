import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from 'src/theme/theme';
import type { ColorName } from 'src/theme/tokens';

import { Card } from './Card';
import { Row } from './Stack';
import { Text } from './Text';

interface SummaryCardProps {
  label: string;
  badge?: ReactNode;
  /** The screen's one main figure. A string is set in the figure style. */
  figure: ReactNode;
  caption?: string;
  children?: ReactNode;
}

export function SummaryCard({
  label,
  badge,
  figure,
  caption,
  children,
}: SummaryCardProps): ReactNode {
  const styles = useStyles();

  return (
    <Card>
      <View>
        <Row justify="space-between" wrap style={styles.labelRow}>
          <Text variant="caption" color="textMuted" style={styles.label}>
            {label}
          </Text>
          {badge}
        </Row>
        {typeof figure === 'string' ? (
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {figure}
          </Text>
        ) : (
          figure
        )}
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

export interface SummaryBarItem {
  label: string;
  value: string;
  color?: ColorName;
}

/** Two to four values side by side, each over its label. */
export function SummaryBar({ items }: { items: SummaryBarItem[] }): ReactNode {
  const styles = useStyles();

  return (
    <Row align="stretch">
      {items.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.item, index > 0 && styles.dividedItem]}
        >
          <Text variant="value" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  labelRow: { minHeight: 22, columnGap: spacing.sm, rowGap: spacing.xs, marginBottom: 2 },
  label: { flexShrink: 1 },
  item: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  dividedItem: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
