import { expect, test } from './support/fixtures';

const MATCH_INDEXES = [230, 700, 893];

test.beforeAll(async ({ server }) => {
  const paragraphs = Array.from({ length: 900 }, (_, index) =>
    MATCH_INDEXES.includes(index)
      ? `Stow wrench number ${index}.`
      : 'Filler text. '.repeat(1 + (index % 25)),
  );
  const { token } = await server.createSession({ isEditor: true });
  const body = { kind: 'rule', title: 'Sample: long', body: paragraphs.join('\n') };
  await server.sendRequest('POST', '/documents', { token, body });
});

test.beforeEach(async ({ phone, page }) => {
  await phone.openSignedIn('/rules');
  await page.getByRole('textbox', { name: /^Search rules/ }).fill('wrench');
  await page.getByRole('button', { name: /number 700/ }).click();
  await expect(page.getByText('Match 2 of 3')).toBeVisible();
});

test('a search result deep in a long document opens at its paragraph', async ({ page }) => {
  await expect(page.getByText('number 700').filter({ visible: true })).toBeInViewport();
});

test('stepping through the matches brings each one into view', async ({ page }) => {
  for (const index of [893, 230, 700]) {
    await page.getByRole('button', { name: 'Next match' }).click();

    await expect(page.getByText(`number ${index}`).filter({ visible: true })).toBeInViewport();
  }
});

test('clearing the search keeps the paragraph in view', async ({ page }) => {
  await page.getByRole('button', { name: 'Clear search' }).filter({ visible: true }).click();

  await expect(page.getByText('Match 2 of 3')).toBeHidden();
  await expect(page.getByText('number 700').filter({ visible: true })).toBeInViewport();
});

test('a long document is read part by part', async ({ page }) => {
  await page.getByRole('button', { name: 'Next part' }).click();

  await expect(page.getByText('Part 7 of 8')).toBeVisible();
});
