import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { type ClerkEarnings, useSearchClerkEarningsMutation } from 'src/api/generated';
import { CardList } from 'src/components/Card';
import { EmptyState } from 'src/components/EmptyState';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/SectionHeader';
import { SummaryCard } from 'src/components/SummaryCard';
import { Text } from 'src/components/Text';
import { getWorkNumberError, WORK_NUMBER_MAX_LENGTH } from 'src/features/profile/workNumber';
import { formatHoursWithUnit } from 'src/utils/hours';
import { formatMoney } from 'src/utils/money';
import { formatDateWithYear } from 'src/utils/plainDate';
import { joinDetails } from 'src/utils/text';

import { Lookup } from './Lookup';

export function ClerkPane(): ReactNode {
  const [searchClerkEarnings, result] = useSearchClerkEarningsMutation();

  return (
    <Lookup
      inputProps={{
        placeholder: 'Clerk’s work number',
        inputMode: 'numeric',
        maxLength: WORK_NUMBER_MAX_LENGTH,
      }}
      introduction={{
        icon: ReceiptText,
        title: 'Clerk earnings',
        message: 'See a clerk’s posted hours and earnings, period by period.',
      }}
      getInputError={getWorkNumberError}
      onSearch={(workNumber) => void searchClerkEarnings({ clerkSearch: { workNumber } })}
      result={result}
    >
      {(earnings) => <ClerkPeriods earnings={earnings} />}
    </Lookup>
  );
}

function ClerkPeriods({ earnings }: { earnings: ClerkEarnings }): ReactNode {
  const [latestPeriod, ...earlierPeriods] = earnings.periods;
  if (!earnings.isPosted) {
    return (
      <EmptyState
        icon={ReceiptText}
        title="Not posted yet"
        message="No clerk earnings have been posted. Check back later."
      />
    );
  }
  if (!latestPeriod) {
    return (
      <EmptyState
        icon={SearchX}
        title="No earnings found"
        message={`Nothing is posted for ${earnings.workNumber}. Only clerks are listed, so check the number.`}
      />
    );
  }

  return (
    <>
      <SummaryCard
        label={`Clerk ${earnings.workNumber} · latest period`}
        figure={formatMoney(latestPeriod.earningsCents)}
        caption={joinDetails(
          formatHoursWithUnit(latestPeriod.minutes),
          `from ${formatDateWithYear(latestPeriod.periodStart)}`,
        )}
      />
      {earlierPeriods.length > 0 && (
        <Section title="Earlier periods">
          <CardList>
            {earlierPeriods.map(({ periodStart, minutes, earningsCents }) => (
              <ListRow
                key={periodStart}
                title={formatDateWithYear(periodStart)}
                subtitle={formatHoursWithUnit(minutes)}
                trailing={
                  <Text variant="row" isTabular>
                    {formatMoney(earningsCents)}
                  </Text>
                }
              />
            ))}
          </CardList>
        </Section>
      )}
    </>
  );
}
