import { expect, test } from './support/fixtures';

// A browser has no on-screen keyboard, but a shorter viewport shrinks the form in the same way.
test('the focused notes field stays in view when the form shrinks', async ({ phone, page }) => {
  await phone.openSignedIn('/shift');
  const notesField = page.getByRole('textbox', { name: 'Notes' });
  await notesField.click();

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(notesField).toBeInViewport({ ratio: 1 });
});
