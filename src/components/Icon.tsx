import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useTheme } from 'src/theme/theme';
import type { ColorName } from 'src/theme/tokens';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} style={{ flexShrink: 0 }} aria-hidden />;
}
