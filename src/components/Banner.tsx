import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from 'src/theme/theme';
import { colorNamesByTone, radius, spacing, type Tone } from 'src/theme/tokens';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone = 'warning', icon, action, style }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = colorNamesByTone[tone];
  // Only Android has live regions, so an error is an alert, which both platforms announce.
  const isError = tone === 'danger';

  return (
    <View
      aria-live={isError ? undefined : 'polite'}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Row gap="sm" style={styles.content}>
        {icon && <Icon icon={icon} size={16} color={foreground} />}
        <Text
          role={isError ? 'alert' : undefined}
          variant="label"
          color={foreground}
          style={styles.message}
        >
          {message}
        </Text>
      </Row>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  // An action that needs more than the rest of the width moves under the message.
  content: { flexBasis: '65%', flexGrow: 1 },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
