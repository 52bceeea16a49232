import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from 'src/theme/theme';

import { Field, type FieldProps, useControlStyles } from './Field';
import { KeepInView } from './FormScrollView';

interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useControlStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <KeepInView isActive={isFocused}>
      <Field label={label} hint={hint} error={error}>
        <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
          {leading}
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.textMuted}
            keyboardAppearance={scheme}
            style={[styles.input, inputProps.multiline && styles.multiline, style]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
          {trailing}
        </View>
      </Field>
    </KeepInView>
  );
}
