import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from 'src/theme/theme';
import type { ColorName } from 'src/theme/tokens';

import { Icon, type IconComponent } from './Icon';

/** The rounded square that leads a list row. */
export function Tile({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.tile}>{children}</View>;
}

export function IconTile({
  icon,
  color = 'accent',
}: {
  icon: IconComponent;
  color?: ColorName;
}): ReactNode {
  return (
    <Tile>
      <Icon icon={icon} color={color} />
    </Tile>
  );
}

/** An icon tile in a colour that comes from data, such as a terminal's `#RRGGBB`. */
export function TintedIconTile({
  icon: Glyph,
  tint,
}: {
  icon: IconComponent;
  tint: string | undefined;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = tint ?? colors.textMuted;

  return (
    <View style={[styles.tile, { backgroundColor: `${color}24` }]}>
      <Glyph size={20} color={color} aria-hidden />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  tile: {
    minWidth: 44,
    minHeight: 44,
    padding: spacing.xs / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
