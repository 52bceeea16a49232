import { CalendarRange } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  type PayPeriod,
  useCreatePayPeriodMutation,
  useDeletePayPeriodMutation,
  useGetReferenceDataQuery,
  useUpdatePayPeriodMutation,
} from 'src/api/generated';
import { formatDateRange, getPayPeriod } from 'src/features/pay/payPeriods';
import { formatDateWithYear, formatWeekday } from 'src/utils/plainDate';
import { defineDate, type FieldDefinitions } from 'web/components/forms/fields';
import { Page } from 'web/components/Page';
import { useAccount } from 'web/features/auth/account';
import { ResourceTable } from 'web/features/resources/ResourceTable';
import { useToday } from 'web/hooks/useNow';

const fields: FieldDefinitions<PayPeriod> = {
  start: defineDate('First day'),
  end: defineDate('Last day'),
  payday: defineDate('Payday'),
};

export function PayPeriodsPage(): ReactNode {
  const today = useToday();
  const { tables } = useAccount();
  const [createPayPeriod] = useCreatePayPeriodMutation();
  const [updatePayPeriod] = useUpdatePayPeriodMutation();
  const [deletePayPeriod] = useDeletePayPeriodMutation();
  const getName = (period: PayPeriod): string => formatDateRange(period, today);

  return (
    <Page
      title="Pay periods"
      description="A pay week is Saturday to Friday, paid the next Friday. List only the exceptions."
    >
      <ResourceTable
        noun="pay period"
        icon={CalendarRange}
        emptyMessage="Every week follows the usual rule. Add one when a payday moves."
        query={useGetReferenceDataQuery()}
        selectRows={({ payPeriods }) => payPeriods.toReversed()}
        getKey={({ start }) => start}
        getName={getName}
        columns={[
          { header: 'Period', getText: getName },
          { header: 'Payday', getText: ({ payday }) => formatDateWithYear(payday) },
          { header: 'Day', getText: ({ payday }) => formatWeekday(payday) },
        ]}
        create={{
          fields,
          initialValues: getPayPeriod(tables, today),
          save: (payPeriod) => createPayPeriod({ payPeriod }),
        }}
        update={{ fields, save: (payPeriod, { start }) => updatePayPeriod({ start, payPeriod }) }}
        remove={{
          consequence: 'Those dates go back to the usual pay week and payday.',
          save: ({ start }) => deletePayPeriod({ start }),
        }}
      />
    </Page>
  );
}
