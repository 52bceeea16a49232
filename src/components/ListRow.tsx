import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from 'src/theme/tokens';

import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  /** Stands beside the title: a pill or a small icon. */
  titleBadge?: ReactNode;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row that can be pressed. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  titleBadge,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column fill>
        <Row wrap style={styles.titleRow}>
          <Text variant="row" color={titleColor} numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {titleBadge}
        </Row>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </View>
      )}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleRow: { columnGap: spacing.sm },
  title: { flexShrink: 1 },
  chevron: { marginHorizontal: -spacing.xs },
});
