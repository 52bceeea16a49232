import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from 'src/components/IconButton';
import { TextField } from 'src/components/TextField';
import { spacing } from 'src/theme/tokens';

export function PassphraseField(props: ComponentProps<typeof TextField>): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      // Revealed on the default keyboard, iOS would type curly quotes that a hidden field does not.
      keyboardType="ascii-capable"
      trailing={
        <View style={styles.toggle}>
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
            size={20}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -spacing.md } });
