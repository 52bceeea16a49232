// Each definition converts between one property of an API body and the text of its control.
// Ranges and lengths are the server's rules, and the form shows its refusals beside the fields.
// Only money, hours and factors repeat theirs: the server states them in cents, minutes, millionths.
import { formatMoneyInput, parseMoney } from 'src/features/pay/moneyInput';
import { formatHours, MINUTES_PER_HOUR, parseHours } from 'src/utils/hours';
import { isPlainDate } from 'src/utils/plainDate';
import { getPortClockTime, getPortDate, toInstantMs } from 'src/utils/portTime';

import type { Option } from '../SegmentedControl';

export interface FieldSettings {
  hint?: string;
  isHalfWidth?: boolean;
  /** The height of a text area, in lines. */
  rowCount?: number;
  /** Inclusive, in the unit of the API's value. */
  range?: { min: number; max: number };
}

export interface FieldDefinition<Value> extends FieldSettings {
  label: string;
  control: 'input' | 'textarea' | 'select' | 'checkbox';
  inputType?: 'text' | 'email' | 'tel' | 'date' | 'time' | 'datetime-local' | 'color';
  inputMode?: 'decimal' | 'numeric';
  options?: readonly Option[];
  isOptional?: boolean;
  format(value: Value): string;
  /** Returns undefined for invalid text. */
  parse(text: string): Value | undefined;
  invalidMessage?: string;
}

export type FieldDefinitions<Values> = {
  [Name in keyof Values]-?: FieldDefinition<Exclude<Values[Name], undefined>>;
};

type Overrides = Partial<Omit<FieldDefinition<string>, 'label' | 'format' | 'parse'>>;

export function defineText(label: string, overrides?: Overrides): FieldDefinition<string> {
  return { label, control: 'input', format: String, parse: (text) => text, ...overrides };
}

export function defineLongText(label: string, settings?: FieldSettings): FieldDefinition<string> {
  return defineText(label, { control: 'textarea', ...settings });
}

export function defineDate(label: string, settings?: FieldSettings): FieldDefinition<string> {
  return {
    ...defineText(label, { inputType: 'date', isHalfWidth: true, ...settings }),
    parse: (text) => (isPlainDate(text) ? text : undefined),
    invalidMessage: 'Enter a full date.',
  };
}

export function defineTime(label: string, settings?: FieldSettings): FieldDefinition<string> {
  return defineText(label, { inputType: 'time', isHalfWidth: true, ...settings });
}

/** An ISO 8601 timestamp, typed in port time whatever the browser's zone. */
export function defineInstant(label: string, settings?: FieldSettings): FieldDefinition<string> {
  return {
    ...defineText(label, {
      inputType: 'datetime-local',
      hint: 'Port time',
      isHalfWidth: true,
      ...settings,
    }),
    format: (instant) => `${getPortDate(instant)}T${getPortClockTime(instant)}`,
    parse(text) {
      const [date = '', time = ''] = text.split('T');
      return isPlainDate(date) ? new Date(toInstantMs(date, time)).toISOString() : undefined;
    },
    invalidMessage: 'Enter a full date and time.',
  };
}

export function defineNumber(label: string, settings?: FieldSettings): FieldDefinition<number> {
  return {
    label,
    control: 'input',
    isHalfWidth: true,
    format: String,
    parse: (text) => (/^-?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : undefined),
    invalidMessage: 'Enter a number.',
    ...settings,
  };
}

/** Integer cents, typed as dollars. */
export function defineMoney(label: string, settings?: FieldSettings): FieldDefinition<number> {
  return {
    ...defineNumber(label, settings),
    inputMode: 'decimal',
    range: settings?.range ?? { min: 0, max: 100_000 },
    format: formatMoneyInput,
    parse: (text) => parseMoney(text) ?? undefined,
    invalidMessage: 'Enter dollars and cents, like 58.85.',
  };
}

/** Integer minutes, typed as hours. */
export function defineHours(label: string, settings?: FieldSettings): FieldDefinition<number> {
  return {
    ...defineNumber(label, settings),
    range: settings?.range ?? { min: 0, max: 12 * MINUTES_PER_HOUR },
    format: formatHours,
    parse: (text) => parseHours(text) ?? undefined,
    invalidMessage: 'Enter hours, like 8, 8.5 or 8:30.',
  };
}

/** Integer millionths, typed as a decimal factor. */
export function defineFactor(label: string, settings?: FieldSettings): FieldDefinition<number> {
  const numberField = defineNumber(label, settings);
  return {
    ...numberField,
    inputMode: 'decimal',
    range: { min: 1_000_000, max: 5_000_000 },
    format: (millionths) => String(millionths / 1_000_000),
    parse(text) {
      const factor = numberField.parse(text);
      return factor === undefined ? undefined : Math.round(factor * 1_000_000);
    },
  };
}

export function defineSelect<Value extends string>(
  label: string,
  options: readonly Option<Value>[],
  settings?: FieldSettings,
): FieldDefinition<Value> {
  return {
    label,
    control: 'select',
    options,
    isHalfWidth: true,
    format: String,
    parse: (text) => options.find((option) => option.value === text)?.value,
    ...settings,
  };
}

export function defineCheckbox(label: string, settings?: FieldSettings): FieldDefinition<boolean> {
  return {
    label,
    control: 'checkbox',
    isOptional: true,
    format: (isChecked) => (isChecked ? 'checked' : ''),
    parse: (text) => text !== '',
    ...settings,
  };
}

/** A list of strings, typed with commas between them. */
export function defineList(label: string, settings?: FieldSettings): FieldDefinition<string[]> {
  return {
    label,
    control: 'input',
    isOptional: true,
    format: (items) => items.join(', '),
    parse: (text) => text.split(',').flatMap((item) => item.trim() || []),
    ...settings,
  };
}

/** An empty control gives null. */
export function makeOptional<Value>(field: FieldDefinition<Value>): FieldDefinition<Value | null> {
  return {
    ...field,
    isOptional: true,
    format: (value) => (value === null ? '' : field.format(value)),
    parse: (text) => (text === '' ? null : field.parse(text)),
  };
}

export function getFieldTextError(
  field: FieldDefinition<unknown>,
  text: string,
): string | undefined {
  if (text === '' && !field.isOptional) {
    return field.control === 'select' ? 'Choose one.' : 'Fill this in.';
  }
  const value = field.parse(text);
  if (value === undefined) return field.invalidMessage ?? 'Check this.';
  const { range } = field;
  const isOutOfRange =
    range && typeof value === 'number' && (value < range.min || value > range.max);
  return isOutOfRange
    ? `Enter ${field.format(range.min)} to ${field.format(range.max)}.`
    : undefined;
}
