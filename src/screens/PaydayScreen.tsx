import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';

import { EmptyState } from 'src/components/EmptyState';
import { Screen } from 'src/components/Screen';
import { PayStubEditor } from 'src/features/payroll/components/PayStubEditor';
import { usePayrollMonth } from 'src/features/payroll/usePayrollMonth';
import { RecordsBoundary } from 'src/features/timebook/components/RecordsBoundary';
import { useToday } from 'src/hooks/useNow';
import type { RootScreenProps } from 'src/navigation/routes';
import { isPlainDate } from 'src/utils/plainDate';

export function PaydayScreen({ route }: RootScreenProps<'Payday'>): ReactNode {
  const { date } = route.params;
  const today = useToday();
  // A link can hold any text.
  const { paydays } = usePayrollMonth(isPlainDate(date) ? date : today);
  const payday = paydays.find((candidate) => candidate.date === date);

  return (
    <RecordsBoundary screenTitle="Payday">
      {payday ? (
        <PayStubEditor key={date} {...payday} />
      ) : (
        <Screen title="Payday">
          <EmptyState
            icon={CalendarX}
            title="Not a payday"
            message="It may have been moved. The payroll calendar shows the current dates."
          />
        </Screen>
      )}
    </RecordsBoundary>
  );
}
