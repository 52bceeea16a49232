import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from 'src/components/Text';
import { createStylesHook } from 'src/theme/theme';

function getInitials(name: string): string {
  const initials = name.split(/\s+/).map((word) => [...word][0]);
  return initials.slice(0, 2).join('').toUpperCase();
}

/** An author's initials. The reader's own are in the accent colour. */
export function AuthorTile({ name, isOwn }: { name: string; isOwn?: boolean }): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.tile, isOwn && styles.ownTile]}>
      <Text variant="bodyStrong" color={isOwn ? 'accent' : 'textMuted'} allowFontScaling={false}>
        {getInitials(name) || '–'}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  ownTile: { backgroundColor: colors.accentSubtle },
}));
