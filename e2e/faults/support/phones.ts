import { expect, type Locator, type Page } from '@playwright/test';

import type { BackupOverview, SignInResult } from 'src/api/generated';

import { generateShifts } from '../../../dev/sampleShifts';
import type { TestServer } from '../../../dev/testing/testServer';
import { createCloudCopy, pressButton, submitUnlockForm } from '../../support/backup';
import { publishDayBoard } from '../../support/boards';
import type { Phone } from '../../support/fixtures';

export function getLiveBadge(page: Page): Locator {
  return page.getByText('Live', { exact: true });
}

export function getBoardStaleBanner(page: Page): Locator {
  return page.getByText(/Board as of .*\d:\d\d [AP]M$/);
}

export function getBackedUpStatus(page: Page): Locator {
  return page.getByRole('button', { name: /^Backed up/ });
}

/** Publishes a Day board with `vesselName`, and waits until `phone` shows it live. */
export async function openLiveBoard(
  phone: Phone,
  server: TestServer,
  vesselName: string,
): Promise<SignInResult> {
  await publishDayBoard(server, vesselName);
  const session = await phone.openSignedIn('/dispatch');
  await phone.page.getByRole('radio', { name: 'Day' }).click();
  await expect(phone.page.getByText(vesselName)).toBeVisible();
  await expect(getLiveBadge(phone.page)).toBeVisible();
  return session;
}

/** Restores the timebook of a new account, which holds one old shift, on each of `phones`. */
export async function openSyncedTimebook(
  server: TestServer,
  phones: Phone[],
): Promise<SignInResult> {
  const session = await server.createSession();
  await createCloudCopy(server, session, generateShifts(1, '2024-05-01'));
  for (const phone of phones) {
    await phone.openSignedIn('/timebook', { email: session.profile.email });
    await pressButton(phone.page, 'Unlock');
    await submitUnlockForm(phone.page);
    await expect(getBackedUpStatus(phone.page)).toBeVisible();
  }
  return session;
}

export async function countCloudShifts(server: TestServer, token: string): Promise<number> {
  const overview = await server.sendRequest<BackupOverview>('GET', '/timebook/backup', { token });
  return overview.cloudCopy!.shiftCount;
}
