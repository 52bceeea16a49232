import { Children, type ReactNode, useEffect } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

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
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const isLive = textProps.role === 'alert' || textProps['aria-live'] !== undefined;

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
    >
      {children}
      {isLive && <Announcement message={Children.toArray(children).join('')} />}
    </NativeText>
  );
}

/** Speaks `message` when it appears or changes. A native text ignores `aria-live` and alerts. */
function Announcement({ message }: { message: string }): null {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return null;
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
