import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrow } from 'src/hooks/useIsNarrow';

import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';

interface ShortcutRowProps {
  shortcuts: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>[];
}

/** A tab's links to its secondary screens. They wrap instead of clipping at large text sizes. */
export function ShortcutRow({ shortcuts }: ShortcutRowProps): ReactNode {
  const hasIcons = !useIsNarrow();

  return (
    <Row gap="sm" wrap>
      {shortcuts.map((shortcut) => (
        <Button
          key={shortcut.label}
          variant="secondary"
          isCompact
          style={styles.shortcut}
          {...shortcut}
          icon={hasIcons ? shortcut.icon : undefined}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1, paddingHorizontal: 4, gap: 5 } });
