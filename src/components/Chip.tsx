import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createStylesHook, useTheme } from 'src/theme/theme';

import { ColorDot } from './ColorDot';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  dotColor?: string;
}

export function Chip({ label, isSelected, onPress, dotColor }: ChipProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {dotColor ? <ColorDot color={isSelected ? colors.onAccentFill : dotColor} /> : null}
      <Text variant="bodyStrong" color={isSelected ? 'onAccentFill' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Scrolls its chips sideways, out to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
