import { BadgeDollarSign, TrendingUp } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import {
  type JobCode,
  type JobRate,
  useApplyRateIncreaseMutation,
  useCreateJobCodeMutation,
  useGetReferenceDataQuery,
  useUpdateJobCodeMutation,
} from 'src/api/generated';
import { findJobRate } from 'src/features/pay/calculatePay';
import { formatShiftHours } from 'src/utils/hours';
import { formatMoney } from 'src/utils/money';
import { formatDateWithYear } from 'src/utils/plainDate';
import { formatCount } from 'src/utils/text';
import { Button, LinkButton } from 'web/components/Button';
import { defineCheckbox, defineDate, defineMoney, defineText } from 'web/components/forms/fields';
import { FormDialog } from 'web/components/forms/FormDialog';
import { Page } from 'web/components/Page';
import { Pill } from 'web/components/Pill';
import { useToast } from 'web/components/Toast';
import { useAccount } from 'web/features/auth/account';
import { JOB_CODE_FIELDS, JOB_RATE_FIELDS } from 'web/features/resources/jobCodeFields';
import { ResourceTable } from 'web/features/resources/ResourceTable';
import { useToday } from 'web/hooks/useNow';

const createFields = {
  code: defineText('Code', { hint: 'Up to 12 letters, digits or hyphens. It can never change.' }),
  ...JOB_CODE_FIELDS,
  ...JOB_RATE_FIELDS,
};

const updateFields = {
  ...JOB_CODE_FIELDS,
  isRetired: defineCheckbox('Retired', {
    hint: 'Workers can no longer pick it. Their past shifts keep their pay.',
  }),
};

export function JobCodesPage(): ReactNode {
  const today = useToday();
  const { tables } = useAccount();
  const [createJobCode] = useCreateJobCodeMutation();
  const [updateJobCode] = useUpdateJobCodeMutation();
  const [isRaising, setIsRaising] = useState(false);

  function formatRate(jobCode: JobCode, getCents: (rate: JobRate) => number): string {
    const rate = findJobRate(tables, jobCode.code, today);
    return rate && getCents(rate) > 0 ? formatMoney(getCents(rate)) : '';
  }

  function describeNextRate({ rates }: JobCode): string | undefined {
    const rate = rates.find(({ effectiveFrom }) => effectiveFrom > today);
    return (
      rate && `${formatMoney(rate.baseRateCents)} on ${formatDateWithYear(rate.effectiveFrom)}`
    );
  }

  return (
    <Page
      title="Job codes"
      description="Boards and timebooks take their pay from these. A code can be retired, but not deleted."
      actions={
        <Button variant="tinted" icon={TrendingUp} onClick={() => setIsRaising(true)}>
          Yearly raise
        </Button>
      }
    >
      <ResourceTable
        noun="job code"
        icon={BadgeDollarSign}
        emptyMessage="Add a code, and workers can pick it for a shift."
        query={useGetReferenceDataQuery()}
        selectRows={({ jobCodes }) => jobCodes}
        getKey={({ code }) => code}
        getName={({ code }) => code}
        columns={[
          { header: 'Code', getText: ({ code }) => code },
          {
            header: 'Title',
            getText: ({ title, isRetired }) => `${title} ${isRetired ? 'Retired' : ''}`,
            render: ({ title, isRetired }) => (
              <>
                {title} {isRetired && <Pill>Retired</Pill>}
              </>
            ),
            format: 'wrap',
          },
          {
            header: 'Shift',
            getText: (row) => formatShiftHours(row.standardMinutes, row.standardOtMinutes),
          },
          {
            header: 'Base rate',
            getText: (row) => formatRate(row, (rate) => rate.baseRateCents),
            format: 'number',
          },
          {
            header: 'Skill',
            getText: (row) => formatRate(row, (rate) => rate.skillDifferentialCents),
            format: 'number',
          },
          { header: 'Next rate', getText: describeNextRate },
        ]}
        renderExtraActions={({ code }) => (
          <LinkButton variant="plain" to={code} aria-label={`Rates of ${code}`}>
            Rates
          </LinkButton>
        )}
        create={{
          fields: createFields,
          initialValues: {
            standardMinutes: 480,
            standardOtMinutes: 0,
            effectiveFrom: today,
            skillDifferentialCents: 0,
            otMultiplierMillionths: 1_500_000,
            hasShiftPremiums: true,
          },
          save: ({ code, title, standardMinutes, standardOtMinutes, ...rate }) =>
            createJobCode({
              jobCode: {
                code,
                title,
                standardMinutes,
                standardOtMinutes,
                isRetired: false,
                rates: [rate],
              },
            }),
        }}
        update={{
          fields: updateFields,
          save(values, editedRow) {
            // The route replaces the rates too, and they can have changed since the form opened.
            const { code, rates } = tables.jobCodesByCode.get(editedRow.code) ?? editedRow;
            return updateJobCode({ code, jobCodeUpdate: { ...values, rates } });
          },
        }}
      />
      {isRaising && <RaiseDialog onClose={() => setIsRaising(false)} />}
    </Page>
  );
}

function RaiseDialog({ onClose }: { onClose: () => void }): ReactNode {
  const showToast = useToast();
  const [applyRateIncrease] = useApplyRateIncreaseMutation();

  return (
    <FormDialog
      title="Yearly raise"
      description="Gives every code that is not retired a new base rate from this date. Skill differentials stay as they are."
      fields={{
        effectiveFrom: defineDate('Starts'),
        increaseCents: defineMoney('Raise', {
          hint: 'Dollars an hour, like 2.00',
          range: { min: 1, max: 5_000 },
        }),
      }}
      submitLabel="Raise all codes"
      onSubmit={async (rateIncrease) => {
        const { jobCodeCount } = await applyRateIncrease({ rateIncrease }).unwrap();
        const amount = formatMoney(rateIncrease.increaseCents);
        showToast(`Raised ${formatCount(jobCodeCount, 'job code')} by ${amount}.`);
      }}
      onClose={onClose}
    />
  );
}
