import Ban from 'lucide-react-native/icons/ban';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MoonStar from 'lucide-react-native/icons/moon-star';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import WavesArrowDown from 'lucide-react-native/icons/waves-arrow-down';
import type { ReactNode } from 'react';

import type { NoticeKind } from 'src/api/generated';
import type { IconComponent } from 'src/components/Icon';
import { TintedIconTile } from 'src/components/Tile';
import { useTheme } from 'src/theme/theme';
import type { ColorName } from 'src/theme/tokens';

const APPEARANCES: Record<NoticeKind, { icon: IconComponent; color: ColorName }> = {
  gate: { icon: TrafficCone, color: 'warning' },
  closure: { icon: Ban, color: 'danger' },
  hoot: { icon: MoonStar, color: 'success' },
  low_tide: { icon: WavesArrowDown, color: 'accent' },
  announcement: { icon: Megaphone, color: 'accent' },
};

interface NoticeKindTileProps {
  kind: NoticeKind;
  isExpired: boolean;
}

export function NoticeKindTile({ kind, isExpired }: NoticeKindTileProps): ReactNode {
  const { colors } = useTheme();
  const { icon, color } = APPEARANCES[kind];
  return <TintedIconTile icon={icon} tint={colors[isExpired ? 'textMuted' : color]} />;
}
