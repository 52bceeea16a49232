import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from 'src/components/Icon';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { getJobTitle } from 'src/features/pay/payTables';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { spacing } from 'src/theme/tokens';
import { formatShiftHours } from 'src/utils/hours';
import { formatDateWithYear } from 'src/utils/plainDate';
import { joinDetails } from 'src/utils/text';

import type { ImportRow, ValidImportRow } from '../importPreview';

const APPEARANCE_BY_STATUS = {
  new: { icon: CircleCheck, color: 'success', label: 'New' },
  existing: { icon: CheckCheck, color: 'textMuted', label: 'Already in your timebook' },
  overLimit: { icon: Lock, color: 'warning', label: 'Not imported: needs a plan' },
  invalid: { icon: CircleX, color: 'danger', label: 'Skipped' },
} as const;

function ShiftSummary({ input, warning }: ValidImportRow): ReactNode {
  const tables = useAppSelector(selectPayTables);

  return (
    <>
      <Text variant="bodyStrong">
        {joinDetails(formatDateWithYear(input.date), getJobTitle(tables, input.jobCode))}
      </Text>
      <Text variant="caption" color="textMuted">
        {joinDetails(
          input.shiftType,
          formatShiftHours(input.minutes, input.otMinutes),
          tables.terminalsById.get(input.terminalId ?? '')?.shortName,
          input.vesselName,
        )}
      </Text>
      {warning && (
        <Text variant="caption" color="warning">
          {warning}
        </Text>
      )}
    </>
  );
}

export function ImportRowItem({ row }: { row: ImportRow }): ReactNode {
  const { icon, color, label } = APPEARANCE_BY_STATUS[row.status];

  return (
    <Row accessible gap="md" style={styles.row}>
      <Icon icon={icon} color={color} />
      <Column fill>
        <Text variant="small" color={color}>
          Line {row.line} · {label}
        </Text>
        {row.status === 'invalid' ? (
          <Text numberOfLines={8}>{row.message}</Text>
        ) : (
          <ShiftSummary {...row} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
