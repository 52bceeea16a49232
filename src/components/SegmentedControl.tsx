import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from 'src/theme/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface SegmentedControlProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onAccentFill' : 'textMuted';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {segment.icon && <Icon icon={segment.icon} size={16} color={color} />}
            <Text
              variant="bodyStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
