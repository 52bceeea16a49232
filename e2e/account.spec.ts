import type { Page } from '@playwright/test';

import { expect, type Phone, test } from './support/fixtures';
import { createVirtualAuthenticator } from './support/passkeys';

async function confirmAction(page: Page, label: string) {
  await page.getByRole('alertdialog').getByRole('button', { name: label }).click();
}

async function registerPasskey(phone: Phone) {
  const { profile } = await phone.openSignedIn('/passkeys');
  const authenticator = createVirtualAuthenticator(phone.page);
  const passkeyPage = await authenticator.openPasskeyPage('Add a passkey');
  await passkeyPage.getByRole('button', { name: 'Create passkey' }).click();
  await expect(phone.page.getByText('Added just now')).toBeVisible();
  return { authenticator, email: profile.email };
}

async function openSignInAfterSignOut({ page, open }: Phone) {
  await open('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await confirmAction(page, 'Sign out');
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('a registered passkey signs its owner in', async ({ phone, page }) => {
  const { authenticator, email } = await registerPasskey(phone);
  await openSignInAfterSignOut(phone);

  const passkeyPage = await authenticator.openPasskeyPage('Use a passkey');
  await passkeyPage.getByRole('button', { name: 'Use my passkey' }).click();

  await page.getByRole('button', { name: 'Open the menu' }).click();
  await expect(page.getByText(email)).toBeVisible();
});

test('a refused passkey prompt returns to the e-mail code', async ({ phone, page }) => {
  const { authenticator } = await registerPasskey(phone);
  await openSignInAfterSignOut(phone);

  const passkeyPage = await authenticator.openPasskeyPage('Use a passkey', {
    isUserVerified: false,
  });
  await passkeyPage.getByRole('button', { name: 'Use my passkey' }).click();

  await expect(page.getByRole('button', { name: 'Use a passkey' })).toBeEnabled();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeEditable();
  await expect(page.getByText(/can’t use passkeys/)).toBeHidden();
});

test('a removed passkey no longer signs in', async ({ phone, page }) => {
  const { authenticator } = await registerPasskey(phone);
  await page.getByRole('button', { name: 'Remove' }).click();
  await confirmAction(page, 'Remove');
  await expect(page.getByText('Skip the code')).toBeVisible();
  await openSignInAfterSignOut(phone);

  const passkeyPage = await authenticator.openPasskeyPage('Use a passkey');
  await passkeyPage.getByRole('button', { name: 'Use my passkey' }).click();

  await expect(page.getByText(/no longer on an account/)).toBeVisible();
});

test('a second passkey on the same phone is refused', async ({ phone, page }) => {
  const { authenticator } = await registerPasskey(phone);

  const passkeyPage = await authenticator.openPasskeyPage('Add a passkey');
  await passkeyPage.getByRole('button', { name: 'Create passkey' }).click();

  await expect(page.getByText('This phone already has a passkey')).toBeVisible();
});

test('signing out another device ends its session', async ({ phone, page, addPhone }) => {
  const lostPhone = await addPhone();
  const { profile } = await lostPhone.openSignedIn('/community');
  await phone.openSignedIn('/devices', { email: profile.email });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await confirmAction(page, 'Sign out');

  await expect(page.getByText('You are not signed in anywhere else.')).toBeVisible();
  await expect(lostPhone.page.getByText(/You were signed out/).last()).toBeVisible();
});

test('deleting the account ends its session and returns to the welcome screen', async ({
  phone,
  page,
  server,
}) => {
  const { token } = await phone.openSignedIn('/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await confirmAction(page, 'Delete for good');

  await expect(page.getByText('Your account is deleted', { exact: true })).toBeVisible();
  await expect(page.getByText('Continue as guest')).toBeVisible();
  await expect(server.sendRequest('GET', '/profile', { token })).rejects.toThrow('401');
});
