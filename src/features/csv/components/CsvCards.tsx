import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';

import { Banner } from 'src/components/Banner';
import { Button } from 'src/components/Button';
import { Card } from 'src/components/Card';
import type { IconComponent } from 'src/components/Icon';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { IconTile } from 'src/components/Tile';
import { formatCount } from 'src/utils/text';

import { useCsvExport } from '../useCsvExport';

interface ActionCardProps {
  icon: IconComponent;
  title: string;
  message: string;
  children: ReactNode;
}

function ActionCard({ icon, title, message, children }: ActionCardProps): ReactNode {
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon={icon} />
          <Column fill>
            <Text role="heading" variant="row">
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          </Column>
        </Row>
        {children}
      </Column>
    </Card>
  );
}

export function ExportCard(): ReactNode {
  const { exportCsv, isExporting, shiftCount } = useCsvExport();

  return (
    <ActionCard
      icon={FileUp}
      title="Export"
      message="Save or send your timebook as a CSV file that any spreadsheet opens."
    >
      <Button
        variant="secondary"
        label={
          shiftCount > 0 ? `Export ${formatCount(shiftCount, 'shift')}` : 'No shifts to export'
        }
        isDisabled={shiftCount === 0}
        isLoading={isExporting}
        onPress={() => void exportCsv()}
      />
    </ActionCard>
  );
}

interface ImportCardProps {
  errorMessage: string | null;
  isReading: boolean;
  onPickFile: () => void;
}

export function ImportCard({ errorMessage, isReading, onPickFile }: ImportCardProps): ReactNode {
  return (
    <ActionCard
      icon={FileDown}
      title="Import"
      message="Bring shifts in from a CSV file. You see every row before anything is added."
    >
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button label="Pick a file" isLoading={isReading} onPress={onPickFile} />
    </ActionCard>
  );
}

const COLUMN_EXAMPLES = [
  ['date', '2026-03-25 or 3/25/26'],
  ['shift', 'Day, Night or Hoot'],
  ['job_code', 'LASH or Lasher'],
  ['hours', '8, 8.5 or 8:30'],
];

export function CsvFormatCard(): ReactNode {
  return (
    <Card>
      {COLUMN_EXAMPLES.map(([column, example]) => (
        <Row key={column} wrap justify="space-between">
          <Text variant="bodyStrong">{column}</Text>
          <Text color="textMuted">{example}</Text>
        </Row>
      ))}
      <Text variant="caption" color="textMuted">
        You can add terminal, ship, ot_hours, notes and base_rate, in any order. Shifts you already
        have are never added twice.
      </Text>
    </Card>
  );
}
