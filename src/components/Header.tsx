import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from 'src/theme/tokens';

import { Row } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  leading: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, leading, actions }: HeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      {leading}
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: 6 },
  title: { flex: 1, marginHorizontal: spacing.xs },
});
