import { type ComponentProps, type ReactNode, useId } from 'react';

import type { Option } from '../SegmentedControl';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  isHalfWidth?: boolean;
}

interface ControlProps {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

/** A label, a control, and the control's error or hint. */
export function Field({
  label,
  hint,
  error,
  isOptional,
  isHalfWidth,
  children,
}: FieldProps & { children: (controlProps: ControlProps) => ReactNode }): ReactNode {
  const id = useId();
  const messageId = error || hint ? `${id}-message` : undefined;

  return (
    <div className="field" data-half-width={isHalfWidth}>
      <div className="field-label">
        <label htmlFor={id}>{label}</label>
        {isOptional && <span>Optional</span>}
      </div>
      {children({
        id,
        className: 'control',
        'aria-invalid': !!error,
        'aria-describedby': messageId,
      })}
      {messageId && (
        <p id={messageId} className={error ? 'field-error' : 'caption'}>
          {error ?? hint}
        </p>
      )}
    </div>
  );
}

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: Pick<FieldProps, 'label' | 'hint' | 'error'> & ComponentProps<'input'>): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => <input {...controlProps} {...inputProps} />}
    </Field>
  );
}

interface SelectFieldProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  return (
    <Field label={label}>
      {(controlProps) => (
        <select
          {...controlProps}
          value={value}
          onChange={(event) => onChange(event.target.value as Value)}
        >
          <SelectOptions options={options} />
        </select>
      )}
    </Field>
  );
}

export function SelectOptions({ options = [] }: { options?: readonly Option[] }): ReactNode {
  return options.map(({ value, label }) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

export function Checkbox({
  label,
  hint,
  ...inputProps
}: Pick<FieldProps, 'label' | 'hint'> & ComponentProps<'input'>): ReactNode {
  return (
    <label className="checkbox">
      <input type="checkbox" {...inputProps} />
      <span>
        {label}
        {hint && <span className="caption">{hint}</span>}
      </span>
    </label>
  );
}
