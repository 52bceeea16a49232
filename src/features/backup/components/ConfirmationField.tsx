import type { ComponentProps, ReactNode } from 'react';

import { TextField } from 'src/components/TextField';

type ConfirmationFieldProps = Omit<ComponentProps<typeof TextField>, 'label'> & { word: string };

export function ConfirmationField({ word, ...fieldProps }: ConfirmationFieldProps): ReactNode {
  return (
    <TextField
      label={`Type ${word} to confirm`}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
