import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createStylesHook } from 'src/theme/theme';
import { typography } from 'src/theme/tokens';

import { Column } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label over any control, with its error or hint under it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const message = error ?? hint;

  return (
    <Column style={styles.field}>
      <Text variant="label" color="textMuted" style={styles.text}>
        {label}
      </Text>
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
          style={styles.text}
        >
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, text: { paddingHorizontal: 2 } });

/** The outlined box and input text that all form controls share. */
export const useControlStyles = createStylesHook(({ colors, spacing, radius }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontSize: typography.row.fontSize,
    color: colors.text,
  },
  // Past `maxHeight` the input scrolls itself, so that its caret fits above the keyboard.
  multiline: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
}));
