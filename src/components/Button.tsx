import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, useTheme } from 'src/theme/theme';
import type { ColorName } from 'src/theme/tokens';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccentFill',
  secondary: 'accent',
  outline: 'text',
  danger: 'danger',
  plain: 'accent',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconComponent;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, isCompact ? styles.compact : styles.regular, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        icon && <Icon icon={icon} size={isCompact ? 16 : 20} color={labelColor} />
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'row'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  regular: { minHeight: 52, gap: spacing.sm, paddingHorizontal: spacing.lg },
  compact: { gap: 6, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.accentSubtle },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.dangerSubtle },
  plain: {},
}));
