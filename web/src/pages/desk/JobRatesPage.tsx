import { BadgeDollarSign } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import {
  type JobRate,
  useGetReferenceDataQuery,
  useUpdateJobCodeMutation,
} from 'src/api/generated';
import { formatMoney } from 'src/utils/money';
import { formatDateWithYear } from 'src/utils/plainDate';
import { Page } from 'web/components/Page';
import { useAccount } from 'web/features/auth/account';
import { JOB_RATE_FIELDS } from 'web/features/resources/jobCodeFields';
import { type MutationCall, ResourceTable } from 'web/features/resources/ResourceTable';
import { NotFoundPage } from 'web/pages/guest/FallbackPages';

const getName = (rate: JobRate): string => `the rate of ${formatDateWithYear(rate.effectiveFrom)}`;

export function JobRatesPage(): ReactNode {
  const { code = '' } = useParams();
  const jobCode = useAccount().tables.jobCodesByCode.get(code);
  const referenceDataQuery = useGetReferenceDataQuery();
  const [updateJobCode] = useUpdateJobCodeMutation();
  if (!jobCode) return <NotFoundPage />;

  const saveRates = (rates: JobRate[]): MutationCall =>
    updateJobCode({ code, jobCodeUpdate: { ...jobCode, rates } });
  const listOtherRates = ({ effectiveFrom }: JobRate): JobRate[] =>
    jobCode.rates.filter((rate) => rate.effectiveFrom !== effectiveFrom);

  return (
    <Page
      title={`${jobCode.title} rates`}
      description="Each rate holds until the next one starts. A change reprices past shifts in every timebook too."
      parent={{ label: 'Job codes', path: '/desk/job-codes' }}
    >
      <ResourceTable
        noun="rate"
        icon={BadgeDollarSign}
        emptyMessage="Add a rate, or this job shows “No rate”."
        query={referenceDataQuery}
        selectRows={() => jobCode.rates.toReversed()}
        getKey={({ effectiveFrom }) => effectiveFrom}
        getName={getName}
        hasSearch={false}
        columns={[
          { header: 'Starts', getText: (rate) => formatDateWithYear(rate.effectiveFrom) },
          {
            header: 'Base rate',
            getText: (rate) => formatMoney(rate.baseRateCents),
            format: 'number',
          },
          {
            header: 'Skill',
            getText: (rate) => formatMoney(rate.skillDifferentialCents),
            format: 'number',
          },
          {
            header: 'Premiums',
            getText: ({ hasShiftPremiums, otMultiplierMillionths }) =>
              hasShiftPremiums
                ? 'By shift and day'
                : `None, overtime × ${JOB_RATE_FIELDS.otMultiplierMillionths.format(otMultiplierMillionths)}`,
          },
        ]}
        create={{
          fields: JOB_RATE_FIELDS,
          initialValues: { ...jobCode.rates.at(-1), effectiveFrom: undefined },
          save: (rate) => saveRates([...jobCode.rates, rate]),
        }}
        update={{
          fields: JOB_RATE_FIELDS,
          save: (rate, previousRate) => saveRates([...listOtherRates(previousRate), rate]),
        }}
        remove={{
          consequence: 'Shifts from that date take the rate before it, in every timebook.',
          isAllowed: () => jobCode.rates.length > 1,
          save: (rate) => saveRates(listOtherRates(rate)),
        }}
      />
    </Page>
  );
}
