import type { Page } from '@playwright/test';

import builtInTables from 'src/api/builtInTables.generated.json' with { type: 'json' };
import type { EntitlementStatus, ReferenceData } from 'src/api/generated';
import { createTimebookCsv } from 'src/features/csv/exportCsv';
import { createPayTables } from 'src/features/pay/payTables';
import type { Shift } from 'src/features/records/types';

import type { TestServer } from '../../dev/testing/testServer';

export async function setEntitlement(
  server: TestServer,
  token: string,
  status: EntitlementStatus,
): Promise<void> {
  await server.sendRequest('PUT', '/dev/entitlement', { token, body: { status } });
}

export function createCsv(shifts: Shift[]): string {
  return createTimebookCsv(shifts, createPayTables(builtInTables as ReferenceData));
}

/** Picks a file with `text` on the Import and export screen. */
export async function pickCsvFile(page: Page, text: string | Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Pick a file' }).click();
  const file = { name: 'my-hours.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
