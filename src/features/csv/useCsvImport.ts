import { useMemo, useRef, useState } from 'react';
import uuid from 'react-native-uuid';

import { useShiftAllowance } from 'src/features/billing/useEntitlement';
import { selectShifts } from 'src/features/records/recordsSlice';
import { saveShifts } from 'src/features/records/recordsThunks';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { useToday } from 'src/hooks/useNow';
import { useServices } from 'src/hooks/useServices';

import { checkCsvSize, CsvFileError } from './csvFile';
import { decodeCsv } from './decodeCsv';
import {
  classifyImportRows,
  type ImportPreview,
  listNewShifts,
  parseImportFile,
  type ParsedImportFile,
} from './importPreview';

export type ImportFile = ParsedImportFile & { name: string };

interface CsvPicker {
  file: ImportFile | null;
  errorMessage: string | null;
  isReading: boolean;
  pickFile: () => Promise<void>;
  clearFile: () => void;
}

export function useCsvPicker(): CsvPicker {
  const { files } = useServices();
  const tables = useAppSelector(selectPayTables);
  const today = useToday();
  const [file, setFile] = useState<ImportFile | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isReading, setIsReading] = useState(false);

  async function pickFile(): Promise<void> {
    setErrorMessage(null);
    setIsReading(true);
    try {
      const pickedFile = await files.pickFile();
      if (!pickedFile) return;
      checkCsvSize(pickedFile.byteCount);
      const text = decodeCsv(await pickedFile.readBytes());
      setFile({ ...parseImportFile(text, tables, today), name: pickedFile.name });
    } catch (error) {
      const isRefused = error instanceof CsvFileError;
      setErrorMessage(isRefused ? error.message : 'That file could not be opened. Pick it again.');
    } finally {
      setIsReading(false);
    }
  }

  return { file, errorMessage, isReading, pickFile, clearFile: () => setFile(null) };
}

interface CsvImport {
  preview: ImportPreview;
  /** From 0 to 1 while importing, otherwise null. */
  progress: number | null;
  /** Saves the new rows in one transaction and resolves to their count; 0 if it is running. */
  importRows: () => Promise<number>;
}

/** The preview follows the timebook and the plan, so it changes when a trial starts. */
export function useCsvImport(file: ParsedImportFile): CsvImport {
  const dispatch = useAppDispatch();
  const existingShifts = useAppSelector(selectShifts);
  const { remainingShiftCount } = useShiftAllowance();
  const [progress, setProgress] = useState<number | null>(null);
  const isImportingRef = useRef(false);

  const preview = useMemo(
    () => classifyImportRows(file, { existingShifts, remainingShiftCount }),
    [file, existingShifts, remainingShiftCount],
  );

  async function importRows(): Promise<number> {
    if (isImportingRef.current) return 0;
    isImportingRef.current = true;
    setProgress(0);
    try {
      const shifts = listNewShifts(preview).map((input) => ({ ...input, id: uuid.v4() }));
      await dispatch(saveShifts(shifts, setProgress));
      return shifts.length;
    } finally {
      isImportingRef.current = false;
      setProgress(null);
    }
  }

  return { preview, progress, importRows };
}
