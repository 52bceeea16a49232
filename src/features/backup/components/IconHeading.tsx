import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from 'src/components/Icon';
import { Column } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { useTheme } from 'src/theme/theme';
import { colorNamesByTone, spacing, type Tone } from 'src/theme/tokens';

export interface IconHeadingProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
}

export function IconHeading({
  icon,
  tone = 'accent',
  title,
  message,
}: IconHeadingProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = colorNamesByTone[tone];

  return (
    <Column align="center" gap="xs" style={styles.heading}>
      <View style={[styles.tile, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={30} color={foreground} />
      </View>
      <Text role="heading" variant="value" isTabular={false} align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: 20,
  },
});
