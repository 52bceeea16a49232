import type { ReactNode } from 'react';

import { createStylesHook } from 'src/theme/theme';

import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 92;

interface FloatingButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} size={28} color="onAccentFill" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: 60,
    height: 60,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
