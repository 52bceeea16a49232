import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';

import type { JobCode } from 'src/api/generated';
import { CardList } from 'src/components/Card';
import { EmptyState } from 'src/components/EmptyState';
import { Icon } from 'src/components/Icon';
import { ListRow } from 'src/components/ListRow';
import { SearchField } from 'src/components/SearchField';
import { Section } from 'src/components/SectionHeader';
import { SelectField } from 'src/components/SelectField';
import { Sheet } from 'src/components/Sheet';
import { Text } from 'src/components/Text';
import { calculatePay } from 'src/features/pay/calculatePay';
import { parseMoney } from 'src/features/pay/moneyInput';
import { getJobTitle, getStandardHours } from 'src/features/pay/payTables';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { formatShiftHours } from 'src/utils/hours';
import { formatMoney } from 'src/utils/money';
import { joinDetails, normalizeSearchText } from 'src/utils/text';

import type { ShiftFormValues } from '../shiftSchema';

interface JobFieldProps {
  values: ShiftFormValues;
  recentCodes: readonly string[];
  error: string | undefined;
  onChange: (jobCode: string) => void;
}

export function JobField({ values, recentCodes, error, onChange }: JobFieldProps): ReactNode {
  const tables = useAppSelector(selectPayTables);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');

  function formatRate(jobCode: string): string {
    const baseRateCents = parseMoney(values.baseRate);
    const input = { ...values, jobCode, baseRateCents, minutes: 0, otMinutes: 0 };
    const pay = calculatePay(tables, input, false);
    return pay ? `${formatMoney(pay.rateCents)}/h` : 'No rate';
  }

  function closeSheet(): void {
    setIsOpen(false);
    setSearchText('');
  }

  function renderJob(jobCode: JobCode): ReactNode {
    const { code, title } = jobCode;
    const { minutes, otMinutes } = getStandardHours(jobCode, values.shiftType);
    return (
      <ListRow
        key={code}
        title={title}
        titleBadge={code === values.jobCode && <Icon icon={Check} size={16} color="accent" />}
        subtitle={joinDetails(code, formatShiftHours(minutes, otMinutes))}
        trailing={
          <Text color="textMuted" isTabular>
            {formatRate(code)}
          </Text>
        }
        role="radio"
        aria-checked={code === values.jobCode}
        hasChevron={false}
        onPress={() => {
          onChange(code);
          closeSheet();
        }}
      />
    );
  }

  function renderJobs(): ReactNode {
    const query = normalizeSearchText(searchText);
    const matches = [...tables.jobCodesByCode.values()]
      .filter(({ code, isRetired }) => !isRetired || code === values.jobCode)
      .filter(({ code, title }) => normalizeSearchText(`${code} ${title}`).includes(query))
      .sort((a, b) => a.title.localeCompare(b.title));
    const recentJobs = recentCodes.flatMap((code) => matches.filter((job) => job.code === code));
    const otherJobs = matches.filter((job) => !recentJobs.includes(job));

    if (matches.length === 0) {
      const message = 'Try another word, or pick Other and name the job in your notes.';
      return <EmptyState icon={SearchX} title="No job matches" message={message} />;
    }
    return [
      { title: 'Recent', jobs: recentJobs },
      { title: recentJobs.length > 0 ? 'Other jobs' : 'Jobs', jobs: otherJobs },
    ]
      .filter(({ jobs }) => jobs.length > 0)
      .map(({ title, jobs }) => (
        <Section key={title} title={title}>
          <CardList>{jobs.map(renderJob)}</CardList>
        </Section>
      ));
  }

  return (
    <>
      <SelectField
        label="Job"
        placeholder="Pick a job"
        value={values.jobCode ? getJobTitle(tables, values.jobCode) : null}
        detail={values.jobCode && formatRate(values.jobCode)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Pick a job"
          isVisible
          onClose={closeSheet}
          header={
            <SearchField
              placeholder="Search jobs"
              value={searchText}
              onChangeText={setSearchText}
            />
          }
        >
          {renderJobs()}
        </Sheet>
      )}
    </>
  );
}
