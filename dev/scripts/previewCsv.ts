// Prints the app's import preview of a CSV file as JSON, for an empty timebook with a plan.
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import builtInTables from 'src/api/builtInTables.generated.json';
import type { ReferenceData } from 'src/api/generated';
import { checkCsvSize } from 'src/features/csv/csvFile';
import { decodeCsv } from 'src/features/csv/decodeCsv';
import { listNewShifts, previewImport } from 'src/features/csv/importPreview';
import { createPayTables } from 'src/features/pay/payTables';
import { MINUTES_PER_HOUR } from 'src/utils/hours';
import { getPortDate } from 'src/utils/portTime';

function printPreview(filePath: string): void {
  checkCsvSize(statSync(filePath).size);
  const tables = createPayTables(builtInTables as ReferenceData);
  const preview = previewImport(decodeCsv(readFileSync(filePath)), {
    tables,
    today: getPortDate(Date.now()),
    existingShifts: [],
    remainingShiftCount: Infinity,
  });

  const rows = listNewShifts(preview).map((input) => ({
    date: input.date,
    shiftType: input.shiftType,
    jobCode: input.jobCode,
    terminal: tables.terminalsById.get(input.terminalId ?? '')?.name ?? null,
    vesselName: input.vesselName,
    hours: input.minutes / MINUTES_PER_HOUR,
    otHours: input.otMinutes / MINUTES_PER_HOUR,
    notes: input.notes,
    ...(input.baseRateCents !== null && { baseRate: input.baseRateCents / 100 }),
  }));
  const errors = preview.rows.flatMap((row) =>
    row.status === 'invalid' ? [{ line: row.line, message: row.message }] : [],
  );
  const warnings = preview.rows.flatMap((row) =>
    row.status === 'new' && row.warning ? [{ line: row.line, message: row.warning }] : [],
  );
  console.log(JSON.stringify({ rows, errors, ...(warnings.length > 0 && { warnings }) }, null, 2));
}

try {
  const [fileArgument] = process.argv.slice(2);
  if (!fileArgument) throw new Error('Usage: npm run -s csv:preview -- FILE');
  // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
  printPreview(resolve(process.env.INIT_CWD ?? '.', fileArgument));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
