import type { LucideIcon } from 'lucide-react';
import { type ReactNode, useId } from 'react';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Chips wrap onto more lines, so they suit a long list of filters. */
  appearance?: 'segments' | 'chips';
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  appearance = 'segments',
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const groupName = useId();

  return (
    <div className={`choices ${appearance}`} role="radiogroup" aria-label={label}>
      {options.map(({ icon: Icon, ...option }) => (
        <label key={option.value} data-selected={option.value === value}>
          <input
            type="radio"
            name={groupName}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {Icon && <Icon size={16} />}
          {option.label}
        </label>
      ))}
    </div>
  );
}

/** One option for each entry of `labels`, in order. */
export function createOptions<Value extends string>(
  labels: Readonly<Record<Value, string>>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
