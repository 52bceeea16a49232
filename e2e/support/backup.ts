import { getRandomValues } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { BackupOverview, SignInResult } from 'src/api/generated';
import { createDeviceKey } from 'src/features/backup/crypto/keys';
import { encryptRecord } from 'src/features/backup/crypto/records';
import type { Shift } from 'src/features/records/types';

import type { TestServer } from '../../dev/testing/testServer';

export const PASSPHRASE = 'lashing rods at dawn';

const BATCH_SIZE = 100;

const getRandomBytes = (byteCount: number): Uint8Array =>
  getRandomValues(new Uint8Array(byteCount));

/** Backs up `shifts` under `PASSPHRASE`, as another phone would have. */
export async function createCloudCopy(
  server: TestServer,
  { token, profile: { id: userId } }: SignInResult,
  shifts: Shift[],
): Promise<void> {
  const { dataKey, backupKey } = await createDeviceKey(
    { userId, passphrase: PASSPHRASE },
    getRandomBytes,
  );
  await server.sendRequest('POST', '/timebook/backup', { token, body: { userId, key: backupKey } });
  const { cloudCopy } = await server.sendRequest<BackupOverview>('GET', '/timebook/backup', {
    token,
  });

  for (let startIndex = 0; startIndex < shifts.length; startIndex += BATCH_SIZE) {
    const records = shifts
      .slice(startIndex, startIndex + BATCH_SIZE)
      .map((content) =>
        encryptRecord(
          { userId, dataKey },
          { id: content.id, recordType: 'shift', updatedAt: 1, content },
          getRandomBytes,
        ),
      );
    const body = { keyId: backupKey.keyId, epoch: cloudCopy?.epoch, records };
    await server.sendRequest('POST', '/timebook/records', { token, body });
  }
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function typeNewPassphrase(page: Page, passphrase = PASSPHRASE): Promise<void> {
  await page.getByLabel('New passphrase', { exact: true }).fill(passphrase);
  await page.getByLabel('Type it again').fill(passphrase);
}

export async function submitUnlockForm(page: Page, passphrase = PASSPHRASE): Promise<void> {
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await pressButton(page, 'Unlock and restore');
}

/** Adds a shift for today from the Timebook tab. */
export async function logShift(page: Page, shiftType: string, jobTitle: string): Promise<void> {
  await pressButton(page, 'Add a shift');
  await page.getByRole('radio', { name: shiftType, exact: true }).click();
  await pressButton(page, /^Job/);
  await page.getByRole('radio', { name: jobTitle }).click();
  await pressButton(page, 'Save shift');
  await expect(page.getByRole('button', { name: `${jobTitle} · ${shiftType}` })).toBeVisible();
}
