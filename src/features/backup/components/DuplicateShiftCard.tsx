import type { ReactNode } from 'react';

import { Button } from 'src/components/Button';
import { Card } from 'src/components/Card';
import { Pill } from 'src/components/Pill';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { getJobTitle } from 'src/features/pay/payTables';
import type { Shift } from 'src/features/records/types';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { formatShiftHours } from 'src/utils/hours';
import { formatMoney } from 'src/utils/money';
import { joinDetails } from 'src/utils/text';

interface DuplicateShiftCardProps {
  shift: Shift;
  isCounted: boolean;
  onKeep: () => void;
}

/** Shows every field in which two duplicates can differ. */
export function DuplicateShiftCard({
  shift,
  isCounted,
  onKeep,
}: DuplicateShiftCardProps): ReactNode {
  const tables = useAppSelector(selectPayTables);
  const { terminalId, baseRateCents } = shift;

  return (
    <Card>
      <Column gap="xs">
        <Row wrap gap="sm" justify="space-between">
          <Text variant="row">{getJobTitle(tables, shift.jobCode)}</Text>
          {isCounted && <Pill label="Counted now" />}
        </Row>
        <Text>
          {joinDetails(
            formatShiftHours(shift.minutes, shift.otMinutes),
            terminalId && (tables.terminalsById.get(terminalId)?.shortName ?? terminalId),
            shift.vesselName,
            baseRateCents !== null && `${formatMoney(baseRateCents)} base rate`,
          )}
        </Text>
        {shift.notes ? (
          <Text variant="caption" color="textMuted">
            {shift.notes}
          </Text>
        ) : null}
      </Column>
      <Button variant="secondary" label="Keep this one" onPress={onKeep} />
    </Card>
  );
}
