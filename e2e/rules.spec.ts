import { expect, test } from './support/fixtures';

test('a search result deep in a long document opens at its paragraph', async ({
  phone,
  page,
  server,
}) => {
  const paragraphs = Array.from({ length: 900 }, (_, index) =>
    index === 700 ? 'Stow the turnbuckle wrench.' : 'Filler text. '.repeat(1 + (index % 25)),
  );
  const { token } = await server.createSession({ isEditor: true });
  const body = { kind: 'rule', title: 'Sample: long', body: paragraphs.join('\n') };
  await server.sendRequest('POST', '/documents', { token, body });
  await phone.openSignedIn('/rules');

  await page.getByRole('textbox', { name: /^Search rules/ }).fill('wrench');
  await page.getByRole('button', { name: /Stow the turnbuckle/ }).click();

  await expect(page.getByText('Match 1 of 1')).toBeVisible();
  await expect(page.getByText('Stow the turnbuckle').filter({ visible: true })).toBeInViewport();
});
