import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from 'src/theme/theme';
import { colorNamesByTone, radius, spacing, type Tone } from 'src/theme/tokens';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'warning', icon, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = colorNamesByTone[tone];

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={16} color={foreground} />}
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
