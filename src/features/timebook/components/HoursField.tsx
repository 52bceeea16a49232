import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { IconButton } from 'src/components/IconButton';
import { TextField } from 'src/components/TextField';
import { typography } from 'src/theme/tokens';
import { formatHours, MINUTES_PER_HOUR, parseHours } from 'src/utils/hours';

import type { ShiftFormState } from '../useShiftForm';

const STEP_MINUTES = 30;
// Only iOS has a number layout with the colon of "8:30". Android would open its text keyboard.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';

interface HoursFieldProps {
  control: ShiftFormState['form']['control'];
  name: 'hours' | 'otHours';
  label: string;
  maxHours: number;
}

export function HoursField({ control, name, label, maxHours }: HoursFieldProps): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => {
        const minutes = parseHours(field.value) ?? 0;
        const maxMinutes = maxHours * MINUTES_PER_HOUR;
        const setStepCount = (stepCount: number) =>
          field.onChange(formatHours(Math.min(stepCount * STEP_MINUTES, maxMinutes)));

        return (
          <View style={styles.container}>
            <TextField
              ref={field.ref}
              label={label}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              keyboardType={KEYBOARD_TYPE}
              enterKeyHint="done"
              autoCorrect={false}
              selectTextOnFocus
              maxLength={5}
              maxFontSizeMultiplier={1.2}
              style={styles.input}
              leading={
                <View style={styles.decrement}>
                  <IconButton
                    icon={Minus}
                    label={`Half an hour less: ${label}`}
                    color="accent"
                    size={18}
                    isDisabled={minutes === 0}
                    onPress={() => setStepCount(Math.ceil(minutes / STEP_MINUTES) - 1)}
                  />
                </View>
              }
              trailing={
                <View style={styles.increment}>
                  <IconButton
                    icon={Plus}
                    label={`Half an hour more: ${label}`}
                    color="accent"
                    size={18}
                    isDisabled={minutes >= maxMinutes}
                    onPress={() => setStepCount(Math.floor(minutes / STEP_MINUTES) + 1)}
                  />
                </View>
              }
            />
          </View>
        );
      }}
    />
  );
}

// The buttons take over the box's padding and gaps, so that two fields fit in 320 points.
const styles = StyleSheet.create({
  container: { flex: 1 },
  input: { textAlign: 'center', fontSize: typography.title.fontSize, fontWeight: '700' },
  decrement: { marginLeft: -14, marginRight: -10 },
  increment: { marginLeft: -10, marginRight: -14 },
});
