import { Percent } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  type DayType,
  type Premium,
  type PremiumUpdate,
  useGetReferenceDataQuery,
  useUpdatePremiumMutation,
} from 'src/api/generated';
import { defineFactor, type FieldDefinitions } from 'web/components/forms/fields';
import { Page } from 'web/components/Page';
import { ResourceTable } from 'web/features/resources/ResourceTable';

const DAY_TYPE_LABELS: Record<DayType, string> = {
  weekday: 'weekday',
  weekendOrHoliday: 'weekend or holiday',
};

const fields: FieldDefinitions<PremiumUpdate> = {
  rateFactorMillionths: defineFactor('Rate factor', { hint: 'Times the base rate plus skill' }),
  otMultiplierMillionths: defineFactor('Overtime multiplier', { hint: 'Times this shift’s rate' }),
};

const getName = ({ shiftType, dayType }: Premium): string =>
  `${shiftType}, ${DAY_TYPE_LABELS[dayType]}`;

export function PremiumsPage(): ReactNode {
  const [updatePremium] = useUpdatePremiumMutation();

  return (
    <Page
      title="Shift premiums"
      description="What nights, hoots, weekends and holidays pay, against the weekday Day rate."
    >
      <ResourceTable
        noun="premium"
        icon={Percent}
        emptyMessage="Each shift type has one for weekdays, and one for weekends and holidays."
        query={useGetReferenceDataQuery()}
        selectRows={({ premiums }) => premiums}
        getKey={getName}
        getName={getName}
        hasSearch={false}
        columns={[
          { header: 'Shift', getText: getName },
          {
            header: 'Rate factor',
            getText: (row) => `× ${fields.rateFactorMillionths.format(row.rateFactorMillionths)}`,
            format: 'number',
          },
          {
            header: 'Overtime multiplier',
            getText: (row) =>
              `× ${fields.otMultiplierMillionths.format(row.otMultiplierMillionths)}`,
            format: 'number',
          },
        ]}
        update={{
          fields,
          description:
            'A premium has no start date, so a change reprices every past shift of this kind, in every timebook.',
          save: (premiumUpdate, { shiftType, dayType }) =>
            updatePremium({ shiftType, dayType, premiumUpdate }),
        }}
      />
    </Page>
  );
}
