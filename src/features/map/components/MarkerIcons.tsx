import Anchor from 'lucide-react-native/icons/anchor';
import Container from 'lucide-react-native/icons/container';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { MapFeatureKind, VesselStatus } from 'src/api/generated';
import { Icon, type IconComponent } from 'src/components/Icon';
import { Text } from 'src/components/Text';
import { markerColorsByScheme } from 'src/theme/mapColors';
import { createStylesHook, useTheme } from 'src/theme/theme';
import { MIN_TOUCH_SIZE } from 'src/theme/tokens';

import { CAPTION_OFFSET, type CaptionSide, MAX_CAPTION_WIDTH } from '../captionLayout';
import type { FeatureItem } from '../mapItems';

export const FEATURE_ICONS: Record<MapFeatureKind, IconComponent> = {
  berth: Container,
  anchorage: Anchor,
  hall: Landmark,
};

/** A hull seen from above with its bow to the north, around the origin. */
const HULL_PATH =
  'M0 -14 C4 -10 5.5 -6 5.5 -2 V10.5 Q5.5 12 4 12 H-4 Q-5.5 12 -5.5 10.5 V-2 C-5.5 -6 -4 -10 0 -14 Z';

interface ShipIconProps {
  status: VesselStatus;
  /** A ship without one is a dot, so that it does not seem to point north. */
  heading: number | null;
  isSelected: boolean;
}

export function ShipIcon({ status, heading, isSelected }: ShipIconProps): ReactNode {
  const { colors, scheme } = useTheme();
  const color = markerColorsByScheme[scheme][status];
  const paint = { fill: color, stroke: colors.surface, strokeWidth: 1.5 };

  return (
    <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} viewBox="-22 -22 44 44">
      {isSelected && <Circle r={20} fill={color} fillOpacity={0.22} stroke={color} />}
      {heading === null ? (
        <Circle r={7} {...paint} />
      ) : (
        <Path d={HULL_PATH} transform={`rotate(${heading})`} {...paint} />
      )}
    </Svg>
  );
}

export function FeatureIcon({
  item,
  isSelected,
}: {
  item: FeatureItem;
  isSelected: boolean;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.target, isSelected && styles.selectedTarget]}>
      {item.kind === 'berth' ? (
        <View style={[styles.berth, { backgroundColor: item.color ?? colors.textMuted }]} />
      ) : (
        <View style={styles.badge}>
          <Icon icon={FEATURE_ICONS[item.kind]} size={12} color="textMuted" />
        </View>
      )}
    </View>
  );
}

interface CaptionProps {
  text: string;
  side: CaptionSide;
  isMuted: boolean;
}

export function Caption({ text, side, isMuted }: CaptionProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={{ [side === 'right' ? 'paddingLeft' : 'paddingRight']: CAPTION_OFFSET }}>
      <Text
        variant="small"
        color={isMuted ? 'textMuted' : 'text'}
        numberOfLines={1}
        // The layout reserves a fixed box. The list shows the same names at any text size.
        allowFontScaling={false}
        style={styles.caption}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selectedTarget: { borderWidth: 2, borderColor: colors.accent },
  berth: { width: 12, height: 12, borderWidth: 1.5, borderRadius: 3, borderColor: colors.surface },
  badge: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  caption: {
    maxWidth: MAX_CAPTION_WIDTH,
    paddingHorizontal: 4,
    overflow: 'hidden',
    borderRadius: 4,
    fontSize: 11,
    backgroundColor: `${colors.surface}D9`,
  },
}));
