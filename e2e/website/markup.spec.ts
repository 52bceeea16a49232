import { createPost } from '../support/community';
import { createWavFile, expect, test } from '../support/website';

const MARKUP = '<img src=x onerror=alert(1)><b>Bold</b>';

test('markup in a post stays text', async ({ website, server }) => {
  await createPost(server, { title: MARKUP, body: `Body ${MARKUP}` });
  await website.openAsEditor('/desk/moderation');

  await website.chooseOption('Posts');

  await expect(website.page.getByRole('heading', { name: MARKUP })).toBeVisible();
  await expect(website.page.getByText(`Body ${MARKUP}`)).toBeVisible();
});

test('markup in a ship name stays text', async ({ website, server }) => {
  const { token } = await server.createSession({ isEditor: true });
  const arrive = new Date(Date.now() + 36 * 3_600_000).toISOString();
  const body = { vesselName: MARKUP, arrive };
  const call = await server.sendRequest('POST', '/vessel-calls', { token, body });

  await website.open('/ships');

  await expect(website.page.getByRole('button', { name: MARKUP })).toBeVisible();
  await server.sendRequest('DELETE', `/vessels/${call.vesselId}`, { token });
});

test('markup in a transcript stays text', async ({ website }) => {
  await website.openAsEditor('/desk/tapes/new');
  await website.chooseFile('Choose or drop the recording', 'tape.wav', createWavFile(2));
  await website.fillForm({ Date: '2021-03-02', 'Or paste the transcript': MARKUP });

  await website.clickButton('Preview');

  await expect(website.page.getByRole('list', { name: 'Transcript' })).toContainText(MARKUP);
});

test('the browser refuses to turn a string into markup', async ({ website }) => {
  // A page of its own, since the `website` fixture fails on any policy violation.
  const page = await website.page.context().newPage();
  await website.open('/');
  await page.goto(website.page.url());

  const assignment = page.evaluate((markup) => (document.body.innerHTML = markup), MARKUP);

  await expect(assignment).rejects.toThrow('TrustedHTML');
});
