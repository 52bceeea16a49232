import { type ChangeEvent, type ReactNode, useRef } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Checkbox, Field, SelectOptions } from './Field';
import { type FieldDefinition, getFieldTextError } from './fields';

export type FormTexts = Record<string, string>;

type FormElement = HTMLInputElement | HTMLSelectElement | HTMLTextAreaElement;

interface DefinedFieldProps {
  name: string;
  definition: FieldDefinition<unknown>;
  formControl: Control<FormTexts>;
}

export function DefinedField({ name, definition, formControl }: DefinedFieldProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function validateText(text: string): string | undefined {
    // A half-typed date or time has the value '', which an optional field would save as empty.
    if (inputRef.current?.validity.badInput) return 'Finish this, or clear it.';
    return getFieldTextError(definition, text.trim());
  }

  const { field, fieldState } = useController({
    name,
    control: formControl,
    rules: { validate: validateText },
  });
  const { label, hint, control, options, isOptional, isHalfWidth, rowCount = 5 } = definition;

  if (control === 'checkbox') {
    return (
      <Checkbox
        label={label}
        hint={hint}
        checked={field.value !== ''}
        onChange={(event) => field.onChange(definition.format(event.target.checked))}
      />
    );
  }

  return (
    <Field {...{ label, hint, isOptional, isHalfWidth }} error={fieldState.error?.message}>
      {(controlProps) => {
        const props = {
          ...controlProps,
          ...field,
          onChange: (event: ChangeEvent<FormElement>) => field.onChange(event.target.value),
        };
        if (control === 'textarea') return <textarea rows={rowCount} {...props} />;
        if (control === 'input') {
          const { inputType, inputMode } = definition;
          return (
            <input
              type={inputType}
              inputMode={inputMode}
              autoComplete="off"
              {...props}
              ref={(input) => {
                inputRef.current = input;
                field.ref(input);
              }}
            />
          );
        }
        return (
          <select {...props}>
            <option value="" disabled={!isOptional}>
              {isOptional ? 'None' : 'Choose…'}
            </option>
            <SelectOptions options={options} />
          </select>
        );
      }}
    </Field>
  );
}
