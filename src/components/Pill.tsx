import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from 'src/theme/theme';
import { colorNamesByTone, radius, spacing, type Tone } from 'src/theme/tokens';

import { ColorDot } from './ColorDot';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  hasDot?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, hasDot }: PillProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = colorNamesByTone[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {hasDot && <ColorDot color={colors[foreground]} size={7} />}
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="small" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
