import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from 'src/theme/tokens';

import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 22,
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.button}
    >
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
