import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { typography } from 'src/theme/tokens';

import { Field, type FieldProps, useControlStyles } from './Field';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string | null;
  placeholder?: string;
  detail?: string;
  icon?: IconComponent;
  onPress: () => void;
}

/** Shows the chosen value and opens a picker. */
export function SelectField({
  value,
  placeholder = 'Choose',
  detail,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const controlStyles = useControlStyles();

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        onPress={() => {
          // A keyboard that is already open would cover the picker's sheet.
          Keyboard.dismiss();
          onPress();
        }}
        style={[controlStyles.box, Boolean(fieldProps.error) && controlStyles.invalid]}
      >
        {icon && <Icon icon={icon} size={18} />}
        <Text color={value === null ? 'textMuted' : 'text'} style={styles.value}>
          {value ?? placeholder}
        </Text>
        {detail ? (
          <Text color="textMuted" isTabular>
            {detail}
          </Text>
        ) : null}
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, fontSize: typography.row.fontSize } });
