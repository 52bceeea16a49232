import type { ComponentProps, ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { TextField } from 'src/components/TextField';

import type { ShiftFormState } from '../useShiftForm';

interface ShiftTextFieldProps extends ComponentProps<typeof TextField> {
  control: ShiftFormState['form']['control'];
  name: 'vesselName' | 'notes' | 'baseRate';
}

export function ShiftTextField({ control, name, ...textProps }: ShiftTextFieldProps): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...textProps}
        />
      )}
    />
  );
}
