import { useState } from 'react';

import { showToast } from 'src/components/Toast';
import { selectShifts } from 'src/features/records/recordsSlice';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';
import { useServices } from 'src/hooks/useServices';
import { getPortDate } from 'src/utils/portTime';

import { createTimebookCsv, getCsvFileName } from './exportCsv';

interface CsvExport {
  /** Opens the share sheet. It shows its own error and never rejects. */
  exportCsv: () => Promise<void>;
  isExporting: boolean;
  shiftCount: number;
}

export function useCsvExport(): CsvExport {
  const { files } = useServices();
  const shifts = useAppSelector(selectShifts);
  const tables = useAppSelector(selectPayTables);
  const [isExporting, setIsExporting] = useState(false);

  async function exportCsv(): Promise<void> {
    setIsExporting(true);
    try {
      const fileName = getCsvFileName(getPortDate(Date.now()));
      await files.shareCsv(fileName, createTimebookCsv(shifts, tables));
    } catch {
      const message = 'The file could not be shared. Check your phone’s storage and try again.';
      showToast({ message, isError: true });
    } finally {
      setIsExporting(false);
    }
  }

  return { exportCsv, isExporting, shiftCount: shifts.length };
}
