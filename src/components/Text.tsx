import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from 'src/theme/theme';
import { type ColorName, typography } from 'src/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for figures that change or stand in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'figure' ? 1.15 : 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        (isTabular ?? (variant === 'figure' || variant === 'value')) && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
