import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ArchiveItemType } from 'src/api/generated';
import { CardList } from 'src/components/Card';
import { Chip, ChipRow } from 'src/components/Chip';
import { ListRow } from 'src/components/ListRow';
import { Sheet } from 'src/components/Sheet';
import { Text } from 'src/components/Text';
import { formatDateRange } from 'src/features/pay/payPeriods';
import { getJobTitle } from 'src/features/pay/payTables';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { useToday } from 'src/hooks/useNow';
import { formatDateWithYear } from 'src/utils/plainDate';

import type { ArchiveFilters } from '../useArchiveSearch';
import { DateRangeSheet } from './DateRangeSheet';

interface ArchiveFilterBarProps {
  filters: ArchiveFilters;
  onChange: (filters: ArchiveFilters) => void;
}

export function ArchiveFilterBar({ filters, onChange }: ArchiveFilterBarProps): ReactNode {
  const today = useToday();
  const tables = useAppSelector(selectPayTables);
  const [openSheet, setOpenSheet] = useState<'dates' | 'job' | null>(null);
  const { startDate: start, endDate: end, jobCode, type } = filters;
  const closeSheet = (): void => setOpenSheet(null);

  function showSheet(sheet: 'dates' | 'job'): void {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  // Only boards have job codes, so a job and the Tapes filter each clear the other.
  function toggleType(newType: ArchiveItemType): void {
    onChange({
      ...filters,
      type: newType === type ? undefined : newType,
      jobCode: newType === 'tape' ? undefined : jobCode,
    });
  }

  function chooseJobCode(code: string | undefined): void {
    onChange({ ...filters, jobCode: code, type: code && type === 'tape' ? undefined : type });
    closeSheet();
  }

  let dateLabel = 'Any date';
  if (start && end) {
    dateLabel = start === end ? formatDateWithYear(start) : formatDateRange({ start, end }, today);
  } else if (end) {
    dateLabel = `Until ${formatDateWithYear(end)}`;
  }
  const jobCodes = [...tables.jobCodesByCode.values()].sort((first, second) =>
    first.title.localeCompare(second.title),
  );

  return (
    <>
      <ChipRow>
        <Chip label={dateLabel} isSelected={Boolean(end)} onPress={() => showSheet('dates')} />
        <Chip
          label={jobCode ? getJobTitle(tables, jobCode) : 'Any job'}
          isSelected={Boolean(jobCode)}
          onPress={() => showSheet('job')}
        />
        <Chip label="Boards" isSelected={type === 'board'} onPress={() => toggleType('board')} />
        <Chip label="Tapes" isSelected={type === 'tape'} onPress={() => toggleType('tape')} />
      </ChipRow>
      {openSheet === 'dates' && (
        <DateRangeSheet
          range={filters}
          onChange={(range) => onChange({ ...filters, ...range })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'job' && (
        <Sheet title="Job" isVisible onClose={closeSheet}>
          <CardList>
            {[{ code: undefined, title: 'Any job' }, ...jobCodes].map(({ code, title }) => (
              <ListRow
                key={code ?? ''}
                role="radio"
                aria-checked={code === jobCode}
                title={title}
                titleColor={code === jobCode ? 'accent' : 'text'}
                trailing={<Text color="textMuted">{code}</Text>}
                hasChevron={false}
                onPress={() => chooseJobCode(code)}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </>
  );
}
