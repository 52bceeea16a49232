import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { type Control, useController, useFormState, useWatch } from 'react-hook-form';

import { Banner } from 'src/components/Banner';
import { Text } from 'src/components/Text';
import { TextField } from 'src/components/TextField';
import { formatInteger } from 'src/utils/text';

import { countCharacters, MAX_BODY_LENGTH, type MessageDraft } from '../messageSchema';

interface ControlProps {
  control: Control<MessageDraft>;
}

interface DraftFieldProps extends ControlProps, ComponentProps<typeof TextField> {
  name: 'title' | 'body' | 'displayName';
}

export function DraftField({ control, name, ...fieldProps }: DraftFieldProps): ReactNode {
  const { field, fieldState, formState } = useController({ control, name });
  const { ref, value, onChange } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      readOnly={formState.isSubmitting}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export const DISPLAY_NAME_FIELD_PROPS = {
  label: 'Your name',
  hint: 'Shown on what you write. Your e-mail and work number never are.',
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
} as const;

/** The input has no `maxLength`, which would cut pasted text without a word. */
export function BodyCounter({
  control,
  minVisibleCount = 0,
}: ControlProps & { minVisibleCount?: number }): ReactNode {
  const characterCount = countCharacters(useWatch({ control, name: 'body' }));
  if (characterCount < minVisibleCount) return null;

  const excessCount = characterCount - MAX_BODY_LENGTH;
  return (
    <Text variant="caption" color={excessCount > 0 ? 'danger' : 'textMuted'} isTabular>
      {excessCount > 0
        ? `${formatInteger(excessCount)} too many`
        : `${formatInteger(characterCount)} / ${formatInteger(MAX_BODY_LENGTH)}`}
    </Text>
  );
}

export function SendErrorBanner({ control }: ControlProps): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  return message ? (
    <Banner tone="danger" icon={CircleAlert} message={`${message} Your draft is saved.`} />
  ) : null;
}
