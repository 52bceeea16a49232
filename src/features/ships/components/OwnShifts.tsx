import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { Card, CardList } from 'src/components/Card';
import { ListRow } from 'src/components/ListRow';
import { Section } from 'src/components/SectionHeader';
import { Text } from 'src/components/Text';
import { getJobTitle } from 'src/features/pay/payTables';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { formatPayAmount, formatWorkload } from 'src/features/timebook/formatTotals';
import { sumShifts } from 'src/features/timebook/pricedShifts';
import { usePricedShifts } from 'src/features/timebook/usePricedShifts';
import { useAppSelector } from 'src/hooks/redux';
import { formatDateWithYear } from 'src/utils/plainDate';
import { normalizeShipName } from 'src/utils/shipName';
import { joinDetails } from 'src/utils/text';

const LISTED_SHIFT_COUNT = 5;

/** The worker's latest shifts on this ship, from the timebook on the phone. */
export function OwnShifts({ vesselName }: { vesselName: string }): ReactNode {
  const navigation = useNavigation();
  const tables = useAppSelector(selectPayTables);
  const allShifts = usePricedShifts();
  const shifts = useMemo(() => {
    const key = normalizeShipName(vesselName);
    return allShifts.filter(
      ({ shift }) => shift.vesselName && normalizeShipName(shift.vesselName) === key,
    );
  }, [allShifts, vesselName]);

  if (shifts.length === 0) {
    return (
      <Section title="Your shifts">
        <Card>
          <Text color="textMuted">Shifts that you log on this ship show here.</Text>
        </Card>
      </Section>
    );
  }

  return (
    <Section title="Your shifts" detail={formatWorkload(sumShifts(shifts))}>
      <CardList>
        {shifts.slice(0, LISTED_SHIFT_COUNT).map(({ shift, pay }) => (
          <ListRow
            key={shift.id}
            title={getJobTitle(tables, shift.jobCode)}
            subtitle={joinDetails(formatDateWithYear(shift.date), shift.shiftType, shift.notes)}
            trailing={
              <Text variant="bodyStrong" isTabular>
                {formatPayAmount(pay?.grossCents)}
              </Text>
            }
            onPress={() => navigation.navigate('ShiftForm', { shiftId: shift.id })}
          />
        ))}
      </CardList>
    </Section>
  );
}
