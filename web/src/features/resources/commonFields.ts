import type { Terminal } from 'src/api/generated';
import {
  defineNumber,
  defineSelect,
  type FieldDefinition,
  makeOptional,
} from 'web/components/forms/fields';

export const POSITION_FIELDS = {
  lat: defineNumber('Latitude', { hint: 'Decimal degrees, like 47.2725' }),
  lon: defineNumber('Longitude', { hint: 'Negative is west, like -122.4058' }),
};

export function formatPosition({ lat, lon }: { lat: number; lon: number }): string {
  return `${lat}, ${lon}`;
}

export function defineTerminalField(terminals: Terminal[]): FieldDefinition<string | null> {
  const options = terminals.map(({ id, name }) => ({ value: id, label: name }));
  return makeOptional(defineSelect('Terminal', options));
}
