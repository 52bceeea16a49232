import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from 'src/theme/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** The empty, no-results, error and guest states. It centres itself in the free space. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.iconTile}>
        <Icon icon={icon} size={38} color="accent" />
      </View>
      <Text role="heading" variant="value" isTabular={false} align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      <Column gap="sm" style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      </Column>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconTile: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: 26,
    backgroundColor: colors.accentSubtle,
  },
  actions: { alignSelf: 'stretch', marginTop: spacing.md },
}));
