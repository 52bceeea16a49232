import type { JobCodeUpdate, JobRate } from 'src/api/generated';
import { MINUTES_PER_HOUR } from 'src/utils/hours';
import {
  defineCheckbox,
  defineDate,
  defineFactor,
  defineHours,
  defineMoney,
  defineText,
  type FieldDefinitions,
} from 'web/components/forms/fields';

export const JOB_CODE_FIELDS: FieldDefinitions<Omit<JobCodeUpdate, 'rates' | 'isRetired'>> = {
  title: defineText('Title'),
  standardMinutes: defineHours('Standard hours'),
  standardOtMinutes: defineHours('Standard overtime', {
    range: { min: 0, max: 8 * MINUTES_PER_HOUR },
  }),
};

export const JOB_RATE_FIELDS: FieldDefinitions<JobRate> = {
  effectiveFrom: defineDate('Rate starts'),
  baseRateCents: defineMoney('Base rate', { hint: 'Dollars an hour' }),
  skillDifferentialCents: defineMoney('Skill differential', { hint: 'Dollars an hour' }),
  otMultiplierMillionths: defineFactor('Overtime multiplier', {
    hint: 'Used only without shift premiums',
  }),
  hasShiftPremiums: defineCheckbox('Night, hoot, weekend and holiday premiums apply'),
};
