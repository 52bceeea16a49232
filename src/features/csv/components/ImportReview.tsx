import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from 'src/components/Banner';
import { Button } from 'src/components/Button';
import { CardSegment } from 'src/components/Card';
import { ProgressBar } from 'src/components/ProgressBar';
import { Screen } from 'src/components/Screen';
import { ListContent } from 'src/components/ScrollContent';
import { SegmentedControl } from 'src/components/SegmentedControl';
import { Column } from 'src/components/Stack';
import { SummaryBar, SummaryCard } from 'src/components/SummaryCard';
import { Text } from 'src/components/Text';
import { showErrorToast, showToast } from 'src/components/Toast';
import { playSuccessHaptic } from 'src/services/haptics';
import { spacing } from 'src/theme/tokens';
import { groupBy } from 'src/utils/collections';
import { formatCount, formatInteger } from 'src/utils/text';

import type { ImportRow } from '../importPreview';
import { type ImportFile, useCsvImport } from '../useCsvImport';
import { ImportRowItem } from './ImportRowItem';

const DATE_ORDER_NOTES = {
  monthFirst: 'Dates are read month first, so 3/2 is March 2.',
  dayFirst: 'Dates are read day first, so 2/3 is March 2.',
};

const FILTER_SEGMENTS = [
  { value: 'all', label: 'All rows' },
  { value: 'problems', label: 'To check' },
] as const;

function hasProblem(row: ImportRow): boolean {
  return row.status === 'invalid' || row.status === 'overLimit' || row.warning !== null;
}

interface ImportReviewProps {
  file: ImportFile;
  onCancel: () => void;
  onImported: () => void;
}

export function ImportReview({ file, onCancel, onImported }: ImportReviewProps): ReactNode {
  const navigation = useNavigation();
  const { preview, progress, importRows } = useCsvImport(file);
  const { rows, dateOrder, ignoredColumns } = preview;
  const [filter, setFilter] = useState<'all' | 'problems'>('all');
  const rowsByStatus = useMemo(() => groupBy(rows, (row) => row.status), [rows]);
  const problemRows = useMemo(() => rows.filter(hasProblem), [rows]);

  const countRows = (status: ImportRow['status']) => rowsByStatus.get(status)?.length ?? 0;
  const canFilter = problemRows.length > 0 && problemRows.length < rows.length;
  const visibleRows = canFilter && filter === 'problems' ? problemRows : rows;
  const isImporting = progress !== null;

  function finishImport(importedCount: number): void {
    if (importedCount === 0) return;
    playSuccessHaptic();
    showToast({ message: `Imported ${formatCount(importedCount, 'shift')}.` });
    onImported();
  }

  const header = (
    <Column gap="md" style={styles.header}>
      <SummaryCard label={file.name} figure={formatCount(rows.length, 'row')}>
        <SummaryBar
          items={[
            { label: 'New', value: formatInteger(countRows('new')), color: 'success' },
            { label: 'Have it', value: formatInteger(countRows('existing')) },
            {
              label: 'Skipped',
              value: formatInteger(countRows('invalid') + countRows('overLimit')),
            },
          ]}
        />
      </SummaryCard>
      {countRows('overLimit') > 0 && (
        <Banner
          message={`${formatCount(countRows('overLimit'), 'shift')} will not be imported without a plan.`}
          action={{ label: 'See the plan', onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      {(dateOrder || ignoredColumns.length > 0) && (
        <Text variant="caption" color="textMuted" numberOfLines={6}>
          {dateOrder && `${DATE_ORDER_NOTES[dateOrder]} `}
          {ignoredColumns.length > 0 && `Columns left out: ${ignoredColumns.join(', ')}.`}
        </Text>
      )}
      {canFilter && (
        <SegmentedControl
          label="Rows"
          segments={FILTER_SEGMENTS}
          value={filter}
          onChange={setFilter}
        />
      )}
    </Column>
  );

  const footer = (
    <>
      {isImporting && <ProgressBar label="Importing" fraction={progress} />}
      <Button
        label={
          countRows('new') > 0
            ? `Import ${formatCount(countRows('new'), 'shift')}`
            : 'Nothing new to import'
        }
        isDisabled={countRows('new') === 0}
        isLoading={isImporting}
        onPress={() => void importRows().then(finishImport, showErrorToast)}
      />
      <Button
        variant="plain"
        isCompact
        label="Cancel"
        isDisabled={isImporting}
        onPress={onCancel}
      />
    </>
  );

  return (
    <Screen title="Check the import" footer={footer}>
      <ListContent
        data={visibleRows}
        keyExtractor={(row) => String(row.line)}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === visibleRows.length - 1}>
            <ImportRowItem row={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
