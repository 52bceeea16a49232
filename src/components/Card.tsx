import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from 'src/theme/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a card, so that a virtualised list can draw its rows as grouped cards. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function CardList({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);

  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
