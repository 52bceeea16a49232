import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from 'src/theme/theme';

import { useControlStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  /** Also the field's label for screen readers, unless `aria-label` is set. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: SearchFieldProps): ReactNode {
  const styles = useControlStyles();
  const { colors, scheme } = useTheme();

  return (
    <View style={[styles.box, { paddingRight: 2 }]}>
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          size={18}
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
