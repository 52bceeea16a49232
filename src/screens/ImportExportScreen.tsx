import type { ReactNode } from 'react';

import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/SectionHeader';
import { CsvFormatCard, ExportCard, ImportCard } from 'src/features/csv/components/CsvCards';
import { ImportReview } from 'src/features/csv/components/ImportReview';
import { useCsvPicker } from 'src/features/csv/useCsvImport';
import { RecordsBoundary } from 'src/features/timebook/components/RecordsBoundary';
import type { RootScreenProps } from 'src/navigation/routes';

const TITLE = 'Import and export';

export function ImportExportScreen({ navigation }: RootScreenProps<'ImportExport'>): ReactNode {
  const { file, errorMessage, isReading, pickFile, clearFile } = useCsvPicker();

  function closeScreen(): void {
    // The worker may have left during a long import.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (file) return <ImportReview file={file} onCancel={clearFile} onImported={closeScreen} />;

  return (
    <RecordsBoundary screenTitle={TITLE}>
      <Screen title={TITLE}>
        <ScrollContent>
          <ExportCard />
          <ImportCard
            errorMessage={errorMessage}
            isReading={isReading}
            onPickFile={() => void pickFile()}
          />
          <Section title="Columns your file needs">
            <CsvFormatCard />
          </Section>
        </ScrollContent>
      </Screen>
    </RecordsBoundary>
  );
}
