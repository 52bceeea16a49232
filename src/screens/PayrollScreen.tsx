import { type ReactNode, useState } from 'react';

import { CardList } from 'src/components/Card';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/SectionHeader';
import { PayrollGrid } from 'src/features/payroll/components/PayrollGrid';
import { HolidayRow, PaydayRow } from 'src/features/payroll/components/PayrollRows';
import { usePayrollMonth } from 'src/features/payroll/usePayrollMonth';
import { RecordsBoundary } from 'src/features/timebook/components/RecordsBoundary';
import { useToday } from 'src/hooks/useNow';
import type { RootScreenProps } from 'src/navigation/routes';
import { sumBy } from 'src/utils/collections';
import { formatMoney } from 'src/utils/money';
import type { PlainDate } from 'src/utils/plainDate';

const TITLE = 'Payroll calendar';

export function PayrollScreen({ navigation }: RootScreenProps<'Payroll'>): ReactNode {
  const [month, setMonth] = useState(useToday());
  const { paydays, holidays } = usePayrollMonth(month);
  const grossCents = sumBy(paydays, (payday) => payday.totals.grossCents);
  const openPayday = (date: PlainDate) => navigation.navigate('Payday', { date });

  return (
    <RecordsBoundary screenTitle={TITLE}>
      <Screen title={TITLE}>
        <ScrollContent>
          <PayrollGrid
            month={month}
            paydays={paydays}
            holidays={holidays}
            onChangeMonth={setMonth}
            onOpenPayday={openPayday}
          />
          <Section title="Paydays" detail={`${formatMoney(grossCents)} expected`}>
            <CardList>
              {paydays.map((payday) => (
                <PaydayRow
                  key={payday.date}
                  payday={payday}
                  onPress={() => openPayday(payday.date)}
                />
              ))}
            </CardList>
          </Section>
          {holidays.length > 0 && (
            <Section title="Holidays">
              <CardList>
                {holidays.map((holidayPay) => (
                  <HolidayRow key={holidayPay.holiday.date} {...holidayPay} />
                ))}
              </CardList>
            </Section>
          )}
        </ScrollContent>
      </Screen>
    </RecordsBoundary>
  );
}
